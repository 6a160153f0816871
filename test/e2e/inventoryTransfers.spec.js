import { getVisibleText } from "../support/browser.js";
import { expect } from "./fixtures.js";
import { enterTransferLine, getButton, test, validateTransfer } from "./inventorySteps.js";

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
  await validateTransfer(receiverPage, "4");
  for (const endPage of [page, receiverPage]) {
    await expect(getVisibleText(endPage, "Completed")).toBeVisible();
    await expect(getVisibleText(endPage, "Loss 1 lb · $2.00")).toBeVisible();
  }
});

test("an unsent transfer keeps its lines over a visit to another tab", async ({
  page,
  organization: { owner, addNode },
  createItem,
  openApp,
}) => {
  await createItem({ onHand: 7 });
  await addNode();
  await openApp(owner, "/inventory");
  await getButton(page, "Transfer").click();
  await enterTransferLine(page, "5");
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(getButton(page, "Punch In")).toBeVisible();
  await page.getByRole("tab", { name: "Inventory" }).click();
  await getButton(page, "Send transfer").click();

  await expect.poll(() => owner.get("/transfers")).toMatchObject({ data: [{ lines: [{ sentQty: "5.0000" }] }] });
});

test("a supervisor finds a pending transfer on the dashboard of all their restaurants", async ({
  page,
  organization: { owner, rootId, addNode, addUser },
  createItem,
  openApp,
}) => {
  const item = await createItem();
  const lines = [{ itemId: item.id, sentQty: 5 }];
  await owner.post("/transfers", { fromNodeId: item.nodeId, toNodeId: (await addNode()).id, lines });
  await openApp(await addUser("supervisor", rootId), "/");
  await getButton(page, /switch restaurant$/).click();
  await page.getByRole("option", { name: "Test Group" }).click();
  await getButton(page, "Transfer to validate Main Street → Second Street").click();

  await expect(getButton(page, "Switch to Second Street and validate")).toBeVisible();
});
