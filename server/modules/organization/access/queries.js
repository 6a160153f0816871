import sql from "sql-template-tag";

export const acquireAccessLock = (db) =>
  db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended('access:' || current_org_id(), 0))`);

export const findUserAccess = (db, userId) =>
  db.queryRow(sql`
    SELECT users.status, users.node_id, roles.key, roles.permissions, organizations.tree_version
    FROM users
    JOIN roles ON roles.id = users.role_id
    JOIN organizations ON organizations.id = users.org_id
    WHERE users.id = ${userId}`);
