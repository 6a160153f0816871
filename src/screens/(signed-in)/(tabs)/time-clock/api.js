import { useEnqueueEntry } from "#src/store/outbox/hooks.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";
import { usePermission } from "#src/store/session.js";
import { createId } from "#src/utils/ids.js";

// Workweek, break and overtime settings change the hours too.
export const HOURS_TOPICS = ["punch", "employee", "organization", "node"];

const definePostRequest = (url) => defineRequest((body) => ({ method: "POST", url, body }));

/** It takes no restaurant, so one stored result serves offline punching at any of them. */
export const useOwnClock = defineQuery({ request: () => ({ url: "/time-clock" }), topics: ["punch"], offline: true });

export const useTimeClockOfflineData = () => useOwnClock(undefined, { skip: !usePermission("time.punch") });

/** Every punch goes through the outbox, online or not. */
export const useEnqueuePunch = () => {
  const enqueueEntry = useEnqueueEntry();
  return ({ nodeId, type, at }) =>
    enqueueEntry({
      kind: "punch",
      summary: { key: `timeClock.types.${type}` },
      request: {
        method: "POST",
        url: "/punches/sync",
        body: { sentAt: at, punches: [{ id: createId(), nodeId, type, at }] },
      },
    });
};

export const useBoard = defineQuery({
  request: (nodeId) => ({ url: "/time-clock/board", params: { nodeId } }),
  topics: ["punch", "employee"],
});

export const useTimesheets = defineQuery({
  request: (params) => ({ url: "/timesheets", params }),
  topics: HOURS_TOPICS,
});

export const useTimesheet = defineQuery({
  request: ({ employeeId = "me", ...params }) => ({ url: `/timesheets/${encodeURIComponent(employeeId)}`, params }),
  topics: HOURS_TOPICS,
});

export const useLabor = defineQuery({
  request: (params) => ({ url: "/labor", params }),
  topics: [...HOURS_TOPICS, "salesDay"],
});

export const useAddPunch = definePostRequest("/punches");

export const useAddBreak = definePostRequest("/punches/break");

export const useAddWorkedTime = definePostRequest("/punches/worked-time");

export const useApprovePunches = definePostRequest("/punches/approve");

export const useVoidPunches = definePostRequest("/punches/void");

export const useEditPunch = defineRequest((id, body) => ({ method: "PATCH", url: `/punches/${id}`, body }));
