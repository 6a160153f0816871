import * as yup from "yup";
import { idField, nameField, pageQuerySchema } from "../common/fields.js";
import { getBusinessDate } from "../common/time.js";

export const AUTOMATIC_POINTS = { punch: 5, form: 5 };

/** A punch in is on time from `earlyMinutes` before a published shift's start to `graceMinutes` after it. */
export const ON_TIME_WINDOW = { earlyMinutes: 60, graceMinutes: 5 };

const MAX_AWARD_POINTS = 1000;

const periodField = yup.string().matches(/^\d{4}-(0[1-9]|1[0-2])$/, "invalid");

export const awardSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  employeeId: idField.required(),
  points: yup.number().typeError("invalid_integer").integer().min(1).max(MAX_AWARD_POINTS).required(),
  reason: nameField.required(),
});

export const leaderboardQuerySchema = pageQuerySchema.shape({ period: periodField });

export const pointEntryQuerySchema = leaderboardQuerySchema.shape({ employeeId: idField });

/** Returns the leaderboard period, "YYYY-MM", of `instant` at `node`. */
export const getPeriod = (instant, node) => getBusinessDate(instant, node).slice(0, 7);

/** Lists `period` and the months before it, newest first. */
export const listRecentPeriods = (period, periodCount) => {
  const [year, month] = period.split("-").map(Number);
  return Array.from({ length: periodCount }, (_, index) =>
    new Date(Date.UTC(year, month - 1 - index)).toISOString().slice(0, 7),
  );
};
