const QUIET_PERIOD_MS = 50;
const MAX_DELAY_MS = 700;

/** Collects topics and passes them to `onBatch` once, after a quiet period, so a burst causes one refetch. */
export const createTopicBatcher = (onBatch) => {
  const topics = new Set();
  let quietTimer;
  let deadlineTimer;

  const cancel = () => {
    clearTimeout(quietTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
    topics.clear();
  };

  const flushBatch = () => {
    const batch = [...topics];
    cancel();
    onBatch(batch);
  };

  const addTopics = (newTopics) => {
    if (newTopics.length === 0) return;
    newTopics.forEach((topic) => topics.add(topic));
    clearTimeout(quietTimer);
    quietTimer = setTimeout(flushBatch, QUIET_PERIOD_MS);
    deadlineTimer ??= setTimeout(flushBatch, MAX_DELAY_MS);
  };

  return { addTopics, cancel };
};
