import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

const MAX_DELETED_SEQ_COUNT = 1000;

const MESSAGE_COLUMNS = sql`
  message.id, message.channel_id, message.seq, message.sender_id AS "from", message.text, message.image_url, message.at,
  message.deleted, message.client_id, (SELECT display_name FROM users WHERE id = message.sender_id) AS from_name`;

export const findMessage = (db, id) =>
  db.queryRow(sql`SELECT ${MESSAGE_COLUMNS} FROM messages message WHERE id = ${id}`);

export const findMessageByClientId = (db, { senderId, clientId }) =>
  db.queryRow(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages message WHERE client_id = ${clientId} AND sender_id = ${senderId}`);

/** Adds `memberIds`, which is null for the organization channel: every user is a member of that. */
export const findMessageWithAudience = (db, id) =>
  db.queryRow(sql`
    SELECT ${MESSAGE_COLUMNS}, CASE WHEN channel.type <> 'org'
      THEN ARRAY(SELECT user_id FROM channel_members WHERE channel_id = channel.id) END AS member_ids
    FROM messages message JOIN channels channel ON channel.id = message.channel_id WHERE message.id = ${id}`);

export const insertMessage = (db, { channelId, senderId, clientId, text, words, imageUrl, at }) =>
  db.queryRow(sql`
    WITH channel AS (UPDATE channels SET last_seq = last_seq + 1 WHERE id = ${channelId} RETURNING id, last_seq),
    member AS (
      UPDATE channel_members SET own_message_count = own_message_count + 1
      WHERE channel_id = ${channelId} AND user_id = ${senderId}
    )
    INSERT INTO messages AS message (channel_id, seq, sender_id, client_id, text, words, image_url, at)
    SELECT id, last_seq, ${senderId}, ${clientId}, ${text}, array_to_tsvector(${words}::text[]), ${imageUrl}, ${at}
    FROM channel RETURNING ${MESSAGE_COLUMNS}`);

/** Keeps the row, so that the channel's sequence has no gap. */
export const eraseMessage = (db, id) =>
  db.execute(sql`UPDATE messages SET deleted = true, text = '', words = '', image_url = NULL WHERE id = ${id}`);

export const listMessageRange = (db, { channelId, firstSeq, lastSeq }) =>
  db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages message
    WHERE channel_id = ${channelId} AND seq BETWEEN ${firstSeq} AND ${lastSeq} ORDER BY seq`);

export const listDeletedSeqs = async (db, { channelId, lastSeq }) => {
  const rows = await db.queryRows(sql`
    SELECT seq FROM messages WHERE channel_id = ${channelId} AND deleted AND seq <= ${lastSeq}
    ORDER BY seq DESC LIMIT ${MAX_DELETED_SEQ_COUNT}`);
  return rows.map((row) => row.seq);
};

/** `words` hold letters and digits only. A message matches when each of them starts one of its words. */
export const querySearchPage = async (db, { userId, channelId, words, limit, after }) => {
  const channelIds = sql`ARRAY(
    SELECT channel_id FROM channel_members JOIN channels ON channels.id = channel_id
    WHERE user_id = ${userId} AND voided_at IS NULL AND ${joinConditions([channelId && sql`channel_id = ${channelId}`])})`;
  const query = words.map((word) => `'${word}':*`).join(" & ");
  const page = await queryPage(db, sql`SELECT * FROM match_messages(${channelIds}, ${query}::tsquery)`, {
    orderBy: ["at", "id"],
    descending: true,
    limit,
    after,
  });
  const data = await db.queryRows(sql`
    SELECT ${MESSAGE_COLUMNS} FROM messages message WHERE id = ANY(${page.data.map((match) => match.id)})
    ORDER BY at DESC, id DESC`);
  return { data, next: page.next };
};
