import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startDevServer } from "../../../dev/server.js";
import { startTestServer } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";

const server = await startTestServer();
after(server.stop);

const postSales = (client, nodeId) => client.post("/sales-days", { nodeId, date: "2026-01-05", sales: 100 });

const isSalesChange = (frame) => frame.topic === "salesDay";

test("a handshake without a valid token is refused", async () => {
  await assert.rejects(openSocket(server.url, "unknown-token"), /401/);
});

test("a change reaches a socket of another server", async (context) => {
  const otherServer = await startDevServer({ databaseUrl: server.databaseUrl });
  context.after(otherServer.stop);
  const { owner, restaurant } = await server.createOrganization();
  const socket = await openSocket(otherServer.url, owner.token);

  await postSales(owner, restaurant.id);

  assert.deepEqual(await socket.waitForFrame(isSalesChange), { type: "changed", topic: "salesDay" });
});

test("a change at a sibling restaurant is not announced", async () => {
  const { owner, addNode, addUser } = await server.createOrganization();
  const sibling = await addNode();
  const socket = await openSocket(server.url, (await addUser("manager")).token);

  await postSales(owner, sibling.id);
  // Events arrive in commit order, so this later one proves that the first was filtered.
  await addUser("crew");
  await socket.waitForFrame((frame) => frame.topic === "user");

  assert.deepEqual(socket.frames.filter(isSalesChange), []);
});

test("a disabled user's socket closes before the next event, and their next call is 401", async () => {
  const { owner, restaurant, addUser } = await server.createOrganization();
  const manager = await addUser("manager");
  const socket = await openSocket(server.url, manager.token);

  await owner.post(`/users/${manager.user.id}/void`, { reason: "Left" });
  await postSales(owner, restaurant.id);

  assert.equal(await socket.closeCode, 4401);
  assert.deepEqual(socket.frames.filter(isSalesChange), []);
  await assert.rejects(manager.get("/auth/session"), { status: 401 });
});
