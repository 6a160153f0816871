import { refreshUsageCache } from "#server/modules/inventory/usage-cache/service.js";
import { runInContext } from "#server/platform/context.js";
import { listRecentUsageMonths, loadUsageSummaries } from "./usageSummaries.js";

// The longest period that the unexplained-loss screen offers without typing dates.
const PRECALCULATED_DAY_COUNT = 90;

/** Recalculates outdated usage and its summaries in short transactions, so that a request rarely has to. */
const refreshUsage = ({ services, organization, runAfterCommit }) =>
  runAfterCommit(async () => {
    const runInTransaction = (action) => runInContext(services, { orgId: organization.id }, action);
    await refreshUsageCache(runInTransaction, (context) => listRecentUsageMonths(context, PRECALCULATED_DAY_COUNT));
    await runInTransaction(loadUsageSummaries);
  });

export const recurringTasks = [refreshUsage];
