-- Up Migration

CREATE TABLE recipes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  -- A recipe applies at this node and beneath it.
  node_id uuid NOT NULL REFERENCES nodes,
  kind text NOT NULL CHECK (kind IN ('menuItem', 'prep')),
  name text NOT NULL,
  -- Matches items_sold.name_key.
  name_key text NOT NULL,
  -- Other names under which a till reports the menu item.
  aliases text[] NOT NULL DEFAULT '{}',
  price numeric(14, 2),
  yield_qty numeric(14, 4) NOT NULL DEFAULT 1 CHECK (yield_qty > 0),
  yield_unit text NOT NULL DEFAULT 'each',
  -- [{ catalogEntryId | recipeId, qty, unit, unitsPer?, perUnit? }]
  lines jsonb NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE UNIQUE INDEX ON recipes (node_id, kind, name_key) WHERE voided_at IS NULL;
CALL protect_table('recipes');
