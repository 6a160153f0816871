import { addDays, getBusinessDate } from "#core/common/time.js";
import { getVisibleText, selectOption } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

test("an item sold without a recipe gets one, with its plate cost and margin", async ({
  page,
  organization,
  openApp,
}) => {
  const { owner, restaurant } = organization;
  const date = addDays(getBusinessDate(new Date(), restaurant), -1);
  await owner.post("/items", {
    nodeId: restaurant.id,
    name: "Potatoes",
    unit: "lb",
    unitCost: "1.15",
    parLevel: 0,
    storageArea: "Dry",
  });
  await owner.post("/items", {
    nodeId: restaurant.id,
    name: "Ketchup",
    unit: "case",
    unitCost: "30",
    parLevel: 0,
    storageArea: "Dry",
  });
  await owner.post("/sales-days", {
    nodeId: restaurant.id,
    date,
    sales: 400,
    items: [{ name: "Fries", qty: 100, sales: 400 }],
  });

  await openApp(owner, "/recipes");
  await page.getByRole("button", { name: "Sold without a recipe" }).click();
  await expect(page.getByText("100 sold")).toBeVisible();
  await page.getByRole("button", { name: "Add a recipe" }).click();

  await page.getByRole("button", { name: "Add ingredient" }).click();
  await selectOption(page, "Ingredient", "Potatoes");
  await page.getByLabel("Quantity").fill("6");
  await page.getByRole("radio", { name: "oz" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("6 oz = 0.375 lb × $1.15")).toBeVisible();

  await page.getByRole("button", { name: "Add ingredient" }).click();
  await selectOption(page, "Ingredient", "Ketchup");
  await page.getByLabel("Quantity").fill("2");
  await page.getByLabel("Unit", { exact: true }).fill("packets");
  await page.getByLabel("How much is in 1 case?").fill("1000");
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("No item sold in this period is missing a recipe.")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Theoretical cost 12.28% $49.13" })).toBeVisible();
  await getVisibleText(page, "Fries").click();
  await expect(page.getByRole("button", { name: "Plate cost $0.49" })).toBeVisible();
  await page.getByRole("button", { name: "Margin $3.51" }).click();
  await expect(page.getByRole("dialog", { name: "Margin" })).toContainText("$4.00");
});
