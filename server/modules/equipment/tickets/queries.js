import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions, matchNodes } from "#server/platform/rows.js";
import { APPROVAL_LIMIT } from "../settings/queries.js";

const SELECT_TICKETS = sql`
  SELECT t.*, ${APPROVAL_LIMIT} AS approval_limit,
    (SELECT name FROM assets WHERE id = t.asset_id) AS asset_name,
    (SELECT display_name FROM users WHERE id = t.assignee_id) AS assignee_name,
    (SELECT display_name FROM users WHERE id = t.reported_by) AS reported_by_name
  FROM repair_tickets t`;

const buildStatusCondition = (status) => {
  if (status === "active") return sql`t.closed_at IS NULL`;
  return status === "closed" ? sql`t.closed_at IS NOT NULL` : sql`t.status = ${status}`;
};

export const queryTicketPage = (db, { nodeIds, assetId, status, limit, after }) => {
  const conditions = joinConditions([
    matchNodes("t.node_id", nodeIds),
    assetId && sql`t.asset_id = ${assetId}`,
    status && buildStatusCondition(status),
  ]);
  const select = sql`${SELECT_TICKETS} WHERE t.voided_at IS NULL AND ${conditions}`;
  return queryPage(db, select, { orderBy: ["reportedAt", "id"], descending: true, limit, after });
};

export const findTicket = (db, id, { lock = false } = {}) =>
  db.queryRow(sql`${SELECT_TICKETS} WHERE t.id = ${id} ${lock ? sql`FOR NO KEY UPDATE OF t` : empty}`);

export const listTicketEvents = (db, ticketId) =>
  db.queryRows(sql`
    SELECT e.id, e.type, e.text, e.at, users.display_name AS user_name
    FROM ticket_events e JOIN users ON users.id = e.user_id WHERE e.ticket_id = ${ticketId} ORDER BY e.id`);

/** Lists the reporter, the assignee and everyone on the timeline, while they are assigned to one of `nodeIds`. */
export const listTicketFollowers = (db, { id, reportedBy, assigneeId }, nodeIds) =>
  db.queryRows(sql`
    SELECT users.id, roles.permissions FROM users JOIN roles ON roles.id = users.role_id
    WHERE users.node_id = ANY(${nodeIds}) AND users.id = ANY(
      ${[reportedBy, assigneeId]}::uuid[] || ARRAY(SELECT user_id FROM ticket_events WHERE ticket_id = ${id}))`);

export const sumRepairsByAsset = (db, { nodeIds, from, to }) =>
  db.queryRows(sql`
    SELECT repairs.*, assets.node_id, assets.name, assets.retired_on
    FROM (
      SELECT asset_id, count(*)::int AS ticket_count, count(*) FILTER (WHERE closed_at IS NULL)::int AS open_count,
        coalesce(sum(cost), 0.00) AS cost, max(date) AS last_date
      FROM repair_tickets
      WHERE node_id = ANY(${nodeIds}) AND date >= ${from} AND date <= ${to}
        AND status <> 'cancelled' AND voided_at IS NULL
      GROUP BY asset_id
    ) AS repairs JOIN assets ON assets.id = repairs.asset_id
    ORDER BY ticket_count DESC, cost DESC, asset_id`);
