import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

const SELECT_RECORDS = sql`
  SELECT s.*, (SELECT display_name FROM users WHERE id = s.logged_by) AS logged_by_name FROM service_records s`;

export const findServiceRecord = (db, id) => db.queryRow(sql`${SELECT_RECORDS} WHERE s.id = ${id}`);

export const queryServiceRecordPage = (db, { nodeIds, assetId, limit, after }) => {
  const conditions = joinConditions([sql`s.node_id = ANY(${nodeIds})`, assetId && sql`s.asset_id = ${assetId}`]);
  const select = sql`${SELECT_RECORDS} WHERE s.voided_at IS NULL AND ${conditions}`;
  return queryPage(db, select, { orderBy: ["date", "id"], descending: true, limit, after });
};
