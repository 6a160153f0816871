import assert from "node:assert/strict";
import { after, test } from "node:test";
import sql from "sql-template-tag";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const runStatement = (orgId, statement) =>
  runInContext(server.app.services, { orgId }, ({ db }) => db.queryRows(statement));

test("only the tables that precede sign-in lack row-level security", async () => {
  const { rows } = await server.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity ORDER BY 1",
  );

  assert.deepEqual(
    rows.map((row) => row.tablename),
    ["attempt_counters", "migrations", "sign_in_codes"],
  );
});

test("every view applies the caller's policies", async () => {
  const { rows } = await server.pool.query(`
    SELECT relname FROM pg_class WHERE relkind IN ('v', 'm') AND relnamespace = 'public'::regnamespace
      AND NOT coalesce(reloptions && '{security_invoker=true,security_invoker=on}', false)`);

  assert.deepEqual(rows, []);
});

test("a query with no filter reads one organization's rows", async () => {
  const [first] = [await server.createOrganization(), await server.createOrganization()];

  assert.deepEqual(await runStatement(first.id, sql`SELECT DISTINCT org_id FROM users`), [{ orgId: first.id }]);
});

test("a row cannot be written into another organization", async () => {
  const [first, second] = [await server.createOrganization(), await server.createOrganization()];
  const statement = sql`INSERT INTO roles (org_id, name, permissions) VALUES (${second.id}, 'Intruder', '{}')`;

  await assert.rejects(runStatement(first.id, statement), /row-level security/);
});
