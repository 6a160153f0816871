import { randomUUID } from "node:crypto";
import { NETWORK_PROBLEM } from "../../src/services/interfaces.js";

const CLOSE_NORMAL = 1000;
const CLOSE_ABNORMAL = 1006;

/**
 * An in-process Chat (src/services/interfaces.js) with the server's events: sequence numbers, one `message` frame per
 * connection, and replays by clientId. Every connection is a member of every channel.
 * `resolveUser(token)` returns the sender's `{ id, displayName }`.
 */
export const createInProcessChat = ({ resolveUser = (token) => ({ id: token, displayName: token }) } = {}) => {
  const connections = new Set();
  const offlineTokens = new Set();
  const messages = [];

  const presentMessage = ({ clientId, ...message }, token) =>
    clientId && message.from === resolveUser(token).id ? { ...message, clientId } : message;

  const buildFrame = (message, token) => ({ type: "message", ...presentMessage(message, token) });

  const listChannelMessages = (channelId) => messages.filter((message) => message.channelId === channelId);

  const listOpenConnections = () => [...connections].filter((connection) => connection.isOpen);

  const openConnection = (connection) => {
    if (connection.isOpen || offlineTokens.has(connection.token) || !connections.has(connection)) return;
    connection.isOpen = true;
    connection.onOpen();
  };

  const closeConnection = (connection, code) => {
    if (!connection.isOpen) return;
    connection.isOpen = false;
    connection.onClose(code);
  };

  const postMessage = (token, { channelId, text = "", imageUrl = null, clientId }) => {
    const { id: from, displayName: fromName } = resolveUser(token);
    const seq = listChannelMessages(channelId).length + 1;
    const at = new Date().toISOString();
    const message = { id: randomUUID(), channelId, seq, from, fromName, text, imageUrl, at, deleted: false, clientId };
    messages.push(message);
    for (const connection of listOpenConnections()) connection.onFrame(buildFrame(message, connection.token));
    return message;
  };

  const receiveFrame = ({ token, isOpen, onFrame }, frame) => {
    if (!isOpen) return { problem: NETWORK_PROBLEM };
    if (frame.type !== "send" || !(frame.text || frame.imageUrl)) {
      const problem = { type: "error", clientId: frame.clientId, status: 422, code: "invalid_input" };
      onFrame(problem);
      return { problem };
    }
    const isOriginal = ({ clientId, from }) => clientId === frame.clientId && from === resolveUser(token).id;
    const original = frame.clientId && messages.find(isOriginal);
    if (original) onFrame(buildFrame(original, token));
    return { data: buildFrame(original || postMessage(token, frame), token) };
  };

  return {
    connect: (options) => {
      const connection = { ...options, isOpen: false };
      connections.add(connection);
      // Like a real socket, it opens after `connect` has returned.
      Promise.resolve().then(() => openConnection(connection));
      return {
        sendFrame: async (frame) => receiveFrame(connection, frame),
        reconnect: () => openConnection(connection),
        close: () => {
          connections.delete(connection);
          closeConnection(connection, CLOSE_NORMAL);
        },
      };
    },
    /** Sends a message as the user of `token`, who needs no connection. */
    postMessage,
    /** Pushes any other frame, such as `{ type: "changed", topic }`, to every open connection. */
    pushFrame: (frame) => listOpenConnections().forEach((connection) => connection.onFrame(frame)),
    /** Cuts or restores the network of the connections that use `token`. */
    setOnline: (token, isOnline) => {
      if (isOnline) offlineTokens.delete(token);
      else offlineTokens.add(token);
      for (const connection of [...connections].filter((candidate) => candidate.token === token)) {
        if (isOnline) openConnection(connection);
        else closeConnection(connection, CLOSE_ABNORMAL);
      }
    },
    /** Returns the body of GET /channels/:id/messages. `after` and `before` are sequence numbers. */
    listMessages: (token, channelId, { after = 0, before = Infinity, latest = false, limit = 500 } = {}) => {
      const matches = listChannelMessages(channelId).filter(({ seq }) => seq > after && seq < before);
      const page = latest ? matches.slice(-limit) : matches.slice(0, limit);
      const next = page.at(-1) === matches.at(-1) ? null : String(page.at(-1).seq);
      return { data: page.map((message) => presentMessage(message, token)), next, deletedSeqs: [] };
    },
  };
};
