-- Up Migration

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  uploaded_by uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  content_type text NOT NULL,
  size integer NOT NULL,
  sha256 text NOT NULL,
  thumbnail bytea,
  created_at timestamptz NOT NULL
);
CALL protect_table('media');

CREATE TABLE media_chunks (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  index integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (media_id, index)
);
-- Photos and PDFs are already compressed.
ALTER TABLE media_chunks ALTER bytes SET STORAGE EXTERNAL;
CALL protect_table('media_chunks');

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  user_id uuid NOT NULL REFERENCES users,
  node_id uuid,
  kind text NOT NULL,
  params jsonb NOT NULL,
  link text NOT NULL,
  record_id uuid,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notices (user_id, created_at, id);
CREATE INDEX ON notices (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notices (record_id) WHERE read_at IS NULL;
CALL protect_table('notices');

-- No foreign key to media: a record that was saved offline can arrive before its upload.
CREATE TABLE media_holders (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  media_id uuid NOT NULL,
  attached_by uuid NOT NULL,
  kind text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (media_id, attached_by, kind, record_id)
);
CALL protect_table('media_holders');
