import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assignForm, createTemplate, listUnreadNotices, submitForm, uploadPhoto } from "../../support/forms.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

const organization = await server.createOrganization();
const { owner, restaurant, addUser } = organization;
const [reviewer, otherManager] = [await addUser("manager"), await addUser("manager")];
const [subject, otherCrew] = [await addUser("crew"), await addUser("crew")];

const createEmployee = async ({ user }) =>
  (await owner.post("/employees", { nodeId: restaurant.id, name: "Reviewed Person", userId: user.id })).id;
const employeeId = await createEmployee(subject);

const { id: templateId } = await createTemplate(owner, {
  title: "Review",
  confidential: true,
  fields: [
    { key: "teamwork", type: "rating", label: "Teamwork", min: 3 },
    { key: "notes", type: "text", label: "Notes" },
    { key: "photo", type: "photo", label: "Photo" },
  ],
});

const submitReview = async (subjectId = employeeId) => {
  const assignment = await assignForm(organization, { templateId, assigneeId: reviewer.user.id, subjectId });
  return submitForm(reviewer, assignment, { teamwork: 2, notes: "Private remark", photo: await uploadPhoto(reviewer) });
};

const readStatuses = (clients, path) =>
  Promise.all(clients.map(async (client) => (await client.sendRequest("GET", path)).status));

test("only the reviewer and HR read an unshared review", async () => {
  const { id } = await submitReview();
  const statuses = await readStatuses([reviewer, owner, otherManager, subject, otherCrew], `/form-assignments/${id}`);
  assert.deepEqual(statuses, [200, 200, 403, 403, 403]);
});

test("a review is absent from other users' lists", async () => {
  await submitReview();
  for (const client of [otherManager, subject]) assert.deepEqual((await client.get("/form-assignments")).data, []);
});

test("HR outside the restaurant's scope cannot read a review", async () => {
  const { id } = await submitReview();
  const supervisor = await addUser("supervisor", (await organization.addNode({ type: "area" })).id);
  await assert.rejects(supervisor.get(`/form-assignments/${id}`), { status: 403 });
});

test("a review's photo is refused without a token, and to other crew, another organization and a display", async () => {
  const { photo } = (await submitReview()).answers;
  const anonymous = server.createClient();
  const { pairCode } = await owner.post("/display-devices", { nodeId: restaurant.id });
  const display = server.createClient((await anonymous.post("/display/pair", { code: pairCode })).token);
  const clients = [owner, anonymous, otherCrew, otherManager, (await server.createOrganization()).owner, display];

  for (const path of [photo, `${photo}/link`]) {
    assert.deepEqual(await readStatuses(clients, path), [200, 401, 403, 403, 404, 403]);
  }
});

test("sharing opens the review and its photo to the subject only", async () => {
  const { id, answers } = await submitReview();
  await reviewer.post(`/form-assignments/${id}/share`);

  assert.deepEqual(await readStatuses([subject, otherCrew], `/form-assignments/${id}`), [200, 403]);
  assert.deepEqual(await readStatuses([subject, otherCrew], answers.photo), [200, 403]);
  assert.equal((await listUnreadNotices(subject, "reviewShared")).length, 1);
});

test("a subject with the HR permission waits for the share, and cannot void the review", async () => {
  const supervisor = await addUser("supervisor");
  const path = `/form-assignments/${(await submitReview(await createEmployee(supervisor))).id}`;
  await assert.rejects(supervisor.get(path), { status: 403 });

  await reviewer.post(`${path}/share`);
  await assert.rejects(supervisor.post(`${path}/void`, { reason: "Disagree" }), { status: 403 });
});

test("a manager who assigned a review to another user cannot read its answers", async () => {
  const values = { templateId, assigneeId: reviewer.user.id, subjectId: employeeId };
  const assignment = await assignForm({ owner: otherManager, restaurant }, values);
  await submitForm(reviewer, assignment, { teamwork: 4 });

  const { status, body } = await otherManager.sendRequest("PATCH", `/form-assignments/${assignment.id}`, { body: {} });
  assert.deepEqual([status, body.current], [403, undefined]);
});

test("a failed review notifies no manager", async () => {
  await submitReview();
  assert.deepEqual(await listUnreadNotices(otherManager, "formFailed"), []);
});

test("a review's audit entries hold no answer, score or subject", async () => {
  const { id, due } = await submitReview();
  const { rows } = await server.pool.query("SELECT label, before, after FROM audit_entries WHERE record_id = $1", [id]);
  const expectedEntry = { label: "Review", before: null, after: { due } };
  assert.deepEqual(rows, [expectedEntry, expectedEntry]);
});

test("a review stays out of the inspection log", async () => {
  await submitReview();
  assert.deepEqual((await owner.get("/form-log", { from: "2027-01-08", to: "2027-01-08" })).data, []);
});

test("a review requires a reviewer and a subject", async () => {
  const withoutReviewer = assignForm(organization, { templateId, subjectId: employeeId });
  await assert.rejects(withoutReviewer, { errors: { assigneeId: { code: "reviewer_required" } } });
  const withoutSubject = assignForm(organization, { templateId, assigneeId: reviewer.user.id });
  await assert.rejects(withoutSubject, { errors: { subjectId: { code: "required" } } });
});

test("crew cannot start a review", async () => {
  const body = { nodeId: restaurant.id, subjectId: employeeId, answers: { teamwork: 1 } };
  await assert.rejects(otherCrew.post(`/form-templates/${templateId}/submit`, body), { status: 403 });
});
