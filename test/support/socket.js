import { once } from "node:events";
import { WebSocket } from "ws";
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
  return { socket, frames, closeCode, sendFrame, waitForFrame, close: () => socket.close() };
};
