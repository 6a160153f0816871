import { groupBy } from "#core/common/collections.js";
import { formatCsv } from "#core/common/csv.js";
import { roundAmount, sumDecimals } from "#core/common/decimal.js";
import { getBusinessDate } from "#core/common/time.js";
import { hasMissingRate, sumHours, sumPay } from "#core/payroll/pay.js";
import { findPayRate } from "#core/people/payRates.js";
import { requireFound } from "#server/platform/problems.js";
import { listPunchFlags } from "../../time-clock/board/service.js";
import { forEachTimesheet } from "../hours/service.js";
import { listClosedPeriods } from "../periods/service.js";

const PROBLEM_ORDER = ["openOver16h", "open", "missingRate", "closedWithoutRate", "held", "longSpan", "clockDrift"];

const buildRange = ({ scope }, { nodeId, from, to }) => ({ nodeIds: scope.listNodeIds(nodeId), from, to });

const canSeePay = (context, employee) =>
  context.hasPermission("people.pay") || employee.userId === context.caller.userId;

const summarizePieces = (context, employee, pieces) =>
  Object.assign(sumHours(pieces), canSeePay(context, employee) && sumPay(pieces));

/** Returns one line per business date and restaurant, which together fix the rate. */
const listDetailLines = (context, employee, pieces) =>
  [...groupBy(pieces, ({ date, nodeId }) => date + nodeId).values()].map((linePieces) => {
    const [{ date, nodeId }] = linePieces;
    const restaurant = context.tree.nodesById.get(nodeId).name;
    return { date, nodeId, restaurant, ...summarizePieces(context, employee, linePieces) };
  });

/** A rate that was supplied after closing applies only once the period is reopened. */
const getRateProblemKind = ({ rates }, pieces) =>
  pieces.some((piece) => findPayRate(rates, piece) === null) ? "missingRate" : "closedWithoutRate";

/** Returns `{ data, problems }`: one row per employee with hours, and the span flags and missing rates. */
export const calculatePayroll = async (context, query) => {
  const data = [];
  const problems = [];
  await forEachTimesheet(context, buildRange(context, query), ({ employee, pieces, flags }) => {
    const subject = { employeeId: employee.id, employee: employee.name };
    if (pieces.length > 0) data.push({ ...subject, ...summarizePieces(context, employee, pieces) });
    if (hasMissingRate(pieces)) problems.push({ kind: getRateProblemKind(employee, pieces), ...subject });
    problems.push(...flags);
  });
  return { data, problems };
};

export const readPayroll = async (context, query) => {
  const range = buildRange(context, query);
  const { data, problems } = await calculatePayroll(context, query);
  problems.push(...(await listPunchFlags(context, range)));
  problems.sort((left, right) => PROBLEM_ORDER.indexOf(left.kind) - PROBLEM_ORDER.indexOf(right.kind));
  const sumColumn = (key) => roundAmount(sumDecimals(data.map((row) => row[key] ?? 0)));
  const totals = {
    hours: sumColumn("hours"),
    regularHours: sumColumn("regularHours"),
    overtimeHours: sumColumn("overtimeHours"),
    ...(context.hasPermission("people.pay") && { gross: sumColumn("gross") }),
  };
  return { problems, data, totals, ...(await listClosedPeriods(context, query)) };
};

/** Returns one row of the payroll with its working: the lines of each workweek. */
export const readPayrollWorking = async (context, { employeeId, ...query }) => {
  let timesheet;
  await forEachTimesheet(context, { ...buildRange(context, query), employeeId }, (found) => {
    timesheet = found;
  });
  const { employee, pieces, weekPieces } = requireFound(timesheet);
  const { timezone } = context.tree.nodesById.get(employee.nodeId);
  const weeks = [...groupBy(pieces, (piece) => piece.weekStart)].map(([weekStart, exportedPieces]) => {
    const allPieces = weekPieces.filter((piece) => piece.weekStart === weekStart);
    const adjustments = exportedPieces.filter((piece) => piece.isAdjustment);
    // The average can reveal a rate at a restaurant out of scope, so it is given only where it explains a premium.
    const hasOvertime = exportedPieces.some((piece) => piece.overtimeCentihours !== 0);
    return {
      weekStart: getBusinessDate(weekStart, { timezone }),
      weekHours: sumHours(allPieces).hours,
      averageRate: hasOvertime ? summarizePieces(context, employee, allPieces).rate : undefined,
      adjustment: adjustments.length > 0 ? summarizePieces(context, employee, adjustments) : null,
      ...summarizePieces(context, employee, exportedPieces),
      lines: listDetailLines(context, employee, exportedPieces),
    };
  });
  return { employeeId, employee: employee.name, ...summarizePieces(context, employee, pieces), weeks };
};

const PAY_HEADERS = ["Regular hours", "Overtime hours", "Rate", "Gross"];

const listPayCells = ({ regularHours, overtimeHours, rate, gross }) => [
  regularHours,
  overtimeHours,
  rate ?? "",
  gross ?? "",
];

export const buildPayrollCsv = async (context, query) => {
  const { data } = await calculatePayroll(context, query);
  return formatCsv(
    ["Employee", ...PAY_HEADERS],
    data.map((row) => [row.employee, ...listPayCells(row)]),
  );
};

export const buildPayrollDetailCsv = async (context, query) => {
  const rows = [];
  await forEachTimesheet(context, buildRange(context, query), ({ employee, pieces }) => {
    for (const line of listDetailLines(context, employee, pieces)) {
      rows.push([employee.name, line.date, line.restaurant, ...listPayCells(line)]);
    }
  });
  return formatCsv(["Employee", "Date", "Restaurant", ...PAY_HEADERS], rows);
};
