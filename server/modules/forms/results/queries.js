import sql, { empty, join } from "sql-template-tag";
import { joinConditions, quoteName } from "#server/platform/rows.js";
import { RESULT_COLUMNS } from "../assignments/queries.js";

// Only submitted assignments have a `date`.
const buildPeriodCondition = ({ nodeIds, from, to }) => sql`
  a.node_id = ANY(${nodeIds}) AND a.date >= ${from} AND a.date <= ${to}
  AND NOT a.confidential AND a.voided_at IS NULL`;

export const sumAnswerCounts = (db, { groupBy, ...period }) => {
  const columns = groupBy.map(quoteName);
  const totals = sql`
    count(*)::int AS form_count, coalesce(sum(answered_count), 0)::int AS answered_count,
    coalesce(sum(failed_count), 0)::int AS failed_count`;
  return db.queryRows(sql`
    SELECT ${join([...columns, totals])} FROM form_assignments a WHERE ${buildPeriodCondition(period)}
    ${columns.length > 0 ? sql`GROUP BY ${join(columns)} ORDER BY ${join(columns)}` : empty}`);
};

/** The title and label come from the newest version in which the field failed. */
export const countFailuresByField = (db, period) =>
  db.queryRows(sql`
    WITH failures AS MATERIALIZED (
      SELECT a.node_id, a.template_id, field_key, count(*)::int AS failed_count, max(a.date) AS last_date,
        max(a.template_version) AS version, (array_agg(a.id ORDER BY a.submitted_at DESC))[1] AS last_assignment_id
      FROM form_assignments a, unnest(a.failed_keys) AS field_key
      WHERE a.failed_count > 0 AND ${buildPeriodCondition(period)}
      GROUP BY a.node_id, a.template_id, field_key
    ), labels AS MATERIALIZED (
      SELECT v.template_id, v.version, v.title, field.key AS field_key, field.label
      FROM form_versions v, jsonb_to_recordset(v.fields) AS field(key text, label text)
      WHERE (v.template_id, v.version) IN (SELECT template_id, version FROM failures)
    )
    SELECT node_id, template_id, title, field_key, label, failed_count, last_date, last_assignment_id
    FROM failures JOIN labels USING (template_id, version, field_key)
    ORDER BY failed_count DESC, node_id, template_id, field_key`);

export const listLogEntries = (db, { templateId, limit, ...period }) =>
  db.queryRows(sql`
    SELECT ${RESULT_COLUMNS} FROM form_assignments a
    WHERE ${joinConditions([buildPeriodCondition(period), templateId && sql`a.template_id = ${templateId}`])}
    ORDER BY a.submitted_at, a.id LIMIT ${limit}`);
