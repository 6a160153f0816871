import { waitForOfflineShell } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

test("Punch Out is disabled until the user has punched in", async ({ page, organization, openApp }) => {
  await openApp(organization.owner, "/time-clock");
  await expect(page.getByRole("button", { name: "Punch Out" })).toBeDisabled();

  await page.getByRole("button", { name: "Punch In" }).click();
  await expect(page.getByRole("button", { name: "Punch Out" })).toBeEnabled();
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("an offline punch survives a reload and syncs with its original time", async ({
    page,
    context,
    organization,
    openApp,
  }) => {
    const crew = await organization.addUser("crew");
    await openApp(crew, "/time-clock");
    await expect(page.getByRole("button", { name: "Punch In" })).toBeEnabled();
    await waitForOfflineShell(page);

    await context.setOffline(true);
    const startedAt = Date.now();
    await page.getByRole("button", { name: "Punch In" }).click();
    await expect(page.getByRole("img", { name: "Waiting to sync" })).toBeVisible();
    const queuedAt = Date.now();
    await page.reload();
    await expect(page.getByRole("button", { name: "Punch Out" })).toBeEnabled();

    await context.setOffline(false);
    await expect(page.getByRole("img", { name: "Synced" })).toBeVisible();
    const { lastPunch } = await crew.get("/time-clock");
    expect(Date.parse(lastPunch.at)).toBeGreaterThanOrEqual(startedAt);
    expect(Date.parse(lastPunch.at)).toBeLessThanOrEqual(queuedAt);
  });
});
