// Locking, auditing and presenting employee rows, for the services of this module.
import { indexBy } from "#core/common/collections.js";
import { getBusinessDate } from "#core/common/time.js";
import { findPayRate } from "#core/people/payRates.js";
import { createCollection } from "#server/platform/collection.js";
import { loadPayRates } from "../rates/service.js";
import { selectAccessDetails } from "./queries.js";

export const { lockRow: lockEmployee, recordChange: recordEmployeeChange } = createCollection({
  table: "employees",
  kind: "employee",
});

export const getHomeDate = (context, { nodeId }) => getBusinessDate(context.now, context.tree.nodesById.get(nodeId));

/** Returns the date of an employee's current rate: today, or the hire date of someone who has not started. */
export const getCurrentRateDate = (context, employee) => {
  const today = getHomeDate(context, employee);
  return employee.hireDate > today ? employee.hireDate : today;
};

export const findCurrentRate = (context, employee, rates) =>
  findPayRate(rates, { date: getCurrentRateDate(context, employee), nodeId: employee.nodeId });

/** Builds the change that makes `rate` current. It targets the home restaurant's own rate when one is in force. */
export const buildCurrentRateChange = (context, employee, rates, rate) => {
  if (rates.length === 0) return { employee, rate, effectiveDate: employee.hireDate };
  const effectiveDate = getCurrentRateDate(context, employee);
  const homeRate = rates.find((entry) => entry.nodeId === employee.nodeId && entry.effectiveDate <= effectiveDate);
  return { employee, rate, effectiveDate, nodeId: homeRate?.nodeId };
};

const presentPay = (context, employee, rates) => {
  const isOwn = employee.userId === context.caller.userId;
  if (!isOwn && !context.hasPermission("people.pay")) return {};
  const payRates = rates.filter(({ nodeId }) => isOwn || !nodeId || context.scope.hasNode(nodeId));
  return { payRate: findCurrentRate(context, employee, payRates), payRates };
};

/** Maps rows to API records. Pay is included for the employee and for callers with `people.pay`. */
export const presentEmployees = async (context, rows) => {
  const employeeIds = rows.map((row) => row.id);
  const detailsById = indexBy(await selectAccessDetails(context.db, employeeIds));
  const ratesById = await loadPayRates(context, employeeIds);
  return rows.map(({ terminationReason, ...row }) => ({
    ...row,
    ...detailsById.get(row.id),
    isHomeInScope: context.scope.hasNode(row.nodeId),
    ...presentPay(context, row, ratesById.get(row.id)),
    ...(context.hasPermission("people.edit") && { terminationReason }),
  }));
};

export const presentEmployee = async (context, row) => (await presentEmployees(context, [row]))[0];
