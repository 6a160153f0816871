-- Up Migration

-- Expected use per count line, calculated one restaurant and month at a time. The tables are unlogged because all of
-- it is derived: after a crash, or after truncating usage_months, it is calculated again.
CREATE UNLOGGED TABLE usage_months (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  month date NOT NULL,
  -- Of the settings and recipes that the month was calculated with. Null once a row of usage_changes has expired it.
  fingerprint text,
  -- Differs for each calculation.
  version uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (node_id, month)
);
CALL protect_table('usage_months');

CREATE UNLOGGED TABLE usage_lines (
  org_id uuid NOT NULL,
  node_id uuid NOT NULL,
  item_id uuid NOT NULL,
  date date NOT NULL,
  -- Orders an item's counts within one date.
  count_index integer NOT NULL,
  unexplained_value numeric NOT NULL,
  variance numeric NOT NULL,
  value numeric NOT NULL,
  expected_use numeric NOT NULL,
  method text NOT NULL,
  -- Since the item's previous count. Null when unknown.
  sales numeric,
  PRIMARY KEY (item_id, date, count_index)
);
CREATE INDEX ON usage_lines (node_id, date);
CALL protect_table('usage_lines');

-- Rollup of usage_lines.
CREATE UNLOGGED TABLE usage_item_months (
  org_id uuid NOT NULL,
  node_id uuid NOT NULL,
  month date NOT NULL,
  item_id uuid NOT NULL,
  unexplained_value numeric NOT NULL,
  PRIMARY KEY (node_id, month, item_id)
);
CALL protect_table('usage_item_months');

-- A queue. Each row outdates the restaurant's usage from `date` on. Writers only append, so they never wait for a
-- calculation, and a change that commits during one is still queued when it ends.
CREATE UNLOGGED TABLE usage_changes (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL,
  date date NOT NULL
);
CREATE INDEX ON usage_changes (node_id, date);
CALL protect_table('usage_changes');

-- Counts are queued by the ledger's posting function, and sales and item settings by these triggers.
-- items_sold needs none: it changes only together with its row of sales_days.
CREATE FUNCTION queue_sales_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO usage_changes SELECT org_id, node_id, min(date) FROM changed_days GROUP BY org_id, node_id;
  RETURN NULL;
END $$;
CREATE TRIGGER queue_inserted_days AFTER INSERT ON sales_days REFERENCING NEW TABLE AS changed_days
  EXECUTE FUNCTION queue_sales_change();
CREATE TRIGGER queue_updated_days AFTER UPDATE ON sales_days REFERENCING NEW TABLE AS changed_days
  EXECUTE FUNCTION queue_sales_change();

CREATE FUNCTION queue_item_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO usage_changes VALUES (NEW.org_id, NEW.node_id, '-infinity');
  RETURN NULL;
END $$;
CREATE TRIGGER queue_updated_item AFTER UPDATE OF daily_use, catalog_entry_id, voided_at ON items FOR EACH ROW
  WHEN ((OLD.daily_use, OLD.catalog_entry_id, OLD.voided_at)
    IS DISTINCT FROM (NEW.daily_use, NEW.catalog_entry_id, NEW.voided_at))
  EXECUTE FUNCTION queue_item_change();
