import { createProblem } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { findEmployeeByUserId, insertOwnEmployee, lockEmployeeByUserId } from "../employees/queries.js";
import { getHomeDate, presentEmployee, recordEmployeeChange } from "../employees/records.js";

/** Returns the caller's employee row, or undefined. */
export const findOwnEmployee = ({ db, caller }) => findEmployeeByUserId(db, caller.userId);

const lockExistingOwnEmployee = ({ db, caller }) => lockEmployeeByUserId(db, caller.userId);

const createOwnEmployee = async (context, nodeId) => {
  const restaurant = context.scope.listRestaurants(nodeId).find((node) => !node.voidedAt);
  if (!restaurant) throw createProblem("restaurant_required");
  const { userId, displayName, email } = context.caller;
  const values = { userId, name: displayName, email, nodeId: restaurant.id };
  const after = await insertOwnEmployee(context.db, { ...values, hireDate: getHomeDate(context, values) });
  return after ? recordEmployeeChange(context, "create", { after }) : lockExistingOwnEmployee(context);
};

/** Locks the caller's employee row. A missing one is created at `nodeId`, or at the first restaurant in scope. */
export const lockOwnEmployee = async (context, nodeId) =>
  (await lockExistingOwnEmployee(context)) ?? createOwnEmployee(context, nodeId);

/** A user with no employee record gets `id: null`. */
export const readOwnEmployee = async (context) => {
  const employee = await findOwnEmployee(context);
  if (employee) return presentEmployee(context, employee);
  return { id: null, name: context.caller.displayName, availability: [], hasPin: false, payRate: null, payRates: [] };
};

export const updateOwnAvailability = async (context, { availability }) => {
  const before = await lockOwnEmployee(context);
  const after = await updateRow(context.db, "employees", before.id, { availability: JSON.stringify(availability) });
  recordEmployeeChange(context, "update", { before, after });
  return presentEmployee(context, after);
};
