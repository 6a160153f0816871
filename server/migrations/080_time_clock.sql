-- Up Migration

CREATE TABLE punches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  employee_id uuid NOT NULL REFERENCES employees,
  type text NOT NULL CHECK (type IN ('in', 'out', 'breakStart', 'breakEnd')),
  at timestamptz NOT NULL,
  -- The business date of `at`, and the restaurant's business-day start and time zone when it was stamped.
  date date NOT NULL,
  day_start text NOT NULL DEFAULT '00:00',
  timezone text NOT NULL,
  source text NOT NULL DEFAULT 'app' CHECK (source IN ('app', 'kiosk', 'manager')),
  device_at timestamptz,
  received_at timestamptz NOT NULL,
  -- Device clock minus server clock. NULL when within the tolerance.
  clock_drift_minutes integer,
  -- A punch counts only when it is neither held nor voided.
  held_reason text,
  held boolean NOT NULL GENERATED ALWAYS AS (held_reason IS NOT NULL) STORED,
  edited_by uuid,
  edit_reason text,
  -- One element per manager action: { action, editedAt, editorName, reason, before, after }.
  versions jsonb NOT NULL DEFAULT '[]',
  voided_at timestamptz,
  void_reason text,
  seq bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON punches (employee_id, at, seq)
  INCLUDE (id, type, node_id, date, day_start, timezone, held, voided_at, org_id);
CREATE INDEX ON punches (node_id, date);
CREATE INDEX punches_in ON punches (node_id, date) INCLUDE (employee_id, day_start, timezone, org_id) WHERE type = 'in';
CREATE INDEX punches_to_review ON punches (node_id, date)
  WHERE voided_at IS NULL AND (held OR (clock_drift_minutes IS NOT NULL AND edited_by IS NULL));
CALL protect_table('punches');

-- Incremented whenever the hours or pay of a restaurant's day may have changed. Cached labor is checked against it.
-- A day's revision is the sum over its slots. Concurrent transactions use different slots, so they never wait.
CREATE TABLE timesheet_revisions (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  date date NOT NULL,
  slot uuid NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  PRIMARY KEY (node_id, date, slot)
);
CALL protect_table('timesheet_revisions');
