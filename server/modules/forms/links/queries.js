import sql from "sql-template-tag";

/** Returns `{ tickets }` for an assignment. Crew read this, so it holds no costs. */
export const listLinkedRecords = async (db, assignmentId) => ({
  tickets: await db.queryRows(sql`
    SELECT t.id, t.field_key, t.status, t.description, assets.name AS asset_name
    FROM repair_tickets t LEFT JOIN assets ON assets.id = t.asset_id
    WHERE t.form_assignment_id = ${assignmentId} AND t.voided_at IS NULL ORDER BY t.reported_at, t.id`),
});
