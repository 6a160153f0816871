import assert from "node:assert/strict";
import { test } from "node:test";
import { createChangePublisher } from "#server/platform/changePublisher.js";
import { waitUntil } from "../../support/waitUntil.js";

/** Returns a publisher whose first `failureCount` statements fail, and the batches that it has sent. */
const createPublisher = ({ failureCount = 0 } = {}) => {
  const batches = [];
  let attemptCount = 0;
  const query = async ({ values: [payloads] }) => {
    attemptCount += 1;
    if (attemptCount <= failureCount) throw new Error("Connection lost");
    batches.push(payloads);
  };
  return { publisher: createChangePublisher({ query }), batches };
};

test("a burst of changes is sent as one batch, in order and without repeats", async () => {
  const { publisher, batches } = createPublisher();
  publisher.publishChanges(["stock", "waste"]);
  publisher.publishChanges(["punch", "stock"]);
  await publisher.stop();

  assert.deepEqual(batches, [["stock", "waste", "punch"]]);
});

test("a change that repeats one already sent is sent again", async () => {
  const { publisher, batches } = createPublisher();
  publisher.publishChanges(["stock"]);
  await waitUntil(() => batches.length > 0);
  publisher.publishChanges(["stock"]);
  await publisher.stop();

  assert.deepEqual(batches, [["stock"], ["stock"]]);
});

test("a batch that fails is sent again", async () => {
  const { publisher, batches } = createPublisher({ failureCount: 1 });
  publisher.publishChanges(["stock"]);
  await waitUntil(() => batches.length > 0);

  assert.deepEqual(batches, [["stock"]]);
});

test("stopping does not wait for a database that is down", async () => {
  const { publisher, batches } = createPublisher({ failureCount: Infinity });
  publisher.publishChanges(["stock"]);
  await publisher.stop();

  assert.deepEqual(batches, []);
});
