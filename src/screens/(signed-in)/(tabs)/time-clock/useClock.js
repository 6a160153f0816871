import { getClockState } from "#core/time-clock/punchOrder.js";
import { useAction } from "#src/hooks/useAction.js";
import { useQueuedEntries } from "#src/store/outbox/hooks.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { useEnqueuePunch, useOwnClock } from "./api.js";

/** The user's clock at `restaurant`: the server's punches with the queued ones laid over them. */
export const useClock = (restaurant) => {
  const query = useOwnClock(restaurant.id);
  const enqueuePunch = useEnqueuePunch();
  const syncedPunches = query.data?.punches ?? [];
  const queuedPunches = useQueuedEntries(["punch"], query)
    .map((entry) => ({ ...entry.request.body.punches[0], isPending: entry.status === "waiting" }))
    .filter((queued) => !syncedPunches.some((synced) => synced.id === queued.id));
  const lastPunch = queuedPunches.at(-1) ?? query.data?.lastPunch;
  const [recordPunch] = useAction((type) => enqueuePunch(restaurant.id, type).then(playSuccessHaptic));

  return {
    query,
    lastPunch,
    state: getClockState(lastPunch),
    punches: [...syncedPunches, ...queuedPunches],
    recordPunch,
  };
};
