import Big from "big.js";
import { getDayNumber } from "./dayPosition.js";

// All movements of an entry have its time, so this order puts them side by side.
const compareMovements = (left, right) =>
  left.timestamp - right.timestamp || left.entrySequence - right.entrySequence || left.id - right.id;

const netMovements = (earlier, later) => ({
  ...later,
  qty: new Big(earlier.qty).plus(later.qty).toFixed(),
  isReversal: earlier.isReversal || later.isReversal,
});

/** Sorts one item's count `movements` in place, and nets them into its unvoided levels in time order. */
export const buildLevels = (movements) => {
  const levels = [];
  for (const movement of movements.sort(compareMovements)) {
    const isSameEntry = levels.at(-1)?.entrySequence === movement.entrySequence;
    levels.push(isSameEntry ? netMovements(levels.pop(), movement) : movement);
  }
  return levels.filter((level) => !level.isReversal);
};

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
    const isFirstDay = !previous?.level.isCount && previous?.level.date === level.date;
    const firstDay = isFirstDay ? getDayNumber(level.date) : (previous?.lastDay ?? -Infinity) + 1;
    const lastDay = isFirstDay ? firstDay : Math.max(Math.round(position), firstDay) - 1;
    // A baseline surplus is stock that was there before the records began, so it says nothing about use.
    if (previous && !level.isOpeningStock) {
      intervals.push({
        level,
        firstDay,
        lastDay,
        dayCount: position - previous.position,
        use: -Number(level.qty),
        sales: null,
        recipeUse: null,
      });
    }
    previous = { level, position, lastDay };
  }
  return intervals;
};
