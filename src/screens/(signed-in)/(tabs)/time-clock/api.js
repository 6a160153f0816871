import { useEnqueueEntry } from "#src/store/outbox/hooks.js";
import { defineQuery } from "#src/store/requests.js";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { createId } from "#src/utils/ids.js";

export const useOwnClock = defineQuery({
  request: (nodeId) => ({ url: "/time-clock", params: { nodeId } }),
  topics: ["punch"],
  offline: true,
});

export const useTimeClockOfflineData = () => useOwnClock(useRestaurant().id, { skip: !usePermission("time.punch") });

/** Every punch goes through the outbox, online or not. */
export const useEnqueuePunch = () => {
  const enqueueEntry = useEnqueueEntry();
  return (nodeId, type) => {
    const at = new Date().toISOString();
    return enqueueEntry({
      kind: "punch",
      summary: { key: `timeClock.types.${type}` },
      request: {
        method: "POST",
        url: "/punches/sync",
        body: { sentAt: at, punches: [{ id: createId(), nodeId, type, at }] },
      },
    });
  };
};
