import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { WebSocket } from "ws";
import { runInContext } from "#server/platform/context.js";
import { waitUntil } from "./waitUntil.js";

/** Opens /socket with `token`, collects its frames, and resolves once the server has subscribed it. */
export const openSocket = async (serverUrl, token) => {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/socket`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames = [];
  socket.on("message", (data) => frames.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once("close", resolve));
  await once(socket, "open");

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  const waitForFrame = (predicate) => waitUntil(() => frames.find(predicate));
  sendFrame({ type: "ping" });
  await waitForFrame((frame) => frame.type === "pong");
  frames.length = 0;

  /** Waits for the "changed" frames that the in-process `server` has yet to send. A marker follows them in order. */
  const flushChanges = async (server) => {
    const topic = randomUUID();
    await runInContext(server.app.services, { token }, (context) =>
      context.publishChange(topic, { userIds: [context.caller.userId] }),
    );
    frames.splice(frames.indexOf(await waitForFrame((frame) => frame.topic === topic)), 1);
  };
  return { socket, frames, closeCode, sendFrame, waitForFrame, flushChanges, close: () => socket.close() };
};
