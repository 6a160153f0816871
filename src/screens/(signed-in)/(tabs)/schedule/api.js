import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { HOUR_MS } from "#core/common/time.js";
import { useServices } from "#src/services/ServicesContext.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";
import { usePermission } from "#src/store/session.js";

// A solve may wait behind those of other restaurants.
const AUTO_SCHEDULE_TIMEOUT_MS = 120000;

const definePost = (url, options) => defineRequest((body) => ({ method: "POST", url, body, ...options }));

export const useWeek = defineQuery({
  request: (params) => ({ url: "/schedules", params }),
  topics: ["shift", "forecast", "timeOff", "employee", "salesDay", "node", "organization"],
});

export const useOwnSchedule = defineQuery({
  request: () => ({ url: "/shifts/mine" }),
  topics: ["shift", "employee"],
  offline: true,
});

export const useAvailableShifts = defineQuery({
  request: () => ({ url: "/shifts/available" }),
  topics: ["shift", "timeOff", "employee"],
});

export const useOfferedShifts = defineQuery({
  request: (nodeId) => ({ url: "/shifts/offered", params: { nodeId } }),
  topics: ["shift", "timeOff", "employee"],
});

export const useTimeOffRequests = defineQuery({
  request: (params) => ({ url: "/time-off-requests", params }),
  topics: ["timeOff", "shift"],
  allPages: true,
});

export const useOwnEmployee = defineQuery({ request: () => ({ url: "/employees/me" }), topics: ["employee"] });

export const useSaveAvailability = defineRequest((body) => ({ method: "PATCH", url: "/employees/me", body }));

export const useCreateShift = definePost("/shifts");

export const useUpdateShift = defineRequest((id, body) => ({ method: "PATCH", url: `/shifts/${id}`, body }));

export const useDeleteShift = defineRequest((id) => ({ method: "DELETE", url: `/shifts/${id}` }));

/** `action` is "void", "offer", "claim", "withdraw", "approve-claim" or "decline-claim". */
export const useShiftAction = defineRequest((id, action, body = {}) => ({
  method: "POST",
  url: `/shifts/${id}/${action}`,
  body,
}));

export const useAutoSchedule = definePost("/schedules/auto", { timeoutMs: AUTO_SCHEDULE_TIMEOUT_MS });

export const useCopyWeek = definePost("/schedules/copy");

export const useUndoBatch = definePost("/schedules/undo");

export const usePublishWeek = definePost("/schedules/publish");

export const useSaveMinimumCrew = definePost("/schedules/minimum-crew");

export const useOverrideForecast = definePost("/forecasts/override");

export const useCreateTimeOff = definePost("/time-off-requests");

/** `action` is "approve", "decline" or "void". */
export const useTimeOffAction = defineRequest((id, action, body = {}) => ({
  method: "POST",
  url: `/time-off-requests/${id}/${action}`,
  body,
}));

/** Keeps the user's own shifts on the device, and schedules a reminder an hour before each. */
export const useScheduleOfflineData = () => {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const shifts = useOwnSchedule(undefined, { skip: !usePermission(["schedule.view", "schedule.edit"]) }).data?.data;

  useEffect(() => {
    if (!notifications || !shifts) return undefined;
    const reminders = shifts.map(({ id, start, nodeName }) => ({
      id: `shift ${id} ${start}`,
      at: new Date(Date.parse(start) - HOUR_MS).toISOString(),
      text: t("schedule.reminder", { restaurant: nodeName }),
      link: "/schedule/mine",
    }));
    reminders.forEach((reminder) => notifications.schedule(reminder));
    // Moving a reminder into the past withdraws it, so none outlives its shift or the session.
    return () =>
      reminders.forEach((reminder) => notifications.schedule({ ...reminder, at: new Date(0).toISOString() }));
  }, [notifications, shifts, t]);
};
