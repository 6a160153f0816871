import assert from "node:assert/strict";
import { test } from "node:test";
import { createTopicBatcher } from "#src/store/topicBatcher.js";

const emitEvents = (context, { eventCount, intervalMs }) => {
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const batches = [];
  const { addTopics } = createTopicBatcher((topics) => batches.push(topics));
  for (let index = 0; index < eventCount; index += 1) {
    addTopics([index % 2 === 0 ? "stock" : "punch"]);
    context.mock.timers.tick(intervalMs);
  }
  return batches;
};

test("a burst of events causes one refetch", (context) => {
  const batches = emitEvents(context, { eventCount: 100, intervalMs: 5 });
  context.mock.timers.tick(1000);
  assert.deepEqual(batches, [["stock", "punch"]]);
});

test("a continuous stream of events still refetches within a second", (context) => {
  assert.equal(emitEvents(context, { eventCount: 100, intervalMs: 10 }).length, 1);
});
