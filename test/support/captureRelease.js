// `npm run capture-release` stores this version's database and device storage as fixtures for later releases to open.
import { chromium } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { buildUpload } from "../../dev/apiClient.js";
import { DEMO_LOGINS, DEMO_TIMEZONE } from "../../dev/demo/settings.js";
import { buildLaunchOptions, navigateInApp, openAppAs } from "./browser.js";
import { RELEASES_DIRECTORY } from "./releaseFixtures.js";
import { loadSampleIds } from "./sampleRecords.js";
import { buildSampleRequest, listApiRoutes } from "./sampleRequests.js";
import { startTestServer } from "./server.js";

const OUTPUT_DIRECTORY = `${RELEASES_DIRECTORY}/${process.env.npm_package_version}`;
const REPORT_PATHS = [
  "/dashboard",
  "/payroll.csv",
  "/reports/food-cost",
  "/reports/gain-loss.csv",
  "/reports/waste.csv",
];

const writeJson = (name, value) => writeFileSync(`${OUTPUT_DIRECTORY}/${name}`, `${JSON.stringify(value, null, 1)}\n`);

/** One record of every collection, the main reports and an uploaded file. */
const captureResponses = async (server, ids) => {
  const now = server.clock.now();
  const manager = await server.signIn(DEMO_LOGINS.manager);
  const period = new URLSearchParams(getRecentPeriod(getBusinessDate(now, { timezone: DEMO_TIMEZONE }), 56));
  const recordPaths = listApiRoutes(server)
    .filter(({ method, url }) => method === "GET" && url.endsWith("/:id"))
    .map((route) => buildSampleRequest(route, () => ids).path);
  const upload = await manager.post("/media", buildUpload("handbook.txt", "Wash your hands."));
  const responses = {};
  for (const path of [
    ...recordPaths,
    `/channels/${ids.channels}/messages`,
    upload.url,
    ...REPORT_PATHS.map((url) => `${url}?${period}`),
  ]) {
    responses[path] = await manager.get(path);
  }
  return { now, token: manager.token, responses };
};

/** A signed-in device with a count draft, and a punch and a waste entry that were made offline. */
const captureDevice = async (server) => {
  const { owner, restaurant } = await server.createOrganization();
  await owner.post("/items", { nodeId: restaurant.id, name: "Tomatoes", unit: "lb", unitCost: 2, onHand: 10 });
  const browser = await chromium.launch(buildLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await openAppAs(page, server, owner, "/inventory/count");
    await page.getByRole("textbox", { name: "Tomatoes" }).fill("8");
    await page.context().setOffline(true);
    await navigateInApp(page, "/time-clock");
    await page.getByRole("button", { name: "Punch In" }).click();
    await navigateInApp(page, "/inventory/waste");
    await page.getByRole("button", { name: /^Tomatoes/ }).click();
    await page.getByRole("button", { name: "+1", exact: true }).click();
    await page.getByRole("radio", { name: "Dropped" }).click();
    await page.getByRole("button", { name: "Log waste" }).click();
    await page.getByText("2 waiting to sync").filter({ visible: true }).waitFor();
    return { now: new Date(), storage: await page.evaluate(() => ({ ...localStorage })) };
  } finally {
    await browser.close();
  }
};

const server = await startTestServer({ databaseKind: "demo" });
try {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const ids = await loadSampleIds(server);
  writeJson("device.json", await captureDevice(server));
  server.clock.setTime(new Date());
  writeJson("responses.json", await captureResponses(server, ids));
  execFileSync("pg_dump", [
    "--format=custom",
    "--compress=9",
    `--file=${OUTPUT_DIRECTORY}/database.dump`,
    server.databaseUrl,
  ]);
} finally {
  await server.stop();
}
