import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { importAssets, listDueMaintenance } from "#server/modules/equipment/assets/service.js";
import { runInContext } from "#server/platform/context.js";
import { uploadPhoto } from "../../support/forms.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
beforeEach(() => server.clock.setTime("2027-01-08T17:00:00Z"));
after(server.stop);

const COOLER = {
  name: "Cooler",
  installDate: "2020-01-15",
  lifeYears: 10,
  maintenanceEveryDays: 90,
  lastServiced: "2026-10-09",
};

const setUpAsset = async (values) => {
  const organization = await server.createOrganization();
  const asset = await organization.owner.post("/assets", { ...COOLER, nodeId: organization.restaurant.id, ...values });
  return { ...organization, asset, path: `/assets/${asset.id}` };
};

const runAs = (client, action) => runInContext(server.app.services, { token: client.token }, action);

test("maintenance is overdue from the day after it is due, in restaurant time", async () => {
  const { owner, asset, path } = await setUpAsset();
  const readOverdueState = async (instant) => {
    server.clock.setTime(instant);
    const { data } = await owner.get("/assets", { status: "overdue" });
    return [(await owner.get(path)).overdue, data.length, (await owner.get("/dashboard")).overdueMaintenance];
  };

  assert.equal(asset.nextService, "2027-01-07");
  assert.deepEqual(await readOverdueState("2027-01-08T04:59:59Z"), [false, 0, 0]);
  assert.deepEqual(await readOverdueState("2027-01-08T05:00:00Z"), [true, 1, 1]);
});

test("a never-serviced asset counts from its installation", async () => {
  const { asset } = await setUpAsset({ installDate: "2027-01-01", lastServiced: null });
  assert.equal(asset.nextService, "2027-04-01");
});

test("logging a service moves lastServiced, and voiding it moves it back", async () => {
  const { owner, asset, path } = await setUpAsset();
  const { id } = await owner.post("/service-records", { assetId: asset.id, date: "2027-01-08" });
  assert.equal((await owner.get(path)).nextService, "2027-04-08");

  await owner.post(`/service-records/${id}/void`, { reason: "Wrong asset" });
  assert.equal((await owner.get(path)).lastServiced, "2026-10-09");
});

test("logging an older service leaves lastServiced unchanged", async () => {
  const { owner, asset, path } = await setUpAsset();
  await owner.post("/service-records", { assetId: asset.id, date: "2026-07-01" });
  assert.equal((await owner.get(path)).lastServiced, "2026-10-09");
});

test("a service cannot be dated in the future", async () => {
  const { owner, asset } = await setUpAsset();
  const request = owner.post("/service-records", { assetId: asset.id, date: "2027-01-09" });
  await assert.rejects(request, { errors: { date: { code: "in_future" } } });
});

test("lastServiced cannot be edited to before a logged service", async () => {
  const { owner, asset, path } = await setUpAsset();
  await owner.post("/service-records", { assetId: asset.id, date: "2027-01-05" });
  const request = owner.patch(path, { lastServiced: "2027-01-04" });
  await assert.rejects(request, { errors: { lastServiced: { code: "before_logged_service" } } });
});

test("a retired asset is not overdue until it is restored", async () => {
  const { owner, path } = await setUpAsset();
  await owner.post(`${path}/retire`, { reason: "Sold" });
  assert.equal((await owner.get("/dashboard")).overdueMaintenance, 0);

  assert.equal((await owner.post(`${path}/restore`)).overdue, true);
});

test("an uploaded manual opens for those who may view the asset", async () => {
  const { owner, addUser, path } = await setUpAsset();
  const { manualUrl } = await owner.patch(path, { manualUrl: await uploadPhoto(owner) });

  assert.equal((await (await addUser("manager")).sendRequest("GET", manualUrl)).status, 200);
  assert.equal((await (await addUser("crew")).sendRequest("GET", manualUrl)).status, 403);
});

test("a manual link must be http or https", async () => {
  await assert.rejects(setUpAsset({ manualUrl: "javascript:alert(1)" }), { status: 422 });
});

test("a second import duplicates nothing, even for equal names", async () => {
  const { owner, restaurant } = await server.createOrganization();
  const rows = [1, 2, 3, 4].map((lifeYears) => ({ name: "Fryer", lifeYears }));
  const runImport = () => runAs(owner, (context) => importAssets(context, restaurant.id, rows));

  assert.deepEqual(await runImport(), { createdCount: 4, updatedCount: 0 });
  const firstPage = await owner.get("/assets");
  assert.deepEqual(await runImport(), { createdCount: 0, updatedCount: 4 });
  assert.deepEqual(await owner.get("/assets"), firstPage);
});

test("an import keeps the values that it lacks, and later logged services", async () => {
  const { owner, restaurant, asset, path } = await setUpAsset();
  await owner.post("/service-records", { assetId: asset.id, date: "2027-01-05" });
  const rows = [{ name: "cooler", serialNumber: "C-1", lastServiced: "2026-11-01" }];
  await runAs(owner, (context) => importAssets(context, restaurant.id, rows));

  const { serialNumber, lifeYears, lastServiced } = await owner.get(path);
  assert.deepEqual([serialNumber, lifeYears, lastServiced], ["C-1", 10, "2027-01-05"]);
});

test("due maintenance is listed only for those who may view equipment", async () => {
  const { owner, addUser } = await setUpAsset();
  const listDue = (client) =>
    runAs(client, (context) => listDueMaintenance(context, { from: "2027-01-07", to: "2027-01-07" }));

  assert.equal((await listDue(owner))[0].name, "Cooler");
  assert.deepEqual(await listDue(await addUser("crew")), []);
});
