import { createKeyedStorage } from "../keyedStorage.js";
import { applyOutcome, findNextEntry } from "./entryRules.js";

// Sent entries stay visible to screens whose cached data predates them.
const RETAINED_SENT_COUNT = 30;

const getDefaultRetryDelayMs = (failureCount) => Math.min(500 * 2 ** failureCount, 30000);

const ignoreError = () => {};

/**
 * Opens the durable queue of one user or device, and starts sending it.
 * @param {object} options
 * @param {(entry) => Promise<{ problem?: object }>} options.sendEntry Must be bound to the token of `ownerId`.
 * @param {(entries) => void} options.onChange
 */
export const createOutbox = async ({
  storage,
  ownerId,
  sendEntry,
  onChange,
  getRetryDelayMs = getDefaultRetryDelayMs,
}) => {
  const entryStorage = createKeyedStorage(storage, `outbox:${ownerId}`);
  const lanes = ["records", "chat", "uploads"].map((name) => ({ name, isSending: false, failureCount: 0 }));
  let entries = [];
  let lastSequence = 0;
  let pendingWrite = Promise.resolve();
  let isClosed = false;

  const setEntries = (nextEntries) => {
    entries = nextEntries;
    if (!isClosed) onChange(entries);
  };

  const removeEntry = async (id) => {
    await entryStorage.removeValue(id);
    setEntries(entries.filter((entry) => entry.id !== id));
  };

  // If the write fails, the entry is sent again after a restart and its key makes that harmless.
  const replaceEntry = async (replacement) => {
    if (!entries.some((entry) => entry.id === replacement.id)) return;
    setEntries(entries.map((entry) => (entry.id === replacement.id ? replacement : entry)));
    await entryStorage.writeValue(replacement.id, replacement).catch(ignoreError);
  };

  const pruneSentEntries = async () => {
    const expiredEntries = entries.filter((entry) => entry.status === "sent").slice(0, -RETAINED_SENT_COUNT);
    for (const { id } of expiredEntries) await removeEntry(id).catch(ignoreError);
  };

  const drainLane = async (lane) => {
    if (lane.isSending) return;
    clearTimeout(lane.retryTimer);
    lane.isSending = true;
    while (!isClosed) {
      const entry = findNextEntry(entries, lane.name);
      if (!entry) break;
      const { problem } = await sendEntry(entry).catch(() => ({ problem: { status: 500, code: "unexpected" } }));
      if (isClosed) break;
      const updatedEntry = applyOutcome(entry, problem, Date.now());
      if (updatedEntry !== entry) await replaceEntry(updatedEntry);
      if (updatedEntry.status === "waiting") {
        // A 401 pauses the lane until the owner signs in again.
        if (problem.status !== 401)
          lane.retryTimer = setTimeout(() => drainLane(lane), getRetryDelayMs(lane.failureCount));
        lane.failureCount += 1;
        break;
      }
      lane.failureCount = 0;
      await pruneSentEntries();
    }
    lane.isSending = false;
  };

  const sendWaitingEntries = () => Promise.all(lanes.map(drainLane));

  const appendEntry = async (values) => {
    // The sequence follows the clock, so that two browser tabs interleave, and never runs backwards with it.
    lastSequence = Math.max(lastSequence + 1, Date.now());
    const state = {
      status: "waiting",
      serverErrorCount: 0,
      sequence: lastSequence,
      createdAt: new Date().toISOString(),
    };
    const entry = { lane: "records", ...values, ...state };
    await entryStorage.writeValue(entry.id, entry);
    setEntries([...entries, entry]);
    sendWaitingEntries();
    return entry;
  };

  setEntries(Object.values(await entryStorage.readAll()).sort((left, right) => left.sequence - right.sequence));
  lastSequence = entries.at(-1)?.sequence ?? 0;
  sendWaitingEntries();

  return {
    /** Resolves once the entry is in storage, and rejects if it could not be stored. */
    enqueueEntry: (values) => {
      const write = pendingWrite.then(() => appendEntry(values));
      pendingWrite = write.catch(ignoreError);
      return write;
    },
    retryEntry: async (id) => {
      const entry = entries.find((candidate) => candidate.id === id);
      await replaceEntry({ ...entry, status: "waiting", serverErrorCount: 0, problem: undefined });
      sendWaitingEntries();
    },
    discardEntry: async (id) => {
      await removeEntry(id);
      sendWaitingEntries();
    },
    sendWaitingEntries,
    close: () => {
      isClosed = true;
      for (const lane of lanes) clearTimeout(lane.retryTimer);
    },
  };
};
