import { readFile } from "node:fs/promises";
import { addDays, getBusinessDate } from "#core/common/time.js";
import { getVisibleText } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

test("an empty organization is told that there is too little data", async ({ page, organization, openApp }) => {
  await openApp(organization.owner, "/reports");
  await expect(getVisibleText(page, "too little data for insights")).toBeVisible();
  await expect(page.getByRole("button", { name: "Enter or import sales" })).toBeVisible();
});

test.describe("with sales at two restaurants", () => {
  test.beforeEach(async ({ page, organization, openApp }) => {
    const { owner, restaurant, addNode } = organization;
    const date = addDays(getBusinessDate(new Date(), restaurant), -1);
    await owner.post("/sales-days", { nodeId: restaurant.id, date, sales: "1000" });
    await owner.post("/sales-days", { nodeId: (await addNode()).id, date, sales: "9000" });
    await openApp(owner, `/reports?from=${date}&to=${date}`);
    await page.getByRole("button", { name: "switch restaurant" }).click();
    await page.getByRole("option", { name: "Test Group" }).click();
    await expect(page.getByRole("radio", { name: "Sales" })).toContainText("$10,000.00");
  });

  test("pointing at the chart shows that day's value", async ({ page }) => {
    await page.getByRole("img", { name: "Sales by day" }).hover();
    await expect(getVisibleText(page, "This period").locator("..")).toContainText("$10,000.00");
  });

  test("the export holds the ranking and the total on screen", async ({ page }) => {
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      page.getByRole("button", { name: "Export CSV" }).click(),
    ]);
    expect(await readFile(await download.path(), "utf8")).toMatch(
      /Second Street,9000\.00.*Main Street,1000\.00.*total,10000\.00/s,
    );
  });

  test("the ranking drills down to a restaurant's records", async ({ page }) => {
    await page.getByRole("button", { name: "1. Second Street" }).click();
    await expect(page).toHaveURL(/breakdown/);
    await page.getByRole("button", { name: "$9,000.00" }).click();
    await expect(page).toHaveURL(/\/sales\?/);
    await expect(page.getByRole("button", { name: "Second Street, switch restaurant" })).toBeVisible();
  });
});

test("an insight leads to its evidence", async ({ page, organization, openApp }) => {
  const { owner, restaurant } = organization;
  const asset = await owner.post("/assets", { nodeId: restaurant.id, name: "Fryer" });
  for (const description of ["No heat", "Leaks oil", "Pilot light out"])
    await owner.post("/repair-tickets", { assetId: asset.id, description });
  await openApp(owner, "/reports");
  await page.getByRole("button", { name: "Fryer has needed 3 repairs" }).click();
  await page.getByRole("button", { name: "See its repairs" }).click();

  await expect(getVisibleText(page, "Leaks oil")).toBeVisible();
});
