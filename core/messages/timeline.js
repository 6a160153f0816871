import { indexBy } from "../common/collections.js";
import { getBusinessDate, MINUTE_MS } from "../common/time.js";
import { DELETED_CONTENT } from "./channelList.js";

const GROUPING_WINDOW_MS = 5 * MINUTE_MS;

/** Merges by id, in sequence order, and erases the messages whose seq is in the Set `deletedSeqs`. */
export const mergeMessages = (heldMessages, newMessages, deletedSeqs = new Set()) =>
  [...indexBy([...heldMessages, ...newMessages]).values()]
    .map((message) => (deletedSeqs.has(message.seq) && !message.deleted ? { ...message, ...DELETED_CONTENT } : message))
    .sort((left, right) => left.seq - right.seq);

/** Returns the sorted `messages` up to the first gap in their sequence. */
export const takeContiguousMessages = (messages) => {
  const gapIndex = messages.findIndex((message, index) => message.seq !== messages[0].seq + index);
  return gapIndex === -1 ? messages : messages.slice(0, gapIndex);
};

/**
 * Returns one `{ message, date, startsDay, startsUnread, startsGroup }` per message. A group is one sender's run of
 * messages. `unreadAfterSeq` places the unread divider, above the first later message that is not from `userId`.
 */
export const buildTimelineRows = (messages, { timezone, userId, unreadAfterSeq = Infinity }) => {
  const dates = messages.map((message) => getBusinessDate(message.at, { timezone }));
  const unreadIndex = messages.findIndex((message) => message.seq > unreadAfterSeq && message.from !== userId);
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay = dates[index] !== dates[index - 1];
    const startsUnread = index === unreadIndex;
    const startsGroup =
      startsDay ||
      startsUnread ||
      previous.from !== message.from ||
      Date.parse(message.at) - Date.parse(previous.at) > GROUPING_WINDOW_MS;
    return { message, date: dates[index], startsDay, startsUnread, startsGroup };
  });
};
