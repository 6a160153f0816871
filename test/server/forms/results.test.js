import assert from "node:assert/strict";
import { after, test } from "node:test";
import { listDueForms } from "#server/modules/forms/assignments/service.js";
import { listFailedChecks, listFormScores } from "#server/modules/forms/results/service.js";
import { runInContext } from "#server/platform/context.js";
import { assignForm, COOLER_FIELD, createTemplate } from "../../support/forms.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

const PERIOD = { from: "2027-01-06", to: "2027-01-07" };
const organization = await server.createOrganization();
const { owner, restaurant } = organization;
const secondRestaurant = await organization.addNode();
const fields = [COOLER_FIELD, { key: "labels", type: "yesNo", label: "Labels" }];
const template = await createTemplate(owner, { fields });

const callService = (client, service, query) =>
  runInContext(server.app.services, { token: client.token }, (context) => service(context, query));

const submitOnDate = (date, answers, { templateId = template.id, ...values } = {}) =>
  owner.post(`/form-templates/${templateId}/submit`, {
    nodeId: restaurant.id,
    at: `${date}T17:00:00Z`,
    answers,
    ...values,
  });

await submitOnDate("2027-01-05", { coldHold: 50 });
await submitOnDate("2027-01-06", { coldHold: 45 }, { correctiveActions: { coldHold: "Moved the food" } });
const lastFailure = await submitOnDate("2027-01-07", { coldHold: 44, labels: true });
await submitOnDate("2027-01-07", { coldHold: 38, labels: true }, { nodeId: secondRestaurant.id });

const voided = await submitOnDate("2027-01-07", { coldHold: 400 });
await owner.post(`/form-assignments/${voided.id}/void`, { reason: "Typo" });
const review = await createTemplate(owner, { confidential: true });
const employee = await owner.post("/employees", { nodeId: restaurant.id, name: "Reviewed Person" });
await submitOnDate("2027-01-07", { coldHold: 99 }, { templateId: review.id, subjectId: employee.id });

test("scores per day leave out voided and confidential forms", async () => {
  const rows = await callService(owner, listFormScores, { ...PERIOD, nodeId: restaurant.id });
  const expected = [
    ["2027-01-06", 1, 0],
    ["2027-01-07", 1, 50],
  ];
  assert.deepEqual(
    rows.map(({ date, formCount, score }) => [date, formCount, score]),
    expected,
  );
});

test("the score of several forms divides the sums", async () => {
  const rows = await callService(owner, listFormScores, { ...PERIOD, groupBy: [] });
  assert.deepEqual(rows, [{ formCount: 3, answeredCount: 5, failedCount: 2, score: 60 }]);
});

test("failed checks are counted per restaurant and field", async () => {
  const expected = {
    nodeId: restaurant.id,
    templateId: template.id,
    title: "Line check",
    fieldKey: "coldHold",
    label: "Cold hold",
    failedCount: 2,
    lastDate: "2027-01-07",
    lastAssignmentId: lastFailure.id,
  };
  assert.deepEqual(await callService(owner, listFailedChecks, PERIOD), [expected]);
});

test("the log holds the period's answers and corrective actions in the caller's scope", async () => {
  const { data } = await (await organization.addUser("manager")).get("/form-log", PERIOD);
  const expected = [
    ["45", "Moved the food"],
    ["44", undefined],
  ];
  assert.deepEqual(
    data.map(({ answers, correctiveActions }) => [answers.coldHold, correctiveActions.coldHold]),
    expected,
  );
});

test("due forms are the caller's own, by the restaurant's date", async () => {
  const crew = await organization.addUser("crew");
  const lateEvening = await assignForm(organization, { due: "2027-01-10T04:30:00Z" });
  await assignForm(organization, { due: "2027-01-10T05:00:00Z" });
  await assignForm(organization, { due: "2027-01-09T15:00:00Z", assigneeId: owner.user.id });

  const forms = await callService(crew, listDueForms, { from: "2027-01-09", to: "2027-01-09" });
  assert.deepEqual(
    forms.map(({ id }) => id),
    [lateEvening.id],
  );
});
