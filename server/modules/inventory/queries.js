import sql, { raw } from "sql-template-tag";
import { getMonthEnd, getMonthStart } from "#core/common/months.js";
import { addDays } from "#core/common/time.js";
import { quoteName } from "#server/platform/rows.js";

/** Matches `column` with `nodeIds`. An index returns rows in order for `=` but not for `= ANY`. */
export const matchNodes = (column, nodeIds) =>
  nodeIds.length === 1 ? sql`${raw(column)} = ${nodeIds[0]}` : sql`${raw(column)} = ANY(${nodeIds})`;

/** A list filtered by status leaves out voided records. */
export const matchStatus = (status) => (status ? sql`status = ${status} AND voided_at IS NULL` : sql`true`);

/** The display name of the user in `column`. */
export const selectUserName = (column) => sql`(SELECT display_name FROM users WHERE users.id = ${raw(column)})`;

export const deleteRow = (db, table, id) => db.execute(sql`DELETE FROM ${quoteName(table)} WHERE id = ${id}`);

/** Returns the whole months of the period as `[start, end)`. Without any, both are the day after `to`. */
export const findWholeMonths = ({ from, to }) => {
  const start = addDays(getMonthEnd(addDays(from, -1)), 1);
  const end = getMonthStart(addDays(to, 1));
  return start < end ? { start, end } : { start: addDays(to, 1), end: addDays(to, 1) };
};
