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

const readExports = ({ owner }, period) =>
  Promise.all(["/payroll.csv", "/payroll-detail.csv"].map((path) => owner.get(path, period)));

const LATER_CHANGES = {
  "the workweek": ({ owner }) => owner.patch("/organization", { workweekStartDay: 4, workweekStartTime: "12:00" }),
  "the paid-break setting": ({ owner }) => owner.patch("/organization", { paidBreakMinutes: 10 }),
  "the daily overtime setting": ({ owner, restaurant }) =>
    owner.patch(`/nodes/${restaurant.id}`, { dailyOvertime: true }),
  "the time zone": ({ owner, restaurant }) => owner.patch(`/nodes/${restaurant.id}`, { timezone: "Asia/Tokyo" }),
  "the home restaurant": async ({ owner, employee, addNode }) =>
    owner.patch(`/employees/${employee.id}`, { nodeId: (await addNode({ timezone: "Asia/Tokyo" })).id }),
};

// 40 hours with a paid 15-minute break, then a night shift with 4 hours in the week and 4 in the next.
const WEEK_WITH_NIGHT_SHIFT = [
  { ...buildSpan("2026-12-07 08:00", "2026-12-07 18:00"), breaks: [buildSpan("2026-12-07 12:00", "2026-12-07 12:15")] },
  ...buildDailySpans("2026-12-08", [10, 10, 10]),
  buildSpan("2026-12-13 20:00", "2026-12-14 04:00"),
];

for (const [name, applyChange] of Object.entries(LATER_CHANGES)) {
  test(`a change of ${name} reaches a closed period's exports only after reopening`, async () => {
    const workplace = await createClosedWeek(WEEK_WITH_NIGHT_SHIFT);
    const closedExports = await readExports(workplace, WEEK);

    await applyChange(workplace);
    assert.deepEqual(await readExports(workplace, WEEK), closedExports);
    assert.deepEqual(await workplace.readPay("2026-12-14", "2026-12-20"), ["4.00", "0.00", "15.00", "60.00"]);

    await workplace.owner.post(`/payroll-periods/${workplace.period.id}/void`, { reason: "Wrong setting" });
    assert.notDeepEqual(await readExports(workplace, WEEK), closedExports);
  });
}

test("labor cost follows the current settings again after reopening", async () => {
  const { owner, restaurant, period } = await createClosedWeek(buildDailySpans(WEEK.from, [10]));
  const readCost = async () => (await owner.get("/labor", { date: WEEK.from })).data[0].cost;
  await owner.patch(`/nodes/${restaurant.id}`, { dailyOvertime: true });
  assert.equal(await readCost(), "150.00");

  await owner.post(`/payroll-periods/${period.id}/void`, { reason: "Wrong setting" });
  assert.equal(await readCost(), "165.00");
});

test("a rate supplied after closing leaves the export blank, and the preview says why", async () => {
  const { owner, rootId, employee, addSpans, readPay } = await createWorkplace(server, { payRate: undefined });
  await addSpans(buildDailySpans(WEEK.from, [8]));
  await owner.post("/payroll-periods", { nodeId: rootId, ...WEEK });

  await owner.patch(`/employees/${employee.id}`, { payRate: 15 });
  assert.deepEqual(await readPay(WEEK.from, WEEK.to), ["8.00", "0.00", null, null]);
  assert.equal((await owner.get("/payroll", WEEK)).problems[0].kind, "closedWithoutRate");
});

const MONDAY = WEEK.from;
const TUESDAY = "2026-12-08";

/** Closes Tuesday to Sunday, which hold 40 hours. Monday stays open. */
const createPartlyClosedWeek = async (mondaySpans = []) => {
  const workplace = await createWorkplace(server);
  const { owner, rootId, addSpans } = workplace;
  const punches = await addSpans([...mondaySpans, ...buildDailySpans(TUESDAY, [10, 10, 10, 10])]);
  const closePeriod = (from, to) => owner.post("/payroll-periods", { nodeId: rootId, from, to });
  const { id } = await closePeriod(TUESDAY, WEEK.to);
  const reopenPeriod = () => owner.post(`/payroll-periods/${id}/void`, { reason: "Correction" });
  return { ...workplace, punches, closePeriod, reopenPeriod };
};

test("overtime that a late shift causes in closed days is paid on the open day", async () => {
  const { addSpans, readPay } = await createPartlyClosedWeek();

  await addSpans(buildDailySpans(MONDAY, [6]));
  assert.deepEqual(await readPay(TUESDAY, WEEK.to), ["40.00", "0.00", "15.00", "600.00"]);
  assert.deepEqual(await readPay(MONDAY, MONDAY), ["0.00", "6.00", "15.00", "135.00"]);
});

test("the working states the adjustment", async () => {
  const { owner, employee, addSpans } = await createPartlyClosedWeek();
  await addSpans(buildDailySpans(MONDAY, [6]));

  const [{ adjustment }] = (await owner.get("/payroll/working", { ...WEEK, employeeId: employee.id })).weeks;
  assert.deepEqual([adjustment.overtimeHours, adjustment.gross], ["6.00", "45.00"]);
});

test("overtime that is no longer owed is deducted on the open day, although its shift moved away", async () => {
  const { owner, punches, readPay } = await createPartlyClosedWeek(buildDailySpans(MONDAY, [6]));
  const movePunch = ({ id }, time) => owner.patch(`/punches/${id}`, { at: parseLocalTime(time), editReason: "Moved" });

  for (const date of ["2026-12-05", "2026-12-03"]) {
    await movePunch(punches[0], `${date} 08:00`);
    await movePunch(punches[1], `${date} 14:00`);
  }
  assert.deepEqual(await readPay(TUESDAY, WEEK.to), ["34.00", "6.00", "15.00", "645.00"]);
  assert.deepEqual(await readPay(MONDAY, MONDAY), ["6.00", "-6.00", null, "-45.00"]);
});

test("a higher rate at an open restaurant pays the closed restaurant's larger premium", async () => {
  const { owner, restaurant, employee, addNode, addSpans, readPay } = await createWorkplace(server);
  const second = await addNode();
  await owner.post(`/employees/${employee.id}/pay-rates`, { nodeId: second.id, rate: 25, effectiveDate: MONDAY });
  await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));
  await owner.post("/payroll-periods", { nodeId: restaurant.id, ...WEEK });

  await addSpans(buildDailySpans("2026-12-12", [5]), { nodeId: second.id });
  assert.deepEqual(await readPay(MONDAY, WEEK.to, restaurant.id), ["40.00", "5.00", "15.00", "712.50"]);
  assert.deepEqual(await readPay(MONDAY, WEEK.to, second.id), ["0.00", "5.00", "25.00", "167.50"]);
  assert.deepEqual(await readPay(MONDAY, WEEK.to), ["40.00", "10.00", "16.00", "880.00"]);
});

test("labor cost follows an adjustment at a restaurant whose only shift was voided", async () => {
  const { owner, restaurant, addNode, addSpans } = await createWorkplace(server);
  const { id: nodeId } = await addNode();
  const punches = await addSpans(buildDailySpans(MONDAY, [6]), { nodeId });
  await addSpans(buildDailySpans(TUESDAY, [10, 10, 10, 10]));
  await owner.post("/payroll-periods", { nodeId: restaurant.id, ...WEEK });
  const readCost = async () => (await owner.get("/labor", { nodeId, date: MONDAY })).data[0].cost;

  await owner.post("/punches/void", { ids: punches.map((punch) => punch.id), reason: "Wrong day" });
  assert.equal(await readCost(), "-45.00");
  await addSpans(buildDailySpans("2026-12-12", [6]), { nodeId });
  assert.equal(await readCost(), "0.00");
});

test("an adjustment is still paid after the home restaurant changes zone", async () => {
  const { owner, employee, addNode, addSpans, readPay } = await createPartlyClosedWeek();
  await addSpans(buildDailySpans(MONDAY, [6]));

  await owner.patch(`/employees/${employee.id}`, { nodeId: (await addNode({ timezone: "America/Chicago" })).id });
  assert.deepEqual(await readPay(MONDAY, MONDAY), ["0.00", "6.00", "15.00", "135.00"]);
});

test("a closed adjustment is not paid again when the rest of its week is reopened", async () => {
  const { addSpans, closePeriod, reopenPeriod, readPay } = await createPartlyClosedWeek();
  await addSpans(buildDailySpans(MONDAY, [6]));
  await closePeriod(MONDAY, MONDAY);

  await reopenPeriod();
  assert.deepEqual(await readPay(MONDAY, MONDAY), ["0.00", "6.00", "15.00", "135.00"]);
  assert.deepEqual(await readPay(TUESDAY, WEEK.to), ["40.00", "0.00", "15.00", "600.00"]);
});

test("days that two periods close are paid once, also after one is reopened", async () => {
  const { closePeriod, reopenPeriod, readPay } = await createPartlyClosedWeek(buildDailySpans(MONDAY, [6]));
  const expected = ["40.00", "6.00", "15.00", "735.00"];

  await closePeriod(MONDAY, WEEK.to);
  assert.deepEqual(await readPay(MONDAY, WEEK.to), expected);
  await reopenPeriod();
  assert.deepEqual(await readPay(MONDAY, WEEK.to), expected);
});

test("an open shift is locked when it would change closed daily overtime in the next workweek", async () => {
  const { owner, addNode, addSpans } = await createWorkplace(server);
  const { id: nodeId } = await addNode({ dailyOvertime: true, dayStart: "04:00" });
  await addSpans([buildSpan(`${WEEK.to} 20:00`, "2026-12-14 03:00")], { nodeId });
  await owner.post("/payroll-periods", { nodeId, ...WEEK });

  await assert.rejects(addSpans(buildDailySpans(WEEK.to, [3])), PERIOD_CLOSED);
});
