import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

const NAME_ORDER = { orderBy: ["name", "id"] };

const SELECT_USERS = sql`
  SELECT users.id, users.display_name AS name, users.node_id, roles.key AS role_key, roles.name AS role_name
  FROM users JOIN roles ON roles.id = users.role_id`;

const CAN_CHAT = sql`users.status <> 'disabled' AND 'messages.use' = ANY(roles.permissions)`;

// The SQL counterpart of normalizeSearchText.
const NORMALIZED_NAME = sql`lower(regexp_replace(normalize(users.display_name, NFD), '[\\u0300-\\u036f]', '', 'g'))`;

/** Lists the users whose name contains the normalized `searchText`, or without one the users at `nodeIds`. */
export const queryContactPage = (db, { userId, nodeIds, searchText, limit, after }) =>
  queryPage(
    db,
    sql`${SELECT_USERS} WHERE ${CAN_CHAT} AND users.id <> ${userId}
      AND ${searchText ? sql`strpos(${NORMALIZED_NAME}, ${searchText}) > 0` : sql`users.node_id = ANY(${nodeIds})`}`,
    { ...NAME_ORDER, limit, after },
  );

export const queryMemberPage = (db, { channelId, limit, after }) =>
  queryPage(
    db,
    sql`${SELECT_USERS} JOIN channel_members member ON member.user_id = users.id
      WHERE member.channel_id = ${channelId} AND users.status <> 'disabled'`,
    { ...NAME_ORDER, limit, after },
  );

// Someone who joined after the message was sent counts only once they have read it.
const buildRecipientSelect = ({ message, nodeIds }) => sql`
  SELECT users.id, users.display_name AS name, users.node_id, roles.key AS role_key, roles.name AS role_name,
    member.read_seq >= ${message.seq} AS seen
  FROM channel_members member JOIN users ON users.id = member.user_id JOIN roles ON roles.id = users.role_id
  WHERE member.channel_id = ${message.channelId} AND ${CAN_CHAT} AND users.id <> ${message.from}
    AND (member.joined_seq < ${message.seq} OR member.read_seq >= ${message.seq})
    AND ${joinConditions([nodeIds && sql`users.node_id = ANY(${nodeIds})`])}`;

export const queryRecipientPage = (db, { seen, limit, after, ...audience }) =>
  queryPage(db, sql`SELECT * FROM (${buildRecipientSelect(audience)}) AS recipient WHERE seen = ${seen}`, {
    ...NAME_ORDER,
    limit,
    after,
  });

export const countRecipients = (db, audience) =>
  db.queryRow(sql`
    SELECT count(*)::int AS recipient_count, count(*) FILTER (WHERE seen)::int AS seen_count
    FROM (${buildRecipientSelect(audience)}) AS recipient`);
