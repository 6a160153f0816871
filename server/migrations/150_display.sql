-- Up Migration

-- Staff displays and punch kiosks. A row holds a pair code until it is paired, and a credential afterwards.
CREATE TABLE display_devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  kind text NOT NULL CHECK (kind IN ('display', 'kiosk')),
  name text,
  pair_code_hash text UNIQUE,
  pair_code_expires_at timestamptz NOT NULL,
  credential_id uuid REFERENCES credentials ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  paired_at timestamptz,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON display_devices (node_id, created_at, id);
CREATE INDEX ON display_devices (credential_id);
CALL protect_table('display_devices');

-- A device that sends a pair code has no organization yet.
CREATE FUNCTION find_pair_code_organization(hash text) RETURNS uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public AS $$
  SELECT org_id FROM display_devices WHERE pair_code_hash = hash
$$;
REVOKE EXECUTE ON FUNCTION find_pair_code_organization FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_pair_code_organization TO pg_database_owner;

CREATE TABLE display_posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  kind text NOT NULL CHECK (kind IN ('recognition', 'announcement')),
  -- The person whom a recognition post names.
  employee_id uuid REFERENCES employees,
  text text NOT NULL,
  image_url text,
  -- Shown from "from" (inclusive) until "to" (exclusive).
  "from" timestamptz NOT NULL,
  "to" timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON display_posts (node_id, "to", id) WHERE voided_at IS NULL;
CALL protect_table('display_posts');

CREATE TABLE point_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  employee_id uuid NOT NULL REFERENCES employees,
  -- The month of the business date, as YYYY-MM.
  period text NOT NULL,
  points integer NOT NULL CHECK (points > 0),
  source text NOT NULL CHECK (source IN ('award', 'punch', 'form')),
  -- The shift or form assignment that earned an automatic entry.
  source_id uuid,
  reason text NOT NULL,
  awarded_by uuid REFERENCES users,
  at timestamptz NOT NULL,
  voided_at timestamptz,
  -- NULL on a voided entry means that it was reversed automatically, and can be earned again.
  void_reason text
);
CREATE UNIQUE INDEX ON point_entries (source_id, employee_id) WHERE voided_at IS NULL OR void_reason IS NOT NULL;
CREATE INDEX ON point_entries (node_id, period) INCLUDE (employee_id, points, org_id) WHERE voided_at IS NULL;
CREATE INDEX ON point_entries (node_id, at, id);
CREATE INDEX ON point_entries (employee_id, period);
CALL protect_table('point_entries');
