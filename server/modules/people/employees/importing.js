import { groupBy, indexBy, normalizeSearchText } from "#core/common/collections.js";
import { roundAmount } from "#core/common/decimal.js";
import { createId } from "#server/platform/ids.js";
import { loadPayRates, savePayRates } from "../rates/service.js";
import { lockRestaurantEmployees, upsertEmployees } from "./queries.js";
import { buildCurrentRateChange, findCurrentRate, getHomeDate, recordEmployeeChange } from "./records.js";

const IMPORTED_FIELDS = ["position", "hireDate", "email", "phone", "emergencyContact"];
const BLANK_FIELDS = { position: "", email: "", phone: "", emergencyContact: "" };

const getNameKey = ({ name }) => normalizeSearchText(name.trim());

/** Namesakes are different people only when both have an email and the two differ. */
const findNamesake = (namesakes, { email }) =>
  namesakes.find((namesake) => namesake.email === (email ?? "")) ??
  namesakes.find((namesake) => !namesake.email || !email);

/** Returns a Map from each matched or new employee, with the rows' values applied, to the imported rate. */
const mergeRows = (existingEmployees, rows, defaults) => {
  const employeesByName = groupBy(structuredClone(existingEmployees), getNameKey);
  const ratesByEmployee = new Map();
  for (const row of rows) {
    const namesakes = employeesByName.get(getNameKey(row)) ?? [];
    let employee = findNamesake(namesakes, row);
    if (!employee) {
      employee = { ...BLANK_FIELDS, ...defaults, id: createId(), name: row.name };
      employeesByName.set(getNameKey(row), [...namesakes, employee]);
    }
    for (const field of IMPORTED_FIELDS) employee[field] = row[field] || employee[field];
    ratesByEmployee.set(employee, row.payRate ?? ratesByEmployee.get(employee));
  }
  return ratesByEmployee;
};

/** Creates or updates the restaurant's employees, matched by name. A blank cell keeps the stored value. */
export const importEmployees = async (context, nodeId, rows) => {
  context.scope.requireRestaurant(nodeId);
  // Checked before comparing rates, or the outcome would reveal whether a guessed rate is right.
  if (rows.some((row) => row.payRate)) context.requirePermission("people.pay");
  const existingEmployees = await lockRestaurantEmployees(context.db, nodeId);
  const importedRates = mergeRows(existingEmployees, rows, { nodeId, hireDate: getHomeDate(context, { nodeId }) });
  const employees = [...importedRates.keys()];
  await upsertEmployees(context.db, employees);

  const existingById = indexBy(existingEmployees);
  const storedRates = await loadPayRates(context, [...existingById.keys()]);
  const rateChanges = [];
  for (const [after, rate] of importedRates) {
    const before = existingById.get(after.id);
    if (IMPORTED_FIELDS.some((field) => before?.[field] !== after[field])) {
      recordEmployeeChange(context, before ? "update" : "create", { before, after });
    }
    const rates = storedRates.get(after.id) ?? [];
    if (rate && roundAmount(rate) !== findCurrentRate(context, after, rates)) {
      rateChanges.push(buildCurrentRateChange(context, after, rates, rate));
    }
  }
  await savePayRates(context, rateChanges);

  const updatedCount = employees.filter((employee) => existingById.has(employee.id)).length;
  return { createdCount: employees.length - updatedCount, updatedCount };
};
