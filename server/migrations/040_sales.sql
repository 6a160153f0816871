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
CALL protect_table('sales_days');
