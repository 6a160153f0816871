import { hasOccurrence } from "#core/calendar/recurrence.js";
import { groupBy, indexBy } from "#core/common/collections.js";
import { createFieldProblem, createProblem } from "#server/platform/problems.js";
import { listCompletions, upsertCompletions } from "./queries.js";

export const listActiveRestaurants = (scope, nodeId) =>
  scope.listRestaurants(nodeId).filter((restaurant) => !restaurant.voidedAt);

/** Keeps those of `restaurants` that have to do `entry`: none for an event. */
export const filterTaskRestaurants = (restaurants, entry) =>
  entry.type === "task" ? restaurants.filter((restaurant) => restaurant.path.includes(entry.nodeId)) : [];

/**
 * Returns `{ done, restaurants: [{ nodeId, name, done, doneAt, doneByName }] }` for each of `occurrences`
 * (`{ entry, date }`), over the restaurants beneath `nodeId`. `done` means done at all of them.
 */
export const loadTaskProgress = async ({ db, scope }, occurrences, nodeId) => {
  const activeRestaurants = listActiveRestaurants(scope, nodeId);
  const completions = await listCompletions(
    db,
    occurrences,
    activeRestaurants.map((restaurant) => restaurant.id),
  );
  const completionsByIndex = groupBy(completions, (completion) => completion.index);
  return occurrences.map(({ entry }, index) => {
    const completionsByNodeId = indexBy(completionsByIndex.get(index) ?? [], (completion) => completion.nodeId);
    const restaurants = filterTaskRestaurants(activeRestaurants, entry).map(({ id, name }) => {
      const { doneAt = null, doneByName = null } = completionsByNodeId.get(id) ?? {};
      return { nodeId: id, name, done: doneAt !== null, doneAt, doneByName };
    });
    return { done: restaurants.length > 0 && restaurants.every((restaurant) => restaurant.done), restaurants };
  });
};

/** Sets the state of the task's occurrence on `date` at every restaurant beneath `nodeId` that has to do it. */
export const saveCompletion = async (context, entry, { nodeId, date: requestedDate, done, at }) => {
  const { db, scope, caller, now } = context;
  const restaurants = filterTaskRestaurants(listActiveRestaurants(scope, nodeId), entry);
  // A one-off task has one occurrence, even if it was moved after the device queued this change.
  const date = entry.repeat ? (requestedDate ?? entry.startDate) : entry.startDate;
  if (entry.type !== "task") throw createFieldProblem("done", "not_a_task");
  if (restaurants.length === 0) throw createProblem("restaurant_required");
  if (!hasOccurrence(entry, date)) throw createFieldProblem("date", "no_occurrence");

  const changedRows = await upsertCompletions(db, {
    entryId: entry.id,
    date,
    nodeIds: restaurants.map((restaurant) => restaurant.id),
    done,
    markedBy: caller.userId,
    markedAt: at ? new Date(Math.min(Date.parse(at), now)) : now,
  });
  const subject = { kind: "calendarEntry", action: done ? "done" : "reopen", recordId: entry.id, label: entry.title };
  for (const row of changedRows) context.recordChange({ ...subject, nodeId: row.nodeId, after: { date, done } });
  // The caller's app shows its own change until it refetches, also when a later change has won.
  context.publishChange("calendarEntry", { userIds: [caller.userId] });
};
