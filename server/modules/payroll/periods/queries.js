import sql from "sql-template-tag";

/** Waits for the transactions that have called lock_closed_periods, and blocks new ones until this one ends. */
export const lockPeriodsForClosing = (db) => db.execute(sql`SELECT pg_advisory_xact_lock(get_period_lock_key())`);

export const selectOverlappingPeriods = (db, { restaurantIds, from, to }) =>
  db.queryRows(sql`
    SELECT * FROM payroll_periods
    WHERE voided_at IS NULL AND "to" >= ${from} AND "from" <= ${to} AND restaurant_ids && ${restaurantIds}
    ORDER BY "from", id`);
