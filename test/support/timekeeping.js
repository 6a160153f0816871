import { randomUUID } from "node:crypto";
import { addDays, HOUR_MS, resolveLocalTime } from "#core/common/time.js";

/** Converts "YYYY-MM-DD HH:mm" in `timezone` to an ISO instant. */
export const parseLocalTime = (text, timezone = "America/New_York") =>
  resolveLocalTime(...text.split(" "), timezone).toISOString();

export const buildSpan = (start, end) => ({ start: parseLocalTime(start), end: parseLocalTime(end) });

/** Builds one span per element of `dailyHours`, from 08:00 on consecutive days. */
export const buildDailySpans = (firstDate, dailyHours) =>
  dailyHours.map((hours, index) => {
    const start = parseLocalTime(`${addDays(firstDate, index)} 08:00`);
    return { start, end: new Date(Date.parse(start) + hours * HOUR_MS).toISOString() };
  });

/** Creates an organization with one employee at 15.00 an hour, and functions that act on that employee. */
export const createWorkplace = async (server, employeeValues = {}) => {
  const organization = await server.createOrganization();
  const { owner, restaurant } = organization;
  const employee = await owner.post("/employees", {
    nodeId: restaurant.id,
    name: "Ana Ruiz",
    position: "Cook",
    payRate: "15.00",
    hireDate: "2026-01-01",
    ...employeeValues,
  });
  const entry = { nodeId: restaurant.id, employeeId: employee.id, editReason: "Paper timesheet" };
  return {
    ...organization,
    employee,
    entry,
    addSpans: async (spans, values) => (await owner.post("/punches/worked-time", { ...entry, spans, ...values })).data,
    addPunch: (type, time, values) => owner.post("/punches", { ...entry, type, at: parseLocalTime(time), ...values }),
    /** Returns the employee's `[regularHours, overtimeHours, rate, gross]`, or undefined when there are no hours. */
    readPay: async (from, to, nodeId) => {
      const { data } = await owner.get("/payroll", { from, to, nodeId });
      const row = data.find(({ employeeId }) => employeeId === employee.id);
      return row && [row.regularHours, row.overtimeHours, row.rate, row.gross];
    },
  };
};

/** Builds queued punches from `[type, local time]` pairs. */
export const buildQueuedPunches = (nodeId, entries) =>
  entries.map(([type, time]) => ({ id: randomUUID(), nodeId, type, at: parseLocalTime(time) }));

/** Signs in a user at the first restaurant whose role has exactly `permissions`. */
export const addUserWithPermissions = async ({ owner, addUser, restaurant }, permissions) => {
  const role = await owner.post("/roles", { name: `Role ${randomUUID()}`, permissions });
  return addUser("crew", restaurant.id, { roleId: role.id });
};
