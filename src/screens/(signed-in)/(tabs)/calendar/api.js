import { useCorrectedClock } from "#src/store/device.js";
import { useEnqueueEntry } from "#src/store/outbox/hooks.js";
import { defineSaveRequest, defineVoidRequest } from "#src/store/recordRequests.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";

export const useAgendaQuery = defineQuery({
  request: (params) => ({ url: "/calendar", params }),
  topics: ["calendarEntry", "shift", "formAssignment", "asset"],
});

export const useCalendarEntry = defineQuery({
  request: ({ id, date }) => ({ url: `/calendar-entries/${id}`, params: { date } }),
  topics: ["calendarEntry"],
});

export const useSaveEntry = defineSaveRequest("/calendar-entries");

export const useSplitEntry = defineRequest((id, body) => ({
  method: "POST",
  url: `/calendar-entries/${id}/split`,
  body,
}));

export const useSkipOccurrence = defineRequest((id, body) => ({
  method: "POST",
  url: `/calendar-entries/${id}/skip`,
  body,
}));

export const useVoidEntry = defineVoidRequest("/calendar-entries");

/** Returns `enqueueMark({ entryId, date, nodeId, done }, title)`. Every mark goes through the outbox, online or not. */
export const useEnqueueMark = () => {
  const enqueueEntry = useEnqueueEntry();
  const getCorrectedTime = useCorrectedClock();
  return (mark, title) => {
    const { entryId, ...body } = mark;
    return enqueueEntry({
      kind: "taskMark",
      meta: mark,
      summary: { key: mark.done ? "calendar.doneSummary" : "calendar.reopenSummary", params: { title } },
      request: { method: "POST", url: `/calendar-entries/${entryId}/done`, body: { ...body, at: getCorrectedTime() } },
    });
  };
};
