// A cache entry's fingerprint lists the inputs that it was calculated from.
import { MINUTE_MS } from "#core/common/time.js";
import { hashText } from "#server/platform/credentials.js";

// Twice the interval of the recurring tasks, which refresh every live day.
const MAX_LAG_MINUTES = 10;

/** Nodes with default settings are left out, so that adding a restaurant does not invalidate the others. */
export const hashPaySettings = ({ organization, tree }) => {
  const { timezone, workweekStartDay, workweekStartTime, paidBreakMinutes } = organization;
  const nodeSettings = tree.nodes
    .filter((node) => node.dailyOvertime || node.timezone !== timezone)
    .map((node) => [node.id, node.timezone, node.dailyOvertime].join())
    .sort();
  return hashText([timezone, workweekStartDay, workweekStartTime, paidBreakMinutes, nodeSettings].join()).slice(0, 12);
};

/** A live day changes with the clock, so its entry lasts until the end of the minute. */
export const buildFingerprint = ({ settingsHash, revision, until, now }) => {
  const minutes = until === undefined ? [] : [until, now].map((time) => Math.floor(time / MINUTE_MS));
  return [settingsHash, revision ?? 0, ...minutes].join();
};

/** The inverse of buildFingerprint. `until` and `now` are whole minutes in epoch ms, and undefined for a settled day. */
export const parseFingerprint = (fingerprint) => {
  const [settingsHash, revision, ...minutes] = fingerprint.split(",");
  const [until, now] = minutes.map((minute) => minute * MINUTE_MS);
  return { settingsHash, revision, until, now };
};

/** Whether two parsed fingerprints are of a live day, under the same settings and at most MAX_LAG_MINUTES apart. */
export const isWithinMaxLag = (cached, current) =>
  cached.settingsHash === current.settingsHash &&
  ["until", "now"].every((key) => Math.abs(current[key] - cached[key]) <= MAX_LAG_MINUTES * MINUTE_MS);
