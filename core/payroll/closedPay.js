// Closing a period stores its pay pieces. They are exported as stored, and the open part of the workweek is reconciled.
import { groupBy } from "../common/collections.js";
import { assignPay, hasAmount, PAY_AMOUNT_KEYS } from "./pay.js";
import { cutWorkPieces } from "./workPieces.js";

/**
 * @typedef {object} ClosedWeek The part of one employee's workweek that one period closed.
 * @property {number} weekStart Epoch milliseconds, by the settings at closing.
 * @property {object[]} pieces
 * @property {{ nodeId: string, date: string } | null} openDay The week's last worked day that the closing left open.
 */

/** The copy keeps the duration, rate and daily rule, so only its overtime and rounding can differ when recalculated. */
const copyStoredPiece = (stored, weekStart) => {
  const { start, date, nodeId, rateCents, hasDailyRule, durationMs } = stored;
  return { weekStart, start, date, nodeId, rateCents, hasDailyRule, durationMs, stored };
};

/** Returns the recalculated amounts of `closedPieces` minus their `stored` amounts. */
const calculateDifference = (closedPieces) =>
  Object.fromEntries(
    PAY_AMOUNT_KEYS.map((key) => [
      key,
      closedPieces.reduce((total, piece) => total + piece[key] - piece.stored[key], 0),
    ]),
  );

/** Returns the piece that carries a recalculated week's closed difference to `openDay`, or null if there is none. */
const buildAdjustment = (closedPieces, { nodeId, date }) => {
  const difference = calculateDifference(closedPieces);
  if (!hasAmount(difference)) return null;
  // Overtime that was closed under other workweek boundaries was owed for that workweek, and is never taken back.
  const hasWeekMoved = closedPieces.some((piece) => piece.weekStart !== piece.stored.weekStart);
  if (hasWeekMoved && (difference.overtimeCentihours < 0 || difference.grossCents < 0)) return null;
  const { weekStart, start, rateCents } = closedPieces.at(-1);
  return { weekStart, start, date, nodeId, rateCents, durationMs: 0, ...difference, isAdjustment: true };
};

/**
 * Like calculatePayPieces, but closed days have their stored pieces, and a partly closed workweek can have one piece
 * with `isAdjustment`, which makes it add up to what is owed. Pieces that round to zero are included.
 * @param {{ closedWeeks: ClosedWeek[] }} employee Also has the fields that cutWorkPieces reads.
 * @param {{ isDayClosed: Function }} rules Also has the fields that cutWorkPieces reads.
 */
export const reconcilePayPieces = (employee, rules, live) => {
  const { calendar, nodesById, isDayClosed } = rules;
  const { closedWeeks } = employee;
  const openPieces = cutWorkPieces(employee, rules, live).filter((piece) => !isDayClosed(piece));
  if (closedWeeks.length === 0) return assignPay(openPieces);

  const { timezone } = nodesById.get(employee.nodeId);
  const copyPiece = (stored) => copyStoredPiece(stored, calendar.findWorkweek(stored.start, timezone).start);
  const pieces = [...closedWeeks.flatMap((week) => week.pieces.map(copyPiece)), ...openPieces];
  assignPay(pieces.sort((left, right) => left.start - right.start));

  // Used when all of a week's open hours were voided or moved after the closing.
  const findStoredOpenDay = (weekStart) =>
    closedWeeks.find((week) => week.weekStart === weekStart && week.openDay && !isDayClosed(week.openDay))?.openDay;

  return [...groupBy(pieces, (piece) => piece.weekStart)].flatMap(([weekStart, weekPieces]) => {
    const exportedPieces = weekPieces.map((piece) => piece.stored ?? piece);
    const closedPieces = weekPieces.filter((piece) => piece.stored);
    const openDay = weekPieces.findLast((piece) => !piece.stored) ?? findStoredOpenDay(weekStart);
    const adjustment = openDay && buildAdjustment(closedPieces, openDay);
    return adjustment ? [...exportedPieces, adjustment] : exportedPieces;
  });
};

/** Returns the ClosedWeek records of those reconciled `pieces` that satisfy `isInPeriod`. */
export const buildClosedWeeks = (pieces, { isInPeriod, isDayClosed }) =>
  [...groupBy(pieces, (piece) => piece.weekStart)]
    .filter(([, weekPieces]) => weekPieces.some(isInPeriod))
    .map(([weekStart, weekPieces]) => {
      const openPiece = weekPieces.findLast((piece) => !isInPeriod(piece) && !isDayClosed(piece));
      const openDay = openPiece ? { nodeId: openPiece.nodeId, date: openPiece.date } : null;
      return { weekStart, pieces: weekPieces.filter(isInPeriod), openDay };
    });
