// Set OUTBOX_HISTORY_COUNT to run more histories than the suite does.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { buildWasteEntry, createOutboxDevice } from "../../support/outboxDevice.js";
import { startTestServer } from "../../support/server.js";

const HISTORY_COUNT = Number(process.env.OUTBOX_HISTORY_COUNT ?? 30);

const server = await startTestServer();
after(server.stop);

const faultArbitrary = fc.constantFrom("lostRequest", "lostReply", "duplicate", "expiredToken");
const stepArbitrary = fc.record({
  action: fc.constantFrom("enqueue", "enqueue", "enqueue", "send", "restart", "switchUser", "toggleNetwork"),
  faults: fc.array(faultArbitrary, { maxLength: 2 }),
});

const listRecordedWaste = async (itemId) => {
  const statement = `
    SELECT audit.actor_id AS "userId", waste.qty::int FROM waste_entries waste
    JOIN audit_entries audit ON audit.record_id = waste.id WHERE waste.item_id = $1 ORDER BY audit.id`;
  return (await server.pool.query(statement, [itemId])).rows;
};

test("every queued entry is applied once, in order, as the user who queued it", async () => {
  const { owner, restaurant, addUser } = await server.createOrganization();
  const clients = [owner, await addUser("manager")];
  let historyIndex = 0;

  const checkHistory = async (steps) => {
    historyIndex += 1;
    const itemValues = {
      name: `Item ${historyIndex}`,
      unit: "each",
      unitCost: 1,
      parLevel: 0,
      onHand: 1000,
      storageArea: "Dry",
    };
    const item = await owner.post("/items", { nodeId: restaurant.id, ...itemValues });
    const device = createOutboxDevice(server.url);
    const expected = [];
    let client = owner;
    const actions = {
      enqueue: () => {
        expected.push({ userId: client.user.id, qty: expected.length + 1 });
        return device.outbox.enqueueEntry(buildWasteEntry(item, expected.length));
      },
      // The round trip lets an attempt that is in flight make progress.
      send: () => Promise.all([device.outbox.sendWaitingEntries(), owner.get("/health")]),
      restart: () => device.startApp(client),
      switchUser: () => {
        client = clients.find((other) => other !== client);
        return device.startApp(client);
      },
      toggleNetwork: () => {
        device.isOnline = !device.isOnline;
      },
    };

    await device.startApp(client);
    for (const { action, faults } of steps) {
      device.faults = [...faults];
      await actions[action]();
    }
    Object.assign(device, { isOnline: true, faults: [] });
    for (const returningClient of clients) {
      await device.startApp(returningClient);
      await device.waitUntilDrained();
    }
    device.outbox.close();

    const recorded = await listRecordedWaste(item.id);
    for (const { user } of clients) {
      const isByUser = ({ userId }) => userId === user.id;
      assert.deepEqual(recorded.filter(isByUser), expected.filter(isByUser));
    }
  };

  const historyArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: "max" });
  await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), { seed: 4, numRuns: HISTORY_COUNT });
});
