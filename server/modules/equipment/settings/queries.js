import sql from "sql-template-tag";

/** Row-level security leaves at most the caller's organization's row. */
export const APPROVAL_LIMIT = sql`(SELECT approval_limit FROM equipment_settings)`;

export const findSettings = (db) => db.queryRow(sql`SELECT ${APPROVAL_LIMIT} AS approval_limit`);

export const upsertSettings = (db, { approvalLimit }) =>
  db.queryRow(sql`
    INSERT INTO equipment_settings (approval_limit) VALUES (${approvalLimit})
    ON CONFLICT (org_id) DO UPDATE SET approval_limit = excluded.approval_limit RETURNING approval_limit`);
