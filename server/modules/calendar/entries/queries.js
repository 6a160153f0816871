import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { joinConditions } from "#server/platform/rows.js";

/** Pages the entries that can have an occurrence from `from` to `to`. Both are optional. */
export const queryEntryPage = (db, { nodeIds, from, to, limit, after }) => {
  const select = sql`
    SELECT * FROM calendar_entries
    WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL
      AND ${joinConditions([from && sql`last_date >= ${from}`, to && sql`start_date <= ${to}`])}`;
  return queryPage(db, select, { orderBy: ["startAt", "id"], limit, after });
};
