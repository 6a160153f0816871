import sql, { raw } from "sql-template-tag";
import { quoteName } from "#server/platform/rows.js";

/** A list filtered by status leaves out voided records. */
export const matchStatus = (status) => (status ? sql`status = ${status} AND voided_at IS NULL` : sql`true`);

/** The display name of the user in `column`. */
export const selectUserName = (column) => sql`(SELECT display_name FROM users WHERE users.id = ${raw(column)})`;

export const deleteRow = (db, table, id) => db.execute(sql`DELETE FROM ${quoteName(table)} WHERE id = ${id}`);
