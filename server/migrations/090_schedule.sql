-- Up Migration

CREATE TABLE shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  -- NULL for an open shift.
  employee_id uuid REFERENCES employees,
  -- The business date of start_at.
  date date NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  position text NOT NULL DEFAULT '',
  note text NOT NULL DEFAULT '',
  published boolean NOT NULL DEFAULT false,
  -- Auto-schedule replaces only unpublished 'auto' shifts. Editing a shift makes it 'manual'.
  source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'auto')),
  -- The auto-schedule or copy that created the shift, until the shift is edited.
  batch_id uuid,
  voided_at timestamptz,
  void_reason text,
  -- The upper bound lets a query for overlapping shifts use a range on start_at.
  CHECK (end_at > start_at AND end_at - start_at <= interval '16 hours')
);
CREATE INDEX ON shifts (node_id, start_at, id) WHERE voided_at IS NULL;
CREATE INDEX ON shifts (employee_id, start_at) WHERE voided_at IS NULL;
CALL protect_table('shifts');

-- The latest auto-schedule or copy of a week, with the draft shifts that it replaced, for undo.
CREATE TABLE schedule_batches (
  id uuid NOT NULL,
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  week_start date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('auto', 'copy')),
  replaced_shifts json NOT NULL,
  PRIMARY KEY (node_id, week_start)
);
CALL protect_table('schedule_batches');

CREATE TABLE forecast_overrides (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  date date NOT NULL,
  sales numeric(14, 2) NOT NULL,
  note text NOT NULL,
  PRIMARY KEY (node_id, date)
);
CALL protect_table('forecast_overrides');

CREATE TABLE schedule_settings (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid PRIMARY KEY REFERENCES nodes,
  -- [{ position, count }]
  minimum_crew jsonb NOT NULL
);
CALL protect_table('schedule_settings');

CREATE TABLE time_off_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  employee_id uuid NOT NULL REFERENCES employees,
  -- Inclusive business dates.
  from_date date NOT NULL,
  to_date date NOT NULL,
  note text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'declined')),
  decided_by uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text,
  CHECK (to_date >= from_date)
);
CREATE INDEX ON time_off_requests (employee_id, to_date) WHERE voided_at IS NULL;
CALL protect_table('time_off_requests');

CREATE TABLE shift_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  shift_id uuid NOT NULL REFERENCES shifts ON DELETE CASCADE,
  -- NULL when the shift is open.
  offered_by uuid REFERENCES employees,
  claimed_by uuid REFERENCES employees,
  status text NOT NULL CHECK (status IN ('offered', 'claimed', 'approved', 'declined', 'cancelled')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON shift_offers (shift_id);
CREATE UNIQUE INDEX ON shift_offers (shift_id) WHERE status IN ('offered', 'claimed');
CALL protect_table('shift_offers');
