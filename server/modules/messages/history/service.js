import { normalizeSearchText } from "#core/common/collections.js";
import { attachMedia } from "#server/modules/media/service.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { checkMembership, loadChannelAccess, requireMembership } from "../channels/service.js";
import { createMessagesProblem } from "../problems.js";
import {
  eraseMessage,
  findMessage,
  findMessageByClientId,
  findMessageWithAudience,
  insertMessage,
  listDeletedSeqs,
  listMessageRange,
  querySearchPage,
} from "./queries.js";

// The length bound keeps each word under PostgreSQL's limit for a lexeme.
const WORD_PATTERN = /[\p{L}\p{N}]{1,64}/gu;

const extractWords = (text) => normalizeSearchText(text).match(WORD_PATTERN) ?? [];

/** Only the sender gets `clientId`: any frame that carries one acknowledges the receiver's own send with that id. */
export const presentMessage = ({ clientId, ...message }, userId) =>
  clientId && message.from === userId ? { ...message, clientId } : message;

const isSameMessage = (stored, { channelId, text, imageUrl = null }) =>
  stored.channelId === channelId && (stored.deleted || (stored.text === text && stored.imageUrl === imageUrl));

/** Stores and publishes a message once per sender and `clientId`. Returns `{ message, isReplay }`. */
export const sendMessage = async (context, values) => {
  const { db, caller, now } = context;
  const senderId = caller.userId;
  // The lock orders the channel's messages, and makes a simultaneous replay wait for the original.
  const channel = await loadChannelAccess(context, values.channelId, { lock: true });
  const stored = values.clientId && (await findMessageByClientId(db, { senderId, clientId: values.clientId }));
  if (stored && !isSameMessage(stored, values)) throw createMessagesProblem("client_id_reused");
  if (stored) return { message: presentMessage(stored, senderId), isReplay: true };

  checkMembership(channel);
  const message = await insertMessage(db, { ...values, senderId, words: extractWords(values.text), at: now });
  if (message.imageUrl) await attachMedia(context, [message.imageUrl], { kind: "message", recordId: message.id });
  context.publishEvent({ type: "messageSent", messageId: message.id });
  return { message: presentMessage(message, senderId), isReplay: false };
};

/** Returns `{ message, channel }` when the caller is a member of the message's channel. */
export const requireReadableMessage = async (context, id) => {
  const message = requireFound(await findMessage(context.db, id));
  return { message, channel: await requireMembership(context, message.channelId) };
};

/** Erases a message for everyone. Whoever edits the organization may also erase others' posts in its channel. */
export const deleteMessage = async (context, id) => {
  const { message, channel } = await requireReadableMessage(context, id);
  const isSender = message.from === context.caller.userId;
  const isModerator = channel.type === "org" && context.hasPermission("organization.edit");
  if (!isSender && !isModerator) throw createMessagesProblem("not_message_sender");
  if (message.deleted) return;

  await eraseMessage(context.db, id);
  context.publishEvent({ type: "messageDeleted", messageId: id });
  if (!isSender) {
    const subject = { kind: "message", nodeId: context.caller.nodeId, recordId: id, label: message.fromName };
    context.recordChange({ ...subject, action: "delete" });
  }
};

export const loadMessageWithAudience = ({ db }, id) => findMessageWithAudience(db, id);

/** `cursor` is a sequence number, the id of a message in the channel, or empty for the start. */
const resolveCursorSeq = async ({ db }, channelId, cursor = "") => {
  if (/^\d*$/.test(cursor)) return Number(cursor);
  const message = await findMessage(db, cursor);
  if (message?.channelId !== channelId) throw createProblem("not_found");
  return message.seq;
};

/**
 * Lists the messages between `after` and `before`, both exclusive, oldest first. When there are more than `limit`,
 * the page holds the first ones, or with `latest` the last ones. `deletedSeqs` are the deletions up to `after`.
 */
export const listMessages = async (context, channelId, { after, before = Infinity, latest, limit }) => {
  const { db, caller } = context;
  const channel = await requireMembership(context, channelId);
  const afterSeq = await resolveCursorSeq(context, channelId, after);
  const endSeq = Math.min(before - 1, channel.lastSeq);
  const firstSeq = (latest ? Math.max(afterSeq, endSeq - limit) : afterSeq) + 1;
  const lastSeq = Math.min(endSeq, firstSeq + limit - 1);
  const messages = await listMessageRange(db, { channelId, firstSeq, lastSeq });
  return {
    data: messages.map((message) => presentMessage(message, caller.userId)),
    next: lastSeq < endSeq ? String(lastSeq) : null,
    deletedSeqs: afterSeq > 0 ? await listDeletedSeqs(db, { channelId, lastSeq: afterSeq }) : [],
  };
};

export const searchMessages = async (context, { search, ...query }) => {
  const { userId } = context.caller;
  if (query.channelId) await requireMembership(context, query.channelId);
  const words = extractWords(search);
  if (words.length === 0) return { data: [], next: null };
  const page = await querySearchPage(context.db, { ...query, userId, words });
  return { ...page, data: page.data.map((message) => presentMessage(message, userId)) };
};
