import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

/** Built-in roles come first, by rank. `userCount` counts the active and invited holders at `nodeIds`. */
export const queryRolePage = (db, nodeIds, query) => {
  const select = sql`
    SELECT roles.*, coalesce(holders.user_count, 0) AS user_count,
      coalesce(array_position(ARRAY['owner', 'supervisor', 'manager', 'crew'], key), 5) AS sort_order
    FROM roles
    LEFT JOIN (
      SELECT role_id, count(*)::int AS user_count FROM users
      WHERE node_id = ANY(${nodeIds}) AND status <> 'disabled' GROUP BY role_id
    ) AS holders ON holders.role_id = roles.id
    WHERE voided_at IS NULL`;
  return queryPage(db, select, { ...query, orderBy: ["sortOrder", "name", "id"] });
};

export const listRoleNames = (db) => db.queryRows(sql`SELECT id, name FROM roles WHERE voided_at IS NULL`);

/** Returns `{ nodeId, userCount }` for each node that has active or invited holders of the role. */
export const countHoldersByNode = (db, roleId) =>
  db.queryRows(sql`
    SELECT node_id, count(*)::int AS user_count FROM users
    WHERE role_id = ${roleId} AND status <> 'disabled' GROUP BY node_id`);
