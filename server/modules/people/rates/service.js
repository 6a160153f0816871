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

/** Supplying a missing rate is allowed: it changes no amount that was exported. */
const requireClosedPayUnchanged = async ({ db }, ratesBefore, ratesAfter) => {
  for (const day of await selectClosedWorkDays(db, [...ratesBefore.keys()])) {
    const previousRate = findPayRate(ratesBefore.get(day.employeeId), day);
    if (previousRate !== null && previousRate !== findPayRate(ratesAfter.get(day.employeeId), day)) {
      throw createPeopleProblem("rate_period_closed", { from: day.from, to: day.to });
    }
  }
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

  for (const { id, nodeId, name } of employees) {
    if (ratesAfter.get(id).length > MAX_RATE_COUNT) {
      throw createPeopleProblem("too_many_pay_rates", { max: MAX_RATE_COUNT });
    }
    context.recordChange({
      kind: "employee",
      action: "changePay",
      nodeId,
      recordId: id,
      label: name,
      before: { payRates: ratesBefore.get(id) },
      after: { payRates: ratesAfter.get(id) },
    });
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
