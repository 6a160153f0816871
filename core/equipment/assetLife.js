import moment from "moment-timezone";
import { countDaysBetween } from "../common/time.js";

const END_OF_LIFE_WARNING_MONTHS = 6;

/** Clamps to the end of a shorter month: 08-31 plus 6 months is 02-28. */
const addMonths = (date, monthCount) => moment.utc(date).add(monthCount, "months").format("YYYY-MM-DD");

/** Returns the whole months from `from` to `to`, truncated toward zero. */
const countMonthsBetween = (from, to) => moment.utc(to).diff(moment.utc(from), "months");

const UNKNOWN_LIFE = { endOfLife: null, remainingDays: null, remainingMonths: null, nearEndOfLife: false };

const calculateRemainingLife = ({ installDate, lifeYears }, today) => {
  if (!installDate || !lifeYears) return UNKNOWN_LIFE;
  const endOfLife = addMonths(installDate, lifeYears * 12);
  return {
    endOfLife,
    remainingDays: countDaysBetween(today, endOfLife),
    remainingMonths: countMonthsBetween(today, endOfLife),
    nearEndOfLife: endOfLife < addMonths(today, END_OF_LIFE_WARNING_MONTHS),
  };
};

/** Returns the age, remaining life and flags of `asset` on the restaurant's date `today`. Unknown figures are null. */
export const calculateAssetFigures = (asset, today) => ({
  ...calculateRemainingLife(asset, today),
  ageMonths: asset.installDate ? Math.max(0, countMonthsBetween(asset.installDate, today)) : null,
  daysUntilService: asset.nextService ? countDaysBetween(today, asset.nextService) : null,
  overdue: Boolean(asset.nextService) && asset.nextService < today && !asset.retiredOn,
  underWarranty: Boolean(asset.warrantyUntil) && asset.warrantyUntil >= today,
});
