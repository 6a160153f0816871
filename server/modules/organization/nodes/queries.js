import sql from "sql-template-tag";

/** Lists the active and invited users who are assigned to exactly one of `nodeIds`. */
export const listAssignedUsers = (db, nodeIds) =>
  db.queryRows(sql`
    SELECT users.id, users.display_name, users.node_id, json_build_object('key', roles.key, 'name', roles.name) AS role
    FROM users JOIN roles ON roles.id = users.role_id
    WHERE users.node_id = ANY(${nodeIds}) AND users.status <> 'disabled'
    ORDER BY users.display_name, users.id`);
