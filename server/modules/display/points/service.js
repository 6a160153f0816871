import { DAY_MS, MINUTE_MS } from "#core/common/time.js";
import { getPeriod, ON_TIME_WINDOW } from "#core/display/points.js";
import { sendNotice } from "#server/modules/inbox/service.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { findRow, insertRow, updateRow } from "#server/platform/rows.js";
import { requireActiveEmployee } from "../employees.js";
import { createDisplayProblem } from "../problems.js";
import { buildEntryFilters, queryLeaderboardPage, reconcileAutomaticEntries } from "./queries.js";

// Longer than a month, so that every correction to the current leaderboard is picked up.
const RECONCILED_DAY_COUNT = 35;

const collection = createCollection({
  table: "point_entries",
  kind: "points",
  orderBy: ["at", "id"],
  descending: true,
  buildFilters: buildEntryFilters,
});

const recordEntryChange = (context, employee, change) => {
  const { id: recordId, nodeId } = change.after;
  context.recordChange({ kind: "points", nodeId, recordId, label: employee.name, ...change });
  return change.after;
};

const awardPoints = async (context, values) => {
  const { db, caller, now } = context;
  const restaurant = context.scope.requireRestaurant(values.nodeId);
  const employee = await requireActiveEmployee(context, values.employeeId);
  if (!employee.nodeIds.includes(restaurant.id)) throw createFieldProblem("employeeId", "not_on_team");
  if (employee.userId === caller.userId) throw createDisplayProblem("self_award");

  const period = getPeriod(now, restaurant);
  const entry = await insertRow(db, "point_entries", {
    ...values,
    period,
    source: "award",
    awardedBy: caller.userId,
    at: now,
  });
  if (employee.userId) {
    const params = { count: entry.points, name: caller.displayName, reason: entry.reason };
    const notice = { kind: "pointsAwarded", params, link: "/inbox", nodeId: restaurant.id, recordId: entry.id };
    await sendNotice(context, { ...notice, userIds: [employee.userId] });
  }
  return recordEntryChange(context, employee, { action: "create", after: entry });
};

const voidEntry = async (context, id, { reason }) => {
  const before = await collection.lockRow(context, id);
  const after = await updateRow(context.db, "point_entries", id, { voidedAt: context.now, voidReason: reason });
  const employee = await findRow(context.db, "employees", after.employeeId);
  return recordEntryChange(context, employee, { action: "void", reason, before, after });
};

export const pointEntryService = { ...collection, createRecord: awardPoints, voidRecord: voidEntry };

/** Returns a page of the leaderboard of `period` (default: this month), people without points included. */
export const readLeaderboard = async (context, { nodeId, period, ...query }) => {
  const page = await queryLeaderboardPage(context.db, {
    ...query,
    nodeIds: context.scope.listNodeIds(nodeId),
    period: period ?? getPeriod(context.now, context.scope.requireNode(nodeId)),
    includesZeroScores: true,
  });
  const presentLeader = ({ userId, ...leader }) => ({ ...leader, isOwn: userId === context.caller.userId });
  return { ...page, data: page.data.map(presentLeader) };
};

/** Posts the points that recent punches and forms have earned, and reverses those that they no longer earn. */
export const reconcileAutomaticPoints = async (context) => {
  const { db, now } = context;
  const reversibleSince = new Date(now.getTime() - RECONCILED_DAY_COUNT * DAY_MS);
  // The extra day covers a shift whose start was moved a little after its entry was posted.
  const since = new Date(reversibleSince.getTime() - DAY_MS);
  const until = new Date(now.getTime() + ON_TIME_WINDOW.earlyMinutes * MINUTE_MS);
  for (const { id: nodeId } of context.scope.listRestaurants()) {
    const changeCount = await reconcileAutomaticEntries(db, { nodeId, since, until, reversibleSince, now });
    if (changeCount > 0) context.publishChange("points", { nodeId });
  }
};
