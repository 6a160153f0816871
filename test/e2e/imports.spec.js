import { getVisibleText, selectOption } from "../support/browser.js";
import { readFixture } from "../support/imports.js";
import { expect, test } from "./fixtures.js";

const chooseFiles = async (page, ...contents) => {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose files" }).click();
  const files = contents.map((content, index) => ({
    name: `export-${index}.csv`,
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(files);
};

test("an owner imports two files and adds the restaurants that they name", async ({ page, organization, openApp }) => {
  await openApp(organization.owner, "/sales");
  await page.getByRole("button", { name: "Import" }).first().click();
  await chooseFiles(page, "Location,Date,Net sales\nNorth,2025-08-04,1200.50", "Store,Date,Sales\nEast,2025-08-04,900");
  await page.getByRole("button", { name: "Add these 2 as new restaurants" }).click();
  await expect(getVisibleText(page, "1 day · $1,200.50")).toBeVisible();
  await selectOption(page, "East", "Leave these rows out");
  await page.getByRole("button", { name: "Import 1 day" }).click();
  await page.getByRole("button", { name: "Open Sales" }).click();

  await expect(page.getByRole("button", { name: "Monday, August 4, $1,200.50" })).toBeVisible();
});

test("a manager pastes cells, picks a column and settles the date order", async ({ page, organization, openApp }) => {
  await openApp(await organization.addUser("manager"), "/imports?kind=sales");
  await page.getByRole("button", { name: "Paste cells" }).click();
  await page.getByLabel("Rows from your spreadsheet").fill("Date\tTill\tBank\n03/04/2025\t1000\t800");
  await page.getByRole("button", { name: "Show preview" }).click();
  await page.getByRole("button", { name: "Change columns" }).click();
  await selectOption(page, "Till", "Net sales");
  await page.getByRole("button", { name: "Apply" }).click();
  await page.getByRole("radio", { name: "Day first: Apr 3, 2025" }).click();
  await page.getByRole("button", { name: "Import 1 day" }).click();
  await expect(getVisibleText(page, "1 added")).toBeVisible();

  expect((await organization.owner.get("/sales-days")).data).toMatchObject([{ date: "2025-04-03", sales: "1000.00" }]);
});

test("a problem row holds up the import until it is left out", async ({ page, organization, openApp }) => {
  await openApp(organization.owner, "/imports?kind=items");
  await chooseFiles(page, `${readFixture("items/plain.csv")}Limes,each,0.24,lots,1,Walk-in\n`);
  await expect(getVisibleText(page, "Line 7 · Par level")).toBeVisible();
  await expect(page.getByRole("button", { name: "Import 5 items" })).toBeDisabled();
  await page.getByLabel("Leave out 1 row with a problem").check();
  await page.getByRole("button", { name: "Import 5 items" }).click();

  await expect(getVisibleText(page, "5 added · 1 row left out")).toBeVisible();
});
