import { getDayNumber } from "./dayPosition.js";

/**
 * Pairs an item's consecutive `levels` (its counts in time order, from its first movement on) into intervals.
 * Each has `dayCount` trading days and the inclusive sales days `firstDay` to `lastDay`, which may be none.
 * Sales are known by whole day, so a count includes its own day once half of the opening hours have passed.
 */
export const buildIntervals = (levels, getPosition) => {
  const intervals = [];
  let previous;
  for (const level of levels) {
    const position = getPosition(level.timestamp, level.date);
    // Stock that was first recorded and then counted on one date has that date's sales between the two.
    const isFirstDay = previous?.level.kind !== "count" && previous?.level.date === level.date;
    const firstDay = isFirstDay ? getDayNumber(level.date) : (previous?.lastDay ?? -Infinity) + 1;
    const lastDay = isFirstDay ? firstDay : Math.max(Math.round(position), firstDay) - 1;
    // A baseline surplus is stock that was there before the records began, so it says nothing about use.
    if (previous && !level.isOpeningStock) {
      intervals.push({
        level,
        firstDay,
        lastDay,
        dayCount: position - previous.position,
        use: -Number(level.variance),
      });
    }
    previous = { level, position, lastDay };
  }
  return intervals;
};
