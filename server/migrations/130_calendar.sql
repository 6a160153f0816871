-- Up Migration

CREATE TABLE calendar_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  type text NOT NULL CHECK (type IN ('event', 'task')),
  title text NOT NULL,
  notes text NOT NULL DEFAULT '',
  -- The first occurrence. Later ones keep its wall-clock times in `timezone`.
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at >= start_at),
  timezone text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  all_day boolean NOT NULL DEFAULT false,
  -- { frequency, interval, weekdays, until }
  repeat jsonb,
  skipped_dates date[] NOT NULL DEFAULT '{}',
  -- No occurrence ends after this date. The index on it keeps past entries out of a month's query.
  last_date date NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON calendar_entries (node_id, last_date, start_date) WHERE voided_at IS NULL;
CREATE INDEX ON calendar_entries (node_id, start_at, id) WHERE voided_at IS NULL;
CALL protect_table('calendar_entries');

-- The state of one occurrence of a task at one restaurant.
CREATE TABLE calendar_completions (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  entry_id uuid NOT NULL REFERENCES calendar_entries,
  date date NOT NULL,
  node_id uuid NOT NULL REFERENCES nodes,
  -- A reopened task keeps its row, so that an older change which syncs late cannot overwrite it.
  done boolean NOT NULL,
  marked_by uuid NOT NULL REFERENCES users,
  marked_at timestamptz NOT NULL,
  PRIMARY KEY (entry_id, date, node_id)
);
CREATE INDEX ON calendar_completions (node_id, date) WHERE done;
CALL protect_table('calendar_completions');
