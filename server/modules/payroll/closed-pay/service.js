import { groupBy } from "#core/common/collections.js";
import { memoize } from "#core/common/memoize.js";
import { addDays, DAY_MS, getBusinessDate } from "#core/common/time.js";
import { selectClosedPeriods, selectClosedWeeks } from "./queries.js";

// A workweek with a clock change is longer than seven days.
const MAX_WORKWEEK_MS = 8 * DAY_MS;
// The largest difference between an instant's business date and its UTC date.
const MAX_DATE_OFFSET_DAYS = 2;

const getUtcDate = (time) => getBusinessDate(time, { timezone: "UTC" });

/**
 * Reads the closed periods of all restaurants that can affect pay from `start` to `end` (epoch ms). Returns
 * `isDayClosed({ nodeId, date })`, and `loadClosedWeeks(employeeIds)`, which gives a Map of ClosedWeek arrays.
 */
export const loadClosedPeriods = async ({ db }, { start, end }) => {
  const periods = await selectClosedPeriods(db, {
    from: addDays(getUtcDate(start), -MAX_DATE_OFFSET_DAYS),
    to: addDays(getUtcDate(end), MAX_DATE_OFFSET_DAYS),
  });
  const listPeriods = memoize((nodeId) => periods.filter((period) => period.restaurantIds.includes(nodeId)));
  const findPeriod = ({ nodeId, date }) => listPeriods(nodeId).find(({ from, to }) => from <= date && to >= date);

  const loadClosedWeeks = async (employeeIds) => {
    if (periods.length === 0) return new Map();
    const weeks = await selectClosedWeeks(db, {
      periodIds: periods.map((period) => period.id),
      employeeIds,
      start: new Date(start - MAX_WORKWEEK_MS),
      end: new Date(end),
    });
    // Overlapping periods each store their shared days, so that either can be reopened. One copy is used.
    for (const week of weeks) week.pieces = week.pieces.filter((piece) => findPeriod(piece).id === week.periodId);
    return groupBy(weeks, (week) => week.employeeId);
  };

  return { isDayClosed: (day) => findPeriod(day) !== undefined, loadClosedWeeks };
};
