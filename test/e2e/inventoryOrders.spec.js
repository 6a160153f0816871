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

test("a long delivery scrolls back to an invalid line that is no longer rendered", async ({
  page,
  organization: { owner, restaurant },
  createItem,
  openApp,
}) => {
  const items = await Promise.all(Array.from({ length: 20 }, (_, index) => createItem({ name: `Item ${10 + index}` })));
  const lines = items.map((item) => ({ itemId: item.id, qty: 1 }));
  const order = await owner.post("/orders", { nodeId: restaurant.id, lines });
  await owner.post(`/orders/${order.id}/submit`);
  await openApp(owner, `/inventory/receive?orderId=${order.id}`);
  const firstField = getField(page, "Arrived: Item 10");
  await firstField.hover();
  await firstField.clear();
  await page.mouse.wheel(0, 10000);
  await expect(firstField).toHaveCount(0);
  await getButton(page, /^Receive \$/).click();

  await expect(firstField).toBeInViewport();
  await firstField.fill("3");
  await getButton(page, "Receive $44.00").click();
  await expect.poll(() => readOnHand(owner, items[0])).toBe(13);
});
