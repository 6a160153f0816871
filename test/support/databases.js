import { createHash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { getBusinessDate } from "#core/common/time.js";
import { createPool } from "#server/platform/database.js";
import { buildDatabaseUrl, hasDatabase, withAdminClient } from "../../dev/databases.js";
import { DEMO_TIMEZONE } from "../../dev/demo/settings.js";

const ROOT_URL = new URL("../../", import.meta.url);

const hashValues = (values) =>
  values
    .reduce((hash, value) => hash.update(value), createHash("sha256"))
    .digest("hex")
    .slice(0, 10);

export const readSources = (directory) =>
  readdirSync(new URL(directory, ROOT_URL), { recursive: true })
    .filter((file) => /\.(js|sql)$/.test(file))
    .sort()
    .map((file) => readFileSync(new URL(`${directory}/${file}`, ROOT_URL)));

export const applyMigrations = async (databaseUrl) => {
  const { migrateDatabase } = await import("#server/platform/migrate.js");
  const pool = createPool(databaseUrl);
  await migrateDatabase(pool).finally(() => pool.end());
};

// A template is rebuilt when its `listInputs` change. The demo ends today, so the date is one of its inputs.
const TEMPLATES = {
  migrated: { listInputs: () => readSources("server/migrations"), fillDatabase: applyMigrations },
  demo: {
    listInputs: () => [
      ...["server/migrations", "dev/demo"].flatMap(readSources),
      getBusinessDate(new Date(), { timezone: DEMO_TIMEZONE }),
    ],
    fillDatabase: async (databaseUrl) => {
      const { loadDemo } = await import("../../dev/demo/loadDemo.js");
      await applyMigrations(databaseUrl);
      await loadDemo(databaseUrl);
    },
  },
};

const dropDatabase = (client, name) => client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

/** Returns the name of an up-to-date template. The advisory lock lasts until `client` disconnects. */
const prepareTemplate = async (client, kind, { listInputs, fillDatabase }) => {
  const prefix = `trivet_${kind}_${hashValues([ROOT_URL.href, DEMO_TIMEZONE])}`;
  const name = `${prefix}_${hashValues(listInputs())}`;
  await client.query("SELECT pg_advisory_lock(hashtext($1))", [prefix]);
  if (await hasDatabase(client, name)) return name;

  const outdated = await client.query("SELECT datname FROM pg_database WHERE starts_with(datname, $1)", [prefix]);
  for (const { datname } of outdated.rows) await dropDatabase(client, datname);
  await client.query(`CREATE DATABASE ${prefix}_partial`);
  await fillDatabase(buildDatabaseUrl(`${prefix}_partial`));
  await client.query(`ALTER DATABASE ${prefix}_partial RENAME TO ${name}`);
  return name;
};

/** Creates a throwaway database. `kind` is "migrated", "demo" (with the demo organization) or "blank". */
export const createTestDatabase = async (kind = "migrated", definition = TEMPLATES[kind]) => {
  const name = `trivet_test_${randomBytes(6).toString("hex")}`;
  await withAdminClient(async (client) => {
    const template = kind === "blank" ? "template0" : await prepareTemplate(client, kind, definition);
    await client.query(
      `CREATE DATABASE ${name} TEMPLATE ${template} STRATEGY ${definition?.copyStrategy ?? "wal_log"}`,
    );
  });
  return { name, url: buildDatabaseUrl(name), drop: () => withAdminClient((client) => dropDatabase(client, name)) };
};
