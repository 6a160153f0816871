import { getVisibleText } from "../support/browser.js";
import { expect } from "./fixtures.js";
import { getButton, getField, test } from "./inventorySteps.js";

const enterTransferLine = async (page, qty) => {
  await getButton(page, "Add item").click();
  await page.getByRole("option", { name: "Tomatoes" }).click();
  await getField(page, "Tomatoes").fill(qty);
};

const validateWithShortfall = async (page) => {
  await getField(page, "Tomatoes").fill("4");
  await getButton(page, "Validate transfer").click();
};

for (const role of ["manager", "owner"]) {
  test(`the ${role} cannot send 9 from a restaurant that holds 7`, async ({
    page,
    organization,
    createItem,
    openApp,
  }) => {
    await createItem({ onHand: 7 });
    await organization.addNode();
    await openApp(role === "owner" ? organization.owner : await organization.addUser(role), "/inventory/transfer");
    await enterTransferLine(page, "9");
    await expect(getVisibleText(page, "Only 7 lb on hand.")).toBeVisible();

    await getButton(page, "Send transfer").click();
    await expect(getVisibleText(page, "Please check the marked fields.")).toBeVisible();
    expect((await organization.owner.get("/transfers")).data).toEqual([]);
  });
}

test("one manager sends 5, and the other validates 4 with a loss of 1", async ({
  page,
  organization,
  createItem,
  openApp,
  openSecondDevice,
}) => {
  await createItem({ onHand: 7 });
  const receiver = await organization.addUser("manager", (await organization.addNode()).id);
  await openApp(await organization.addUser("manager"), "/inventory/transfer");
  await enterTransferLine(page, "5");
  await getButton(page, "Send transfer").click();

  const receiverPage = await openSecondDevice(receiver, "/inventory");
  await getButton(receiverPage, /^Transfer to validate/).click();
  await validateWithShortfall(receiverPage);
  for (const endPage of [page, receiverPage]) {
    await expect(getVisibleText(endPage, "Completed")).toBeVisible();
    await expect(getVisibleText(endPage, "Loss 1 lb · $2.00")).toBeVisible();
  }
});

test("a lone Owner switches to the receiving restaurant to validate", async ({
  page,
  organization,
  createItem,
  openApp,
}) => {
  await createItem({ onHand: 7 });
  await openApp(organization.owner, "/inventory/transfer");
  await expect(getButton(page, "Add a restaurant")).toBeVisible();
  await organization.addNode();
  await enterTransferLine(page, "5");
  await getButton(page, "Send transfer").click();
  await getButton(page, "Switch to Second Street and validate").click();
  await validateWithShortfall(page);

  await expect(getVisibleText(page, "Completed")).toBeVisible();
  await expect(getVisibleText(page, "Loss 1 lb · $2.00")).toBeVisible();
});
