import { addDays, resolveLocalTime } from "#core/common/time.js";

/** A Friday at noon in New York, for the server's clock. */
export const NOW = "2027-01-08T17:00:00Z";

/** The Monday after NOW. */
export const WEEK_START = "2027-01-11";

/** Returns `start` and `end` for New York wall-clock times. An earlier `endTime` is on the next day. */
export const buildTimes = (date, startTime = "09:00", endTime = "17:00") => ({
  start: resolveLocalTime(date, startTime, "America/New_York").toISOString(),
  end: resolveLocalTime(endTime > startTime ? date : addDays(date, 1), endTime, "America/New_York").toISOString(),
});

/** Adds shortcuts for the schedule of the first restaurant of `organization`. */
export const createRestaurant = (organization, weekStart = WEEK_START) => {
  const { owner, addUser } = organization;
  const nodeId = organization.restaurant.id;
  const week = { nodeId, weekStart };
  const addEmployee = (values) =>
    owner.post("/employees", { nodeId, name: "Ana", position: "Cook", payRate: 15, hireDate: "2020-01-01", ...values });

  return {
    ...organization,
    nodeId,
    week,
    addEmployee,
    /** Returns a signed-in crew member's client, with their `employee` record. */
    addCrew: async (name, values) => {
      const client = await addUser("crew", values?.nodeId, { displayName: name });
      return { ...client, employee: await addEmployee({ name, userId: client.user.id, ...values }) };
    },
    addShift: (employee, values) =>
      owner.post("/shifts", { nodeId, employeeId: employee?.id, ...buildTimes(weekStart), ...values }),
    /** Records one week of sales, two weeks before `weekStart`, that needs `peopleCount` from 11:00 to 19:00. */
    addSalesWeek: async (peopleCount) => {
      const hourly = Array.from({ length: 24 }, (_, hour) => (hour >= 11 && hour < 19 ? 60 * peopleCount : 0));
      for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
        await owner.post("/sales-days", {
          nodeId,
          date: addDays(weekStart, dayIndex - 14),
          sales: 480 * peopleCount,
          hourly,
        });
      }
    },
    readWeek: () => owner.get("/schedules", week),
  };
};

/** Lists the `context` of each of the client's notices, or its kind when it has none. */
export const listNoticeContexts = async (client) =>
  (await client.get("/notices")).data.map(({ kind, params }) => params.context ?? kind).sort();
