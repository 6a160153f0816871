import { addDays, getBusinessDate } from "#core/common/time.js";
import { getVisibleText } from "../support/browser.js";
import { capturePrintout } from "../support/printing.js";
import { expect, test } from "./fixtures.js";

test("an asset serviced 100 days ago on a 90-day interval is overdue until a service is logged", async ({
  page,
  organization,
  openApp,
}) => {
  const lastServiced = addDays(getBusinessDate(new Date(), { timezone: "America/New_York" }), -100);
  await openApp(organization.owner, "/equipment");
  await page.getByRole("button", { name: "Add equipment" }).first().click();
  await page.getByRole("textbox", { name: "Name" }).fill("Exhaust hood");
  await page.getByLabel("Service every (days)").fill("90");
  await page.getByLabel("Last serviced").fill(lastServiced);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getVisibleText(page, "Service overdue")).toBeVisible();

  await page.getByRole("tab", { name: "Home" }).click();
  const tile = page.getByRole("button", { name: "Overdue maintenance" });
  await expect(tile.getByText("1", { exact: true })).toBeVisible();
  await tile.click();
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
  await openApp(owner, new URL(tagUrl).pathname.replace(/^\/app/, ""));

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
