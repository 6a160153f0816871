import assert from "node:assert/strict";
import { after, test } from "node:test";
import { runInContext } from "#server/platform/context.js";
import { createApiClient } from "../../../dev/apiClient.js";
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

test("a server that stops right after a change still announces it", async () => {
  const otherServer = await startDevServer({ databaseUrl: server.databaseUrl });
  const { owner, restaurant } = await server.createOrganization();
  const socket = await openSocket(server.url, owner.token);

  await postSales(createApiClient(otherServer.url, owner.token), restaurant.id);
  await otherServer.stop();

  assert.deepEqual(await socket.waitForFrame(isSalesChange), { type: "changed", topic: "salesDay" });
});

test("a change that is rolled back is not announced", async () => {
  const { id, owner } = await server.createOrganization();
  const socket = await openSocket(server.url, owner.token);

  const refusal = runInContext(server.app.services, { orgId: id }, (context) => {
    context.publishChange("salesDay");
    throw new Error("Refused");
  });
  await assert.rejects(refusal, /Refused/);
  await socket.flushChanges(server);

  assert.deepEqual(socket.frames.filter(isSalesChange), []);
});

test("a change at a sibling restaurant is not announced", async () => {
  const { owner, addNode, addUser } = await server.createOrganization();
  const sibling = await addNode();
  const socket = await openSocket(server.url, (await addUser("manager")).token);

  await postSales(owner, sibling.id);
  await socket.flushChanges(server);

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
