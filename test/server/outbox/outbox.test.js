import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, test } from "node:test";
import { buildWasteEntry, createOutboxDevice } from "../../support/outboxDevice.js";
import { startTestServer } from "../../support/server.js";
import { waitUntil } from "../../support/waitUntil.js";

const server = await startTestServer();
after(server.stop);

const buildPunchEntry = (nodeId) => {
  const at = new Date().toISOString();
  const body = { sentAt: at, punches: [{ id: randomUUID(), nodeId, type: "in", at }] };
  return { id: randomUUID(), kind: "punch", request: { method: "POST", url: "/punches/sync", body } };
};

/** An Owner, an item with 10 on hand, and that Owner's device, which starts offline. */
const createOfflineFixture = async (context, serverUrl = server.url) => {
  const { owner, restaurant, addUser } = await server.createOrganization();
  const itemValues = { name: "Buns", unit: "each", unitCost: "2.00", parLevel: 0, onHand: 10, storageArea: "Dry" };
  const item = await owner.post("/items", { nodeId: restaurant.id, ...itemValues });
  const device = createOutboxDevice(serverUrl);
  device.isOnline = false;
  await device.startApp(owner);
  context.after(() => device.outbox.close());
  const readOnHand = async () => Number((await owner.get(`/items/${item.id}`)).onHand);
  return { owner, restaurant, addUser, item, device, readOnHand };
};

test("a lost reply followed by an expired token applies each entry once", async (context) => {
  const { owner, item, device, readOnHand } = await createOfflineFixture(context);
  for (const qty of [1, 2, 3]) await device.outbox.enqueueEntry(buildWasteEntry(item, qty));
  Object.assign(device, { isOnline: true, faults: ["lostReply", "expiredToken"] });
  await waitUntil(() => device.faults.length === 0);

  await device.startApp(await server.signIn(owner.email));
  await device.waitUntilDrained();

  assert.equal((await owner.get("/waste-entries")).data.length, 3);
  assert.equal(await readOnHand(), 4);
});

test("a restart during the first of two sends delivers both once", async (context) => {
  const { owner, item, device, readOnHand } = await createOfflineFixture(context);
  for (const qty of [1, 2]) await device.outbox.enqueueEntry(buildWasteEntry(item, qty));
  Object.assign(device, { isOnline: true, faults: ["hungReply"] });
  await waitUntil(async () => (await readOnHand()) === 9);

  await device.startApp(owner);
  await device.waitUntilDrained();

  assert.equal(await readOnHand(), 7);
});

test("waste on a voided item is parked with its reason and does not block a punch", async (context) => {
  const { owner, restaurant, item, device } = await createOfflineFixture(context);
  await device.outbox.enqueueEntry(buildWasteEntry(item, 1));
  await device.outbox.enqueueEntry(buildPunchEntry(restaurant.id));
  await owner.post(`/items/${item.id}/void`, { reason: "Discontinued" });

  device.isOnline = true;
  await device.waitUntilDrained();

  assert.deepEqual(device.listStatuses(), ["refused", "sent"]);
  assert.equal(device.entries[0].problem.code, "item_voided");
});

test("a queued punch is not sent for the next user, and syncs when its owner returns", async (context) => {
  const { owner, restaurant, addUser, device } = await createOfflineFixture(context);
  const crew = await addUser("crew");
  await device.outbox.enqueueEntry(buildPunchEntry(restaurant.id));

  await device.startApp(crew);
  device.isOnline = true;
  assert.deepEqual(device.entries, []);

  await device.startApp(owner);
  await device.waitUntilDrained();
  assert.equal((await crew.get("/time-clock")).lastPunch, null);
  assert.equal((await owner.get("/time-clock")).lastPunch.type, "in");
});

test("a captive portal's 200 leaves the entry queued", async (context) => {
  let requestCount = 0;
  const portal = createServer((_request, response) => {
    requestCount += 1;
    response.writeHead(200, { "content-type": "text/html", connection: "close" }).end("<h1>Join this Wi-Fi</h1>");
  });
  await once(portal.listen(0, "127.0.0.1"), "listening");
  const { item, device } = await createOfflineFixture(context, `http://127.0.0.1:${portal.address().port}`);
  context.after(() => portal.close());

  device.isOnline = true;
  await device.outbox.enqueueEntry(buildWasteEntry(item, 1));
  await waitUntil(() => requestCount > 6);

  assert.deepEqual(device.listStatuses(), ["waiting"]);
});

test("full storage rejects the entry instead of reporting it as saved", async (context) => {
  const { item, device } = await createOfflineFixture(context);
  device.storage.isFull = true;

  await assert.rejects(device.outbox.enqueueEntry(buildWasteEntry(item, 1)), /quota/);
  assert.deepEqual(device.entries, []);
});
