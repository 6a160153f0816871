import assert from "node:assert/strict";
import { after, test } from "node:test";
import { importItems } from "#server/modules/inventory/items/service.js";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

const FLOUR = { name: "Flour", unit: "lb", unitCost: "0.5", onHand: "50", parLevel: "80", supplierName: "Mill & Co" };

const createImporter = async () => {
  const { owner, restaurant } = await server.createOrganization();
  const runImport = (rows) =>
    runInContext(server.app.services, { token: owner.token }, (context) => importItems(context, restaurant.id, rows));
  return { owner, runImport, listItems: async () => (await owner.get("/items")).data };
};

test("an import creates items with their opening stock and supplier", async () => {
  const { owner, runImport, listItems } = await createImporter();
  await runImport([FLOUR]);

  const [item] = await listItems();
  const [supplier] = (await owner.get("/suppliers")).data;
  assert.deepEqual([item.onHand, item.value, item.supplierId], ["50.0000", "25.00", supplier.id]);
});

test("a second import duplicates neither items nor stock", async () => {
  const { runImport, listItems } = await createImporter();
  await runImport([FLOUR]);

  assert.deepEqual(await runImport([{ ...FLOUR, name: "FLOUR" }]), { createdCount: 0, updatedCount: 1 });
  assert.deepEqual(
    (await listItems()).map((item) => item.onHand),
    ["50.0000"],
  );
});

test("an import revalues a changed cost and keeps the fields that it lacks", async () => {
  const { runImport, listItems } = await createImporter();
  await runImport([FLOUR]);
  await runImport([{ name: "Flour", unit: "lb", unitCost: "0.6" }]);

  const [item] = await listItems();
  assert.deepEqual([item.value, item.parLevel], ["30.00", "80.0000"]);
});
