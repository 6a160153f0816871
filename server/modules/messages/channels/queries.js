import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

const UNREAD_COUNT = sql`channel.last_seq - greatest(member.read_seq, member.joined_seq) - member.own_message_count`;

const MEMBER_IDS = sql`,
  ARRAY(
    SELECT user_id FROM channel_members JOIN users ON users.id = user_id
    WHERE channel_id = channel.id AND (users.status <> 'disabled' OR channel.type = 'direct') ORDER BY user_id
  ) AS member_ids`;

// A direct channel takes the other member's name. A group whose admin is gone is managed by all of its members.
const buildChannelSelect = ({ userId, summary }) => sql`
  SELECT channel.id, channel.type, channel.admin_id, channel.last_seq, channel.created_at, channel.voided_at,
    member.muted, member.read_seq, ${UNREAD_COUNT} AS unread_count,
    CASE WHEN channel.type = 'direct' THEN (
      SELECT display_name FROM users
      WHERE id = (array_remove(string_to_array(channel.direct_key, ',')::uuid[], member.user_id))[1]
    ) ELSE channel.name END AS name,
    channel.type = 'group' AND coalesce(
      (SELECT id = member.user_id OR status = 'disabled' FROM users WHERE id = channel.admin_id), true
    ) AS can_manage,
    (
      SELECT json_build_object('seq', seq, 'from', sender_id, 'text', left(text, 140), 'imageUrl', image_url,
        'fromName', (SELECT display_name FROM users WHERE id = sender_id), 'at', at, 'deleted', deleted)
      FROM messages WHERE channel_id = channel.id AND seq = channel.last_seq
    ) AS last_message
    ${summary ? empty : MEMBER_IDS}
  FROM channel_members member JOIN channels channel ON channel.id = member.channel_id
  WHERE member.user_id = ${userId}`;

export const queryChannelPage = (db, { limit, after, ...options }) =>
  queryPage(db, sql`${buildChannelSelect(options)} AND channel.voided_at IS NULL`, { orderBy: ["id"], limit, after });

export const findChannel = (db, { channelId, userId }) =>
  db.queryRow(sql`${buildChannelSelect({ userId })} AND channel.id = ${channelId}`);

/** Returns the channel row with `isMember`, or undefined. `lock` serializes the channel's writers. */
export const findChannelAccess = (db, { channelId, userId, lock }) =>
  db.queryRow(sql`
    SELECT id, type, last_seq, voided_at,
      EXISTS (SELECT FROM channel_members WHERE channel_id = ${channelId} AND user_id = ${userId}) AS is_member
    FROM channels WHERE id = ${channelId} ${lock ? sql`FOR NO KEY UPDATE` : empty}`);

/** Returns the new channel's `{ id }`, or that of the existing channel with the same `directKey`. */
export const upsertChannel = (db, { id, type, name, directKey, adminId, createdAt }) =>
  db.queryRow(sql`
    INSERT INTO channels (id, type, name, direct_key, admin_id, created_at)
    VALUES (coalesce(${id}, gen_random_uuid()), ${type}, ${name}, ${directKey}, ${adminId}, ${createdAt})
    ON CONFLICT (direct_key) DO UPDATE SET type = excluded.type RETURNING id`);

export const insertMembers = (db, { channelId, userIds }) =>
  db.execute(sql`
    INSERT INTO channel_members (channel_id, user_id, joined_seq)
    SELECT id, unnest(${userIds}::uuid[]), last_seq FROM channels WHERE id = ${channelId} ON CONFLICT DO NOTHING`);

export const deleteOtherMembers = (db, { channelId, userIds }) =>
  db.execute(sql`DELETE FROM channel_members WHERE channel_id = ${channelId} AND user_id <> ALL(${userIds})`);

export const updateMuted = (db, { channelId, userId, muted }) =>
  db.execute(sql`UPDATE channel_members SET muted = ${muted} WHERE channel_id = ${channelId} AND user_id = ${userId}`);

/** Moves the read mark forward to `seq` and returns `{ channelId, readSeq, lastSeq, unreadCount }`. */
export const advanceReadSeq = async (db, { channelId, userId, seq }) => {
  // Locking first makes the next statement's snapshot include a message that this user is sending concurrently.
  await db.execute(sql`SELECT FROM channel_members WHERE channel_id = ${channelId} AND user_id = ${userId} FOR UPDATE`);
  return db.queryRow(sql`
    UPDATE channel_members member SET read_seq = greatest(read_seq, ${seq}), own_message_count = (
      SELECT count(*) FROM messages
      WHERE channel_id = ${channelId} AND sender_id = ${userId}
        AND seq > greatest(member.read_seq, member.joined_seq, ${seq}) AND seq <= channel.last_seq
    )
    FROM channels channel
    WHERE channel.id = member.channel_id AND member.channel_id = ${channelId} AND member.user_id = ${userId}
    RETURNING member.channel_id, member.read_seq, channel.last_seq, ${UNREAD_COUNT} AS unread_count`);
};

export const sumUnreadCounts = async (db, userId) =>
  (
    await db.queryRow(sql`
      SELECT coalesce(sum(${UNREAD_COUNT}), 0)::int AS unread_count
      FROM channel_members member JOIN channels channel ON channel.id = member.channel_id
      WHERE member.user_id = ${userId} AND NOT member.muted AND channel.voided_at IS NULL`)
  ).unreadCount;

export const listUserStatuses = (db, userIds) => db.queryRows(sql`SELECT status FROM users WHERE id = ANY(${userIds})`);
