-- Up Migration

-- A closed pay period. Voiding it reopens the period.
CREATE TABLE payroll_periods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  -- The restaurants under node_id at closing, so that moving one later does not unlock it.
  restaurant_ids uuid[] NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL,
  closed_by_name text NOT NULL,
  closed_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON payroll_periods (org_id, "to", id) WHERE voided_at IS NULL;
CALL protect_table('payroll_periods');

-- The pay that a period closed, per employee and workweek. The rows of a reopened period are kept but not exported.
CREATE TABLE closed_workweeks (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  employee_id uuid NOT NULL REFERENCES employees,
  week_start timestamptz NOT NULL,
  period_id uuid NOT NULL REFERENCES payroll_periods DEFERRABLE INITIALLY DEFERRED,
  pieces json NOT NULL,
  -- The week's last worked day that the closing left open.
  open_node_id uuid,
  open_date date,
  PRIMARY KEY (employee_id, week_start, period_id)
);
CREATE INDEX ON closed_workweeks (open_node_id, open_date) WHERE open_date IS NOT NULL;
CALL protect_table('closed_workweeks');
REVOKE UPDATE, DELETE ON closed_workweeks FROM pg_database_owner;

CREATE FUNCTION get_period_lock_key() RETURNS bigint LANGUAGE sql STABLE
  RETURN hashtextextended('payroll_periods:' || current_org_id(), 0);

-- Lists the closed periods that end on or after `since`, and keeps others from closing until the transaction ends.
-- The function is volatile, so its query sees a period whose closing it had to wait for.
CREATE FUNCTION lock_closed_periods(since date) RETURNS json LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock_shared(get_period_lock_key());
  RETURN (
    SELECT coalesce(json_agg(json_build_object('from', "from", 'to', "to", 'restaurantIds', restaurant_ids)), '[]')
    FROM payroll_periods WHERE voided_at IS NULL AND "to" >= since);
END $$;

-- Derived from punches and safe to truncate. A row is used only while its fingerprint matches its inputs.
CREATE UNLOGGED TABLE labor_day_cache (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  date date NOT NULL,
  fingerprint text NOT NULL,
  hours numeric NOT NULL,
  overtime_hours numeric NOT NULL,
  cost numeric NOT NULL,
  PRIMARY KEY (node_id, date)
);
CALL protect_table('labor_day_cache');
