/** A clock that follows real time until `setTime` stops it at an instant. `setTime(null)` resumes real time. */
export const createAdjustableClock = () => {
  let fixedTime = null;
  const now = () => new Date(fixedTime ?? Date.now());
  return {
    now,
    setTime: (instant) => {
      fixedTime = instant;
    },
    advanceTime: (durationMs) => {
      fixedTime = now().getTime() + durationMs;
    },
  };
};
