import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";

const NOW = "2027-01-08T17:00:00.000Z";
const server = await startTestServer({ now: NOW });
after(server.stop);
const { owner, restaurant, rootId, addNode, addUser } = await server.createOrganization();
const day = { nodeId: restaurant.id, date: "2027-01-07", sales: "100.00" };

const createRegister = async () => {
  const key = await owner.post("/api-keys", { nodeId: restaurant.id, name: "Front register" });
  return { key, register: server.createClient(key.token) };
};

test("a key posts its restaurant's sales", async () => {
  const { register } = await createRegister();
  assert.equal((await register.post("/sales-days", day)).sales, "100.00");
});

test("a key shows a last use only once it was used", async () => {
  const { key, register } = await createRegister();
  assert.equal((await owner.get(`/api-keys/${key.id}`)).lastUsedAt, null);
  await register.post("/sales-days", day);
  assert.equal((await owner.get(`/api-keys/${key.id}`)).lastUsedAt, NOW);
});

test("a key names its creator and is marked once that user is disabled", async () => {
  const manager = await addUser("manager");
  const { user } = await manager.get("/auth/session");
  const { id } = await manager.post("/api-keys", { nodeId: restaurant.id, name: "Bar register" });
  assert.equal((await owner.get(`/api-keys/${id}`)).isCreatorDisabled, false);

  await owner.post(`/users/${user.id}/void`, { reason: "Left" });
  const key = await owner.get(`/api-keys/${id}`);
  assert.deepEqual([key.createdByName, key.isCreatorDisabled], [user.displayName, true]);
});

test("a key cannot post outside its node", async () => {
  const { register } = await createRegister();
  await assert.rejects(register.post("/sales-days", { ...day, nodeId: (await addNode()).id }), {
    code: "out_of_scope",
  });
});

test("a key can do nothing but post sales", async () => {
  const { register } = await createRegister();
  const { id } = await register.post("/sales-days", day);

  await assert.rejects(register.get("/sales-days"), { status: 403 });
  await assert.rejects(register.post(`/sales-days/${id}/void`, { reason: "Test" }), { status: 403 });
  await assert.rejects(register.post("/api-keys", { nodeId: restaurant.id, name: "Copy" }), { status: 403 });
});

test("a revoked key is refused", async () => {
  const { key, register } = await createRegister();
  await owner.post(`/api-keys/${key.id}/void`, { reason: "Register replaced" });
  await assert.rejects(register.post("/sales-days", day), { status: 401 });
});

test("the token appears in neither the list nor the audit trail", async () => {
  const { key } = await createRegister();
  const { rows } = await server.pool.query("SELECT * FROM audit_entries WHERE record_id = $1", [key.id]);

  assert.equal(rows.length, 1);
  assert.ok(!JSON.stringify([rows, await owner.get("/api-keys")]).includes(key.token));
});

test("a manager cannot create a key above their restaurant", async () => {
  const manager = await addUser("manager");
  await assert.rejects(manager.post("/api-keys", { nodeId: rootId, name: "All" }), { code: "out_of_scope" });
});
