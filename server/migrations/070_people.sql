-- Up Migration

CREATE TABLE employees (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid NOT NULL REFERENCES nodes,
  other_node_ids uuid[] NOT NULL DEFAULT '{}',
  user_id uuid UNIQUE REFERENCES users,
  name text NOT NULL,
  position text NOT NULL DEFAULT '',
  other_positions text[] NOT NULL DEFAULT '{}',
  hire_date date NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'terminated')),
  -- [{ weekday, start, end }]. Empty means always available.
  availability jsonb NOT NULL DEFAULT '[]',
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON employees (node_id);
CALL protect_table('employees');
