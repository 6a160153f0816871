export const REFRESH_INTERVAL_MS = 60000;

/**
 * Fetches the feed now and every 60 seconds, and returns a function that stops.
 * The timer does not wait for replies, so a request that never settles cannot stall the refresh.
 * @param {object} options
 * @param {() => Promise<{ data?, problem? }>} options.fetchFeed
 * @param {() => void} options.onFailure Called when a request fails, or is unanswered at the next tick.
 * @param {() => void} options.onRevoked Called when the server refuses the token.
 */
export const startFeedPolling = ({ fetchFeed, onFeed, onFailure, onRevoked }) => {
  let pendingRequest = null;

  const refreshFeed = async () => {
    if (pendingRequest) onFailure();
    const request = fetchFeed();
    pendingRequest = request;
    const { data, problem } = await request;
    if (pendingRequest !== request) return;
    pendingRequest = null;
    if (!problem) onFeed(data);
    else if (problem.status === 401) onRevoked();
    else onFailure();
  };

  const timer = setInterval(refreshFeed, REFRESH_INTERVAL_MS);
  refreshFeed();
  return () => {
    clearInterval(timer);
    pendingRequest = null;
  };
};
