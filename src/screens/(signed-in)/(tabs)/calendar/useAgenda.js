import { router } from "expo-router";
import { groupItemsByDate, isOverdue } from "#core/calendar/agenda.js";
import { useAgendaQuery } from "./api.js";
import { useTaskMarks } from "./useTaskMarks.js";

const getMarkTarget = (item) => ({ entryId: item.id, date: item.occurrenceDate, nodeId: item.restaurantId });

/** The items of `period` at `nodeId`, with queued marks laid over them. `clock` is `{ now, today }`. */
export const useAgenda = (nodeId, period, clock) => {
  const query = useAgendaQuery({ nodeId, ...period });
  const { isDone, markTask } = useTaskMarks(query);
  const items = (query.data?.data ?? [])
    .map((item) => ({ ...item, done: isDone(getMarkTarget(item), item.done) }))
    .map((item) => ({ ...item, isOverdue: isOverdue(item, clock) }));

  return {
    query,
    items,
    itemsByDate: groupItemsByDate(items, period),
    openItem: (item) => router.navigate(item.link),
    toggleItem: (item) => markTask(getMarkTarget(item), !item.done, item.title),
  };
};
