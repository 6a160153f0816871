import { getBusinessDate, getBusinessDayStart } from "#core/common/time.js";
import { describeClock, getNextPunchTime } from "#core/time-clock/clock.js";
import { PUNCH_TYPES } from "#core/time-clock/punchOrder.js";
import { useAction } from "#src/hooks/useAction.js";
import { useNow } from "#src/hooks/useNow.js";
import { useQueuedEntries } from "#src/store/outbox/hooks.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { useEnqueuePunch, useOwnClock } from "./api.js";

/** The user's clock at `restaurant`: the server's punches with the queued ones laid over them. */
export const useClock = (restaurant) => {
  const query = useOwnClock();
  const enqueuePunch = useEnqueuePunch();
  const now = useNow();
  const syncedPunches = query.data?.punches ?? [];
  const queuedPunches = useQueuedEntries(["punch"], query)
    .map((entry) => ({ ...entry.request.body.punches[0], isPending: entry.status === "waiting" }))
    .filter((queued) => !syncedPunches.some((synced) => synced.id === queued.id));
  const punches = [...syncedPunches, ...queuedPunches];
  const clock = describeClock(punches, now);

  const [recordPunch] = useAction(async (type) => {
    await enqueuePunch({ nodeId: restaurant.id, type, at: getNextPunchTime(clock.lastPunch, Date.now()) });
    playSuccessHaptic();
  });

  // With no stored state and no server, any punch may be the right one. The server holds one that is not.
  const isStateUnknown = !query.data && (query.problem?.status === 0 || query.problem?.status >= 500);
  const dayStart = getBusinessDayStart(getBusinessDate(now, restaurant), restaurant);
  return {
    ...clock,
    query: isStateUnknown ? { ...query, data: { punches: [] } } : query,
    allowedTypes: isStateUnknown ? PUNCH_TYPES : clock.allowedTypes,
    punches: punches.filter((punch) => punch.isPending || new Date(punch.at) >= dayStart),
    recordPunch,
  };
};
