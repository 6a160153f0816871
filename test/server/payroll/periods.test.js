import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";
import {
  buildDailySpans,
  buildQueuedPunches,
  buildSpan,
  createWorkplace,
  parseLocalTime,
} from "../../support/timekeeping.js";

const NOW = "2027-01-08T17:00:00Z";
const WEEK = { from: "2026-12-07", to: "2026-12-13" };
const PERIOD_CLOSED = { status: 409, code: "period_closed" };

const server = await startTestServer({ now: NOW });
after(server.stop);

const createClosedWeek = async (spans = buildDailySpans(WEEK.from, [8])) => {
  const workplace = await createWorkplace(server);
  const punches = await workplace.addSpans(spans);
  const period = await workplace.owner.post("/payroll-periods", { nodeId: workplace.rootId, ...WEEK });
  return { ...workplace, punches, period };
};

test("a closed period refuses new and voided punches", async () => {
  const { owner, punches, addSpans } = await createClosedWeek();

  await assert.rejects(addSpans(buildDailySpans(WEEK.to, [8])), PERIOD_CLOSED);
  await assert.rejects(owner.post(`/punches/${punches[1].id}/void`, { reason: "Mistake" }), PERIOD_CLOSED);
});

test("a punch after the period is locked when its span starts inside it", async () => {
  const { owner, punches } = await createClosedWeek([buildSpan(`${WEEK.to} 20:00`, "2026-12-14 04:00")]);

  await assert.rejects(owner.post(`/punches/${punches[1].id}/void`, { reason: "Mistake" }), PERIOD_CLOSED);
});

test("a punch cannot be moved into a closed period", async () => {
  const { owner, addSpans } = await createClosedWeek();
  const [{ id }] = await addSpans(buildDailySpans("2026-12-14", [2]));

  const edit = { at: parseLocalTime(`${WEEK.to} 23:00`), editReason: "Started earlier" };
  await assert.rejects(owner.patch(`/punches/${id}`, edit), PERIOD_CLOSED);
});

test("a late queued shift is held until the period is reopened and it is approved", async () => {
  const { owner, restaurant, period, addUser } = await createClosedWeek();
  const punches = buildQueuedPunches(restaurant.id, [
    ["in", "2026-12-09 09:00"],
    ["out", "2026-12-09 12:00"],
  ]);
  const { data } = await (await addUser("crew")).post("/punches/sync", { sentAt: NOW, punches });
  assert.deepEqual(
    data.map((punch) => punch.heldReason),
    ["periodClosed", "periodClosed"],
  );

  const approval = { ids: punches.map((punch) => punch.id), editReason: "Phone was offline" };
  await assert.rejects(owner.post("/punches/approve", approval), PERIOD_CLOSED);
  await owner.post(`/payroll-periods/${period.id}/void`, { reason: "Late punches" });
  await owner.post("/punches/approve", approval);
  assert.equal((await owner.get("/payroll", WEEK)).totals.hours, "11.00");
});

test("a backdated rate cannot change a closed period's pay", async () => {
  const { owner, employee } = await createClosedWeek();

  const rate = { rate: 20, effectiveDate: WEEK.from };
  await assert.rejects(owner.post(`/employees/${employee.id}/pay-rates`, rate), { code: "rate_period_closed" });
});

test("a manager sees the Owner's closing but cannot reopen it", async () => {
  const { period, addUser } = await createClosedWeek();
  const manager = await addUser("manager");

  assert.equal((await manager.get("/payroll", WEEK)).isClosed, true);
  await assert.rejects(manager.post(`/payroll-periods/${period.id}/void`, { reason: "Edit" }), { status: 403 });
});

test("a period with an open punch cannot be closed", async () => {
  const { owner, rootId, addPunch } = await createWorkplace(server);
  await addPunch("in", "2026-12-09 09:00");

  await assert.rejects(owner.post("/payroll-periods", { nodeId: rootId, ...WEEK }), {
    code: "period_has_open_punches",
  });
});

test("a period that includes today cannot be closed", async () => {
  const { owner, rootId } = await createWorkplace(server);

  const period = { nodeId: rootId, from: "2027-01-04", to: "2027-01-08" };
  await assert.rejects(owner.post("/payroll-periods", period), { code: "period_not_ended" });
});
