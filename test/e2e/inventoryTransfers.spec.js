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
