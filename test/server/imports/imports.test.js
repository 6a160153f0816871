import assert from "node:assert/strict";
import { after, test } from "node:test";
import { buildUpload, createApiClient } from "../../../dev/apiClient.js";
import { startDevServer } from "../../../dev/server.js";
import { readFixture } from "../../support/imports.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const ONE_DAY = "Date,Sales\n2025-09-14,40";
const TWO_LOCATIONS = "Store,Date,Sales\nMAIN STREET,2025-09-14,40\nNorth,2025-09-14,25";

const createImporter = async () => {
  const organization = await server.createOrganization();
  const { owner, restaurant } = organization;
  const previewFile = (kind, contents, { client = owner, nodeId = restaurant.id, mapping = {} } = {}) =>
    client.post("/imports", buildUpload("data.csv", contents, { kind, nodeId, mapping: JSON.stringify(mapping) }));
  const commitPreview = ({ id }, body) => owner.post(`/imports/${id}/commit`, body);
  const importFile = async (...args) => commitPreview(await previewFile(...args));
  const listSales = async (nodeId) => (await owner.get("/sales-days", { nodeId })).data.map((day) => day.sales);
  return { ...organization, previewFile, commitPreview, importFile, listSales };
};

test("a preview says what it will replace and changes nothing", async () => {
  const { owner, restaurant, previewFile, listSales } = await createImporter();
  await owner.post("/sales-days", { nodeId: restaurant.id, date: "2025-09-14", sales: 35 });
  const { total, replacedCount, replacedTotal } = (await previewFile("sales", ONE_DAY)).summary;

  assert.deepEqual([total, replacedCount, replacedTotal], ["40.00", 1, "35.00"]);
  assert.deepEqual(await listSales(), ["35.00"]);
});

test("another server instance can commit a preview", async (context) => {
  const { owner, previewFile, listSales } = await createImporter();
  const { id } = await previewFile("sales", ONE_DAY);
  const otherServer = await startDevServer({ databaseUrl: server.pool.options.connectionString });
  context.after(otherServer.stop);
  await createApiClient(otherServer.url, owner.token).post(`/imports/${id}/commit`);

  assert.deepEqual(await listSales(), ["40.00"]);
});

test("of two simultaneous commits one is refused", async () => {
  const { owner, previewFile } = await createImporter();
  const { id } = await previewFile("sales", ONE_DAY);
  const responses = await Promise.all([1, 2].map(() => owner.sendRequest("POST", `/imports/${id}/commit`)));

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
});

test("ambiguous dates cannot be committed", async () => {
  const { previewFile, commitPreview } = await createImporter();
  const preview = await previewFile("sales", readFixture("sales/ambiguous-dates.csv"));

  assert.deepEqual([preview.ready, preview.questions[0].setting], [false, "dateOrder"]);
  await assert.rejects(commitPreview(preview, { skipProblemRows: true }), { code: "import_not_ready" });
});

test("a committed correction is remembered for the same headers", async () => {
  const { previewFile, importFile } = await createImporter();
  const columns = [
    { header: "Date", dateOrder: "dayFirst" },
    { header: "Till", field: "amount" },
  ];
  await importFile("sales", "Date,Till,Bank\n03/04/2025,10,1", { mapping: { columns } });
  const { ready, summary } = await previewFile("sales", "Date,Till,Bank\n05/06/2025,20,2");

  assert.deepEqual([ready, summary.entries[0].date, summary.total], [true, "2025-06-05", "20.00"]);
});

test("problem rows are left out only on request", async () => {
  const { previewFile, commitPreview, listSales } = await createImporter();
  const preview = await previewFile("sales", `${ONE_DAY}\n2025-09-15,closed`);

  await assert.rejects(commitPreview(preview), { code: "import_has_problem_rows", count: 1 });
  await commitPreview(preview, { skipProblemRows: true });
  assert.deepEqual(await listSales(), ["40.00"]);
});

test("a location column splits the file across restaurants", async () => {
  const { restaurant, addNode, importFile, listSales } = await createImporter();
  const north = await addNode({ name: "North" });
  await importFile("sales", TWO_LOCATIONS);

  assert.deepEqual([await listSales(restaurant.id), await listSales(north.id)], [["40.00"], ["25.00"]]);
});

test("a restaurant outside the caller's scope stays unmatched", async () => {
  const { addNode, addUser, previewFile } = await createImporter();
  await addNode({ name: "North" });
  const { ready, locations } = await previewFile("sales", TWO_LOCATIONS, { client: await addUser("manager") });

  assert.deepEqual([ready, locations[1]], [false, { name: "North", rowCount: 1 }]);
});

test("a mapping cannot name a restaurant outside the caller's scope", async () => {
  const { addNode, addUser, previewFile } = await createImporter();
  const mapping = { locations: [{ name: "North", nodeId: (await addNode()).id }] };

  await assert.rejects(previewFile("sales", TWO_LOCATIONS, { client: await addUser("manager"), mapping }), {
    code: "out_of_scope",
  });
});

test("a commit that fails for one restaurant writes to none", async () => {
  const { owner, addNode, previewFile, commitPreview, listSales } = await createImporter();
  // Restaurants are written in id order, so this one comes last.
  const north = await addNode({ id: "ffffffff-ffff-4fff-8fff-ffffffffffff", name: "North" });
  const preview = await previewFile("sales", TWO_LOCATIONS);
  await owner.post(`/nodes/${north.id}/void`, { reason: "Closed" });

  await assert.rejects(commitPreview(preview), { code: "restaurant_required" });
  assert.deepEqual(await listSales(), []);
});

test("only its uploader can read a preview", async () => {
  const { addUser, previewFile } = await createImporter();
  const { id } = await previewFile("people", readFixture("people/staff.csv"));

  await assert.rejects((await addUser("manager")).get(`/imports/${id}`), { status: 403 });
});

const addUserWithPermissions = async ({ owner, restaurant, addUser }, permissions) => {
  const role = await owner.post("/roles", { name: "Office", permissions });
  return addUser("crew", restaurant.id, { roleId: role.id });
};

test("each kind needs its own permission", async () => {
  const importer = await createImporter();
  const client = await addUserWithPermissions(importer, ["people.edit"]);

  await assert.rejects(importer.previewFile("sales", ONE_DAY, { client }), { code: "permission_denied" });
});

test("pay is left out, with a warning, for a role that may not set it", async () => {
  const importer = await createImporter();
  const client = await addUserWithPermissions(importer, ["people.edit"]);
  const { id, problems } = await importer.previewFile("people", "Name,Wage\nAna,17.50", { client });
  await client.post(`/imports/${id}/commit`);

  assert.equal(problems[0].code, "pay_not_permitted");
  assert.equal((await importer.owner.get("/employees")).data[0].payRate, null);
});

for (const [kind, fixture, count] of [
  ["items", "plain", 5],
  ["people", "staff", 2],
  ["assets", "equipment", 3],
]) {
  test(`a second import of ${kind} duplicates nothing`, async () => {
    const { importFile } = await createImporter();
    const contents = readFixture(`${kind}/${fixture}.csv`);
    await importFile(kind, contents);
    const { summary, result } = await importFile(kind, contents);

    assert.deepEqual([summary.replacedCount, result.updatedCount, result.createdCount], [count, count, 0]);
  });
}

test("recipes are costed from imported items", async () => {
  const { owner, restaurant, importFile } = await createImporter();
  await importFile("items", readFixture("items/plain.csv"));
  await importFile("recipes", readFixture("recipes/builds.csv"));
  const { data } = await owner.get("/recipes", { nodeId: restaurant.id });

  assert.deepEqual(
    data.map((recipe) => recipe.plateCost),
    ["1.39", "0.43"],
  );
});

test("an unknown ingredient is a problem on its line", async () => {
  const { previewFile } = await createImporter();
  const { ready, problems } = await previewFile("recipes", "Recipe,Ingredient,Qty\nSoup,Saffron,1");

  assert.deepEqual([ready, problems[0].line, problems[0].code], [false, 2, "unknown_ingredient"]);
});

test("a workbook is refused with its own message", async () => {
  const { previewFile } = await createImporter();
  const legacyWorkbook = Buffer.concat([Buffer.from("d0cf11e0a1b11ae1", "hex"), Buffer.alloc(512)]);

  await assert.rejects(previewFile("sales", legacyWorkbook), { status: 422, code: "import_workbook" });
});

test("an empty file is refused", async () => {
  const { previewFile } = await createImporter();
  await assert.rejects(previewFile("sales", ""), { status: 422, code: "import_empty" });
});

test("an upload that is cut short is a client error", async () => {
  const { owner } = await createImporter();
  const response = await fetch(`${server.url}/imports`, {
    method: "POST",
    headers: { authorization: `Bearer ${owner.token}`, "content-type": "multipart/form-data; boundary=part" },
    body: '--part\r\nContent-Disposition: form-data; name="file"; filename="data.csv"\r\n\r\nDate,Sales',
  });

  assert.equal((await response.json()).code, "malformed_request");
});
