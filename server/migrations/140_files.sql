-- Up Migration

CREATE TABLE shared_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  -- A path such as 'Training/Grill'. The top level is ''.
  folder text NOT NULL DEFAULT '',
  kind text NOT NULL CHECK (kind IN ('file', 'link')),
  name text NOT NULL,
  -- `name` in lower case without diacritics, for sorting and search.
  name_key text NOT NULL,
  url text NOT NULL,
  -- No foreign key: an item that was queued offline can arrive before its upload.
  media_id uuid,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON shared_items (node_id, folder, name_key, id) INCLUDE (org_id) WHERE voided_at IS NULL;
CALL protect_table('shared_items');

-- Keeps a folder that holds no item. Any other folder exists through the paths of its items.
CREATE TABLE shared_folders (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  folder text NOT NULL,
  PRIMARY KEY (node_id, folder)
);
CALL protect_table('shared_folders');
