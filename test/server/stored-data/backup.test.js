import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { buildUpload, createApiClient } from "../../../dev/apiClient.js";
import { DEMO_LOGINS, DEMO_TIMEZONE } from "../../../dev/demo/settings.js";
import { startDevServer } from "../../../dev/server.js";
import { createTestDatabase } from "../../support/databases.js";
import { startTestServer } from "../../support/server.js";

const runProgram = promisify(execFile);

const REPORT_PATHS = [
  "/dashboard",
  "/insights",
  "/payroll.csv",
  "/reports/food-cost",
  "/reports/gain-loss",
  "/reports/waste",
];

test("a restored pg_dump gives the same reports and files", async (context) => {
  const now = new Date();
  const original = await startTestServer({ databaseKind: "demo", now });
  const database = await createTestDatabase("blank");
  const dumpPath = path.join(tmpdir(), `${database.name}.dump`);
  context.after(() => Promise.all([original.stop(), database.drop(), rm(dumpPath, { force: true })]));
  const owner = await original.signIn(DEMO_LOGINS.owner);
  const { url } = await owner.post("/media", buildUpload("handbook.txt", "Wash your hands.\n".repeat(100000)));
  const period = getRecentPeriod(getBusinessDate(now, { timezone: DEMO_TIMEZONE }), 28);
  const readEverything = (client) =>
    Promise.all([...REPORT_PATHS, url].map((reportPath) => client.get(reportPath, period)));

  await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, original.databaseUrl]);
  await runProgram("pg_restore", ["--no-owner", "--exit-on-error", `--dbname=${database.url}`, dumpPath]);
  const restored = await startDevServer({ databaseUrl: database.url });
  restored.clock.setTime(now);
  const restoredResults = await readEverything(createApiClient(restored.url, owner.token)).finally(restored.stop);

  assert.deepEqual(restoredResults, await readEverything(owner));
});
