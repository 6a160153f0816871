import assert from "node:assert/strict";
import { test } from "node:test";
import { applyChatFrame, sortChannels, sumUnreadCounts } from "#core/messages/channelList.js";
import { buildTimelineRows } from "#core/messages/timeline.js";

const CHANNEL = { id: "kitchen", lastSeq: 5, readSeq: 3, unreadCount: 2, lastMessage: { seq: 5, text: "Hi" } };

const applyFrame = (frame) => applyChatFrame([CHANNEL], { channelId: CHANNEL.id, ...frame }, "me")[0];

test("another user's message adds one to the unread count", () => {
  assert.equal(applyFrame({ type: "message", seq: 6, from: "other" }).unreadCount, 3);
});

test("the user's own message leaves the unread count unchanged", () => {
  assert.equal(applyFrame({ type: "message", seq: 6, from: "me" }).unreadCount, 2);
});

test("a message that the list already includes is ignored", () => {
  assert.equal(applyFrame({ type: "message", seq: 5, from: "other" }), CHANNEL);
});

test("a read mark leaves a message that arrived after it unread", () => {
  assert.equal(applyFrame({ type: "read", readSeq: 4, lastSeq: 4, unreadCount: 0 }).unreadCount, 1);
});

test("deleting the last message erases its preview", () => {
  assert.equal(applyFrame({ type: "messageDeleted", seq: 5 }).lastMessage.text, "");
});

test("muted channels are left out of the total", () => {
  assert.equal(sumUnreadCounts([CHANNEL, { ...CHANNEL, muted: true }]), 2);
});

test("the organization channel sorts first, then the latest activity", () => {
  const channels = [
    { id: "old", type: "group", createdAt: "2026-03-02T00:00:00Z" },
    { id: "new", type: "direct", lastMessage: { at: "2026-03-03T00:00:00Z" } },
    { id: "org", type: "org", createdAt: "2026-03-01T00:00:00Z" },
  ];
  assert.deepEqual(
    sortChannels(channels).map((channel) => channel.id),
    ["org", "new", "old"],
  );
});

test("a day starts at midnight in the restaurant's zone", () => {
  const messages = ["2026-03-03T23:59:00Z", "2026-03-04T00:01:00Z", "2026-03-04T05:00:00Z"].map((at) => ({ at }));
  const rows = buildTimelineRows(messages, { timezone: "America/New_York" });
  assert.deepEqual(
    rows.map((row) => row.startsDay),
    [true, false, true],
  );
});

test("the unread divider skips the user's own messages", () => {
  const messages = ["other", "me", "other"].map((from, index) => ({
    from,
    seq: index + 1,
    at: "2026-03-03T12:00:00Z",
  }));
  const rows = buildTimelineRows(messages, { timezone: "UTC", userId: "me", unreadAfterSeq: 1 });
  assert.deepEqual(
    rows.map((row) => row.startsUnread),
    [false, false, true],
  );
});
