import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import {
  assignForm,
  COOLER_FIELD,
  createTemplate,
  listUnreadNotices,
  submitForm,
  uploadPhoto,
} from "../../support/forms.js";
import { startTestServer } from "../../support/server.js";

const NOW = "2027-01-08T17:00:00.000Z";
const server = await startTestServer({ now: NOW });
after(server.stop);

const organization = await server.createOrganization();
const { owner, restaurant } = organization;
const crew = await organization.addUser("crew");

const FOOD_SAFETY_FIELDS = [
  COOLER_FIELD,
  { key: "hotHold", type: "number", label: "Hot hold", min: 135 },
  { key: "poultry", type: "number", label: "Poultry", min: 165 },
  { key: "chlorine", type: "number", label: "Chlorine", min: 50, max: 99 },
];
const FOOD_SAFETY_ANSWERS = { coldHold: 41, hotHold: 134, poultry: 165, chlorine: 50 };

const assignFoodSafetyCheck = () => assignForm(organization, { template: { fields: FOOD_SAFETY_FIELDS } });

const replaceHotHoldField = (templateId) => {
  const addedField = { key: "gloves", type: "yesNo", label: "Gloves", required: true };
  const fields = [...FOOD_SAFETY_FIELDS.filter(({ key }) => key !== "hotHold"), addedField];
  return owner.patch(`/form-templates/${templateId}`, { fields });
};

test("one reading of four outside its limits scores 75 and needs action", async () => {
  const result = await submitForm(crew, await assignFoodSafetyCheck(), FOOD_SAFETY_ANSWERS);
  assert.deepEqual(
    [result.status, result.score, result.needsAction, result.failedKeys],
    ["submitted", 75, true, ["hotHold"]],
  );
});

test("a result keeps its fields and score after the template changes", async () => {
  const assignment = await assignFoodSafetyCheck();
  await submitForm(crew, assignment, FOOD_SAFETY_ANSWERS);
  await replaceHotHoldField(assignment.templateId);

  const { fields, answers, score } = await owner.get(`/form-assignments/${assignment.id}`);
  assert.deepEqual(
    fields.map(({ key }) => answers[key]),
    ["41", "134", "165", "50"],
  );
  assert.equal(score, 75);
});

test("queued answers to an assignment's old version are accepted", async () => {
  const assignment = await assignFoodSafetyCheck();
  await replaceHotHoldField(assignment.templateId);
  assert.equal((await submitForm(crew, assignment, FOOD_SAFETY_ANSWERS)).score, 75);
});

test("a queued self-started form is accepted after its template is changed and voided", async () => {
  const { id } = await createTemplate(owner, { fields: FOOD_SAFETY_FIELDS });
  await replaceHotHoldField(id);
  await owner.post(`/form-templates/${id}/void`, { reason: "Replaced" });

  const body = { nodeId: restaurant.id, templateVersion: 1, answers: FOOD_SAFETY_ANSWERS };
  assert.equal((await crew.post(`/form-templates/${id}/submit`, body)).score, 75);
});

test("saving over a newer template version is a conflict", async () => {
  const { id } = await createTemplate(owner);
  await owner.patch(`/form-templates/${id}`, { title: "First edit", version: 1 });
  const staleEdit = owner.patch(`/form-templates/${id}`, { title: "Second edit", version: 1 });
  await assert.rejects(staleEdit, { status: 409, code: "template_version_conflict" });
});

test("invalid field definitions are refused", async () => {
  const invalidFieldLists = [
    [],
    [null],
    [COOLER_FIELD, COOLER_FIELD],
    [{ ...COOLER_FIELD, min: 42 }],
    [{ ...COOLER_FIELD, min: "abc" }],
    [{ ...COOLER_FIELD, key: "constructor" }],
    [{ key: "stars", type: "rating", label: "Stars", min: 6 }],
  ];
  for (const fields of invalidFieldLists) await assert.rejects(createTemplate(owner, { fields }), { status: 422 });
});

test("an empty required field blocks the submission", async () => {
  const submission = submitForm(crew, await assignFoodSafetyCheck(), { hotHold: 140 });
  await assert.rejects(submission, { status: 422, errors: { "answers.coldHold": { code: "required" } } });
});

test("of two simultaneous submissions one wins and the other gets the server's version", async () => {
  const assignment = await assignForm(organization);
  const outcomes = await Promise.allSettled([
    submitForm(crew, assignment, { coldHold: 38 }),
    submitForm(owner, assignment, { coldHold: 39 }),
  ]);

  const { value } = outcomes.find(({ status }) => status === "fulfilled");
  const { reason } = outcomes.find(({ status }) => status === "rejected");
  assert.deepEqual([reason.code, reason.current.answers], ["record_locked", value.answers]);
});

test("only the named assignee may submit", async () => {
  const assignment = await assignForm(organization, { assigneeId: crew.user.id });
  await assert.rejects(submitForm(owner, assignment, { coldHold: 38 }), { status: 403, code: "form_not_assignee" });
});

test("a late sync keeps its device time and that time's business date", async () => {
  const at = "2027-01-08T03:00:00.000Z";
  const result = await submitForm(crew, await assignForm(organization), { coldHold: 38 }, { at });
  assert.deepEqual([result.submittedAt, result.receivedAt, result.date], [at, NOW, "2027-01-07"]);
});

test("a device time over five minutes ahead is replaced and flagged", async () => {
  const at = "2027-01-08T17:05:01Z";
  const result = await submitForm(crew, await assignForm(organization), { coldHold: 38 }, { at });
  assert.deepEqual([result.submittedAt, result.clockFlagged], [NOW, true]);
});

test("a required photo must have finished uploading", async () => {
  const fields = [{ key: "shelf", type: "photo", label: "Shelf", required: true }];
  const assignment = await assignForm(organization, { template: { fields } });

  const pending = submitForm(crew, assignment, { shelf: `/media/${randomUUID()}` });
  await assert.rejects(pending, { errors: { "answers.shelf": { code: "upload_pending" } } });
  assert.equal((await submitForm(crew, assignment, { shelf: await uploadPhoto(crew) })).score, 100);
});

test("a signature and an optional photo may still be uploading", async () => {
  const fields = [
    { key: "shelf", type: "photo", label: "Shelf" },
    { key: "signature", type: "signature", label: "Signature", required: true },
  ];
  const answers = { shelf: `/media/${randomUUID()}`, signature: `/media/${randomUUID()}` };
  const result = await submitForm(crew, await assignForm(organization, { template: { fields } }), answers);
  assert.deepEqual(result.answers, answers);
});

test("a failed answer notifies the manager until it is followed up", async () => {
  const manager = await organization.addUser("manager");
  const { id } = await submitForm(crew, await assignForm(organization), { coldHold: 45 });
  assert.equal((await listUnreadNotices(manager, "formFailed"))[0].link, `/forms/results/${id}`);

  const result = await manager.post(`/form-assignments/${id}/follow-up`, { note: "Gasket replaced" });
  assert.deepEqual([result.needsAction, result.score], [false, 0]);
  assert.deepEqual(await listUnreadNotices(manager, "formFailed"), []);
});

test("a result shows linked waste from its own restaurant only", async () => {
  const { id } = await submitForm(crew, await assignForm(organization), { coldHold: 45 });
  for (const [nodeId, name] of [
    [restaurant.id, "Milk"],
    [(await organization.addNode()).id, "Cream"],
  ]) {
    const item = await owner.post("/items", { nodeId, name, unit: "gal", unitCost: 4, parLevel: 5, onHand: 5 });
    const waste = await owner.post("/waste-entries", { nodeId, itemId: item.id, qty: 2, reason: "expired" });
    await owner.post(`/form-assignments/${id}/waste-links`, { fieldKey: "coldHold", wasteEntryId: waste.id });
  }

  const { wasteEntries } = await crew.get(`/form-assignments/${id}`);
  assert.deepEqual(
    wasteEntries.map(({ itemName, fieldKey }) => [itemName, fieldKey]),
    [["Milk", "coldHold"]],
  );
});
