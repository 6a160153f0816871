import { buildUpload } from "../../dev/apiClient.js";
import { visitDuringScroll } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

const ITEM_NAMES = Array.from({ length: 400 }, (_, index) => `Item ${1000 + index}`);

const getRows = (page) => page.getByText(/^Item \d{4}$/).filter({ visible: true });

const visitDashboard = async (page) => {
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(page.getByRole("button", { name: "Punch In" })).toBeVisible();
  await page.getByRole("tab", { name: "Inventory" }).click();
};

const scrollToLastRow = (page) =>
  expect(async () => {
    await page.getByRole("main").hover();
    await page.mouse.wheel(0, 100000);
    await expect(page.getByText(ITEM_NAMES.at(-1))).toBeInViewport({ timeout: 500 });
  }).toPass();

test.beforeEach(async ({ page, organization: { owner, restaurant }, openApp }) => {
  const csv = ["Name,Unit,Unit cost", ...ITEM_NAMES.map((name) => `${name},lb,2.00`)].join("\n");
  const { id } = await owner.post("/imports", buildUpload("items.csv", csv, { kind: "items", nodeId: restaurant.id }));
  await owner.post(`/imports/${id}/commit`);
  await openApp(owner, "/inventory");
  await expect(page.getByText(ITEM_NAMES[0])).toBeVisible();
});

test("a long list renders only a window of rows after a visit to another screen", async ({ page }) => {
  await visitDashboard(page);
  await scrollToLastRow(page);

  expect(await getRows(page).count()).toBeLessThan(100);
});

test("a long list keeps its scroll position over a visit to another screen", async ({ page }) => {
  await scrollToLastRow(page);
  await visitDashboard(page);

  await expect(page.getByText(ITEM_NAMES.at(-1))).toBeInViewport();
});

test("a long list keeps its scroll position while one of its records is open", async ({ page }) => {
  await scrollToLastRow(page);
  await page.getByText(ITEM_NAMES.at(-1)).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getRows(page).filter({ hasText: ITEM_NAMES.at(-2) })).toBeInViewport();
});

test("a long list shows its rows after a record was opened during a scroll", async ({ page }) => {
  await scrollToLastRow(page);
  const lastRow = page.getByText(ITEM_NAMES.at(-1));
  await visitDuringScroll(lastRow, lastRow);

  await expect(getRows(page).filter({ hasText: ITEM_NAMES.at(-2) })).toBeInViewport();
});

test("a long list that became shorter while hidden shows its new rows", async ({ page, organization }) => {
  const second = await organization.addNode();
  await organization.owner.post("/items", { nodeId: second.id, name: "Tomatoes", unit: "lb", unitCost: 2 });
  await scrollToLastRow(page);
  await page.getByRole("tab", { name: "Clock" }).click();
  await page.getByRole("button", { name: "switch restaurant" }).click();
  await page.getByRole("option", { name: second.name }).click();
  await page.getByRole("tab", { name: "Inventory" }).click();

  await expect(page.getByText("Tomatoes")).toBeInViewport();
});
