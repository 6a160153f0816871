import { readFile } from "node:fs/promises";
import { expect } from "./fixtures.js";
import { getButton, test } from "./inventorySteps.js";

test("the gain/loss report lists a count's loss and exports it", async ({
  page,
  organization: { owner },
  createItem,
  openApp,
}) => {
  const item = await createItem();
  const { id } = await owner.post("/counts", { nodeId: item.nodeId, lines: [{ itemId: item.id, counted: 8 }] });
  await owner.post(`/counts/${id}/submit`);
  await openApp(owner, "/inventory/reports");
  await expect(getButton(page, /^Tomatoes/)).toContainText("−$4.00");

  const download = page.waitForEvent("download");
  await getButton(page, "Export CSV").click();
  expect(await readFile(await (await download).path(), "utf8")).toContain("Tomatoes,lb,-2.0000,-4.00");
});
