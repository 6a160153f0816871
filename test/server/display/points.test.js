import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "#core/common/time.js";
import { reconcileAutomaticPoints } from "#server/modules/display/points/service.js";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";
import { hireEmployee, insertShift } from "./fixtures.js";

const NOW = Date.parse("2026-03-25T17:00:00Z");
const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.setTime(NOW));

const createTeam = async () => {
  const organization = await server.createOrganization();
  const { owner } = organization;
  const nodeId = organization.restaurant.id;
  const worker = await organization.addUser("manager");
  const employee = await hireEmployee(owner, nodeId, { userId: worker.user.id });

  const submitForm = async ({ assigner = owner, due = NOW + HOUR_MS, temperature = 3 } = {}) => {
    const fields = [{ key: "cooler", type: "number", label: "Cooler", max: 5 }];
    const { id: templateId } = await owner.post("/form-templates", { title: "Line check", fields });
    const { id } = await assigner.post("/form-assignments", {
      templateId,
      nodeId,
      assigneeId: worker.user.id,
      due: new Date(due),
    });
    return worker.post(`/form-assignments/${id}/submit`, { answers: { cooler: temperature } });
  };

  return {
    ...organization,
    nodeId,
    worker,
    employee,
    submitForm,
    awardPoints: (values, client = owner) =>
      client.post("/point-entries", { nodeId, employeeId: employee.id, points: 10, reason: "Helpful", ...values }),
    /** Punches in now, for a shift that started `lateMs` ago. */
    punchIn: async ({ lateMs = 0, published } = {}) => {
      await insertShift(server, employee, { start: NOW - lateMs, published });
      return worker.post("/punches", { nodeId, type: "in" });
    },
    readScore: async () => {
      await runInContext(server.app.services, { orgId: organization.id }, reconcileAutomaticPoints);
      return (await owner.get("/points", { nodeId })).data.find(({ employeeId }) => employeeId === employee.id).score;
    },
  };
};

test("awards add up, and a void reverses one", async () => {
  const { owner, awardPoints, readScore } = await createTeam();
  await awardPoints({ points: 10 });
  const { id } = await awardPoints({ points: 25 });
  assert.equal(await readScore(), 35);
  await owner.post(`/point-entries/${id}/void`, { reason: "Wrong person" });
  assert.equal(await readScore(), 10);
});

test("nobody awards points to themselves", async () => {
  const { worker, awardPoints } = await createTeam();
  await assert.rejects(awardPoints({}, worker), { code: "self_award" });
});

test("an award needs an employee of that restaurant", async () => {
  const { addNode, awardPoints } = await createTeam();
  await assert.rejects(awardPoints({ nodeId: (await addNode()).id }), {
    errors: { employeeId: { code: "not_on_team" } },
  });
});

test("an award reaches the employee's inbox", async () => {
  const { worker, awardPoints } = await createTeam();
  await awardPoints();
  assert.deepEqual((await worker.get("/notices")).data[0].params, { count: 10, name: "Test Owner", reason: "Helpful" });
});

test("the month ends at midnight in the restaurant's zone", async () => {
  const { awardPoints, readScore } = await createTeam();
  server.clock.setTime("2026-04-01T03:59:59Z");
  assert.equal((await awardPoints()).period, "2026-03");
  server.clock.setTime("2026-04-01T04:00:00Z");
  assert.equal(await readScore(), 0);
});

test("equal scores share a rank", async () => {
  const { owner, nodeId, awardPoints } = await createTeam();
  await awardPoints({ points: 5 });
  for (const name of ["Devon Price", "Mei Tanaka"])
    await awardPoints({ employeeId: (await hireEmployee(owner, nodeId, { name })).id });
  assert.deepEqual(
    (await owner.get("/points", { nodeId })).data.map(({ rank }) => rank),
    [1, 1, 3],
  );
});

for (const [description, options, expectedScore] of [
  ["five minutes after the start earns points", { lateMs: 5 * MINUTE_MS }, 5],
  ["over five minutes after the start earns none", { lateMs: 5 * MINUTE_MS + 1000 }, 0],
  ["an hour before the start earns points", { lateMs: -HOUR_MS }, 5],
  ["over an hour before the start earns none", { lateMs: -HOUR_MS - 1000 }, 0],
  ["for an unpublished shift earns none", { published: false }, 0],
]) {
  test(`a punch in ${description}`, async () => {
    const { punchIn, readScore } = await createTeam();
    await punchIn(options);
    assert.equal(await readScore(), expectedScore);
  });
}

test("the recurring task posts a shift's points once", async () => {
  const { owner, punchIn } = await createTeam();
  await punchIn();
  await server.runRecurringTasks();
  await server.runRecurringTasks();
  assert.deepEqual(
    (await owner.get("/point-entries")).data.map(({ points }) => points),
    [5],
  );
});

test("voiding a punch reverses its points", async () => {
  const { owner, punchIn, readScore } = await createTeam();
  const { id } = await punchIn();
  assert.equal(await readScore(), 5);
  await owner.post(`/punches/${id}/void`, { reason: "Was not here" });
  assert.equal(await readScore(), 0);
});

test("automatic points that a manager voided are not posted again", async () => {
  const { owner, punchIn, readScore } = await createTeam();
  await punchIn();
  await readScore();
  const [entry] = (await owner.get("/point-entries")).data;
  await owner.post(`/point-entries/${entry.id}/void`, { reason: "Punched from the bus" });
  assert.equal(await readScore(), 0);
});

test("a corrected punch earns points only if someone else corrected it", async () => {
  const { owner, worker, punchIn, readScore } = await createTeam();
  const { id } = await punchIn({ lateMs: HOUR_MS });
  await worker.patch(`/punches/${id}`, { at: new Date(NOW - HOUR_MS), editReason: "Forgot" });
  assert.equal(await readScore(), 0);
  await owner.patch(`/punches/${id}`, { at: new Date(NOW - HOUR_MS + MINUTE_MS), editReason: "Confirmed" });
  assert.equal(await readScore(), 5);
});

test("a form finished on time earns the same points when an answer fails", async () => {
  const { submitForm, readScore } = await createTeam();
  await submitForm({ temperature: 3 });
  await submitForm({ temperature: 12 });
  assert.equal(await readScore(), 10);
});

test("an overdue form earns no points", async () => {
  const { submitForm, readScore } = await createTeam();
  await submitForm({ due: NOW - 1000 });
  assert.equal(await readScore(), 0);
});

test("a form that its submitter assigned earns no points", async () => {
  const { worker, submitForm, readScore } = await createTeam();
  await submitForm({ assigner: worker });
  assert.equal(await readScore(), 0);
});
