// Attempt limits are counted in the database, so they hold across processes and restarts.
import sql from "sql-template-tag";
import { createProblem } from "./problems.js";

/** Locks the counter `key` until the transaction ends, and throws 429 when it has reached `limit` in `windowMs`. */
export const requireAttemptsLeft = async ({ db, now }, { key, limit, windowMs }) => {
  const { attemptCount } = await db.queryRow(sql`
    INSERT INTO attempt_counters AS counter VALUES (${key}, 0, ${new Date(now.getTime() + windowMs)})
    ON CONFLICT (key) DO UPDATE SET
      attempt_count = CASE WHEN counter.expires_at > ${now} THEN counter.attempt_count ELSE 0 END,
      expires_at = CASE WHEN counter.expires_at > ${now} THEN counter.expires_at ELSE excluded.expires_at END
    RETURNING attempt_count`);
  if (attemptCount >= limit) throw createProblem("too_many_requests");
};

/** Counts one attempt. The handler must return its Problem instead of throwing it, or the count is rolled back. */
export const countAttempt = ({ db }, { key }) =>
  db.execute(sql`UPDATE attempt_counters SET attempt_count = attempt_count + 1 WHERE key = ${key}`);
