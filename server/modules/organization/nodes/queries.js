import sql from "sql-template-tag";

/** Lists the active and invited users who are assigned to exactly one of `nodeIds`. */
export const listAssignedUsers = (db, nodeIds) =>
  db.queryRows(sql`
    SELECT users.id, users.display_name, users.node_id, json_build_object('key', roles.key, 'name', roles.name) AS role
    FROM users JOIN roles ON roles.id = users.role_id
    WHERE users.node_id = ANY(${nodeIds}) AND users.status <> 'disabled'
    ORDER BY users.display_name, users.id`);

export const countUsersByNode = (db, nodeIds) =>
  db.queryRows(sql`
    SELECT node_id, count(*)::int AS user_count FROM users
    WHERE node_id = ANY(${nodeIds}) AND status <> 'disabled' GROUP BY node_id`);

export const countPendingTransfers = async (db, nodeId) => {
  const { count } = await db.queryRow(sql`
    SELECT count(*)::int FROM transfers
    WHERE (from_node_id = ${nodeId} OR to_node_id = ${nodeId}) AND status = 'pending' AND voided_at IS NULL`);
  return count;
};
