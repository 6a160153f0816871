import { addDays, getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { listLaborDays } from "./labor/service.js";

const CACHED_DAY_COUNT = 400;

/** Recalculates the settled days whose cache entries have expired, so that reports rarely have to. */
const refreshLaborCache = (context) => {
  const lastSettledDate = addDays(getBusinessDate(context.now, context.organization), -2);
  return listLaborDays(context, getRecentPeriod(lastSettledDate, CACHED_DAY_COUNT));
};

export const recurringTasks = [refreshLaborCache];
