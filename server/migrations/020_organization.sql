-- Up Migration

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL GENERATED ALWAYS AS (id) STORED,
  name text NOT NULL,
  timezone text NOT NULL,
  currency text NOT NULL DEFAULT 'USD',
  workweek_start_day smallint NOT NULL DEFAULT 1,
  workweek_start_time text NOT NULL DEFAULT '00:00',
  paid_break_minutes smallint NOT NULL DEFAULT 20,
  -- Changes with this row and with any node. Server processes key their cached tree on it.
  tree_version uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL
);
CALL protect_table('organizations');

CREATE TABLE nodes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id() REFERENCES organizations,
  parent_id uuid REFERENCES nodes,
  type text NOT NULL CHECK (type IN ('organization', 'area', 'restaurant')),
  name text NOT NULL,
  -- NULL in the next three columns inherits from the parent.
  timezone text,
  labor_target_pct numeric(5, 2),
  sales_per_labor_hour numeric(12, 2),
  day_start text NOT NULL DEFAULT '00:00',
  opens_at text NOT NULL DEFAULT '10:00',
  closes_at text NOT NULL DEFAULT '22:00',
  daily_overtime boolean NOT NULL DEFAULT false,
  voided_at timestamptz,
  void_reason text,
  CHECK ((parent_id IS NULL) = (type = 'organization'))
);
CREATE INDEX ON nodes (org_id);
CALL protect_table('nodes');

CREATE FUNCTION renew_tree_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE organizations SET tree_version = gen_random_uuid() WHERE id = NEW.org_id;
  RETURN NULL;
END $$;
CREATE TRIGGER renew_tree_version AFTER INSERT OR UPDATE ON nodes FOR EACH ROW EXECUTE FUNCTION renew_tree_version();
CREATE TRIGGER renew_tree_version AFTER UPDATE ON organizations
  FOR EACH ROW WHEN (OLD.tree_version = NEW.tree_version) EXECUTE FUNCTION renew_tree_version();

CREATE TABLE roles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id() REFERENCES organizations,
  key text,
  name text NOT NULL,
  permissions text[] NOT NULL,
  voided_at timestamptz,
  void_reason text,
  UNIQUE (org_id, key)
);
CALL protect_table('roles');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id() REFERENCES organizations,
  email text NOT NULL,
  phone text,
  display_name text NOT NULL,
  role_id uuid NOT NULL REFERENCES roles,
  node_id uuid NOT NULL REFERENCES nodes,
  status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'active', 'disabled')),
  language text,
  muted_notice_kinds text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  -- NULL until the first sign-in.
  joined_at timestamptz,
  UNIQUE (email, org_id)
);
CREATE INDEX ON users (node_id);
CREATE INDEX ON users (org_id, display_name, id);
CALL protect_table('users');

-- One row per bearer token. A user token has no org_id or user_id until its email joins an organization.
CREATE TABLE credentials (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid DEFAULT current_org_id() REFERENCES organizations,
  kind text NOT NULL CHECK (kind IN ('user', 'display', 'kiosk', 'apiKey')),
  token_hash text NOT NULL UNIQUE,
  email text,
  user_id uuid REFERENCES users,
  node_id uuid REFERENCES nodes,
  permissions text[] NOT NULL DEFAULT '{}',
  name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON credentials (user_id);
CREATE INDEX ON credentials (org_id, email);
CALL protect_table('credentials');
CREATE POLICY newcomer ON credentials USING (org_id IS NULL);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  failure_count smallint NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
GRANT SELECT, INSERT, UPDATE, DELETE ON sign_in_codes TO pg_database_owner;

-- Resolves a token hash to its caller and binds the transaction to that caller's organization.
CREATE FUNCTION authenticate_token(hash text, request_time timestamptz) RETURNS json
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public AS $$
DECLARE
  caller record;
BEGIN
  SELECT c.id AS "credentialId", c.kind, c.org_id AS "orgId", c.user_id AS "userId", c.email,
    c.last_used_at AS "lastUsedAt", coalesce(u.display_name, c.name) AS "displayName", u.role_id AS "roleId",
    coalesce(u.node_id, c.node_id) AS "nodeId", coalesce(r.permissions, c.permissions) AS permissions,
    o.tree_version AS "treeVersion"
  INTO caller
  FROM credentials c
  LEFT JOIN users u ON u.id = c.user_id
  LEFT JOIN roles r ON r.id = u.role_id
  LEFT JOIN organizations o ON o.id = c.org_id
  WHERE c.token_hash = hash AND u.status IS DISTINCT FROM 'disabled'
    AND (c.kind <> 'user' OR c.last_used_at > request_time - interval '720 hours')
    AND (c.node_id IS NULL OR (SELECT voided_at FROM nodes WHERE id = c.node_id) IS NULL);
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;
  -- SKIP LOCKED keeps concurrent requests with one token from waiting on each other.
  IF caller."lastUsedAt" < request_time - interval '50 seconds' THEN
    UPDATE credentials SET last_used_at = request_time
    WHERE id = (SELECT id FROM credentials WHERE id = caller."credentialId" FOR NO KEY UPDATE SKIP LOCKED);
  END IF;
  PERFORM set_config('trivet.org_id', coalesce(caller."orgId"::text, ''), true);
  RETURN row_to_json(caller);
END $$;

-- An email in several organizations signs in to the active one that it joined last, else to its oldest invitation.
-- A withdrawn invitation is no membership. The row lock orders a sign-in against a concurrent disabling.
CREATE FUNCTION find_membership(address text) RETURNS SETOF users
LANGUAGE sql SECURITY DEFINER SET search_path = public AS $$
  SELECT * FROM users WHERE email = address AND (status <> 'disabled' OR joined_at IS NOT NULL)
  ORDER BY array_position(ARRAY['active', 'invited', 'disabled'], status), joined_at DESC, created_at
  LIMIT 1 FOR NO KEY UPDATE
$$;
REVOKE EXECUTE ON FUNCTION authenticate_token, find_membership FROM PUBLIC;
GRANT EXECUTE ON FUNCTION authenticate_token, find_membership TO pg_database_owner;
