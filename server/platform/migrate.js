import { fileURLToPath } from "node:url";
import { Logger, runMigrations } from "graphile-worker";
import { PG_MIGRATE_LOCK_ID, runner } from "node-pg-migrate";

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));

const discardLog = () => {};

/** Applies pending migrations. Processes that start together wait for each other on an advisory lock. */
export const migrateDatabase = async (pool) => {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock($1)", [PG_MIGRATE_LOCK_ID]);
    await runMigrations({ pgPool: pool, logger: new Logger(() => discardLog) });
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      logger: { info: discardLog, warn: discardLog, error: discardLog },
    });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
};
