import { addDays, getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { refreshLiveDays, refreshSettledDays } from "./labor/service.js";

const CACHED_DAY_COUNT = 400;

/** Recalculates the settled days whose cache entries have expired, so that reports rarely have to. */
const refreshLaborHistory = (context) => {
  const lastSettledDate = addDays(getBusinessDate(context.now, context.organization), -2);
  return refreshSettledDays(context, getRecentPeriod(lastSettledDate, CACHED_DAY_COUNT));
};

export const recurringTasks = [refreshLiveDays, refreshLaborHistory];
