-- Up Migration

CREATE TABLE form_templates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  title text NOT NULL,
  confidential boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,
  fields jsonb NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON form_templates (node_id);
CALL protect_table('form_templates');

-- One immutable row per version, the current one included.
CREATE TABLE form_versions (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  template_id uuid NOT NULL REFERENCES form_templates,
  version integer NOT NULL,
  title text NOT NULL,
  fields jsonb NOT NULL,
  PRIMARY KEY (template_id, version)
);
CALL protect_table('form_versions');

CREATE TABLE form_repeats (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  -- A repeat at an area or at the root applies to every restaurant beneath it.
  node_id uuid NOT NULL REFERENCES nodes,
  template_id uuid NOT NULL REFERENCES form_templates,
  -- Empty means anyone at the restaurant.
  assignee_ids uuid[] NOT NULL,
  frequency text NOT NULL CHECK (frequency IN ('daily', 'weekly', 'monthly')),
  weekdays smallint[] NOT NULL,
  month_day smallint,
  times text[] NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  -- An edited rule applies from the business date after this instant.
  edited_at timestamptz,
  generated_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON form_repeats (org_id) WHERE voided_at IS NULL;
CALL protect_table('form_repeats');

CREATE TABLE form_assignments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  template_id uuid NOT NULL,
  template_version integer NOT NULL,
  title text NOT NULL,
  confidential boolean NOT NULL,
  -- NULL means anyone at the restaurant.
  assignee_id uuid REFERENCES users,
  subject_id uuid REFERENCES employees,
  assigned_by uuid REFERENCES users,
  -- True for a form that was filled in without being assigned. Its `due` equals its `received_at`.
  self_started boolean NOT NULL DEFAULT false,
  repeat_id uuid REFERENCES form_repeats,
  -- Identifies one occurrence of the repeat by local date, local time and assignee.
  occurrence_key text,
  due timestamptz NOT NULL,
  submitted_by uuid REFERENCES users,
  -- The device time. `received_at` is the server's.
  submitted_at timestamptz,
  received_at timestamptz,
  clock_flagged boolean NOT NULL DEFAULT false,
  -- The business date of `submitted_at`.
  date date,
  answers jsonb NOT NULL DEFAULT '{}',
  corrective_actions jsonb NOT NULL DEFAULT '{}',
  failed_keys text[] NOT NULL DEFAULT '{}',
  failed_count integer NOT NULL GENERATED ALWAYS AS (cardinality(failed_keys)) STORED,
  answered_count integer NOT NULL DEFAULT 0,
  followed_up_by uuid REFERENCES users,
  followed_up_at timestamptz,
  follow_up_note text,
  shared_at timestamptz,
  sort_at timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(submitted_at, due)) STORED,
  voided_at timestamptz,
  void_reason text,
  FOREIGN KEY (template_id, template_version) REFERENCES form_versions,
  CHECK (NOT confidential OR (assignee_id IS NOT NULL AND subject_id IS NOT NULL))
);
CREATE UNIQUE INDEX ON form_assignments (repeat_id, node_id, occurrence_key) WHERE repeat_id IS NOT NULL;
CREATE INDEX ON form_assignments (node_id, sort_at, id);
CREATE INDEX ON form_assignments (org_id, sort_at, id);
CREATE INDEX form_assignments_open ON form_assignments (node_id, sort_at, id)
  WHERE submitted_at IS NULL AND voided_at IS NULL;
CREATE INDEX form_assignments_open_by_org ON form_assignments (org_id, sort_at, id)
  WHERE submitted_at IS NULL AND voided_at IS NULL;
CREATE INDEX form_assignments_needing_action ON form_assignments (node_id, sort_at, id)
  WHERE failed_count > 0 AND followed_up_at IS NULL AND voided_at IS NULL;
CREATE INDEX form_assignments_scored ON form_assignments (node_id, date) INCLUDE (answered_count, failed_count, org_id)
  WHERE NOT confidential AND voided_at IS NULL;
CREATE INDEX form_assignments_failed ON form_assignments (node_id, date)
  WHERE failed_count > 0 AND NOT confidential AND voided_at IS NULL;
CALL protect_table('form_assignments');

CREATE TABLE form_waste_links (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  assignment_id uuid NOT NULL REFERENCES form_assignments,
  field_key text NOT NULL,
  -- No foreign key: a refused waste entry can be retried after its link has arrived.
  waste_entry_id uuid NOT NULL,
  PRIMARY KEY (assignment_id, waste_entry_id)
);
CALL protect_table('form_waste_links');
