-- Up Migration

CREATE TABLE sales_days (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  date date NOT NULL,
  sales numeric(14, 2) NOT NULL,
  -- 24 amounts by local clock hour that add up to `sales`.
  hourly numeric(14, 2)[],
  -- True when `hourly` was spread from the day total.
  estimated boolean NOT NULL DEFAULT false,
  voided_at timestamptz,
  void_reason text
);
CREATE UNIQUE INDEX ON sales_days (node_id, date) INCLUDE (sales, org_id) WHERE voided_at IS NULL;
CREATE INDEX sales_days_with_hours ON sales_days (node_id, date) WHERE voided_at IS NULL AND NOT estimated;
CALL protect_table('sales_days');

-- One row per menu item and unvoided sales day. There is no foreign key, which would be checked once per imported row.
CREATE TABLE items_sold (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  date date NOT NULL,
  name text NOT NULL,
  -- `name` in lower case without diacritics. Recipes match on it.
  name_key text NOT NULL,
  qty numeric(14, 4) NOT NULL,
  sales numeric(14, 2) NOT NULL,
  PRIMARY KEY (node_id, date, name_key)
);
CALL protect_table('items_sold');

-- A key outlives its credential, which is deleted on revocation, so that the audit trail can still name it.
CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  credential_id uuid NOT NULL UNIQUE,
  name text NOT NULL,
  token_suffix text NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON api_keys (node_id);
CALL protect_table('api_keys');
