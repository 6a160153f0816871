import { incrementEmployeeRevisions, incrementRangeRevisions } from "./queries.js";

/** Invalidates the cached labor of every day that the employees worked, after a change of rate or home restaurant. */
export const reviseEmployeeTimesheets = async (context, employeeIds) => {
  const dayCount = await incrementEmployeeRevisions(context.db, employeeIds);
  if (dayCount > 0) context.publishChange("punch");
};

/** Invalidates the cached labor of all restaurants in the inclusive date range `{ from, to }`. */
export const reviseAllTimesheets = async (context, range) => {
  await incrementRangeRevisions(context.db, range);
  context.publishChange("punch");
};
