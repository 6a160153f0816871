import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";

/** Returns the active employee with `nodeIds`, the restaurants where they work, one of which is in the caller's scope. */
export const requireActiveEmployee = async ({ db, scope }, employeeId) => {
  const employee = requireFound(await findRow(db, "employees", employeeId));
  const nodeIds = [employee.nodeId, ...employee.otherNodeIds];
  if (!nodeIds.some(scope.hasNode)) throw createProblem("out_of_scope");
  if (employee.status !== "active" || employee.voidedAt) throw createFieldProblem("employeeId", "not_on_team");
  return { ...employee, nodeIds };
};
