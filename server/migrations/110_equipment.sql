-- Up Migration

CREATE TABLE equipment_settings (
  org_id uuid PRIMARY KEY DEFAULT current_org_id(),
  -- NULL means that no repair needs approval.
  approval_limit numeric(14, 2)
);
CALL protect_table('equipment_settings');

CREATE TABLE assets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  name text NOT NULL,
  serial_number text NOT NULL DEFAULT '',
  install_date date,
  life_years smallint,
  warranty_until date,
  -- An http(s) link or a media URL.
  manual_url text,
  maintenance_every_days integer,
  maintenance_notes text NOT NULL DEFAULT '',
  -- The latest of `entered_last_serviced` and the dates of the unvoided services.
  last_serviced date,
  entered_last_serviced date,
  next_service date GENERATED ALWAYS AS (coalesce(last_serviced, install_date) + maintenance_every_days) STORED,
  retired_on date,
  retire_reason text,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON assets (node_id, next_service);
CREATE INDEX ON assets (org_id, name, id);
CALL protect_table('assets');

CREATE TABLE service_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  asset_id uuid NOT NULL REFERENCES assets,
  date date NOT NULL,
  cost numeric(14, 2),
  note text NOT NULL DEFAULT '',
  logged_by uuid NOT NULL REFERENCES users,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON service_records (asset_id, date, id);
CREATE INDEX ON service_records (node_id, date, id);
CALL protect_table('service_records');

CREATE TABLE repair_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  -- NULL for something that is not in the asset list, such as a floor drain.
  asset_id uuid REFERENCES assets,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'assigned', 'inProgress', 'resolved', 'cancelled')),
  description text NOT NULL,
  photo_urls text[] NOT NULL DEFAULT '{}',
  assignee_id uuid REFERENCES users,
  vendor_name text,
  estimate numeric(14, 2),
  cost numeric(14, 2),
  approved_by uuid REFERENCES users,
  approved_at timestamptz,
  form_assignment_id uuid REFERENCES form_assignments,
  field_key text,
  reported_by uuid NOT NULL REFERENCES users,
  reported_at timestamptz NOT NULL,
  -- The business date of `reported_at`.
  date date NOT NULL,
  closed_at timestamptz,
  voided_at timestamptz,
  void_reason text,
  CHECK ((status = 'resolved') = (cost IS NOT NULL)),
  CHECK ((status IN ('resolved', 'cancelled')) = (closed_at IS NOT NULL))
);
CREATE INDEX ON repair_tickets (node_id, reported_at, id);
CREATE INDEX ON repair_tickets (org_id, reported_at, id);
CREATE INDEX ON repair_tickets (node_id, date);
CREATE INDEX ON repair_tickets (asset_id, reported_at, id);
CREATE INDEX ON repair_tickets (form_assignment_id) WHERE form_assignment_id IS NOT NULL;
CREATE INDEX repair_tickets_active ON repair_tickets (node_id) WHERE closed_at IS NULL AND voided_at IS NULL;
CALL protect_table('repair_tickets');

-- A ticket's timeline. `type` is a status, "approved" or "comment".
CREATE TABLE ticket_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL DEFAULT current_org_id(),
  ticket_id uuid NOT NULL REFERENCES repair_tickets,
  type text NOT NULL,
  text text,
  user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL,
  PRIMARY KEY (ticket_id, id)
);
CALL protect_table('ticket_events');
