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
