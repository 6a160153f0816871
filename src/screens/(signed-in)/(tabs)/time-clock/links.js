import { router } from "expo-router";

/** Opens the week of `date` in an employee's timesheet. */
export const openTimesheet = ({ employeeId, date }) =>
  router.push({ pathname: "/time-clock/timesheet", params: { employeeId, date } });
