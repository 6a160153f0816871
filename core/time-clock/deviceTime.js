import { LIMITS } from "../common/limits.js";
import { MINUTE_MS } from "../common/time.js";

/**
 * Returns the time at which a queued punch counts, and `clockDriftMinutes` (null when within the tolerance).
 * `deviceAt` and `sentAt` are the device's clock at the punch and at sending; `now` is the server's. All are Dates.
 */
export const resolveDeviceTime = ({ deviceAt, sentAt, now }) => {
  const isInFuture = deviceAt - now > LIMITS.clockToleranceMs;
  const driftMs = isInFuture ? Math.max(deviceAt, sentAt) - now : sentAt - now;
  return {
    at: isInFuture ? now : deviceAt,
    clockDriftMinutes: Math.abs(driftMs) > LIMITS.clockToleranceMs ? Math.round(driftMs / MINUTE_MS) : null,
  };
};
