import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-03-08T17:00:00Z" });
after(server.stop);

const MEETING = {
  type: "event",
  title: "Managers' meeting",
  start: "2027-03-08T09:00:00-05:00",
  end: "2027-03-08T10:00:00-05:00",
};

const addMeeting = ({ owner, restaurant }, values) =>
  owner.post("/calendar-entries", { ...MEETING, nodeId: restaurant.id, ...values });

const listAgendaValues = async (client, key, query) =>
  (await client.get("/calendar", { from: "2027-03-01", to: "2027-03-21", ...query })).data.map((item) => item[key]);

test("a weekly 09:00 event stays at 09:00 on both sides of the clock change", async () => {
  const organization = await server.createOrganization();
  await addMeeting(organization, { repeat: { frequency: "weekly" } });

  assert.deepEqual(await listAgendaValues(organization.owner, "start"), [
    "2027-03-08T14:00:00.000Z",
    "2027-03-15T13:00:00.000Z",
  ]);
});

test("an all-day entry keeps its date at a restaurant in another time zone", async () => {
  const organization = await server.createOrganization();
  const western = await organization.addNode({ timezone: "Pacific/Honolulu" });
  await addMeeting(organization, { nodeId: organization.rootId, start: "2027-03-17", end: undefined });

  assert.deepEqual(await listAgendaValues(organization.owner, "startDate", { nodeId: western.id }), ["2027-03-17"]);
});

test("an inherited timed event takes its date from the restaurant's time zone", async () => {
  const organization = await server.createOrganization();
  const eastern = await organization.addNode({ timezone: "Pacific/Auckland" });
  await addMeeting(organization, { nodeId: organization.rootId });
  const query = { nodeId: eastern.id, from: "2027-03-09", to: "2027-03-09" };

  assert.deepEqual(await listAgendaValues(organization.owner, "startDate", query), ["2027-03-09"]);
});

test("crew see entries placed at or above their restaurant, and not a sister's", async () => {
  const organization = await server.createOrganization();
  const crew = await organization.addUser("crew");
  await addMeeting(organization, { title: "Own" });
  await addMeeting(organization, { title: "Inherited", nodeId: organization.rootId });
  const hidden = await addMeeting(organization, { title: "Sister", nodeId: (await organization.addNode()).id });

  assert.deepEqual(await listAgendaValues(crew, "title"), ["Inherited", "Own"]);
  await assert.rejects(crew.get(`/calendar-entries/${hidden.id}`), { status: 403 });
});

test("a skipped date leaves the agenda until it is put back", async () => {
  const organization = await server.createOrganization();
  const { owner } = organization;
  const { id } = await addMeeting(organization, { repeat: { frequency: "weekly" } });

  await owner.post(`/calendar-entries/${id}/skip`, { date: "2027-03-08" });
  assert.deepEqual(await listAgendaValues(owner, "startDate"), ["2027-03-15"]);
  await owner.post(`/calendar-entries/${id}/skip`, { date: "2027-03-08", skipped: false });
  assert.deepEqual(await listAgendaValues(owner, "startDate"), ["2027-03-08", "2027-03-15"]);
});

test("changing only the start keeps the duration", async () => {
  const organization = await server.createOrganization();
  const { id } = await addMeeting(organization);
  const { end } = await organization.owner.patch(`/calendar-entries/${id}`, { start: "2027-03-20T18:00:00Z" });

  assert.equal(end, "2027-03-20T19:00:00.000Z");
});

test("changing only the title keeps the dates and the repeat of an all-day entry", async () => {
  const organization = await server.createOrganization();
  const entry = await addMeeting(organization, {
    start: "2027-03-13",
    end: "2027-03-15",
    repeat: { frequency: "monthly" },
  });

  assert.deepEqual(await organization.owner.patch(`/calendar-entries/${entry.id}`, { title: "Festival" }), {
    ...entry,
    title: "Festival",
  });
});

test("an entry that ends before it starts, or after its next occurrence starts, is refused", async () => {
  const organization = await server.createOrganization();

  await assert.rejects(addMeeting(organization, { end: "2027-03-08T08:00:00-05:00" }), {
    errors: { end: { code: "range_reversed" } },
  });
  await assert.rejects(addMeeting(organization, { end: "2027-06-01", repeat: { frequency: "weekly" } }), {
    errors: { end: { code: "longer_than_repeat" } },
  });
});

test("the agenda refuses a range over 93 days", async () => {
  const { owner } = await server.createOrganization();

  assert.deepEqual(await listAgendaValues(owner, "id", { from: "2027-01-01", to: "2027-04-03" }), []);
  await assert.rejects(listAgendaValues(owner, "id", { from: "2027-01-01", to: "2027-04-04" }), { status: 422 });
});
