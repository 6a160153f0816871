import sql from "sql-template-tag";
import { HOUR_MS } from "#core/common/time.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";

/**
 * Returns, for each of `inputs` (`{ nodeId, version }`), its `fingerprint` and the cached `summary` if that has the same.
 * Summaries hold item names, so the fingerprint includes the sum of the catalog's row versions (xmin).
 */
export const selectUsageSummaries = (db, inputs) =>
  db.queryRows(sql`
    SELECT node_id, fingerprint, summary FROM (
      SELECT "nodeId" AS node_id,
        md5(ROW(version, (SELECT sum(xmin::text::bigint) FROM catalog_entries))::text) AS fingerprint
      FROM json_to_recordset(${JSON.stringify(inputs)}) AS input("nodeId" uuid, version text)
    ) input LEFT JOIN usage_summary_cache USING (node_id, fingerprint)`);

/** Writes nothing while another transaction is filling the organization's cache, so that readers never wait. */
export const upsertUsageSummaries = (db, entries) =>
  db.execute(sql`
    INSERT INTO usage_summary_cache (node_id, fingerprint, summary)
    SELECT * FROM json_to_recordset(${JSON.stringify(entries)}) AS entry("nodeId" uuid, fingerprint text, summary json)
    WHERE (SELECT pg_try_advisory_xact_lock(hashtextextended('usage_summary_cache:' || current_org_id(), 0)))
    ON CONFLICT (node_id) DO UPDATE SET fingerprint = excluded.fingerprint, summary = excluded.summary`);

/**
 * Lists the employees with a published shift at `nodeIds` in the rest of their workweek who could reach overtime, each
 * with all their remaining `shifts`. `workweeks` are `{ nodeId, start, end }` for every home restaurant.
 * This only narrows the field, counting a forgotten punch out as time worked. The payroll rules then decide.
 */
export const listOvertimeCandidates = (db, { nodeIds, workweeks, dailyOvertimeNodeIds, paidBreakMinutes, now }) =>
  db.queryRows(sql`
    WITH workweeks AS MATERIALIZED (
      SELECT *, start - interval '24 hours' AS lookback_start
      FROM json_to_recordset(${JSON.stringify(workweeks)}) AS week("nodeId" uuid, start timestamptz, "end" timestamptz)
    ), remaining_shifts AS NOT MATERIALIZED (
      SELECT * FROM shifts
      WHERE published AND voided_at IS NULL AND end_at > ${now}
        AND start_at > ${new Date(now - SCHEDULE_LIMITS.manualShiftHours * HOUR_MS)}
    )
    SELECT employees.id, employees.name, employees.node_id, (
      SELECT json_agg(json_build_object(
        'nodeId', node_id,
        'start', round(date_part('epoch', start_at) * 1000),
        'end', round(date_part('epoch', least(end_at, week."end")) * 1000)
      ) ORDER BY start_at)
      FROM remaining_shifts WHERE employee_id = employees.id AND start_at < week."end"
    ) AS shifts
    FROM employees JOIN workweeks week ON week."nodeId" = employees.node_id,
      LATERAL (
        SELECT sum(least(end_at, week."end") - greatest(start_at, ${now})) AS duration,
          bool_or(node_id = ANY(${dailyOvertimeNodeIds})) AS has_daily_overtime
        FROM remaining_shifts WHERE employee_id = employees.id AND start_at < week."end"
      ) AS planned,
      LATERAL (
        SELECT coalesce(sum(next_at - greatest(at, week.start)), '0') AS duration
        FROM (
          SELECT type, at, lead(at, 1, ${now}::timestamptz) OVER (ORDER BY at, seq) AS next_at FROM punches
          WHERE employee_id = employees.id AND at >= week.lookback_start AND NOT held AND voided_at IS NULL
        ) AS punch
        WHERE type <> 'out' AND next_at > week.start
          AND (type <> 'breakStart' OR next_at - at <= ${paidBreakMinutes} * interval '1 minute')
      ) AS clocked
    WHERE employees.id IN (
        SELECT employee_id FROM remaining_shifts
        WHERE node_id = ANY(${nodeIds}) AND start_at < (SELECT max("end") FROM workweeks))
      AND (planned.has_daily_overtime
        OR planned.duration + clocked.duration > ${SCHEDULE_LIMITS.weeklyHours} * interval '1 hour')`);

/** Sums the waste that was logged because of a failed field, per restaurant, template and field. */
export const sumLinkedWaste = (db, { nodeIds, from, to }) =>
  db.queryRows(sql`
    SELECT form.node_id, form.template_id, link.field_key, sum(waste.cost) AS waste_cost
    FROM form_assignments form
    JOIN form_waste_links link ON link.assignment_id = form.id
    JOIN waste_entries waste ON waste.id = link.waste_entry_id AND waste.node_id = form.node_id
    WHERE form.node_id = ANY(${nodeIds}) AND form.date BETWEEN ${from} AND ${to} AND form.failed_count > 0
      AND NOT form.confidential AND form.voided_at IS NULL AND waste.voided_at IS NULL
    GROUP BY form.node_id, form.template_id, link.field_key`);

/** Tells an insight that found nothing from one that had nothing to look at. */
export const findAvailableData = (db, { nodeIds, from, now }) =>
  db.queryRow(sql`
    SELECT
      EXISTS (SELECT FROM shifts WHERE node_id = ANY(${nodeIds}) AND start_at > ${now} AND published AND voided_at IS NULL) AS has_shifts,
      EXISTS (
        SELECT FROM orders
        WHERE node_id = ANY(${nodeIds}) AND status = 'received' AND received_date >= ${from} AND voided_at IS NULL
      ) AS has_deliveries,
      EXISTS (
        SELECT FROM form_assignments
        WHERE node_id = ANY(${nodeIds}) AND date >= ${from} AND NOT confidential AND voided_at IS NULL
      ) AS has_forms,
      EXISTS (SELECT FROM assets WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL) AS has_assets`);
