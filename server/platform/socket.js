import websocket from "@fastify/websocket";
import { LIMITS } from "#core/common/limits.js";
import { runInContext } from "./context.js";
import { readBearerToken } from "./credentials.js";
import { convertToProblem, logFailure } from "./errorHandler.js";
import { startEventListener } from "./eventListener.js";
import { parseInput } from "./input.js";
import { importModuleFiles } from "./modules.js";
import { createFieldProblem, createProblem } from "./problems.js";
import { createSocketHub } from "./socketHub.js";

const HEARTBEAT_INTERVAL_MS = 30000;
const MAX_PENDING_FRAMES = 1000;
const CLOSE_POLICY_VIOLATION = 1008;

// Browsers cannot set headers on a handshake, so they offer the subprotocols "bearer" and the token.
const readSocketToken = (headers) =>
  readBearerToken(headers) ?? /^bearer, ?(\S+)$/.exec(headers["sec-websocket-protocol"] ?? "")?.[1];

const parseFrame = (data) => {
  try {
    return { ...JSON.parse(data) };
  } catch {
    throw createProblem("malformed_request", { reason: "the frame is not JSON" });
  }
};

const startHeartbeat = (socket) => {
  let hasResponded = true;
  const timer = setInterval(() => {
    if (!hasResponded) socket.terminate();
    hasResponded = false;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on("pong", () => (hasResponded = true));
  socket.once("close", () => clearInterval(timer));
};

/**
 * Serves /socket. A module's socket.js may export:
 * - `frameHandlers`: `{ [frame type]: { permission, schema, handler(context, frame) } }`. A result is sent back.
 * - `eventHandlers`: `{ [event type]: ({ event, connections, sendFrame, runAsSystem }) }`, for context.publishEvent.
 */
export const registerSocket = async (app, services) => {
  const modules = await importModuleFiles("socket.js");
  const frameHandlers = new Map(modules.flatMap((module) => Object.entries(module.frameHandlers ?? {})));
  const eventHandlers = Object.assign({}, ...modules.map((module) => module.eventHandlers));
  const hub = createSocketHub({ services, log: app.log, eventHandlers });
  const listener = await startEventListener(services.pool, {
    onEvent: hub.dispatchEvent,
    onDisconnect: hub.closeConnections,
  });
  app.addHook("onClose", listener.stop);

  const handleFrame = async (token, data) => {
    let frame;
    try {
      frame = parseFrame(data);
      if (frame.type === "ping") return { type: "pong" };
      if (!frameHandlers.has(frame.type)) throw createFieldProblem("type", "invalid");
      const { permission, schema, handler } = frameHandlers.get(frame.type);
      return await runInContext(services, { token }, (context) => {
        context.requirePermission(permission);
        return handler(context, parseInput(schema, frame));
      });
    } catch (error) {
      const { status, code, details } = convertToProblem(error);
      if (status >= 500) logFailure(app.log, error, "socket frame");
      const clientId = typeof frame?.clientId === "string" ? frame.clientId : undefined;
      return { ...details, type: "error", clientId, status, code };
    }
  };

  const authenticateHandshake = async (request) => {
    const token = readSocketToken(request.headers);
    if (!token) throw createProblem("not_signed_in");
    if (!listener.isConnected()) throw createProblem("service_unavailable");
    const caller = await runInContext(services, { token }, (context) => context.caller);
    if (!caller.userId) throw createProblem("permission_denied");
    request.socketOrgId = caller.orgId;
  };

  const acceptConnection = (socket, request) => {
    const token = readSocketToken(request.headers);
    let tail = hub.addConnection(request.socketOrgId, { socket, token });
    let pendingCount = 0;
    startHeartbeat(socket);
    socket.on("message", (data) => {
      if (pendingCount >= MAX_PENDING_FRAMES) return socket.close(CLOSE_POLICY_VIOLATION);
      pendingCount += 1;
      // Frames of one socket are handled in order.
      tail = tail.then(async () => {
        const response = await handleFrame(token, data);
        pendingCount -= 1;
        if (response) socket.send(JSON.stringify(response));
      });
    });
  };

  await app.register(websocket, { options: { maxPayload: LIMITS.socketFrameBytes } });
  app.decorateRequest("socketOrgId", null);
  const route = { access: "member", summary: "Open the WebSocket for chat and live updates" };
  app.get("/socket", { websocket: true, config: { route }, preValidation: authenticateHandshake }, acceptConnection);
};
