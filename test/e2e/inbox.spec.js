import { getVisibleText } from "../support/browser.js";
import { expect, test } from "./fixtures.js";

test("Back returns to the inbox from a second notice of the same module", async ({ page, organization, openApp }) => {
  const descriptions = ["Blocked drain", "Loose door"];
  const manager = await organization.addUser("manager");
  for (const description of descriptions) {
    await organization.owner.post("/repair-tickets", { nodeId: organization.restaurant.id, description });
  }
  await openApp(manager, "/inbox");

  for (const description of descriptions) {
    await page.getByRole("button", { name: description }).click();
    await expect(getVisibleText(page, description, { exact: true })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page.getByRole("heading", { name: "Inbox" })).toBeVisible();
  }
});
