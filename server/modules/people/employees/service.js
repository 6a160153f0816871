import { roundAmount } from "#core/common/decimal.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, insertRow, updateRow } from "#server/platform/rows.js";
import { inviteUser } from "../../organization/users/service.js";
import { reviseEmployeeTimesheets } from "../../time-clock/revisions/service.js";
import { createPeopleProblem } from "../problems.js";
import { loadPayRates, removePayRate, savePayRates } from "../rates/service.js";
import { findEmployeeByUserId, findUserByEmail, queryEmployeePage } from "./queries.js";
import {
  buildCurrentRateChange,
  findCurrentRate,
  getHomeDate,
  lockEmployee,
  presentEmployee,
  presentEmployees,
  recordEmployeeChange,
} from "./records.js";

export { importEmployees } from "./importing.js";
export { loadPayRates };

/** Whether the employee's home restaurant, or one of their other restaurants, is in the caller's scope. */
export const isEmployeeInScope = ({ scope }, employee) =>
  [employee.nodeId, ...employee.otherNodeIds].some(scope.hasNode);

export const listEmployees = async (context, query) => {
  const page = await queryEmployeePage(context.db, context.scope.listNodeIds(query.nodeId), query);
  return { ...page, data: await presentEmployees(context, page.data) };
};

export const readEmployee = async (context, id) => {
  const employee = requireFound(await findRow(context.db, "employees", id));
  if (!isEmployeeInScope(context, employee)) throw createProblem("out_of_scope");
  return presentEmployee(context, employee);
};

const requireLinkableUser = async (context, userId, path) => {
  context.scope.requireNode(requireFound(await findRow(context.db, "users", userId)).nodeId);

  if (await findEmployeeByUserId(context.db, userId)) throw createFieldProblem(path, "user_already_linked");
};

/** Restaurants outside the caller's scope can be neither added nor removed. */
const resolveOtherNodeIds = ({ scope }, values, before) => {
  const previousIds = before.otherNodeIds ?? [];
  const requestedIds = values.otherNodeIds ?? previousIds;
  for (const nodeId of requestedIds) if (!previousIds.includes(nodeId)) scope.requireRestaurant(nodeId);
  const nodeIds = new Set([...requestedIds, ...previousIds.filter((nodeId) => !scope.hasNode(nodeId))]);
  nodeIds.delete(values.nodeId ?? before.nodeId);
  return [...nodeIds];
};

/** Checks the ids in `values` against the caller's scope and returns the column values. */
const buildColumns = async (context, values, before = {}) => {
  if (values.nodeId && values.nodeId !== before.nodeId) context.scope.requireRestaurant(values.nodeId);
  if (values.userId !== undefined && values.userId !== before.userId) {
    // An employee sees their own pay, so whoever links an existing record decides who sees it.
    if (before.id) context.requirePermission("people.pay");
    if (before.userId) context.scope.requireNode((await findRow(context.db, "users", before.userId)).nodeId);
    if (values.userId) await requireLinkableUser(context, values.userId, "userId");
  }
  return {
    ...values,
    otherNodeIds: resolveOtherNodeIds(context, values, before),
    availability: values.availability && JSON.stringify(values.availability),
  };
};

const setCurrentRate = async (context, employee, rate) => {
  context.requirePermission("people.pay");
  const rates = (await loadPayRates(context, [employee.id])).get(employee.id);
  if (roundAmount(rate) === findCurrentRate(context, employee, rates)) return;
  await savePayRates(context, [buildCurrentRateChange(context, employee, rates, rate)]);
};

export const createEmployee = async (context, { payRate, ...values }) => {
  const columns = await buildColumns(context, values);
  const hireDate = values.hireDate ?? getHomeDate(context, values);
  const after = await insertRow(context.db, "employees", { ...columns, hireDate });
  recordEmployeeChange(context, "create", { after });
  if (payRate) await setCurrentRate(context, after, payRate);
  return presentEmployee(context, after);
};

/** A changed `payRate` applies from today. Earlier work keeps its rate. */
export const updateEmployee = async (context, id, { payRate, ...values }) => {
  const before = await lockEmployee(context, id);
  const after = await updateRow(context.db, "employees", id, await buildColumns(context, values, before));
  recordEmployeeChange(context, "update", { before, after });
  for (const nodeId of [before.nodeId, ...before.otherNodeIds, ...after.otherNodeIds]) {
    context.publishChange("employee", { nodeId });
  }
  if (after.nodeId !== before.nodeId) await reviseEmployeeTimesheets(context, [id]);
  if (payRate) await setCurrentRate(context, after, payRate);
  return presentEmployee(context, after);
};

export const addEmployeeRate = async (context, id, values) => {
  const employee = await lockEmployee(context, id);
  if (values.nodeId) context.scope.requireRestaurant(values.nodeId);
  await savePayRates(context, [{ ...values, employee }]);
  return presentEmployee(context, employee);
};

export const removeEmployeeRate = async (context, id, rateId) => {
  const employee = await lockEmployee(context, id);
  const rates = (await loadPayRates(context, [id])).get(id);
  const { nodeId } = requireFound(rates.find((rate) => rate.id === rateId));
  if (nodeId) context.scope.requireNode(nodeId);
  await removePayRate(context, employee, rateId);
  return presentEmployee(context, employee);
};

/** Links the user who has `email`. If there is none, it first invites one at the employee's home restaurant. */
export const inviteEmployee = async (context, id, { email, roleId, language }) => {
  context.requirePermission("people.edit");
  context.requirePermission("people.pay");
  const before = await lockEmployee(context, id);
  if (before.userId || before.status === "terminated") {
    const code = before.userId ? "employee_has_account" : "employee_terminated";
    throw createPeopleProblem(code, { current: await presentEmployee(context, before) });
  }
  const user =
    (await findUserByEmail(context.db, email)) ??
    (await inviteUser(context, { email, roleId, language, displayName: before.name, nodeId: before.nodeId }));
  await requireLinkableUser(context, user.id, "email");
  const after = await updateRow(context.db, "employees", id, { userId: user.id, email });
  recordEmployeeChange(context, "invite", { before, after });
  return presentEmployee(context, after);
};
