import { userInfo } from "node:os";
import pg from "pg";

/** DATABASE_URL, or the local server as the current OS user. Tests use its server and never its database. */
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432/trivet_dev`;

export const buildDatabaseUrl = (name) => Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;

/** Returns `databaseUrl` with a PostgreSQL setting, such as "work_mem=64MB", applied to its sessions. */
export const addSessionSetting = (databaseUrl, setting) => {
  const url = new URL(databaseUrl);
  url.searchParams.set("options", `-c${setting}`);
  return url.href;
};

/** Runs `action(client)` on the server's maintenance database. */
export const withAdminClient = async (action) => {
  const client = new pg.Client(buildDatabaseUrl("postgres"));
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}).\n` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:5432/trivet_dev. The user needs CREATEDB.",
    );
  }
  try {
    return await action(client);
  } finally {
    await client.end();
  }
};

export const hasDatabase = async (client, name) =>
  (await client.query("SELECT FROM pg_database WHERE datname = $1", [name])).rowCount > 0;
