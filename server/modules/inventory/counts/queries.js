import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { matchNodes } from "#server/platform/rows.js";
import { matchStatus, selectUserName } from "../queries.js";

const SUMMARY_COLUMNS = sql`
  id, node_id, status, line_count, total, is_correction, clock_flagged,
  created_by, created_at, submitted_by, submitted_at, voided_at,
  void_reason, ${selectUserName("created_by")} AS created_by_name, ${selectUserName("submitted_by")} AS submitted_by_name`;

export const queryCountPage = (db, nodeIds, { status, ...page }) =>
  queryPage(
    db,
    sql`SELECT ${SUMMARY_COLUMNS} FROM counts WHERE ${matchNodes("node_id", nodeIds)} AND ${matchStatus(status)}`,
    {
      ...page,
      orderBy: ["createdAt", "id"],
      descending: true,
    },
  );

export const findCount = (db, id, { lock = false } = {}) =>
  db.queryRow(
    sql`SELECT ${SUMMARY_COLUMNS}, lines FROM counts WHERE id = ${id} ${lock ? sql`FOR NO KEY UPDATE` : empty}`,
  );

/** Inserts an empty draft and returns it, or undefined when `id` is taken. */
export const insertDraft = (db, { id, nodeId, isCorrection = false, createdBy, createdAt }) =>
  db.queryRow(sql`
    INSERT INTO counts (id, node_id, lines, line_count, is_correction, created_by, created_at)
    VALUES (coalesce(${id}, gen_random_uuid()), ${nodeId}, '[]', 0, ${isCorrection}, ${createdBy}, ${createdAt})
    ON CONFLICT DO NOTHING RETURNING ${SUMMARY_COLUMNS}, lines`);

export const writeCount = (db, count) =>
  db.executeDeferred(sql`
    UPDATE counts SET lines = ${JSON.stringify(count.lines)}, line_count = ${count.lineCount}, total = ${count.total},
      clock_flagged = ${count.clockFlagged}, status = ${count.status}, submitted_by = ${count.submittedBy},
      submitted_at = ${count.submittedAt}
    WHERE id = ${count.id}`);
