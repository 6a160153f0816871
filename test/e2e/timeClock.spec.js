import { randomUUID } from "node:crypto";
import { expect, test } from "./fixtures.js";

test("a double tap on Punch In records one punch", async ({ page, organization, openApp }) => {
  await openApp(organization.owner, "/time-clock");
  await page.getByRole("button", { name: "Punch In" }).dblclick();

  await expect(page.getByRole("img", { name: "Synced" })).toBeVisible();
  expect((await organization.owner.get("/punches")).data).toMatchObject([{ type: "in" }]);
});

test("a punch works offline at a restaurant that was never opened", async ({
  page,
  context,
  organization,
  openApp,
}) => {
  const second = await organization.addNode();
  await openApp(organization.owner, "/time-clock");
  await expect(page.getByRole("button", { name: "Punch Out" })).toBeDisabled();

  await context.setOffline(true);
  await page.getByRole("button", { name: "switch restaurant" }).click();
  await page.getByRole("option", { name: second.name }).click();
  await page.getByRole("button", { name: "Punch In" }).click();
  await expect(page.getByRole("img", { name: "Waiting to sync" })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => organization.owner.get("/time-clock")).toMatchObject({ lastPunch: { nodeId: second.id } });
});

test("a manager approves a held punch from the board", async ({ page, organization, openApp }) => {
  const crew = await organization.addUser("crew");
  const now = Date.now();
  // The "out" arrives before its "in", as when the two were made on different devices.
  for (const [type, ageMs] of [
    ["out", 0],
    ["in", 1],
  ]) {
    const punch = { id: randomUUID(), nodeId: organization.restaurant.id, type, at: new Date(now - ageMs) };
    await crew.post("/punches/sync", { sentAt: new Date(), punches: [punch] });
  }
  await openApp(organization.owner, "/time-clock");

  await page.getByRole("button", { name: "Held for review" }).click();
  await page.getByLabel("Reason for approving").fill("Phone was offline");
  await page.getByRole("button", { name: "Approve" }).click();
  await expect.poll(() => crew.get("/time-clock")).toMatchObject({ lastPunch: { type: "out" } });
});
