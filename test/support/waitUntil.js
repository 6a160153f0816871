import { setTimeout as delay } from "node:timers/promises";

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export const waitUntil = async (getValue, { timeoutMs = 30000, intervalMs = 10 } = {}) => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
};
