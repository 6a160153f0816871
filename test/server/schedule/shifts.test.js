import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "#core/common/time.js";
import {
  buildTimes,
  createRestaurant,
  listNoticeContexts,
  NOW,
  WEEK_START,
} from "../../support/schedule/createRestaurant.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: NOW });
after(server.stop);

const setUpRestaurant = async () => createRestaurant(await server.createOrganization());

test("an overlap with a shift at another restaurant is refused", async () => {
  const { addNode, addEmployee, addShift } = await setUpRestaurant();
  const other = await addNode();
  const employee = await addEmployee({ otherNodeIds: [other.id] });
  await addShift(employee, buildTimes(WEEK_START, "20:00", "04:00"));

  const overlapping = { nodeId: other.id, ...buildTimes("2027-01-12", "03:30", "08:00") };
  await assert.rejects(addShift(employee, overlapping), { status: 409, code: "shift_overlap" });
});

test("only one of several simultaneous overlapping shifts is saved", async () => {
  const { addEmployee, addShift, readWeek } = await setUpRestaurant();
  const employee = await addEmployee();
  await Promise.allSettled(Array.from({ length: 6 }, () => addShift(employee)));

  assert.equal((await readWeek()).shifts.length, 1);
});

test("a shift can be moved over its own former time", async () => {
  const { owner, addEmployee, addShift } = await setUpRestaurant();
  const shift = await addShift(await addEmployee());
  const times = buildTimes(WEEK_START, "10:00", "18:00");

  assert.equal((await owner.patch(`/shifts/${shift.id}`, times)).end, times.end);
});

test("a reversed or over-long shift is refused", async () => {
  const { addShift } = await setUpRestaurant();
  const { start, end } = buildTimes(WEEK_START);

  await assert.rejects(addShift(null, { start: end, end: start }), { errors: { end: { code: "shift_reversed" } } });
  await assert.rejects(addShift(null, buildTimes(WEEK_START, "06:00", "22:01")), {
    errors: { end: { code: "shift_too_long", max: 16 } },
  });
});

test("overtime is pointed out from the first minute past 40 hours", async () => {
  const { addEmployee, addShift } = await setUpRestaurant();
  const employee = await addEmployee();
  for (let dayIndex = 0; dayIndex < 5; dayIndex += 1) {
    assert.deepEqual((await addShift(employee, buildTimes(addDays(WEEK_START, dayIndex)))).warnings, []);
  }

  assert.deepEqual((await addShift(employee, buildTimes("2027-01-16", "09:00", "09:01"))).warnings, ["overtime"]);
});

test("short rest is pointed out across the start of the week", async () => {
  const { addEmployee, addShift, readWeek } = await setUpRestaurant();
  const employee = await addEmployee();
  await addShift(employee, buildTimes("2027-01-10", "16:00", "23:30"));
  await addShift(employee);

  assert.deepEqual((await readWeek()).shifts[0].warnings, ["shortRest"]);
});

test("candidates show who is unavailable for a proposed shift", async () => {
  const { owner, nodeId, addEmployee } = await setUpRestaurant();
  await addEmployee({ name: "Ana", availability: [{ weekday: 1, start: "09:00", end: "17:00" }] });
  await addEmployee({ name: "Ben", availability: [{ weekday: 1, start: "09:00", end: "16:59" }] });

  const { data } = await owner.get("/shifts/candidates", { nodeId, ...buildTimes(WEEK_START) });
  assert.deepEqual(
    data.map(({ name, warnings }) => [name, warnings]),
    [
      ["Ana", []],
      ["Ben", ["unavailable"]],
    ],
  );
});

test("a manager cannot schedule another restaurant's employee", async () => {
  const { nodeId, addNode, addUser, addEmployee } = await setUpRestaurant();
  const employee = await addEmployee({ nodeId: (await addNode()).id });
  const manager = await addUser("manager");

  await assert.rejects(manager.post("/shifts", { nodeId, employeeId: employee.id, ...buildTimes(WEEK_START) }), {
    status: 403,
  });
});

test("crew see no draft on any route", async () => {
  const { week, addCrew, addShift } = await setUpRestaurant();
  const crew = await addCrew("Ana");
  const draft = await addShift(crew.employee);
  await addShift(null);

  assert.deepEqual((await crew.get("/shifts")).data, []);
  assert.deepEqual((await crew.get("/shifts/mine")).data, []);
  assert.deepEqual((await crew.get("/shifts/available")).data, []);
  assert.deepEqual((await crew.get("/schedules", week)).shifts, []);
  assert.deepEqual((await crew.get("/dashboard")).nextShifts, []);
  await assert.rejects(crew.get(`/shifts/${draft.id}`), { status: 404 });
});

test("crew see the published week without its figures or anyone's availability", async () => {
  const { week, addCrew, addShift } = await setUpRestaurant();
  const crew = await addCrew("Ana");
  await addShift(crew.employee, { published: true });

  const { shifts, ...rest } = await crew.get("/schedules", week);
  assert.equal(shifts.length, 1);
  assert.deepEqual(rest, { ...week, employees: [{ id: crew.employee.id, name: "Ana", position: "Cook" }] });
});

test("publishing tells only the people who have a new shift, once", async () => {
  const { owner, week, addCrew, addShift } = await setUpRestaurant();
  const [scheduled, unscheduled] = [await addCrew("Ana"), await addCrew("Ben")];
  await addShift(scheduled.employee);
  await addShift(scheduled.employee, buildTimes("2027-01-12"));
  await owner.post("/schedules/publish", week);
  await owner.post("/schedules/publish", week);

  assert.deepEqual(await listNoticeContexts(scheduled), ["schedulePublished"]);
  assert.deepEqual(await listNoticeContexts(unscheduled), []);
});

test("reassigning a published shift tells both people", async () => {
  const { owner, addCrew, addShift } = await setUpRestaurant();
  const [first, second] = [await addCrew("Ana"), await addCrew("Ben")];
  const shift = await addShift(first.employee, { published: true });
  await owner.patch(`/shifts/${shift.id}`, { employeeId: second.employee.id });

  assert.deepEqual(await listNoticeContexts(first), ["added", "removed"]);
  assert.deepEqual(await listNoticeContexts(second), ["added"]);
});

test("a published shift is voided and not deleted", async () => {
  const { owner, addShift, readWeek } = await setUpRestaurant();
  const shift = await addShift(null, { published: true });

  await assert.rejects(owner.delete(`/shifts/${shift.id}`), { status: 409, code: "shift_published" });
  await owner.post(`/shifts/${shift.id}/void`, { reason: "Closed for repairs" });
  assert.deepEqual((await readWeek()).shifts, []);
});

test("the dashboard shows a scheduler the team's next shifts and crew their own", async () => {
  const { owner, addCrew, addEmployee, addShift } = await setUpRestaurant();
  const crew = await addCrew("Ana");
  await addShift(await addEmployee({ name: "Ben" }), { published: true });
  await addShift(crew.employee, { published: true, ...buildTimes("2027-01-12") });
  const listNextShifts = async (client) =>
    (await client.get("/dashboard")).nextShifts.map((shift) => [shift.employeeName, shift.isOwn]);

  assert.deepEqual(await listNextShifts(owner), [
    ["Ben", false],
    ["Ana", false],
  ]);
  assert.deepEqual(await listNextShifts(crew), [["Ana", true]]);
});

test("the shift list pages through a range of business dates", async () => {
  const { owner, addShift } = await setUpRestaurant();
  for (const date of ["2027-01-10", "2027-01-11", "2027-01-12", "2027-01-13"])
    await addShift(null, buildTimes(date, "22:00", "02:00"));
  const query = { from: "2027-01-11", to: "2027-01-12", limit: 1 };

  const firstPage = await owner.get("/shifts", query);
  const secondPage = await owner.get("/shifts", { ...query, after: firstPage.next });
  assert.deepEqual(
    [firstPage.data[0].date, secondPage.data[0].date, secondPage.next],
    ["2027-01-11", "2027-01-12", null],
  );
});
