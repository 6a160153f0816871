import { LIMITS } from "../common/limits.js";
import { HOUR_MS, MINUTE_MS } from "../common/time.js";
import { getClockState, isPunchAllowed, PUNCH_TYPES } from "./punchOrder.js";
import { isPunchCounted, pairPunches, sortPunches } from "./spans.js";

/** Returns `{ state, allowedTypes, lastPunch, since }` at `now` (epoch ms), from punches as the API sends them. */
export const describeClock = (punches, now) => {
  const countedPunches = punches.filter(isPunchCounted).map((punch) => ({ ...punch, at: new Date(punch.at) }));
  const lastSpan = pairPunches(sortPunches(countedPunches)).spans.at(-1);
  const state = getClockState(lastSpan, now);
  const lastPunch = lastSpan?.punches.at(-1);
  return {
    state,
    lastPunch,
    since: ["working", "overdue"].includes(state) ? lastSpan.punches[0].at : lastPunch?.at,
    allowedTypes: PUNCH_TYPES.filter((type) => isPunchAllowed(lastSpan, type, now)),
  };
};

/** Returns a new punch's ISO time. A slightly slow device must not date it before a punch made on another device. */
export const getNextPunchTime = (lastPunch, now) => {
  const leadMs = lastPunch ? lastPunch.at - now : 0;
  return new Date(leadMs > 0 && leadMs <= LIMITS.clockToleranceMs ? lastPunch.at : now).toISOString();
};

/** Returns the `{ hours, minutes }` from `start` to `end` (Dates or epoch ms), and zero when `end` is earlier. */
export const getElapsedTime = (start, end) => {
  const elapsedMs = Math.max(0, end - start);
  return { hours: Math.floor(elapsedMs / HOUR_MS), minutes: Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS) };
};

/** Lists the punches of a span that must be voided with `punch` for the others to stay in order. */
export const listDependentPunches = (spanPunches, punch) => {
  if (punch.type === "in") return spanPunches;
  if (punch.type === "out") return [punch];
  const startIndex = spanPunches.indexOf(punch) - (punch.type === "breakEnd" ? 1 : 0);
  return spanPunches.slice(startIndex, startIndex + 2).filter(({ type }) => type !== "out");
};
