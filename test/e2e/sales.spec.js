import { getVisibleText } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

test("a manager enters a day's sales by hand", async ({ page, organization, openApp }) => {
  await openApp(await organization.addUser("manager"));
  await page.getByRole("button", { name: "Menu" }).click();
  await page.getByRole("navigation").getByRole("button", { name: "Sales" }).click();
  await page.getByRole("button", { name: "Enter sales" }).first().click();
  await page.getByLabel("Net sales").fill("1850,5");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getVisibleText(page, "$1,850.50").first()).toBeVisible();
});
