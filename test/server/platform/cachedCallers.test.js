// Access is changed in SQL, as another server process would change it, so this process still has the caller cached.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const createCachedUser = async (roleKey) => {
  const organization = await server.createOrganization();
  const client = await organization.addUser(roleKey, organization.rootId);
  await client.get("/time-clock");
  return {
    ...organization,
    client,
    postArea: () => client.post("/nodes", { parentId: organization.rootId, type: "area", name: "North" }),
    updateUser: (assignment) => server.pool.query(sql`UPDATE users SET ${assignment} WHERE id = ${client.user.id}`),
  };
};

const assignRole = (key) => sql`role_id = (SELECT id FROM roles WHERE org_id = users.org_id AND key = ${key})`;

test("a withdrawn permission refuses the next write and stores nothing", async () => {
  const { owner, postArea, updateUser } = await createCachedUser("owner");
  await updateUser(assignRole("crew"));

  await assert.rejects(postArea(), { status: 403 });
  assert.ok((await owner.get("/nodes")).data.every((node) => node.name !== "North"));
});

test("a granted permission allows the next write", async () => {
  const { postArea, updateUser } = await createCachedUser("crew");
  await updateUser(assignRole("owner"));

  assert.equal((await postArea()).name, "North");
});

test("a narrowed scope refuses the next read", async () => {
  const { client, rootId, restaurant, updateUser } = await createCachedUser("owner");
  await updateUser(sql`node_id = ${restaurant.id}`);

  await assert.rejects(client.get("/items", { nodeId: rootId }), { status: 403, code: "out_of_scope" });
});

test("a disabled user is refused by an action that runs no statement", async () => {
  const { client, updateUser } = await createCachedUser("owner");
  await updateUser(sql`status = 'disabled'`);

  await assert.rejects(
    runInContext(server.app.services, { token: client.token }, ({ caller }) => caller),
    { status: 401 },
  );
});

test("an action receives no rows while its caller is outdated", async () => {
  const { client, updateUser } = await createCachedUser("owner");
  await updateUser(sql`display_name = 'Renamed'`);

  const readerNames = [];
  await runInContext(server.app.services, { token: client.token }, async ({ db, caller }) => {
    await db.queryRows(sql`SELECT * FROM users`);
    readerNames.push(caller.displayName);
  });
  assert.deepEqual(readerNames, ["Renamed"]);
});
