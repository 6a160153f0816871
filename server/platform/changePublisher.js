import { setImmediate as yieldToEventLoop, setTimeout as wait } from "node:timers/promises";
import sql from "sql-template-tag";

const BATCH_INTERVAL_MS = 25;
const RETRY_DELAY_MS = 500;

/** Builds the statement that sends each distinct one of the JSON `payloads` to every server process. */
export const buildNotify = (payloads) => sql`SELECT pg_notify('trivet_events', unnest(${payloads}::text[]))`;

/**
 * Sends the "changed" events of committed transactions in batches, without repeats. Inside those transactions a NOTIFY
 * would make them commit one at a time, because PostgreSQL holds one lock for it until the commit is on disk.
 */
export const createChangePublisher = (pool) => {
  const pendingPayloads = new Set();
  let sending = null;
  let isStopping = false;

  const addPayloads = (payloads) => payloads.forEach((payload) => pendingPayloads.add(payload));

  const sendBatch = async () => {
    const payloads = [...pendingPayloads];
    pendingPayloads.clear();
    try {
      await pool.query(buildNotify(payloads));
    } catch {
      if (isStopping) return;
      addPayloads(payloads);
      await wait(RETRY_DELAY_MS);
    }
  };

  const sendUntilEmpty = async () => {
    // The response goes out first.
    await yieldToEventLoop();
    while (pendingPayloads.size > 0) {
      await sendBatch();
      await wait(BATCH_INTERVAL_MS);
    }
    sending = null;
  };

  return {
    publishChanges: (payloads) => {
      addPayloads(payloads);
      if (pendingPayloads.size > 0) sending ??= sendUntilEmpty();
    },
    /** Makes a last attempt to send what is pending. Call it before ending the pool. */
    stop: async () => {
      isStopping = true;
      await sending;
    },
  };
};
