import { test as base } from "./fixtures.js";
import { openAppAs } from "../support/browser.js";

export const test = base.extend({
  /** `createItem(values)` adds an item to the first restaurant: by default, 10 lb of Tomatoes at 2.00. */
  createItem: ({ organization: { owner, restaurant } }, provide) =>
    provide((values) =>
      owner.post("/items", { nodeId: restaurant.id, name: "Tomatoes", unit: "lb", unitCost: 2, onHand: 10, ...values }),
    ),
  /** `openSecondDevice(client, path)` returns a page that shares no storage with `page`. */
  openSecondDevice: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    await provide(async (client, path) => {
      const page = await context.newPage();
      await openAppAs(page, server, client, path);
      return page;
    });
    await context.close();
  },
});

/** Finds a button on the active screen by its exact name, or by a pattern. */
export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

export const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

export const submitCount = async (page) => {
  await getButton(page, "Review and submit").click();
  await getButton(page, "Submit count").click();
};

/** Logs 1 lb of dropped Tomatoes from the dashboard or the inventory home, in five taps. */
export const logWaste = async (page) => {
  await getButton(page, "Waste").click();
  await getButton(page, /^Tomatoes \d+ lb$/).click();
  await getButton(page, "+1").click();
  await page.getByRole("radio", { name: "Dropped" }).click();
  await getButton(page, "Log waste").click();
};

export const enterTransferLine = async (page, qty) => {
  await getButton(page, "Add item").click();
  await page.getByRole("option", { name: "Tomatoes" }).click();
  await getField(page, "Tomatoes").fill(qty);
};

export const validateTransfer = async (page, receivedQty) => {
  await getField(page, "Tomatoes").fill(receivedQty);
  await getButton(page, "Validate transfer").click();
};

export const readOnHand = async (client, item) => Number((await client.get(`/items/${item.id}`)).onHand);
