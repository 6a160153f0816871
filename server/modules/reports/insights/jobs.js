import { listOpenRestaurants, loadUsageSummaries } from "./usageSummaries.js";

/** Recalculates expired usage summaries, so that a request rarely has to. */
const refreshUsageSummaries = (context) => loadUsageSummaries(context, listOpenRestaurants(context));

export const recurringTasks = [refreshUsageSummaries];
