import { execFile } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { promisify } from "node:util";
import { startDevServer } from "../../dev/server.js";
import { applyMigrations, createTestDatabase } from "./databases.js";

export const RELEASES_DIRECTORY = "test/fixtures/releases";

export const listReleases = () => readdirSync(RELEASES_DIRECTORY);

export const readReleaseFile = (version, name) => JSON.parse(readFileSync(`${RELEASES_DIRECTORY}/${version}/${name}`));

/** Restores the database of release `version`, migrates it, and serves it with the clock stopped at `now`. */
export const startReleaseServer = async (version, now) => {
  const database = await createTestDatabase("blank");
  const dumpPath = `${RELEASES_DIRECTORY}/${version}/database.dump`;
  await promisify(execFile)("pg_restore", ["--no-owner", "--single-transaction", `--dbname=${database.url}`, dumpPath]);
  await applyMigrations(database.url);
  const server = await startDevServer({ databaseUrl: database.url });
  server.clock.setTime(now);
  return { ...server, stop: () => server.stop().then(database.drop) };
};
