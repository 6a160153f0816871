import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const HEADERS = { "idempotency-key": "key-1" };

const postArea = (client, parentId, name = "North") => client.post("/nodes", { parentId, type: "area", name }, HEADERS);

test("simultaneous repeats all get the first result", async () => {
  const { owner, rootId } = await server.createOrganization();
  const responses = await Promise.all(Array.from({ length: 5 }, () => postArea(owner, rootId)));

  assert.equal(new Set(responses.map((node) => node.id)).size, 1);
});

test("a key reused with another body is refused", async () => {
  const { owner, rootId } = await server.createOrganization();
  await postArea(owner, rootId);

  await assert.rejects(postArea(owner, rootId, "South"), { status: 422, code: "idempotency_key_reused" });
});

test("a refused request does not consume its key", async () => {
  const { owner, rootId, restaurant } = await server.createOrganization();
  await assert.rejects(postArea(owner, restaurant.id), { status: 422 });

  assert.equal((await postArea(owner, rootId)).name, "North");
});

test("keys are separate per user", async () => {
  const { owner, rootId, addUser } = await server.createOrganization();
  await postArea(owner, rootId);

  assert.equal((await postArea(await addUser("owner", rootId), rootId, "South")).name, "South");
});
