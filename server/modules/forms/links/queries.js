import sql from "sql-template-tag";

/** Returns `{ tickets, wasteEntries }` for an assignment. Crew read this, so it holds no costs. */
export const listLinkedRecords = async (db, assignmentId) => ({
  tickets: await db.queryRows(sql`
    SELECT t.id, t.field_key, t.status, t.description, assets.name AS asset_name
    FROM repair_tickets t LEFT JOIN assets ON assets.id = t.asset_id
    WHERE t.form_assignment_id = ${assignmentId} AND t.voided_at IS NULL ORDER BY t.reported_at, t.id`),
  wasteEntries: await db.queryRows(sql`
    SELECT w.id, link.field_key, w.qty, entry.name AS item_name, entry.unit
    FROM form_waste_links link
    JOIN form_assignments a ON a.id = link.assignment_id
    JOIN waste_entries w ON w.id = link.waste_entry_id AND w.node_id = a.node_id
    JOIN items ON items.id = w.item_id
    JOIN catalog_entries entry ON entry.id = items.catalog_entry_id
    WHERE link.assignment_id = ${assignmentId} AND w.voided_at IS NULL ORDER BY w.at, w.id`),
});

export const insertWasteLink = (db, { formAssignmentId, fieldKey, wasteEntryId }) =>
  db.execute(sql`
    INSERT INTO form_waste_links (assignment_id, field_key, waste_entry_id)
    VALUES (${formAssignmentId}, ${fieldKey}, ${wasteEntryId}) ON CONFLICT DO NOTHING`);
