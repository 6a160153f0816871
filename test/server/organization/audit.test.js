import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";
import { addCustomUser } from "./support.js";

const server = await startTestServer({ now: "2027-01-04T15:00:00Z" });
after(() => server.stop());

const organization = await server.createOrganization();
const { owner, restaurant } = organization;
const sibling = await organization.addNode();
const manager = await organization.addUser("manager");
const auditor = await addCustomUser(organization, ["audit.view"]);
await owner.post("/employees", {
  nodeId: restaurant.id,
  name: "Ana",
  position: "Cook",
  payRate: "87.65",
  hireDate: "2026-01-01",
});
// 23:30 on January 5 and 00:30 on January 6 in New York.
server.clock.setTime("2027-01-06T04:30:00Z");
await manager.post("/sales-days", { nodeId: restaurant.id, date: "2027-01-05", sales: "100" });
server.clock.setTime("2027-01-06T05:30:00Z");
await owner.post("/sales-days", { nodeId: sibling.id, date: "2027-01-05", sales: "200" });
await owner.patch(`/nodes/${sibling.id}`, { name: "Third Street" });

const listEntries = async (client, query) => (await client.get("/audit-entries", query)).data;

const listSalesNodeIds = async (client, query) =>
  (await listEntries(client, { kind: "salesDay", ...query })).map((entry) => entry.nodeId);

test("an entry records who, when, before and after", async () => {
  const [{ id }] = await listEntries(owner);
  const { actorName, at, before, after: afterChange } = await owner.get(`/audit-entries/${id}`);
  assert.deepEqual(
    [actorName, at, before.name, afterChange.name],
    ["Test Owner", "2027-01-06T05:30:00.000Z", "Second Street", "Third Street"],
  );
});

test("entries are filtered by kind, newest first", async () => {
  assert.deepEqual(await listSalesNodeIds(owner), [sibling.id, restaurant.id]);
});

test("entries are filtered by restaurant", async () => {
  assert.deepEqual(await listSalesNodeIds(owner, { nodeId: sibling.id }), [sibling.id]);
});

test("entries are filtered by person", async () => {
  assert.deepEqual(await listSalesNodeIds(owner, { actorId: manager.user.id }), [restaurant.id]);
});

test("entries are filtered by the local date", async () => {
  assert.deepEqual(await listSalesNodeIds(owner, { from: "2027-01-05", to: "2027-01-05" }), [restaurant.id]);
});

test("paging through entries with equal times loses none", async () => {
  const entries = [];
  for (let page = { next: undefined }; page.next !== null;) {
    page = await owner.get("/audit-entries", { limit: 2, after: page.next });
    entries.push(...page.data);
  }
  assert.deepEqual(entries, await listEntries(owner));
});

test("a sibling restaurant's entries are neither listed nor readable", async () => {
  const [{ id }] = await listEntries(owner, { nodeId: sibling.id });
  assert.deepEqual(await listSalesNodeIds(auditor), [restaurant.id]);
  await assert.rejects(auditor.get(`/audit-entries/${id}`), { status: 403 });
});

test("another organization's entry is unknown", async () => {
  const [{ id }] = await listEntries(owner);
  await assert.rejects((await server.createOrganization()).owner.get(`/audit-entries/${id}`), { status: 404 });
});

test("pay is left out for a reader without the pay permission", async () => {
  const [{ id }] = await listEntries(auditor, { kind: "employee" });
  assert.match(JSON.stringify(await owner.get(`/audit-entries/${id}`)), /87\.65/);
  assert.doesNotMatch(JSON.stringify(await auditor.get(`/audit-entries/${id}`)), /87\.65/);
});
