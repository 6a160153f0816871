import assert from "node:assert/strict";
import { test } from "node:test";
import { REFRESH_INTERVAL_MS, startFeedPolling } from "#src/screens/(device)/tv/startFeedPolling.js";

/** Starts polling on mocked timers. `replyTo(index, result)` answers the request with that index. */
const startPolling = (testContext) => {
  testContext.mock.timers.enable({ apis: ["setInterval"] });
  const events = [];
  const resolvers = [];
  const stopPolling = startFeedPolling({
    fetchFeed: () => new Promise((resolve) => resolvers.push(resolve)),
    onFeed: (feed) => events.push(feed),
    onFailure: () => events.push("failure"),
    onRevoked: () => events.push("revoked"),
  });
  return {
    events,
    stopPolling,
    advanceInterval: () => testContext.mock.timers.tick(REFRESH_INTERVAL_MS),
    replyTo: async (index, result) => resolvers[index](result),
  };
};

test("a hung request counts as a failure, and the next one is still sent", async (t) => {
  const { events, advanceInterval, replyTo } = startPolling(t);
  advanceInterval();
  await replyTo(1, { data: "second feed" });
  assert.deepEqual(events, ["failure", "second feed"]);
});

test("a late reply does not replace a newer feed", async (t) => {
  const { events, advanceInterval, replyTo } = startPolling(t);
  advanceInterval();
  await replyTo(1, { data: "second feed" });
  await replyTo(0, { data: "first feed" });
  assert.equal(events.at(-1), "second feed");
});

test("a server error is a failure, and only a 401 unpairs", async (t) => {
  const { events, advanceInterval, replyTo } = startPolling(t);
  await replyTo(0, { problem: { status: 500 } });
  advanceInterval();
  await replyTo(1, { problem: { status: 401 } });
  assert.deepEqual(events, ["failure", "revoked"]);
});

test("a reply after polling has stopped is ignored", async (t) => {
  const { events, stopPolling, replyTo } = startPolling(t);
  stopPolling();
  await replyTo(0, { data: "first feed" });
  assert.deepEqual(events, []);
});
