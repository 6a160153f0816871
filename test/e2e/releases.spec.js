import { createApiClient } from "../../dev/apiClient.js";
import { listReleases, readReleaseFile, startReleaseServer } from "../support/releaseFixtures.js";
import { expect, test } from "./fixtures.js";

for (const version of listReleases()) {
  test(`the device storage of release ${version} keeps its session, draft and unsent work`, async ({ page }) => {
    const { now, storage } = readReleaseFile(version, "device.json");
    const server = await startReleaseServer(version, now);
    const client = createApiClient(server.url, storage["token.user"]);
    try {
      await page.goto(`${server.url}/app/manifest.json`);
      await page.evaluate((values) => Object.assign(localStorage, values), storage);
      await page.goto(`${server.url}/app/inventory/count`);

      await expect(page.getByRole("textbox", { name: "Tomatoes" })).toHaveValue("8");
      await expect.poll(async () => (await client.get("/waste-entries")).data).toMatchObject([{ cost: "2.00" }]);
      expect((await client.get("/time-clock")).lastPunch.type).toBe("in");
    } finally {
      await page.close();
      await server.stop();
    }
  });
}
