import { randomUUID } from "node:crypto";
import { createHttpDataAccess } from "#src/services/httpDataAccess.js";
import { NETWORK_PROBLEM } from "#src/services/interfaces.js";
import { buildRecordRequest } from "#src/store/outbox/buildRequest.js";
import { createOutbox } from "#src/store/outbox/createOutbox.js";
import { createMemoryStorage } from "./memoryStorage.js";
import { waitUntil } from "./waitUntil.js";

const EXPIRED_TOKEN = "expired-token";

/** How the network treats one attempt. `send(token)` performs the real request. */
const FAULTS = {
  none: (send) => send(),
  lostRequest: async () => ({ problem: NETWORK_PROBLEM }),
  lostReply: (send) => send().then(() => ({ problem: NETWORK_PROBLEM })),
  hungReply: (send) => send().then(() => new Promise(() => {})),
  duplicate: async (send) => (await Promise.all([send(), send()]))[1],
  expiredToken: (send) => send(EXPIRED_TOKEN),
};

export const buildWasteEntry = (item, qty) => ({
  id: randomUUID(),
  kind: "waste",
  request: {
    method: "POST",
    url: "/waste-entries",
    body: { nodeId: item.nodeId, itemId: item.id, qty, reason: "dropped" },
  },
});

/**
 * The app's real outbox and HTTP client on in-memory storage. Each attempt consumes the next name in `faults`.
 * `startApp(client)` closes the running outbox and opens that user's, as a restart or a sign-in does.
 */
export const createOutboxDevice = (serverUrl) => {
  let dataAccess = createHttpDataAccess(serverUrl);
  const device = {
    storage: createMemoryStorage(),
    faults: [],
    entries: [],
    isOnline: true,
    startApp: async (client) => {
      device.outbox?.close();
      const sendEntry = (entry) => {
        const fault = device.isOnline ? (device.faults.shift() ?? "none") : "lostRequest";
        return FAULTS[fault]((token = client.token) => dataAccess.sendRequest(buildRecordRequest(entry, token)));
      };
      device.outbox = await createOutbox({
        storage: device.storage,
        ownerId: client.user.id,
        sendEntry,
        onChange: (entries) => (device.entries = entries),
        getRetryDelayMs: () => 1,
      });
    },
    connectTo: (otherServerUrl) => {
      dataAccess = createHttpDataAccess(otherServerUrl);
    },
    listStatuses: () => device.entries.map((entry) => entry.status),
    waitUntilDrained: ({ intervalMs = 1 } = {}) =>
      waitUntil(() => !device.listStatuses().includes("waiting"), { intervalMs }),
  };
  return device;
};
