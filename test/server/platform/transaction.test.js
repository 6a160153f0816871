import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const DIVISION_BY_ZERO = { code: "22012" };

const runAsSystem = (orgId, action) => runInContext(server.app.services, { orgId }, action);

test("a failed deferred statement rejects the commit and rolls back earlier writes", async () => {
  const { id, owner, restaurant } = await server.createOrganization();
  const result = runAsSystem(id, ({ db }) => {
    db.executeDeferred(sql`UPDATE users SET display_name = 'Changed'`);
    db.executeDeferred(sql`SELECT 1 / 0 FROM nodes WHERE id = ${restaurant.id}`);
  });

  await assert.rejects(result, DIVISION_BY_ZERO);
  assert.equal((await owner.get(`/users/${owner.user.id}`)).displayName, owner.user.displayName);
});

test("the statement after a failed deferred one throws the original error", async () => {
  const { id } = await server.createOrganization();
  const result = runAsSystem(id, ({ db }) => {
    db.executeDeferred(sql`SELECT 1 / 0`);
    return db.queryRow(sql`SELECT 1`);
  });

  await assert.rejects(result, DIVISION_BY_ZERO);
});

test("a failed deferred statement is reported instead of the action's later error", async () => {
  const { id } = await server.createOrganization();
  const result = runAsSystem(id, ({ db }) => {
    db.executeDeferred(sql`SELECT 1 / 0`);
    throw new Error("Refused");
  });

  await assert.rejects(result, DIVISION_BY_ZERO);
});

test("a statement first sent in an aborted transaction works in the next one", async () => {
  const { id } = await server.createOrganization();
  const selectAnswer = (db) => db.queryRow(sql`SELECT 42 AS answer`);
  await assert.rejects(
    runAsSystem(id, ({ db }) => Promise.all([db.execute(sql`SELECT 1 / 0`), selectAnswer(db), selectAnswer(db)])),
    DIVISION_BY_ZERO,
  );

  assert.deepEqual(await runAsSystem(id, ({ db }) => selectAnswer(db)), { answer: 42 });
});

test("a statement issued after the commit is rejected", async () => {
  const { id } = await server.createOrganization();
  const { db } = await runAsSystem(id, (context) => context);

  await assert.rejects(db.queryRow(sql`SELECT * FROM users`), /after its transaction ended/);
});
