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

test("a missing day is entered by hour from the calendar", async ({ page, organization, openApp }) => {
  await openApp(organization.owner, "/sales?month=2025-03-01");
  await page.getByRole("button", { name: "Tuesday, March 4, Sales missing" }).click();
  await page.getByRole("radio", { name: "By hour" }).click();
  await page.getByLabel("12:00 PM").fill("300.25");
  await page.getByLabel("6:00 PM").fill("500");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: "Tuesday, March 4, $800.25" })).toBeVisible();
  expect((await organization.owner.get("/sales-days")).data[0].hourly[18]).toBe("500.00");
});

test("a voided day is missing again", async ({ page, organization: { owner, restaurant }, openApp }) => {
  await owner.post("/sales-days", { nodeId: restaurant.id, date: "2025-03-04", sales: 100 });
  await openApp(owner, "/sales?month=2025-03-01");
  await page.getByRole("button", { name: "Tuesday, March 4, $100.00" }).click();
  await page.getByRole("button", { name: "Void" }).click();
  await page.getByLabel("Reason").fill("Wrong restaurant");
  await page.getByRole("dialog").getByRole("button", { name: "Void" }).click();

  await expect(page.getByRole("button", { name: "Tuesday, March 4, Sales missing" })).toBeVisible();
});

test("the key that the screen shows posts sales", async ({ page, server, organization, openApp }) => {
  await openApp(organization.owner, "/settings/api-keys");
  await page.getByRole("button", { name: "New key" }).first().click();
  await page.getByLabel("Name").fill("Bar register");
  await page.getByRole("button", { name: "Create key" }).click();
  const register = server.createClient(await page.getByText(/^[\w-]{43}$/).textContent());
  await register.post("/sales-days", { nodeId: organization.restaurant.id, date: "2025-03-04", sales: 100 });

  await expect(getVisibleText(page, "Last used")).toBeVisible();
});
