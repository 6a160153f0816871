import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createMessageHistory } from "#src/store/messages/createMessageHistory.js";
import { createInProcessChat } from "../../support/inProcessChat.js";
import { waitUntil } from "../../support/waitUntil.js";

const CHANNEL_ID = "kitchen";

const listRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Connects a reader's history to the in-process chat. `deliverResult` can delay or replace each HTTP result. */
const connectReader = async ({ initialCount = 0, deliverResult = (result) => result } = {}) => {
  const chat = createInProcessChat();
  const postMessages = (count) => {
    for (let index = 0; index < count; index += 1) chat.postMessage("writer", { channelId: CHANNEL_ID, text: "Hi" });
  };
  postMessages(initialCount);
  const history = createMessageHistory({
    channelId: CHANNEL_ID,
    sendRequest: async ({ params }) => deliverResult({ data: chat.listMessages("reader", CHANNEL_ID, params) }),
  });
  await new Promise((resolve) => {
    const onOpen = () => {
      history.catchUp();
      resolve();
    };
    chat.connect({ token: "reader", onFrame: history.handleFrame, onOpen, onClose: () => {} });
  });
  const listSeqs = () => history.getState().messages?.map((message) => message.seq);
  const waitForCount = (count) => waitUntil(() => listSeqs()?.length === count);
  return { chat, history, postMessages, listSeqs, waitForCount };
};

test("a live message after a gap fetches everything that was missed", async () => {
  const chat = createInProcessChat();
  const messages = listRange(1, 261).map(() => chat.postMessage("writer", { channelId: CHANNEL_ID, text: "Hi" }));
  const history = createMessageHistory({
    channelId: CHANNEL_ID,
    cachedMessages: messages.slice(0, 10),
    sendRequest: async ({ params }) => ({ data: chat.listMessages("reader", CHANNEL_ID, params) }),
  });

  history.handleFrame({ type: "message", ...messages[260] });
  await waitUntil(() => history.getState().messages.length > 11);

  assert.deepEqual(
    history.getState().messages.map((message) => message.seq),
    listRange(1, 261),
  );
});

test("a reconnection fetches the messages sent while disconnected", async () => {
  const { chat, postMessages, listSeqs, waitForCount } = await connectReader({ initialCount: 10 });
  await waitForCount(10);
  chat.setOnline("reader", false);
  postMessages(250);
  chat.setOnline("reader", true);
  postMessages(1);

  await waitForCount(261);
  assert.deepEqual(listSeqs(), listRange(1, 261));
});

test("after a gap of more than 1,000 messages the history restarts at the latest page", async () => {
  const { chat, postMessages, listSeqs, waitForCount } = await connectReader({ initialCount: 10 });
  await waitForCount(10);
  chat.setOnline("reader", false);
  postMessages(1190);
  chat.setOnline("reader", true);

  await waitForCount(50);
  assert.deepEqual(listSeqs(), listRange(1151, 1200));
});

test("older messages load one page at a time", async () => {
  const { history, listSeqs, waitForCount } = await connectReader({ initialCount: 120 });
  await waitForCount(50);
  await history.loadOlderMessages();
  assert.deepEqual(listSeqs(), listRange(21, 120));
});

test("a deletion that overtakes its page still erases the message", async () => {
  const { history, waitForCount } = await connectReader({ initialCount: 60 });
  await waitForCount(50);
  history.handleFrame({ type: "messageDeleted", channelId: CHANNEL_ID, seq: 1 });
  await history.loadOlderMessages();
  assert.equal(history.getState().messages[0].text, "");
});

test("a refusal drops the held messages", async () => {
  const history = createMessageHistory({
    channelId: CHANNEL_ID,
    cachedMessages: [{ id: "first", seq: 1 }],
    sendRequest: async () => ({ problem: { status: 403 } }),
  });
  await history.catchUp();
  assert.equal(history.getState().messages, undefined);
});

test("any interleaving of posts, outages and late replies ends contiguous and up to date", async () => {
  const steps = fc.array(fc.constantFrom("post", "burst", "disconnect", "reconnect", "reply", "scroll"), {
    size: "medium",
  });
  const property = fc.asyncProperty(fc.scheduler(), steps, async (scheduler, stepNames) => {
    const deliverResult = (result) => scheduler.schedule(Promise.resolve(result));
    const { chat, history, postMessages, listSeqs } = await connectReader({ initialCount: 70, deliverResult });
    const actions = {
      post: () => postMessages(1),
      burst: () => postMessages(20),
      disconnect: () => chat.setOnline("reader", false),
      reconnect: () => chat.setOnline("reader", true),
      reply: () => scheduler.count() > 0 && scheduler.waitNext(1),
      scroll: () => void history.loadOlderMessages(),
    };
    for (const name of [...stepNames, "reconnect"]) await actions[name]();
    await scheduler.waitIdle();

    const lastSeq = chat.listMessages("reader", CHANNEL_ID, { latest: true }).data.at(-1).seq;
    assert.deepEqual(listSeqs(), listRange(listSeqs()[0], lastSeq));
  });
  await fc.assert(property, { seed: 9, numRuns: 40 });
});
