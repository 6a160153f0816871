-- Up Migration

-- A preview and its records live here between the upload and the commit, so any server process can commit them.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  kind text NOT NULL,
  preview json,
  -- [{ signature, mapping }]: the user's corrections, which are remembered on commit.
  corrections json NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  committed_at timestamptz,
  result json
);
CREATE INDEX ON imports (org_id, created_at);
CALL protect_table('imports');

CREATE TABLE import_batches (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  index integer NOT NULL,
  node_id uuid NOT NULL,
  records json NOT NULL,
  PRIMARY KEY (import_id, index)
);
CALL protect_table('import_batches');

CREATE TABLE import_mappings (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  kind text NOT NULL,
  -- The file's normalized headers.
  signature text NOT NULL,
  mapping json NOT NULL,
  used_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON import_mappings (node_id, kind, md5(signature));
CALL protect_table('import_mappings');

-- The share of a user's latest upload that has been read. The app polls it, through any server process.
CREATE TABLE import_progress (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  user_id uuid PRIMARY KEY,
  progress real NOT NULL
);
CALL protect_table('import_progress');
