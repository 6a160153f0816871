import { runInContext } from "./context.js";
import { logFailure } from "./errorHandler.js";

const CLOSE_UNAUTHORIZED = 4401;
const CLOSE_TRY_AGAIN = 1013;

const sendFrame = (connections, frame) => {
  const text = JSON.stringify(frame);
  for (const { socket } of connections) socket.send(text);
};

const isRelatedNode = ({ caller, scope }, nodeId) =>
  scope.hasNode(nodeId) || scope.requireNode(caller.nodeId).path.includes(nodeId);

/** Lists the authenticated connections that `event` is for. The list per node is kept until access changes. */
const listRecipients = ({ connections, connectionsByNodeId }, { nodeId, userIds }) => {
  if (!connectionsByNodeId.has(nodeId)) {
    const isRecipient = (connection) => connection.caller && (!nodeId || isRelatedNode(connection, nodeId));
    connectionsByNodeId.set(nodeId, [...connections].filter(isRecipient));
  }
  return connectionsByNodeId.get(nodeId).filter(({ caller }) => !userIds || userIds.includes(caller.userId));
};

const createGroup = () => ({ connections: new Set(), connectionsByNodeId: new Map(), tail: Promise.resolve() });

/**
 * Delivers events to this process's sockets. Work is serialized per organization, so a change of access
 * takes effect before any event that was committed after it.
 */
export const createSocketHub = ({ services, log, eventHandlers }) => {
  const groupsByOrgId = new Map();

  const enqueueTask = (group, task) => {
    group.tail = group.tail.then(task).catch((error) => {
      // The sockets have missed an event. They refetch after they reconnect.
      logFailure(log, error, "socket event");
      for (const { socket } of group.connections) socket.close(CLOSE_TRY_AGAIN);
    });
    return group.tail;
  };

  const authenticateConnection = async (group, connection) => {
    try {
      const { caller, scope } = await runInContext(services, { token: connection.token }, (context) => context);
      Object.assign(connection, { caller, scope });
    } catch (error) {
      connection.caller = null;
      connection.socket.close(error.status === 401 ? CLOSE_UNAUTHORIZED : CLOSE_TRY_AGAIN);
    }
    group.connectionsByNodeId.clear();
  };

  const deliverEvent = async (group, event) => {
    const connections = listRecipients(group, event);
    if (event.type === "changed") {
      sendFrame(connections, { type: "changed", topic: event.topic });
    } else if (event.type === "accessChanged") {
      for (const connection of connections) await authenticateConnection(group, connection);
      sendFrame(connections, { type: "changed", topic: "session" });
    } else if (connections.length > 0) {
      const runAsSystem = (action) => runInContext(services, { orgId: event.orgId }, action);
      await eventHandlers[event.type]({ event, connections, sendFrame, runAsSystem });
    }
  };

  return {
    /** Registers `{ socket, token }`. Authenticating inside the queue covers a revocation during the handshake. */
    addConnection: (orgId, connection) => {
      if (!groupsByOrgId.has(orgId)) groupsByOrgId.set(orgId, createGroup());
      const group = groupsByOrgId.get(orgId);
      group.connections.add(connection);
      connection.socket.once("close", () => {
        group.connections.delete(connection);
        group.connectionsByNodeId.clear();
        if (group.connections.size === 0) groupsByOrgId.delete(orgId);
      });
      return enqueueTask(group, () => authenticateConnection(group, connection));
    },
    dispatchEvent: (event) => {
      const group = groupsByOrgId.get(event.orgId);
      if (group) enqueueTask(group, () => deliverEvent(group, event));
    },
    closeConnections: () => {
      for (const { connections } of groupsByOrgId.values()) {
        for (const { socket } of connections) socket.close(CLOSE_TRY_AGAIN);
      }
    },
  };
};
