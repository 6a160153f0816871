import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "#core/common/time.js";
import { assignForm, createTemplate, listUnreadNotices, submitForm } from "../../support/forms.js";
import { startTestServer } from "../../support/server.js";

// 12:00 in New York.
const NOW = "2027-01-08T17:00:00Z";
const server = await startTestServer();
beforeEach(() => server.clock.setTime(NOW));
after(server.stop);

const listOpenForms = async (client, query) =>
  (await client.get("/form-assignments", { status: "open", ...query })).data;

const listDueTimes = async (client) => (await listOpenForms(client)).map(({ due }) => due.slice(0, 16)).reverse();

const createRepeat = async ({ owner, restaurant }, values) =>
  owner.post("/form-repeats", {
    templateId: (await createTemplate(owner)).id,
    nodeId: restaurant.id,
    frequency: "daily",
    times: ["15:00"],
    ...values,
  });

test("an assignment becomes overdue after its due time", async () => {
  const organization = await server.createOrganization();
  const { id, status } = await assignForm(organization, { due: NOW });
  assert.equal(status, "assigned");

  server.clock.advanceTime(1);
  assert.equal((await organization.owner.get(`/form-assignments/${id}`)).status, "overdue");
  assert.equal((await listOpenForms(organization.owner, { status: "overdue" })).length, 1);
});

test("an overdue assignment can still be submitted", async () => {
  const organization = await server.createOrganization();
  const assignment = await assignForm(organization, { due: "2027-01-01T00:00:00Z" });
  assert.equal((await submitForm(organization.owner, assignment, { coldHold: 38 })).status, "submitted");
});

test("the dashboard counts the open forms that each role can list", async () => {
  const organization = await server.createOrganization();
  const crew = await organization.addUser("crew");
  await assignForm(organization, { due: "2027-01-01T00:00:00Z" });
  await assignForm(organization, { assigneeId: crew.user.id });
  await assignForm(organization, { assigneeId: organization.owner.user.id });
  await assignForm(organization, { nodeId: (await organization.addNode()).id });

  const readCounts = async (client) => {
    const { openForms, overdueForms } = await client.get("/dashboard");
    return [openForms, overdueForms, (await listOpenForms(client)).length];
  };
  assert.deepEqual(await readCounts(crew), [2, 1, 2]);
  assert.deepEqual(await readCounts(organization.owner), [4, 1, 4]);
});

test("a user at another restaurant cannot be the assignee", async () => {
  const organization = await server.createOrganization();
  const outsider = await organization.addUser("crew", (await organization.addNode()).id);
  const request = assignForm(organization, { assigneeId: outsider.user.id });
  await assert.rejects(request, { errors: { assigneeId: { code: "assignee_not_eligible" } } });
});

test("a template is usable from below its node, and hidden from siblings", async () => {
  const { owner, addNode, addUser } = await server.createOrganization();
  const manager = await addUser("manager");
  const inherited = await createTemplate(owner);
  const sibling = await createTemplate(owner, { nodeId: (await addNode()).id });

  assert.deepEqual((await manager.get("/form-templates")).data, [inherited]);
  await assert.rejects(manager.get(`/form-templates/${sibling.id}`), { status: 403 });
  await assert.rejects(manager.patch(`/form-templates/${inherited.id}`, { title: "Edited" }), { status: 403 });
});

test("reassigning moves the notice to the new assignee", async () => {
  const organization = await server.createOrganization();
  const [first, second] = [await organization.addUser("crew"), await organization.addUser("crew")];
  const { id } = await assignForm(organization, { assigneeId: first.user.id });
  await organization.owner.patch(`/form-assignments/${id}`, { assigneeId: second.user.id });

  assert.equal((await listUnreadNotices(first, "formAssigned")).length, 0);
  assert.equal((await listUnreadNotices(second, "formAssigned")).length, 1);
});

test("a batch for the organization is due at each restaurant's local time", async () => {
  const { owner, rootId, addNode } = await server.createOrganization();
  await addNode({ timezone: "America/Los_Angeles" });
  const templateId = (await createTemplate(owner)).id;
  await owner.post("/form-assignments/batch", { templateId, nodeId: rootId, date: "2027-01-09", time: "09:00" });

  assert.deepEqual(await listDueTimes(owner), ["2027-01-09T14:00", "2027-01-09T17:00"]);
});

test("the worklist carries each assignment's own version", async () => {
  const organization = await server.createOrganization();
  const { templateId } = await assignForm(organization);
  await organization.owner.patch(`/form-templates/${templateId}`, { title: "Renamed" });
  await assignForm(organization, { templateId });

  const { versions } = await organization.owner.get("/form-worklist");
  assert.deepEqual(versions.map(({ version }) => version).sort(), [1, 2]);
});

test("a repeat fires once when several servers run the task at the same time", async () => {
  const organization = await server.createOrganization();
  await createRepeat(organization);
  server.clock.advanceTime(DAY_MS);
  await Promise.all([server.runRecurringTasks(), server.runRecurringTasks(), server.runRecurringTasks()]);

  assert.deepEqual(await listDueTimes(organization.owner), ["2027-01-08T20:00", "2027-01-09T20:00"]);
});

test("a repeat catches up after downtime", async () => {
  const organization = await server.createOrganization();
  await createRepeat(organization);
  server.clock.advanceTime(3 * DAY_MS);
  await server.runRecurringTasks();

  const statuses = (await listOpenForms(organization.owner)).map(({ status }) => status);
  assert.deepEqual(statuses, ["assigned", "overdue", "overdue", "overdue"]);
});

test("a repeat for the organization reaches a restaurant that is added later", async () => {
  const organization = await server.createOrganization();
  await createRepeat(organization, { nodeId: organization.rootId });
  await organization.addNode({ timezone: "America/Los_Angeles" });
  await server.runRecurringTasks();

  assert.deepEqual(await listDueTimes(organization.owner), ["2027-01-08T20:00", "2027-01-08T23:00"]);
});

test("a voided occurrence is not generated again", async () => {
  const organization = await server.createOrganization();
  await createRepeat(organization);
  const [{ id }] = await listOpenForms(organization.owner);
  await organization.owner.post(`/form-assignments/${id}/void`, { reason: "Closed today" });
  await server.runRecurringTasks();

  assert.deepEqual(await listOpenForms(organization.owner), []);
});

test("an edited repeat applies from the next business date", async () => {
  const organization = await server.createOrganization();
  const { id } = await createRepeat(organization);
  await organization.owner.patch(`/form-repeats/${id}`, { times: ["16:00"] });
  server.clock.advanceTime(DAY_MS);
  await server.runRecurringTasks();

  assert.deepEqual(await listDueTimes(organization.owner), ["2027-01-08T20:00", "2027-01-09T21:00"]);
});

test("voiding a repeat or its template stops it", async () => {
  const organization = await server.createOrganization();
  const [first, second] = [await createRepeat(organization), await createRepeat(organization)];
  await organization.owner.post(`/form-repeats/${first.id}/void`, { reason: "Ended" });
  await organization.owner.post(`/form-templates/${second.templateId}/void`, { reason: "Ended" });
  server.clock.advanceTime(DAY_MS);
  await server.runRecurringTasks();

  assert.deepEqual(await listDueTimes(organization.owner), ["2027-01-08T20:00", "2027-01-08T20:00"]);
});

test("the repeat of a disabled assignee goes to anyone at the restaurant", async () => {
  const organization = await server.createOrganization();
  const { user } = await organization.addUser("crew");
  await createRepeat(organization, { assigneeIds: [user.id] });
  await server.pool.query("UPDATE users SET status = 'disabled' WHERE id = $1", [user.id]);
  server.clock.advanceTime(DAY_MS);
  await server.runRecurringTasks();

  const assigneeIds = (await listOpenForms(organization.owner)).map(({ assigneeId }) => assigneeId);
  assert.deepEqual(assigneeIds, [null, user.id]);
});
