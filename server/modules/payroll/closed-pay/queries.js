import sql from "sql-template-tag";

export const selectClosedPeriods = (db, { from, to }) =>
  db.queryRows(sql`
    SELECT id, "from", "to", to_json(restaurant_ids) AS restaurant_ids FROM payroll_periods
    WHERE voided_at IS NULL AND "to" >= ${from} AND "from" <= ${to} ORDER BY id`);

/** Lists the ClosedWeek records, each with `periodId` and `employeeId`, that start from `start` to before `end`. */
export const selectClosedWeeks = (db, { periodIds, employeeIds, start, end }) =>
  db.queryRows(sql`
    SELECT period_id, employee_id, date_part('epoch', week_start) * 1000 AS week_start, pieces,
      CASE WHEN open_date IS NOT NULL THEN json_build_object('nodeId', open_node_id, 'date', open_date) END AS open_day
    FROM closed_workweeks week
    WHERE employee_id = ANY(${employeeIds}) AND week_start >= ${start} AND week_start < ${end}
      AND period_id = ANY(${periodIds})
    ORDER BY employee_id, week.week_start, period_id`);

/** `weeks` are ClosedWeek records, each with `employeeId`. */
export const insertClosedWeeks = (db, periodId, weeks) =>
  db.execute(sql`
    INSERT INTO closed_workweeks (period_id, employee_id, week_start, pieces, open_node_id, open_date)
    SELECT ${periodId}, "employeeId", to_timestamp("weekStart" / 1000), pieces,
      ("openDay" ->> 'nodeId')::uuid, ("openDay" ->> 'date')::date
    FROM json_to_recordset(${JSON.stringify(weeks)})
      AS week("employeeId" uuid, "weekStart" bigint, pieces json, "openDay" json)`);
