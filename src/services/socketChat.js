import ReconnectingWebSocket from "reconnecting-websocket";
import { buildSocketOptions } from "./device/socketOptions";
import { NETWORK_PROBLEM } from "./interfaces.js";

const PING_INTERVAL_MS = 20000;
const PING_TIMEOUT_MS = 10000;

/** @returns {import("./interfaces.js").Chat} */
export const createSocketChat = (baseUrl) => ({
  connect: ({ token, onFrame, onOpen, onClose }) => {
    const { protocols, WebSocket } = buildSocketOptions(token);
    const socket = new ReconnectingWebSocket(`${baseUrl.replace(/^http/, "ws")}/socket`, protocols, {
      WebSocket,
      // The random part spreads reconnections after a server restart.
      minReconnectionDelay: 500 + Math.random() * 1000,
      maxReconnectionDelay: 15000,
      connectionTimeout: 10000,
      maxEnqueuedMessages: 0,
    });
    const resolversByClientId = new Map();
    const isOpen = () => socket.readyState === socket.OPEN;

    // A phone that loses signal gets no close event, so an unanswered ping forces a reconnection.
    let replyTimer;
    const sendPing = () => {
      if (!isOpen()) return;
      socket.send(JSON.stringify({ type: "ping" }));
      clearTimeout(replyTimer);
      replyTimer = setTimeout(() => socket.reconnect(), PING_TIMEOUT_MS);
    };
    const pingTimer = setInterval(sendPing, PING_INTERVAL_MS);

    socket.addEventListener("open", () => onOpen());
    socket.addEventListener("close", ({ code }) => {
      clearTimeout(replyTimer);
      resolversByClientId.forEach((resolve) => resolve({ problem: NETWORK_PROBLEM }));
      resolversByClientId.clear();
      onClose(code);
    });
    socket.addEventListener("message", ({ data }) => {
      clearTimeout(replyTimer);
      const frame = JSON.parse(data);
      onFrame(frame);
      resolversByClientId.get(frame.clientId)?.(frame.type === "error" ? { problem: frame } : { data: frame });
      resolversByClientId.delete(frame.clientId);
    });

    return {
      sendFrame: async (frame) => {
        if (!isOpen()) return { problem: NETWORK_PROBLEM };
        socket.send(JSON.stringify(frame));
        return new Promise((resolve) => resolversByClientId.set(frame.clientId, resolve));
      },
      // After a suspension or a change of network, a dead socket still reports itself open.
      reconnect: () => (socket.readyState === socket.CLOSED ? socket.reconnect() : sendPing()),
      close: () => {
        clearInterval(pingTimer);
        clearTimeout(replyTimer);
        socket.close();
      },
    };
  },
});
