import { getBusinessDate } from "#core/common/time.js";
import { getVisibleText, waitForOfflineShell } from "../support/browser.js";
import { buildUpload } from "../../dev/apiClient.js";
import { expect } from "./fixtures.js";
import { getButton, getField, logWaste, readOnHand, submitCount, test } from "./inventorySteps.js";

test("waste logged in five taps from home changes stock and food cost on another device", async ({
  page,
  organization: { owner, restaurant, addUser },
  createItem,
  openApp,
  openSecondDevice,
}) => {
  await createItem();
  await owner.post("/sales-days", { nodeId: restaurant.id, date: getBusinessDate(new Date(), restaurant), sales: 50 });
  await openApp(owner, "/inventory");
  await expect(getButton(page, /^Food cost/)).toContainText("0.00%");
  await logWaste(await openSecondDevice(await addUser("manager"), "/"));

  await expect(getButton(page, /^Tomatoes.* 9 lb/)).toContainText("$18.00");
  await expect(getButton(page, /^Food cost/)).toContainText("4.00%");
});

test("two people count into one draft, one of them by the case", async ({
  page,
  organization,
  createItem,
  openApp,
  openSecondDevice,
}) => {
  const { owner } = organization;
  const items = [await createItem({ name: "Cola", packName: "case", packSize: 24 }), await createItem()];
  await openApp(owner, "/inventory/count");
  await getButton(page, /^Cola/).click();
  await getField(page, "Full: case of 24 lb").fill("2");
  await getField(page, "Plus loose").fill("5");
  await getButton(page, "Next item").click();
  await getButton(page, "Done").click();
  await getButton(page, "Save draft").click();

  const secondPage = await openSecondDevice(await organization.addUser("manager"), "/inventory/count");
  await getButton(secondPage, "Join").click();
  await expect(getField(secondPage, "Cola")).toHaveValue("53");
  await getField(secondPage, "Tomatoes").fill("8");
  await submitCount(secondPage);

  await expect(getVisibleText(page, "0 of 2 counted")).toBeVisible();
  expect(await Promise.all(items.map((item) => readOnHand(owner, item)))).toEqual([53, 8]);
});

test("a mistyped count is voided, copied and corrected without losing a later delivery", async ({
  page,
  organization: { owner },
  createItem,
  openApp,
}) => {
  const item = await createItem();
  const { id } = await owner.post("/counts", { nodeId: item.nodeId, lines: [{ itemId: item.id, counted: 80 }] });
  await owner.post(`/counts/${id}/submit`);
  await owner.post("/deliveries", { nodeId: item.nodeId, lines: [{ itemId: item.id, qty: 12 }] });
  await openApp(owner, `/inventory/counts/${id}`);
  await getButton(page, "Correct this count").click();
  await getField(page, "Reason").fill("Typed 80 for 8");
  await getButton(page, "Void").click();
  await expect(getField(page, "Tomatoes")).toHaveValue("80");
  await getField(page, "Tomatoes").fill("8");
  await submitCount(page);

  await expect.poll(() => readOnHand(owner, item)).toBe(20);
});

test("in a 1,000-item count, a stepper tap re-renders one row", async ({
  page,
  organization: { owner, restaurant },
  openApp,
}) => {
  const rows = Array.from({ length: 1000 }, (_, index) => `Item ${1000 + index},lb,2.00`);
  const upload = buildUpload("items.csv", ["Name,Unit,Unit cost", ...rows].join("\n"), {
    kind: "items",
    nodeId: restaurant.id,
  });
  await owner.post(`/imports/${(await owner.post("/imports", upload)).id}/commit`);
  await openApp(owner, "/inventory/count");
  await expect(getVisibleText(page, "0 of 1000 counted")).toBeVisible();

  // React DOM stores each element's latest props on it, in an object that every render replaces.
  const renderedLabels = await getButton(page, "More: Item 1001").evaluate(async (button) => {
    const getProps = (input) => input[Object.keys(input).find((key) => key.startsWith("__reactProps"))];
    const inputs = [...document.querySelectorAll("input[aria-label^='Item']")];
    // Replies from start-up can be waiting for the next render. This tap draws them, and none can arrive before the next.
    document.querySelector("[aria-label='More: Item 1000']").click();
    await Promise.resolve();
    const previousProps = inputs.map(getProps);
    button.click();
    await Promise.resolve();
    return inputs.filter((input, index) => getProps(input) !== previousProps[index]).map((input) => input.ariaLabel);
  });
  expect(renderedLabels).toEqual(["Item 1001"]);
});

test("waste refused because its item was voided is fixed under another item", async ({
  page,
  context,
  organization: { owner },
  createItem,
  openApp,
}) => {
  const voidedItem = await createItem();
  const replacement = await createItem({ name: "Vine tomatoes" });
  await openApp(owner, "/inventory");
  await expect(getButton(page, "Waste")).toBeVisible();
  await context.route("**/waste-entries", (route) => route.abort());
  await logWaste(page);
  await owner.post(`/items/${voidedItem.id}/void`, { reason: "Duplicate" });
  await context.unrouteAll();

  await expect(getVisibleText(page, "1 needs your attention")).toBeVisible();
  await getButton(page, "Review").click();
  await getButton(page, "Fix").click();
  await getButton(page, "Vine tomatoes 10 lb").click();
  await getButton(page, "Log waste").click();
  await expect.poll(() => readOnHand(owner, replacement)).toBe(9);
  await expect(getVisibleText(page, "1 needs your attention")).toBeHidden();
});

test("a count refused because one item was voided is fixed with its other lines intact", async ({
  page,
  context,
  organization: { owner },
  createItem,
  openApp,
}) => {
  const item = await createItem();
  const voidedItem = await createItem({ name: "Kale" });
  await openApp(owner, "/inventory/count");
  await context.route("**/counts/sync", (route) => route.abort());
  await getField(page, "Tomatoes").fill("8");
  await getField(page, "Kale").fill("9");
  await submitCount(page);
  await owner.post(`/items/${voidedItem.id}/void`, { reason: "Discontinued" });
  await context.unrouteAll();

  await expect(getVisibleText(page, "Kale has been voided")).toBeVisible();
  await getButton(page, "Fix").click();
  await submitCount(page);
  await expect.poll(() => readOnHand(owner, item)).toBe(8);
});

test("a refused correction is fixed in its own draft", async ({
  page,
  context,
  organization: { owner },
  createItem,
  openApp,
}) => {
  const item = await createItem();
  const voidedItem = await createItem({ name: "Kale" });
  const lines = [item, voidedItem].map(({ id }) => ({ itemId: id, counted: 80 }));
  const { id } = await owner.post("/counts", { nodeId: item.nodeId, lines });
  const { draftId } = await owner.post(`/counts/${id}/void`, { reason: "Typed 80 for 8", copyToDraft: true });
  await openApp(owner, `/inventory/count?correctionId=${draftId}`);
  await expect(getField(page, "Kale")).toHaveValue("80");
  await context.route("**/counts/sync", (route) => route.abort());
  await getField(page, "Tomatoes").fill("8");
  await submitCount(page);
  await owner.post(`/items/${voidedItem.id}/void`, { reason: "Discontinued" });
  await context.unrouteAll();
  await getButton(page, "Fix").click();

  await expect(getVisibleText(page, "You are correcting a voided count.")).toBeVisible();
  await expect(getField(page, "Tomatoes")).toHaveValue("8");
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("a count and waste made after a cold start offline show at once and sync later", async ({
    page,
    context,
    organization: { owner },
    createItem,
    openApp,
  }) => {
    const item = await createItem();
    await openApp(owner, "/inventory/count");
    await getField(page, "Tomatoes").fill("8");
    await waitForOfflineShell(page);
    await context.setOffline(true);
    await page.reload();
    await submitCount(page);
    await expect(getButton(page, /^Tomatoes Counted/)).toContainText("−$4.00");
    await page.goto(page.url().replace(/\/counts\/.*/, ""));
    await logWaste(page);
    await getButton(page, "Back").click();
    await expect(getButton(page, /^Tomatoes.*Waiting to sync/)).toContainText("$14.00");

    await context.setOffline(false);
    await expect(page.getByRole("img", { name: "Waiting to sync" })).toBeHidden();
    expect(await readOnHand(owner, item)).toBe(7);
  });
});
