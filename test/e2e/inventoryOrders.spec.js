import { getVisibleText } from "../support/browser.js";
import { expect } from "./fixtures.js";
import { getButton, getField, readOnHand, test } from "./inventorySteps.js";

test("a suggested order is edited, submitted, and received short at a higher price", async ({
  page,
  organization: { owner },
  createItem,
  openApp,
}) => {
  const item = await createItem({ parLevel: 30, packName: "case", packSize: 12 });
  await openApp(owner, "/inventory/order");
  await expect(getField(page, "Tomatoes")).toHaveValue("2");
  await getButton(page, "More: Tomatoes").click();
  await getButton(page, "Submit order").click();
  await getButton(page, "Arrived different").click();
  await page.getByRole("radio", { name: "lb", exact: true }).click();
  await expect(getField(page, "Arrived: Tomatoes")).toHaveValue("36");
  await getField(page, "Arrived: Tomatoes").fill("30");
  await getField(page, "Price: Tomatoes").fill("2.50");
  await getButton(page, "Receive $75.00").click();

  await expect(getVisibleText(page, "1 item cost more than last time.")).toBeVisible();
  expect(await readOnHand(owner, item)).toBe(40);
});
