import { addDays, getBusinessDate } from "#core/common/time.js";
import { getVisibleText, signInWithCode } from "../support/browser.js";
import { capturePrintout } from "../support/printing.js";
import { expect, test } from "./fixtures.js";

test("the dashboard leads to an overdue asset, which a logged service brings up to date", async ({
  page,
  organization: { owner, restaurant },
  openApp,
}) => {
  const lastServiced = addDays(getBusinessDate(new Date(), restaurant), -100);
  await owner.post("/assets", { nodeId: restaurant.id, name: "Exhaust hood", maintenanceEveryDays: 90, lastServiced });
  await openApp(owner, "/");
  await page.getByRole("button", { name: "Overdue maintenance" }).first().click();
  await expect(page.getByRole("radio", { name: "Overdue" })).toBeChecked();

  await page.getByRole("button", { name: "Exhaust hood" }).click();
  await page.getByRole("button", { name: "Log service" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getVisibleText(page, "Service up to date")).toBeVisible();
});

test("an asset's tag address opens its page, which prints the tag", async ({
  page,
  organization: { owner, restaurant },
  openApp,
}) => {
  const { id } = await owner.post("/assets", { nodeId: restaurant.id, name: "Oven <i>2</i>" });
  const { tagUrl } = await owner.get(`/assets/${id}`);
  await openApp(owner, tagUrl.slice(tagUrl.indexOf("/tag?")));
  await expect(page.getByRole("button", { name: "Menu" })).toBeVisible();

  await page.getByRole("button", { name: "QR tag" }).click();
  const printout = await capturePrintout(page, "Print tag");
  await expect(printout.locator("h1")).toHaveText("Oven <i>2</i>");
  await expect(printout.locator("img")).toHaveJSProperty("naturalWidth", 240);
});

test("an estimate above the limit waits for approval and keeps the vendor", async ({
  page,
  organization: { owner, restaurant },
  openApp,
}) => {
  await owner.patch("/equipment-settings", { approvalLimit: 500 });
  const { id } = await owner.post("/repair-tickets", { nodeId: restaurant.id, description: "Blocked drain" });
  await openApp(owner, `/equipment/tickets/${id}`);
  await page.getByRole("button", { name: "Assign" }).click();
  await page.getByLabel("Outside vendor").fill("City Plumbing");
  await page.getByLabel("Estimate").fill("800");
  await page.getByRole("button", { name: "Ask for approval" }).click();
  await expect(page.getByText("$800.00 is above the $500.00 limit")).toBeVisible();

  await page.getByRole("button", { name: "Approve" }).click();
  await page.getByRole("button", { name: "Assign" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Assign" }).click();
  await expect(page.getByRole("button", { name: "Start work" })).toBeVisible();
  expect(await owner.get(`/repair-tickets/${id}`)).toMatchObject({ status: "assigned", vendorName: "City Plumbing" });
});

test("crew who open a tag sign in and report a repair on its asset", async ({ page, server, organization }) => {
  const { owner, restaurant, addUser } = organization;
  const { id } = await owner.post("/assets", { nodeId: restaurant.id, name: "Fryer" });
  await page.goto((await owner.get(`/assets/${id}`)).tagUrl.replace(/^https?:\/\/[^/]+/, server.url));
  await signInWithCode(page, server, (await addUser("crew")).user.email);

  await page.getByRole("button", { name: "Report repair" }).click();
  await page.getByLabel("What is wrong?").fill("Does not heat");
  await page.getByRole("button", { name: "Send report" }).click();

  await expect(getVisibleText(page, "already has an open repair")).toBeVisible();
  await expect
    .poll(async () => (await owner.get("/repair-tickets")).data)
    .toMatchObject([{ assetId: id, description: "Does not heat" }]);
});

test("a ticket's description is corrected", async ({ page, organization: { owner, restaurant }, openApp }) => {
  const { id } = await owner.post("/repair-tickets", { nodeId: restaurant.id, description: "Blocked drain" });
  await openApp(owner, `/equipment/tickets/${id}`);
  await page.getByRole("button", { name: "Edit the report" }).click();
  await page.getByLabel("What is wrong?").fill("Blocked bar drain");
  await page.getByRole("button", { name: "Save" }).click();

  await expect
    .poll(() => owner.get(`/repair-tickets/${id}`))
    .toMatchObject({ description: "Blocked bar drain", status: "open" });
});
