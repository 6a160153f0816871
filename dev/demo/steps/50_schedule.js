import { addDays, getWeekStart, listDates } from "../../../core/common/time.js";

const MINIMUM_CREW = ["Line cook", "Server"].map((position) => ({ position, count: 1 }));
const OVERSTAFFED_RESTAURANT_INDEX = 2;
const SLOW_DAY_COUNT = 4;
const EXTRA_PEOPLE_COUNT = 2;
const OVERTIME_EMPLOYEE_INDEX = 2;
const OVERTIME_WEEK_HOURS = 43;

const buildTimes = (demo, date, startTime, endTime) => ({
  start: demo.getInstant(date, startTime).toISOString(),
  end: demo.getInstant(date, endTime).toISOString(),
});

const isOff = (shifts, employeeId, date) =>
  !shifts.some((shift) => shift.employeeId === employeeId && shift.date === date);

/** Adds extra people on Monday to Thursday afternoons, when sales are lowest. */
const overstaffAfternoons = async (demo, { id: nodeId, manager }, { weekStart, shifts }) => {
  for (const date of listDates(weekStart, addDays(weekStart, SLOW_DAY_COUNT - 1))) {
    const shift = { nodeId, ...buildTimes(demo, date, "14:00", "17:00") };
    const { data: candidates } = await manager.get("/shifts/candidates", shift);
    const freeCandidates = candidates.filter(({ warnings }) => warnings.length === 0);
    freeCandidates.sort((left, right) => isOff(shifts, right.employeeId, date) - isOff(shifts, left.employeeId, date));
    for (const { employeeId } of freeCandidates.slice(0, EXTRA_PEOPLE_COUNT)) {
      await manager.post("/shifts", { ...shift, employeeId });
    }
  }
};

/** Lengthens one person's days, from Sunday backwards, until their week passes OVERTIME_WEEK_HOURS. */
const addOvertime = async (demo, { id: nodeId, manager, employees }, weekStart) => {
  const employeeId = employees[OVERTIME_EMPLOYEE_INDEX].id;
  for (const date of listDates(weekStart, addDays(weekStart, 6)).reverse()) {
    const week = await manager.get("/schedules", { nodeId, weekStart });
    if (Number(week.employees.find(({ id }) => id === employeeId).hours) >= OVERTIME_WEEK_HOURS) return;
    const shift = week.shifts.find((candidate) => candidate.employeeId === employeeId && candidate.date === date);
    const isOpening = shift && new Date(shift.start) < demo.getInstant(date, "12:00");
    const times = isOpening ? buildTimes(demo, date, "10:00", "20:00") : buildTimes(demo, date, "12:00", "22:00");
    if (shift) await manager.patch(`/shifts/${shift.id}`, times);
    else await manager.post("/shifts", { nodeId, employeeId, ...times });
  }
};

/** Solves next week once, copies it to every earlier week, and returns the published shifts. */
const scheduleRestaurant = async (demo, restaurant, restaurantIndex) => {
  const { id: nodeId, manager } = restaurant;
  const currentWeekStart = getWeekStart(demo.today);
  const sourceWeekStart = addDays(currentWeekStart, 7);
  demo.server.clock.setTime(null);
  await manager.post("/schedules/minimum-crew", { nodeId, minimumCrew: MINIMUM_CREW });
  const sourceWeek = await manager.post("/schedules/auto", {
    nodeId,
    weekStart: sourceWeekStart,
    allowOvertime: false,
  });
  if (restaurantIndex === OVERSTAFFED_RESTAURANT_INDEX) await overstaffAfternoons(demo, restaurant, sourceWeek);

  const shifts = [];
  for (let weekStart = getWeekStart(demo.dates[0]); weekStart <= sourceWeekStart; weekStart = addDays(weekStart, 7)) {
    const plannedOn = addDays(weekStart, -7);
    demo.setClock(plannedOn > demo.dates[0] ? plannedOn : demo.dates[0], "09:00");
    if (weekStart === sourceWeekStart) await Promise.all(restaurant.crew.map((client) => client.post("/notices/read")));
    else await manager.post("/schedules/copy", { nodeId, weekStart, sourceWeekStart });
    if (weekStart === currentWeekStart && restaurantIndex === 0) await addOvertime(demo, restaurant, weekStart);
    shifts.push(...(await manager.post("/schedules/publish", { nodeId, weekStart })).shifts);
  }
  return shifts.filter((shift) => shift.employeeId && shift.date >= demo.dates[0]);
};

/** Leaves an open shift, an offered one, a claim and a time-off request for next week and after. */
const addRequests = async (demo, { id: nodeId, manager, crew, shifts, employees }) => {
  const nextWeekStart = addDays(getWeekStart(demo.today), 7);
  const [, offeringClient, claimingClient] = crew;
  const addOpenShift = (dayIndex, times, values) =>
    manager.post("/shifts", {
      nodeId,
      published: true,
      ...buildTimes(demo, addDays(nextWeekStart, dayIndex), ...times),
      ...values,
    });
  await addOpenShift(5, ["06:30", "09:30"], { note: "Deep clean before opening" });
  const claimedShift = await addOpenShift(3, ["07:00", "10:00"], { note: "Catering order for 60" });
  await claimingClient.post(`/shifts/${claimedShift.id}/claim`);

  const offeringEmployee = employees.find((employee) => employee.userId === offeringClient.user.id);
  const offeredShift = shifts.findLast((shift) => shift.employeeId === offeringEmployee.id);
  await offeringClient.post(`/shifts/${offeredShift.id}/offer`);
  await offeringClient.post("/time-off-requests", {
    from: addDays(nextWeekStart, 11),
    to: addDays(nextWeekStart, 13),
    note: "My sister's wedding",
  });
};

/** Adds `shifts` to each restaurant: the assigned, published ones from the first demo date to the end of next week. */
export const loadStep = async (demo) => {
  for (const [index, restaurant] of demo.restaurants.entries()) {
    restaurant.shifts = await scheduleRestaurant(demo, restaurant, index);
  }
  demo.server.clock.setTime(null);
  await addRequests(demo, demo.restaurants[0]);
};
