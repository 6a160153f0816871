// Changes of employment status. server/workflows/termination adds their effects on access and shifts.
import { createFieldProblem } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { hasPunches } from "../employees/queries.js";
import { getHomeDate, lockEmployee, presentEmployee, recordEmployeeChange } from "../employees/records.js";
import { createPeopleProblem } from "../problems.js";

const createConflict = async (context, code, employee) =>
  createPeopleProblem(code, { current: await presentEmployee(context, employee) });

const applyChange = async (context, before, { action, values, reason }) => {
  const after = await updateRow(context.db, "employees", before.id, values);
  recordEmployeeChange(context, action, { before, after, reason });
  for (const nodeId of after.otherNodeIds) context.publishChange("employee", { nodeId });
  return presentEmployee(context, after);
};

export const requireActiveEmployee = async (context, employee) => {
  if (employee.status === "terminated") throw await createConflict(context, "employee_terminated", employee);
};

export const markTerminated = async (context, id, { terminationDate, reason }) => {
  const employee = await lockEmployee(context, id);
  await requireActiveEmployee(context, employee);
  const today = getHomeDate(context, employee);
  if (terminationDate > today) throw createFieldProblem("terminationDate", "in_future");
  const values = { status: "terminated", terminationDate: terminationDate ?? today, terminationReason: reason };
  return applyChange(context, employee, { action: "terminate", values, reason });
};

export const markRehired = async (context, id, { hireDate }) => {
  const employee = await lockEmployee(context, id);
  if (employee.status === "active") throw await createConflict(context, "employee_active", employee);
  const values = { status: "active", hireDate, terminationDate: null, terminationReason: null };
  return applyChange(context, employee, { action: "rehire", values });
};

/** Voids a record that was created by mistake. Its user is unlinked and keeps their access. */
export const markVoided = async (context, id, { reason }) => {
  const employee = await lockEmployee(context, id);
  if (await hasPunches(context.db, id)) throw await createConflict(context, "employee_has_punches", employee);
  const values = { voidedAt: context.now, voidReason: reason, userId: null };
  return applyChange(context, employee, { action: "void", values, reason });
};
