import { AxeBuilder } from "@axe-core/playwright";
import { readdirSync, readFileSync } from "node:fs";
import { hasPermission } from "#core/organization/permissions.js";
import { MODULES } from "#src/shell/navigation.js";
import { DEMO_LOGINS } from "../../dev/demo/settings.js";
import { navigateInApp, openAppAs, waitForScreen } from "../support/browser.js";
import { loadSampleIds } from "../support/sampleRecords.js";
import { listScreenPaths } from "../support/screenPaths.js";
import { test as base, expect } from "./fixtures.js";

// A crash or server error, an untranslated key or parameter, a missing value, or an id.
const DEFECT_PATTERN =
  /ran into a problem|went wrong|\b[a-z]\w+\.[a-z]\w+\.[a-z]\w+(?!\S*\/)$|\{\{|\bundefined\b|\bnull\b|NaN|Invalid date|[0-9a-f]{8}-[0-9a-f]{4}-/m;

const test = base.extend({
  sampleIds: [async ({ demoServer }, provide) => provide(await loadSampleIds(demoServer)), { scope: "worker" }],
});
test.describe.configure({ timeout: 600000 });

const isModuleVisible = (client, path) => {
  const permission = MODULES.find(({ name }) => name === path.split("/")[1])?.permission;
  return !permission || hasPermission(client.role.permissions, permission);
};

const listAxeFindings = async (page) =>
  (
    await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ["violations"] })
      .analyze()
  ).violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);

const checkScreens = async (page, server, client, paths, { checksAccessibility }) => {
  const foreignUrls = [];
  page.on(
    "request",
    (request) =>
      /^http/.test(request.url()) && !request.url().startsWith(server.url) && foreignUrls.push(request.url()),
  );
  await openAppAs(page, server, client);

  for (const path of paths) {
    // A reload for each module keeps the page small, and also tests its links from a cold start.
    if (path.split("/").length === 2) await page.goto(`${server.url}/app${path}`);
    else await navigateInApp(page, path);
    await waitForScreen(page);
    expect.soft(await page.locator("body").innerText(), path).not.toMatch(DEFECT_PATTERN);
    if (!isModuleVisible(client, path))
      expect.soft(await page.getByRole("heading", { level: 1 }).innerText(), path).toBe("Dashboard");
    else if (checksAccessibility) expect.soft(await listAxeFindings(page), path).toEqual([]);
  }
  expect(foreignUrls).toEqual([]);
};

for (const { role, width, checksAccessibility } of [
  { role: "owner", width: 1280, checksAccessibility: true },
  { role: "supervisor", width: 820, checksAccessibility: false },
  { role: "manager", width: 390, checksAccessibility: true },
  { role: "crew", width: 390, checksAccessibility: false },
]) {
  test(`every screen opens for the ${role} at ${width} wide`, async ({ page, demoServer, sampleIds }) => {
    await page.setViewportSize({ width, height: 844 });
    const client = await demoServer.signIn(DEMO_LOGINS[role]);

    await checkScreens(page, demoServer, client, listScreenPaths(sampleIds), { checksAccessibility });
  });
}

test("every module opens for a new Owner with no data", async ({ page, server, organization }) => {
  const paths = listScreenPaths({}).filter((path) => path.split("/").length === 2);

  await checkScreens(page, server, organization.owner, paths, { checksAccessibility: true });
});

test("the production bundle holds no stand-in or test login", () => {
  const directory = "dist/_expo/static/js/web";
  const bundle = readdirSync(directory)
    .map((file) => readFileSync(`${directory}/${file}`, "utf8"))
    .join();

  expect(bundle.includes("/auth/request-code")).toBe(true);
  expect(
    bundle.match(/demo\.example|Copper Skillet|addLocalNotifications|createInProcessChat|development-only/g),
  ).toBeNull();
});
