/**
 * @typedef {object} OutboxEntry
 * @property {string} id Also the Idempotency-Key, the chat clientId or the media id.
 * @property {"records" | "chat" | "uploads"} lane Each lane sends one entry at a time, in order.
 * @property {string} kind What screens select entries by, such as "punch".
 * @property {object} request `{ method, url, body }`, a socket frame, or an upload's `{ name, mimeType }`.
 * @property {{ key: string, params?: object }} summary The translation that describes the entry to the user.
 * @property {string} [group] A refused entry holds back the later entries of its group.
 * @property {string} [fixPath] The screen that corrects a refused entry. It receives `?fixEntryId=`.
 * @property {object} [meta] Data for showing the entry before it has synced. It is not sent.
 * @property {"waiting" | "sent" | "refused" | "superseded"} status
 * @property {object} [problem]
 */

const MAX_SERVER_ERROR_COUNT = 5;
const RETRYABLE_STATUSES = [0, 401, 408, 429, 502, 503, 504];

export const findNextEntry = (entries, lane) => {
  const blockedGroups = new Set();
  for (const entry of entries) {
    if (entry.status === "refused" && entry.group) blockedGroups.add(entry.group);
    if (entry.status === "waiting" && entry.lane === lane && !blockedGroups.has(entry.group)) return entry;
  }
  return undefined;
};

/** Returns `entry` after an attempt that ended with `problem`, or succeeded when `problem` is undefined. */
export const applyOutcome = (entry, problem, now) => {
  if (!problem) return { ...entry, status: "sent", sentAt: now };
  if (RETRYABLE_STATUSES.includes(problem.status)) return entry;
  // `current` can be a whole record. The screens refetch it instead.
  if (problem.status === 409) return { ...entry, status: "superseded", problem: { ...problem, current: undefined } };
  const serverErrorCount = entry.serverErrorCount + 1;
  if (problem.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) return { ...entry, serverErrorCount };
  return { ...entry, status: "refused", problem };
};
