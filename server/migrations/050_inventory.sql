-- Up Migration

CREATE TABLE catalog_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  name text NOT NULL,
  unit text NOT NULL,
  -- `name` and `unit` in lower case and without diacritics.
  name_key text NOT NULL,
  unit_key text NOT NULL,
  UNIQUE (org_id, name_key, unit_key),
  UNIQUE (id, name, unit)
);
CALL protect_table('catalog_entries');

CREATE TABLE suppliers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  name text NOT NULL,
  email text,
  phone text,
  -- 0 is Sunday. Empty means every day.
  delivery_weekdays smallint[] NOT NULL DEFAULT '{}',
  lead_days smallint NOT NULL DEFAULT 1,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON suppliers (node_id, name, id);
CALL protect_table('suppliers');

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  catalog_entry_id uuid NOT NULL,
  -- The cascading foreign key keeps these two equal to the catalog entry's, so that lists page by an index.
  name text NOT NULL,
  unit text NOT NULL,
  par_level numeric(18, 4) NOT NULL DEFAULT 0,
  storage_area text NOT NULL DEFAULT '',
  shelf_order integer,
  category text,
  supplier_id uuid REFERENCES suppliers,
  product_code text,
  pack_name text,
  pack_size numeric(18, 4),
  daily_use numeric(18, 4),
  -- After the insert, only the ledger's posting function writes the columns from here to needs_recount.
  opening_cost numeric(18, 6) NOT NULL DEFAULT 0,
  unit_cost numeric(18, 6) NOT NULL DEFAULT 0,
  -- The last price paid or typed. Orders are priced with it.
  purchase_cost numeric(18, 6) NOT NULL DEFAULT 0,
  on_hand numeric(18, 4) NOT NULL DEFAULT 0,
  value numeric(22, 2) NOT NULL GENERATED ALWAYS AS (round(on_hand * unit_cost, 2)) STORED,
  last_sequence integer NOT NULL DEFAULT 0,
  baseline_sequence integer,
  last_moved_at timestamptz,
  last_count_at timestamptz,
  needs_recount boolean NOT NULL DEFAULT false,
  voided_at timestamptz,
  void_reason text,
  FOREIGN KEY (catalog_entry_id, name, unit) REFERENCES catalog_entries (id, name, unit) ON UPDATE CASCADE
-- A count updates every row of a page. The free half keeps those updates out of the indexes.
) WITH (fillfactor = 50);
CREATE UNIQUE INDEX ON items (catalog_entry_id, node_id) WHERE voided_at IS NULL;
CREATE INDEX ON items (node_id, name, id);
CREATE INDEX ON items (org_id, name, id) WHERE voided_at IS NULL;
CALL protect_table('items');

CREATE TABLE stock_movements (
  id bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  -- No foreign key: the posting function holds the item's lock, and items are never deleted.
  item_id uuid NOT NULL,
  at timestamptz NOT NULL,
  date date NOT NULL,
  -- The item's posting that wrote this row, and the posting whose figures it belongs to.
  sequence integer NOT NULL,
  entry_sequence integer NOT NULL,
  kind text NOT NULL CHECK (kind IN (
    'opening', 'count', 'removal', 'receipt', 'waste', 'transferOut', 'transferIn', 'transferReturn', 'revaluation')),
  role text NOT NULL CHECK (role IN ('original', 'correction', 'reversal', 'repricing')),
  account text NOT NULL CHECK (account IN ('opening', 'variance', 'received', 'waste', 'transferIn', 'transferOut')),
  -- The count, order, waste entry, transfer or item.
  source_id uuid NOT NULL,
  -- The on-hand quantity that an opening quantity, a count or a removal fixes.
  level numeric(18, 4),
  qty numeric(18, 4) NOT NULL,
  unit_cost numeric(18, 6) NOT NULL,
  value numeric(22, 2) NOT NULL,
  -- Added to `value`, it leaves the item's ledger value at round(on_hand * unit_cost, 2).
  residue numeric(22, 2) NOT NULL,
  PRIMARY KEY (item_id, at, id)
);
CREATE INDEX ON stock_movements (node_id, date) INCLUDE (item_id, account, qty, value, org_id)
  WHERE account IN ('variance', 'opening');
CALL protect_table('stock_movements');
REVOKE UPDATE, DELETE ON stock_movements FROM pg_database_owner;

-- Rollup of stock_movements: the signed value posted to each account.
CREATE TABLE stock_days (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  date date NOT NULL,
  opening numeric(22, 2) NOT NULL,
  received numeric(22, 2) NOT NULL,
  transfer_in numeric(22, 2) NOT NULL,
  transfer_out numeric(22, 2) NOT NULL,
  waste numeric(22, 2) NOT NULL,
  variance numeric(22, 2) NOT NULL,
  -- Every account plus the residue.
  net_change numeric(22, 2) NOT NULL,
  PRIMARY KEY (node_id, date)
) WITH (fillfactor = 90);
CALL protect_table('stock_days');

CREATE TYPE item_variance AS (item_id uuid, qty numeric, value numeric);

-- Running totals of the 'variance' account of stock_movements, up to and including each date that has any.
-- A period of any length is the difference of two rows.
CREATE TABLE stock_variance_totals (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  date date NOT NULL,
  items item_variance[] NOT NULL,
  PRIMARY KEY (node_id, date)
);
-- Compressing item ids costs more time than it saves.
ALTER TABLE stock_variance_totals ALTER items SET STORAGE EXTERNAL;
CALL protect_table('stock_variance_totals');

-- The lines of a count, order or transfer are read and written whole, under the lock of their row.
CREATE TABLE counts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'submitted')),
  lines json NOT NULL,
  line_count integer NOT NULL,
  total numeric(22, 2),
  -- True for the copy of a voided count.
  is_correction boolean NOT NULL DEFAULT false,
  clock_flagged boolean NOT NULL DEFAULT false,
  created_by uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  submitted_by uuid REFERENCES users,
  submitted_at timestamptz,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON counts (node_id, created_at, id);
CREATE INDEX ON counts (org_id, created_at, id);
CREATE INDEX ON counts (node_id, status, submitted_at) WHERE voided_at IS NULL;
CALL protect_table('counts');
CALL use_fast_compression('counts', 'lines');

CREATE TABLE waste_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  item_id uuid NOT NULL REFERENCES items,
  qty numeric(18, 4) NOT NULL,
  reason text NOT NULL CHECK (reason IN ('expired', 'dropped', 'overcooked', 'other')),
  note text,
  cost numeric(22, 2) NOT NULL,
  at timestamptz NOT NULL,
  date date NOT NULL,
  clock_flagged boolean NOT NULL DEFAULT false,
  exceeds_on_hand boolean NOT NULL DEFAULT false,
  created_by uuid,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON waste_entries (node_id, at, id);
CREATE INDEX ON waste_entries (org_id, at, id);
CREATE INDEX ON waste_entries (node_id, date) INCLUDE (item_id, org_id, reason, qty, cost) WHERE voided_at IS NULL;
CALL protect_table('waste_entries');

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  supplier_id uuid REFERENCES suppliers,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'submitted', 'received')),
  lines json NOT NULL,
  line_count integer NOT NULL,
  total numeric(22, 2) NOT NULL,
  -- [{ itemId, name, unit, previousCost, unitCost, risePct }]
  price_rises json NOT NULL DEFAULT '[]',
  note text,
  delivery_date date,
  created_by uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  submitted_at timestamptz,
  mailed_at timestamptz,
  received_at timestamptz,
  received_date date,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON orders (node_id, created_at, id);
CREATE INDEX ON orders (org_id, created_at, id);
CREATE INDEX ON orders (node_id, status, received_date) WHERE voided_at IS NULL;
CALL protect_table('orders');
CALL use_fast_compression('orders', 'lines');

CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  from_node_id uuid NOT NULL REFERENCES nodes,
  to_node_id uuid NOT NULL REFERENCES nodes,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'completed', 'rejected')),
  lines json NOT NULL,
  total numeric(22, 2) NOT NULL,
  loss_value numeric(22, 2) NOT NULL DEFAULT 0,
  note text,
  created_by uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  -- Who validated or rejected it, when, and on which business date of the sender.
  validated_by uuid REFERENCES users,
  settled_at timestamptz,
  settled_date date,
  reject_reason text,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON transfers (from_node_id, created_at, id);
CREATE INDEX ON transfers (to_node_id, created_at, id);
CREATE INDEX ON transfers (org_id, created_at, id);
CREATE INDEX ON transfers (from_node_id, status, settled_date) WHERE voided_at IS NULL;
CREATE INDEX ON transfers (to_node_id, status, settled_date) WHERE voided_at IS NULL;
CALL protect_table('transfers');
CALL use_fast_compression('transfers', 'lines');
