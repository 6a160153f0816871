import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "#core/common/time.js";
import { saveSolvedWeek, solveWeek } from "#server/modules/schedule/weeks/autoSchedule.js";
import { createTaskQueue } from "#server/modules/schedule/weeks/solverPool.js";
import { runInContext } from "#server/platform/context.js";
import { buildTimes, createRestaurant, NOW, WEEK_START } from "../../support/schedule/createRestaurant.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: NOW });
after(server.stop);

const setUpRestaurant = async (weekStart) => createRestaurant(await server.createOrganization(), weekStart);

/** Two employees for one person's demand. */
const setUpStaffedRestaurant = async () => {
  const restaurant = await setUpRestaurant();
  await restaurant.addSalesWeek(1);
  return { ...restaurant, employees: [await restaurant.addEmployee(), await restaurant.addEmployee({ name: "Ben" })] };
};

const describeShifts = ({ shifts }) =>
  shifts.map(({ employeeId, start, end }) => [employeeId, start, end].join()).sort();

test("one week of sales is enough for a forecast", async () => {
  const { owner, nodeId, addSalesWeek } = await setUpRestaurant();
  await addSalesWeek(2.5);

  const [forecast] = (await owner.get("/forecasts", { nodeId, from: WEEK_START, to: WEEK_START })).data;
  assert.deepEqual([forecast.sampleCount, forecast.totalHours, forecast.hoursNeeded[11]], [1, "20.00", 2.5]);
});

test("an override stands beside the average until it is removed", async () => {
  const { owner, nodeId, addSalesWeek } = await setUpRestaurant();
  await addSalesWeek(1);

  const overridden = await owner.post("/forecasts/override", { nodeId, date: WEEK_START, sales: 960, note: "Holiday" });
  assert.deepEqual([overridden.averageSales, overridden.sales, overridden.hoursNeeded[11]], ["480.00", "960.00", 2]);
  assert.equal((await owner.post("/forecasts/override", { nodeId, date: WEEK_START, sales: null })).sales, "480.00");
});

test("an overnight shift counts on both days", async () => {
  const { owner, nodeId, addEmployee, addShift } = await setUpRestaurant();
  await addShift(await addEmployee(), { published: true, ...buildTimes(WEEK_START, "20:30", "02:00") });

  const { data } = await owner.get("/scheduled-hours", { nodeId, from: WEEK_START, to: "2027-01-12" });
  assert.deepEqual([data[0].totalHours, data[0].hoursScheduled[20], data[1].totalHours], ["3.50", 0.5, "2.00"]);
});

test("the cost includes overtime earned through hours at another restaurant", async () => {
  const { addNode, addEmployee, addShift, addSalesWeek, readWeek } = await setUpRestaurant();
  const other = await addNode();
  const employee = await addEmployee({ otherNodeIds: [other.id] });
  await addSalesWeek(1);
  for (let dayIndex = 0; dayIndex < 4; dayIndex += 1) {
    await addShift(employee, { nodeId: other.id, ...buildTimes(addDays(WEEK_START, dayIndex), "09:00", "18:00") });
  }
  await addShift(employee, buildTimes("2027-01-15", "09:00", "18:00"));

  const { overtimeHours, laborCost, laborPct } = (await readWeek()).days[4];
  assert.deepEqual(
    { overtimeHours, laborCost, laborPct },
    { overtimeHours: "5.00", laborCost: "172.50", laborPct: "35.94" },
  );
});

test("a scheduler without the pay permission gets no cost", async () => {
  const { owner, nodeId, week, addEmployee, addShift } = await setUpRestaurant();
  await addShift(await addEmployee());
  const role = await owner.post("/roles", { name: "Shift lead", permissions: ["schedule.edit"] });
  const user = await owner.post("/users", { email: "lead@example.com", displayName: "Lead", roleId: role.id, nodeId });

  const body = await (await server.signIn(user.email)).get("/schedules", week);
  assert.equal(body.totals.scheduledHours, "8.00");
  assert.doesNotMatch(JSON.stringify(body), /laborCost|laborPct|payRate/i);
});

test("auto-schedule saves drafts that cover each day", async () => {
  const { owner, week } = await setUpStaffedRestaurant();

  const { shifts, days } = await owner.post("/schedules/auto", week);
  assert.deepEqual(
    days.map((day) => day.scheduledHours),
    Array(7).fill("8.00"),
  );
  assert.ok(shifts.every((shift) => shift.employeeId && !shift.published));
});

test("a second auto-schedule keeps an edited shift and replaces the rest", async () => {
  const { owner, week } = await setUpStaffedRestaurant();
  const [edited, untouched] = (await owner.post("/schedules/auto", week)).shifts;
  await owner.patch(`/shifts/${edited.id}`, { note: "Keys" });

  const { shifts, totals } = await owner.post("/schedules/auto", week);
  const ids = shifts.map((shift) => shift.id);
  assert.deepEqual(
    [ids.includes(edited.id), ids.includes(untouched.id), totals.scheduledHours],
    [true, false, "56.00"],
  );
});

test("auto-schedule adds nothing to a published week that is covered", async () => {
  const { owner, week } = await setUpStaffedRestaurant();
  await owner.post("/schedules/auto", week);
  const published = await owner.post("/schedules/publish", week);

  assert.deepEqual((await owner.post("/schedules/auto", week)).shifts, published.shifts);
});

test("skipPast schedules only the rest of the current week", async () => {
  const { owner, nodeId } = await setUpStaffedRestaurant();

  const { shifts } = await owner.post("/schedules/auto", { nodeId, weekStart: "2027-01-04", skipPast: true });
  assert.equal(shifts[0].start, new Date(NOW).toISOString());
});

test("with no staff the shifts are open and the day says why", async () => {
  const { owner, week, addSalesWeek } = await setUpRestaurant();
  await addSalesWeek(1);

  const [monday] = (await owner.post("/schedules/auto", week)).days;
  assert.deepEqual([monday.openHours, monday.gap], ["8.00", { reason: "noStaff" }]);
});

test("an open shift's day counts the staff by what keeps them away", async () => {
  const { owner, week, employees } = await setUpStaffedRestaurant();
  await owner.post("/time-off-requests", { employeeId: employees[0].id, from: WEEK_START, to: WEEK_START });
  await owner.patch(`/employees/${employees[1].id}`, { availability: [{ weekday: 6, start: "09:00", end: "22:00" }] });

  const [monday] = (await owner.post("/schedules/auto", week)).days;
  assert.deepEqual(monday.gap.obstacles, [
    { code: "timeOff", count: 1 },
    { code: "unavailable", count: 1 },
  ]);
});

test("a solution is not saved when a shift was added while it was being solved", async () => {
  const { owner, week, employees, addShift, readWeek } = await setUpStaffedRestaurant();
  const runAsCaller = (action) => runInContext(server.app.services, { token: owner.token }, action);
  const solution = await solveWeek({ runAsCaller, body: week });
  await addShift(employees[0]);

  await assert.rejects(
    runAsCaller((context) => saveSolvedWeek(context, week, solution)),
    { code: "schedule_changed" },
  );
  assert.equal((await readWeek()).shifts.length, 1);
});

test("a forecast too large to solve is refused", async () => {
  const { owner, nodeId, week } = await setUpRestaurant();
  await owner.post("/forecasts/override", { nodeId, date: WEEK_START, sales: 999999999 });

  await assert.rejects(owner.post("/schedules/auto", week), { status: 422, code: "schedule_too_large" });
});

test("undo restores the drafts that an auto-schedule replaced", async () => {
  const { owner, nodeId, week } = await setUpStaffedRestaurant();
  const firstResult = await owner.post("/schedules/auto", week);
  await owner.post("/forecasts/override", { nodeId, date: WEEK_START, sales: 0 });
  await owner.post("/schedules/auto", week);

  assert.deepEqual(describeShifts(await owner.post("/schedules/undo", week)), describeShifts(firstResult));
});

test("undo keeps a shift that was edited since", async () => {
  const { owner, week } = await setUpStaffedRestaurant();
  const [shift] = (await owner.post("/schedules/auto", week)).shifts;
  await owner.patch(`/shifts/${shift.id}`, { note: "Keys" });

  assert.deepEqual(
    (await owner.post("/schedules/undo", week)).shifts.map(({ id }) => id),
    [shift.id],
  );
});

test("a published week cannot be undone", async () => {
  const { owner, week, addShift } = await setUpRestaurant();
  await addShift(null, buildTimes("2027-01-04"));
  await owner.post("/schedules/copy", week);
  await owner.post("/schedules/publish", week);

  await assert.rejects(owner.post("/schedules/undo", week), { status: 409, code: "nothing_to_undo" });
});

test("a copy keeps wall-clock times across a clock change", async () => {
  const { owner, week, addEmployee, addShift } = await setUpRestaurant("2027-03-15");
  await addShift(await addEmployee(), buildTimes("2027-03-08"));

  assert.equal((await owner.post("/schedules/copy", week)).shifts[0].start, "2027-03-15T13:00:00.000Z");
});

test("a copy leaves the shift of someone on time off open, and a second copy adds nothing", async () => {
  const { owner, week, addEmployee, addShift } = await setUpRestaurant();
  const employee = await addEmployee();
  await addShift(employee, buildTimes("2027-01-04"));
  await addShift(employee, buildTimes("2027-01-05"));
  await owner.post("/time-off-requests", { employeeId: employee.id, from: WEEK_START, to: WEEK_START });
  await owner.post("/schedules/copy", week);

  const { shifts } = await owner.post("/schedules/copy", week);
  assert.deepEqual(
    shifts.map((shift) => shift.employeeId),
    [null, employee.id],
  );
});

test("a minimum crew that nobody can fill is left open", async () => {
  const { owner, nodeId, week } = await setUpStaffedRestaurant();
  await owner.post("/schedules/minimum-crew", { nodeId, minimumCrew: [{ position: "Bartender", count: 1 }] });

  const { shifts, totals } = await owner.post("/schedules/auto", week);
  assert.equal(totals.openHours, "56.00");
  assert.ok(shifts.every((shift) => shift.employeeId || shift.position === "Bartender"));
});

test("the solver queue runs one task, holds one and refuses the third", async () => {
  const runTask = createTaskQueue({ maxRunningCount: 1, maxWaitingCount: 1 });
  const events = [];
  const createTask = (name) => async () => {
    events.push(`start ${name}`);
    await new Promise(setImmediate);
    events.push(`end ${name}`);
  };

  const results = await Promise.allSettled(["first", "second", "third"].map((name) => runTask(createTask(name))));
  assert.deepEqual(events, ["start first", "end first", "start second", "end second"]);
  assert.equal(results[2].reason.code, "solver_busy");
});
