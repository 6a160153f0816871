import sql, { empty } from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

const SELECT_REPEATS = sql`
  SELECT r.*, t.title, t.version AS template_version, t.node_id AS template_node_id,
    ARRAY(SELECT display_name FROM users WHERE id = ANY(r.assignee_ids) ORDER BY display_name) AS assignee_names
  FROM form_repeats r JOIN form_templates t ON t.id = r.template_id`;

// Voiding a template stops its repeats.
const IS_ACTIVE = sql`r.voided_at IS NULL AND t.voided_at IS NULL`;

export const findRepeat = (db, id, { lock = false } = {}) =>
  db.queryRow(sql`${SELECT_REPEATS} WHERE r.id = ${id} ${lock ? sql`FOR NO KEY UPDATE OF r` : empty}`);

export const queryRepeatPage = (db, { nodeIds, limit, after }) =>
  queryPage(db, sql`${SELECT_REPEATS} WHERE r.node_id = ANY(${nodeIds}) AND ${IS_ACTIVE}`, {
    orderBy: ["title", "id"],
    limit,
    after,
  });

/** Locks the organization's active repeats, except those that another transaction holds. */
export const lockActiveRepeats = (db) =>
  db.queryRows(sql`${SELECT_REPEATS} WHERE ${IS_ACTIVE} FOR NO KEY UPDATE OF r SKIP LOCKED`);

export const setRepeatsGenerated = (db, ids, now) =>
  db.execute(sql`UPDATE form_repeats SET generated_at = ${now} WHERE id = ANY(${ids})`);
