-- Up Migration

CREATE TABLE punches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  employee_id uuid NOT NULL REFERENCES employees,
  type text NOT NULL CHECK (type IN ('in', 'out', 'breakStart', 'breakEnd')),
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  held boolean NOT NULL DEFAULT false,
  seq bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON punches (employee_id, at, seq);
CALL protect_table('punches');
