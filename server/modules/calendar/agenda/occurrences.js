import { chooseDisplayNode, getDisplayDates } from "#core/calendar/agenda.js";
import { CALENDAR_LIMITS } from "#core/calendar/limits.js";
import { createOccurrenceResolver, listOccurrenceDates } from "#core/calendar/recurrence.js";
import { addDays } from "#core/common/time.js";
import { presentEntry } from "../entries/presentEntry.js";
import { queryEntryPage } from "../entries/queries.js";
import { listDoneNodeIds } from "../tasks/queries.js";
import { filterTaskRestaurants, listActiveRestaurants } from "../tasks/service.js";

// The date of one instant differs by up to two days between time zones.
const ZONE_MARGIN_DAYS = 2;

const getOccurrenceKey = (entryId, date) => `${entryId}:${date}`;

/** Returns `{ entry, date, resolveOccurrence }` for the earliest occurrences around the period. */
const expandEntries = async (context, { nodeId, from, to }) => {
  const limit = CALENDAR_LIMITS.agendaItemCount;
  const period = { from: addDays(from, -ZONE_MARGIN_DAYS), to: addDays(to, ZONE_MARGIN_DAYS) };
  const page = await queryEntryPage(context.db, {
    ...period,
    limit,
    nodeIds: context.scope.listInheritedNodeIds(nodeId),
  });
  const occurrences = page.data.flatMap((row) => {
    const entry = presentEntry(context, row);
    const resolveOccurrence = createOccurrenceResolver(entry);
    return listOccurrenceDates(entry, period).map((date) => ({ entry, date, resolveOccurrence }));
  });
  occurrences.sort((left, right) => left.date.localeCompare(right.date));
  return { occurrences: occurrences.slice(0, limit), isTruncated: Boolean(page.next) || occurrences.length > limit };
};

/** Lists the occurrences of events and tasks that `node` sees as agenda items, with a margin around the period. */
export const listEntryItems = async (context, node, { from, to }) => {
  const { occurrences, isTruncated } = await expandEntries(context, { nodeId: node.id, from, to });
  if (occurrences.length === 0) return { items: [], isTruncated };
  const restaurants = listActiveRestaurants(context.scope, node.id);
  const doneRows = await listDoneNodeIds(context.db, {
    nodeIds: restaurants.map((restaurant) => restaurant.id),
    from: occurrences[0].date,
    to: occurrences.at(-1).date,
  });
  const doneNodeIdsByKey = new Map(
    doneRows.map((row) => [getOccurrenceKey(row.entryId, row.date), new Set(row.nodeIds)]),
  );

  const items = occurrences.map(({ entry, date, resolveOccurrence }) => {
    const { id, type, title, nodeId, nodeName, allDay } = entry;
    const key = getOccurrenceKey(id, date);
    const { timezone } = chooseDisplayNode(node, context.tree.nodesById.get(nodeId));
    const occurrence = { ...resolveOccurrence(date), allDay };
    const taskRestaurants = filterTaskRestaurants(restaurants, entry);
    const doneCount = taskRestaurants.filter((restaurant) => doneNodeIdsByKey.get(key)?.has(restaurant.id)).length;
    return {
      key,
      id,
      type,
      title,
      nodeId,
      nodeName,
      ...occurrence,
      ...getDisplayDates(occurrence, timezone),
      timezone,
      link: `/calendar/${id}?date=${date}`,
      occurrenceDate: date,
      repeats: Boolean(entry.repeat),
      done: doneCount > 0 && doneCount === taskRestaurants.length,
      doneCount,
      restaurantCount: taskRestaurants.length,
      restaurantId: taskRestaurants.length === 1 ? taskRestaurants[0].id : null,
    };
  });
  return { items, isTruncated };
};
