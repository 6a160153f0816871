export const PUNCH_TYPES = ["in", "out", "breakStart", "breakEnd"];

const STATE_AFTER = { in: "working", breakEnd: "working", breakStart: "onBreak", out: "out" };
const ALLOWED_TYPES = { out: ["in"], working: ["out", "breakStart"], onBreak: ["breakEnd", "out"] };

/** Returns "out", "working" or "onBreak". `lastPunch` is undefined for an employee with no punch. */
export const getClockState = (lastPunch) => STATE_AFTER[lastPunch?.type ?? "out"];

export const isPunchAllowed = (clockState, type) => ALLOWED_TYPES[clockState].includes(type);
