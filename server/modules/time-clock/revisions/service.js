import { incrementEmployeeRevisions } from "./queries.js";

/** Invalidates the cached labor of every day that the employees worked, after a change of rate or home restaurant. */
export const reviseEmployeeTimesheets = async (context, employeeIds) => {
  const dayCount = await incrementEmployeeRevisions(context.db, employeeIds);
  if (dayCount > 0) context.publishChange("punch");
};
