import { findPayRate } from "#core/people/payRates.js";
import { reviseEmployeeTimesheets } from "../../time-clock/revisions/service.js";
import { createPeopleProblem } from "../problems.js";
import { deletePayRate, selectClosedWorkDays, selectPayRates, upsertPayRates } from "./queries.js";

const MAX_RATE_COUNT = 200;

/** Returns a Map from each of `employeeIds` to its rates in date order. It checks no permission. */
export const loadPayRates = async ({ db }, employeeIds) => {
  const ratesByEmployeeId = new Map(employeeIds.map((id) => [id, []]));
  for (const { employeeId, ...rate } of await selectPayRates(db, employeeIds)) {
    ratesByEmployeeId.get(employeeId).push(rate);
  }
  return ratesByEmployeeId;
};

/** Closed pay is stored, so such a rate would silently not apply. Supplying a missing rate is allowed. */
const requireClosedPayUnchanged = async ({ db }, ratesBefore, ratesAfter) => {
  for (const day of await selectClosedWorkDays(db, [...ratesBefore.keys()])) {
    const previousRate = findPayRate(ratesBefore.get(day.employeeId), day);
    if (previousRate !== null && previousRate !== findPayRate(ratesAfter.get(day.employeeId), day)) {
      throw createPeopleProblem("rate_period_closed", { from: day.from, to: day.to });
    }
  }
};

/** A restaurant's own rate is audited at that restaurant, since the home restaurant's managers may not see it. */
const recordRateChange = (context, employee, ratesBefore, ratesAfter) => {
  const findDifferentRate = (rates, otherRates) =>
    rates.find(({ id, rate }) => !otherRates.some((other) => other.id === id && other.rate === rate));
  const changedRate = findDifferentRate(ratesAfter, ratesBefore) ?? findDifferentRate(ratesBefore, ratesAfter);
  if (!changedRate) return;
  const buildPayload = (rates) => ({ payRates: rates.filter((rate) => rate.nodeId === changedRate.nodeId) });
  context.recordChange({
    kind: "employee",
    action: "changePay",
    nodeId: changedRate.nodeId ?? employee.nodeId,
    recordId: employee.id,
    label: employee.name,
    before: buildPayload(ratesBefore),
    after: buildPayload(ratesAfter),
  });
  context.publishChange("employee", { nodeId: employee.nodeId });
};

/** Runs `writeRates`, then validates and audits what it did to the rates of `employees`. */
const changePayRates = async (context, employees, writeRates) => {
  context.requirePermission("people.pay");
  const employeeIds = employees.map((employee) => employee.id);
  const ratesBefore = await loadPayRates(context, employeeIds);
  await writeRates();
  const ratesAfter = await loadPayRates(context, employeeIds);
  await requireClosedPayUnchanged(context, ratesBefore, ratesAfter);
  await reviseEmployeeTimesheets(context, employeeIds);

  for (const employee of employees) {
    if (ratesAfter.get(employee.id).length > MAX_RATE_COUNT) {
      throw createPeopleProblem("too_many_pay_rates", { max: MAX_RATE_COUNT });
    }
    recordRateChange(context, employee, ratesBefore.get(employee.id), ratesAfter.get(employee.id));
  }
};

/** Saves `[{ employee, rate, effectiveDate, nodeId? }]`, at most one per employee. The employees must be locked. */
export const savePayRates = async (context, changes) => {
  if (changes.length === 0) return;
  const rates = changes.map(({ employee, ...rate }) => ({ ...rate, employeeId: employee.id }));
  const employees = changes.map((change) => change.employee);
  await changePayRates(context, employees, () => upsertPayRates(context.db, rates));
};

export const removePayRate = (context, employee, rateId) =>
  changePayRates(context, [employee], () => deletePayRate(context.db, rateId));
