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
  email text NOT NULL DEFAULT '',
  phone text NOT NULL DEFAULT '',
  emergency_contact text NOT NULL DEFAULT '',
  termination_date date,
  termination_reason text,
  voided_at timestamptz,
  void_reason text
);
CREATE INDEX ON employees (node_id);
CREATE INDEX ON employees (org_id) WHERE other_node_ids <> '{}';
CALL protect_table('employees');

-- Rates and PINs have tables of their own, so that no `SELECT * FROM employees` can expose them.
CREATE TABLE pay_rates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL DEFAULT current_org_id(),
  employee_id uuid NOT NULL REFERENCES employees,
  -- NULL applies at every restaurant that has no rate of its own.
  node_id uuid REFERENCES nodes,
  effective_date date NOT NULL,
  rate numeric(6, 2) NOT NULL
);
CREATE UNIQUE INDEX ON pay_rates (employee_id, effective_date, coalesce(node_id, employee_id));
CALL protect_table('pay_rates');

CREATE TABLE employee_pins (
  employee_id uuid PRIMARY KEY REFERENCES employees,
  org_id uuid NOT NULL DEFAULT current_org_id(),
  pin_hash text NOT NULL
);
CALL protect_table('employee_pins');
