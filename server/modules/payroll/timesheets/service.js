import { groupBy } from "#core/common/collections.js";
import { addDays, listDates } from "#core/common/time.js";
import { sumHours } from "#core/payroll/pay.js";
import { getSpanFlag, MAX_SPAN_DAYS } from "#core/time-clock/punchOrder.js";
import { isPunchCounted, pairPunches } from "#core/time-clock/spans.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { isEmployeeInScope } from "../../people/employees/service.js";
import { findOwnEmployee } from "../../people/self/service.js";
import { listPunchFlags } from "../../time-clock/board/service.js";
import { listEmployeePunches } from "../../time-clock/punches/service.js";
import { forEachTimesheet } from "../hours/service.js";
import { hasPunchAtNodes, selectActiveEmployees } from "./queries.js";

/** Lists by name the hours and flag kinds of the node's active employees, and of anyone else who worked there. */
export const listTimesheets = async (context, { nodeId, from, to }) => {
  const range = { nodeIds: context.scope.listNodeIds(nodeId), from, to };
  const rowsById = new Map();
  const getRow = ({ id, name, userId }) => {
    const isOwn = userId === context.caller.userId;
    if (!rowsById.has(id)) rowsById.set(id, { employeeId: id, employee: name, isOwn, ...sumHours([]), flags: [] });
    return rowsById.get(id);
  };

  for (const employee of await selectActiveEmployees(context.db, range.nodeIds)) getRow(employee);
  const flags = await listPunchFlags(context, range);
  await forEachTimesheet(context, range, (timesheet) => {
    Object.assign(getRow(timesheet.employee), sumHours(timesheet.pieces));
    flags.push(...timesheet.flags);
  });
  for (const { kind, employeeId, employee } of flags) {
    const row = getRow({ id: employeeId, name: employee });
    if (!row.flags.includes(kind)) row.flags.push(kind);
  }
  const { compare } = new Intl.Collator("en");
  return { data: [...rowsById.values()].sort((left, right) => compare(left.employee, right.employee)) };
};

const buildTimesheet = async (context, employee, range) => {
  const { nodeIds, from, to } = range;
  let pieces = [];
  await forEachTimesheet(context, { ...range, employeeId: employee.id }, (timesheet) => {
    pieces = timesheet.pieces;
  });

  // In UTC, a business date starts at most one day early and ends at most three days after its midnight.
  const window = { start: new Date(addDays(from, -1)), end: new Date(addDays(to, 3 + MAX_SPAN_DAYS)) };
  const punches = await listEmployeePunches(context, { employeeId: employee.id, ...window });
  const isInScope = ({ nodeId }) => nodeIds.includes(nodeId);
  const addRestaurant = (record) => {
    const { name, timezone } = context.tree.nodesById.get(record.nodeId);
    return { ...record, nodeName: name, timezone };
  };
  const spans = pairPunches(punches.filter(isPunchCounted))
    .spans.filter(isInScope)
    .map((span) => {
      const flag = getSpanFlag(span, context.now.getTime());
      return addRestaurant({ nodeId: span.nodeId, isOpen: span.end === null, flag, punches: span.punches });
    });
  const uncountedPunches = punches.filter((punch) => !isPunchCounted(punch) && isInScope(punch)).map(addRestaurant);

  const piecesByDate = groupBy(pieces, (piece) => piece.date);
  const days = listDates(from, to).map((date) => ({
    date,
    ...sumHours(piecesByDate.get(date) ?? []),
    spans: spans.filter((span) => span.punches[0].date === date),
    uncountedPunches: uncountedPunches.filter((punch) => punch.date === date),
  }));
  const isOwn = employee.userId === context.caller.userId;
  return { employeeId: employee.id, employee: employee.name, isOwn, ...sumHours(pieces), days };
};

/** Returns an employee's hours, spans and held or voided punches per day, at the restaurants in scope. */
export const readTimesheet = async (context, employeeId, { nodeId, from, to }) => {
  const nodeIds = context.scope.listNodeIds(nodeId);
  const employee = requireFound(await findRow(context.db, "employees", employeeId));
  if (!isEmployeeInScope(context, employee) && !(await hasPunchAtNodes(context.db, employeeId, nodeIds))) {
    throw createProblem("out_of_scope");
  }
  return buildTimesheet(context, employee, { nodeIds, from, to });
};

/** The caller's own timesheet also covers restaurants outside their scope, where they punched at a kiosk. */
export const readOwnTimesheet = async (context, { from, to }) => {
  const employee = await findOwnEmployee(context);
  if (!employee) return { employeeId: null, employee: context.caller.displayName, ...sumHours([]), days: [] };
  return buildTimesheet(context, employee, { nodeIds: [...context.tree.nodesById.keys()], from, to });
};
