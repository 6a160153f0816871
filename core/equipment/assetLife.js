import { countDaysBetween } from "../common/time.js";

const END_OF_LIFE_WARNING_MONTHS = 6;

const splitDate = (date) => date.split("-").map(Number);

/** Clamps to the end of a shorter month: 08-31 plus 6 months is 02-28. */
const addMonthsToDate = (date, monthCount) => {
  const [year, month, day] = splitDate(date);
  const sameDay = Date.UTC(year, month - 1 + monthCount, day);
  const lastDay = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDay, lastDay)).toISOString().slice(0, 10);
};

/** Returns the whole months from `from` to `to`, or 0 when `to` is earlier. */
const countMonthsBetween = (from, to) => {
  const [fromYear, fromMonth, fromDay] = splitDate(from);
  const [toYear, toMonth, toDay] = splitDate(to);
  return Math.max(0, (toYear - fromYear) * 12 + toMonth - fromMonth - (toDay < fromDay ? 1 : 0));
};

const UNKNOWN_LIFE = { endOfLife: null, remainingDays: null, remainingMonths: null, nearEndOfLife: false };

const calculateRemainingLife = ({ installDate, lifeYears }, today) => {
  if (!installDate || !lifeYears) return UNKNOWN_LIFE;
  const endOfLife = addMonthsToDate(installDate, lifeYears * 12);
  return {
    endOfLife,
    remainingDays: countDaysBetween(today, endOfLife),
    remainingMonths: countMonthsBetween(today, endOfLife),
    nearEndOfLife: endOfLife < addMonthsToDate(today, END_OF_LIFE_WARNING_MONTHS),
  };
};

/** Returns the age, remaining life and flags of `asset` on the restaurant's date `today`. Unknown figures are null. */
export const calculateAssetFigures = (asset, today) => ({
  ...calculateRemainingLife(asset, today),
  ageMonths: asset.installDate ? countMonthsBetween(asset.installDate, today) : null,
  daysUntilService: asset.nextService ? countDaysBetween(today, asset.nextService) : null,
  overdue: Boolean(asset.nextService) && asset.nextService < today && !asset.retiredOn,
  underWarranty: Boolean(asset.warrantyUntil) && asset.warrantyUntil >= today,
});
