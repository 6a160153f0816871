-- Up Migration

-- A punch is written under its employee's lock, at a restaurant that the request has looked up. The foreign keys only
-- repeated those checks, and made every punch lock its restaurant's row.
ALTER TABLE punches DROP CONSTRAINT punches_node_id_fkey, DROP CONSTRAINT punches_employee_id_fkey;

-- Both are voided and never deleted, so no punch can lose what it refers to.
REVOKE DELETE ON nodes, employees FROM pg_database_owner;
