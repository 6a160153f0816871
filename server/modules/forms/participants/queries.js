import sql from "sql-template-tag";
import { joinConditions } from "#server/platform/rows.js";

/** Lists the enabled users who hold `permission`, limited to `userIds` or to those assigned to `nodeIds`. */
export const listPermittedUsers = (db, { permission, nodeIds, userIds }) =>
  db.queryRows(sql`
    SELECT users.id, users.display_name AS name, users.node_id FROM users JOIN roles ON roles.id = users.role_id
    WHERE users.status <> 'disabled' AND ${permission} = ANY(roles.permissions) AND ${joinConditions([
      nodeIds && sql`users.node_id = ANY(${nodeIds})`,
      userIds && sql`users.id = ANY(${userIds})`,
    ])}
    ORDER BY users.display_name, users.id`);

export const listActiveEmployees = (db, nodeId) =>
  db.queryRows(sql`
    SELECT id, name FROM employees
    WHERE (node_id = ${nodeId} OR ${nodeId} = ANY(other_node_ids)) AND status = 'active' AND voided_at IS NULL
    ORDER BY name, id`);
