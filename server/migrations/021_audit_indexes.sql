-- Up Migration

-- One index for each filter of the audit trail, all in its (at, id) order.
CREATE INDEX ON audit_entries (org_id, at, id);
CREATE INDEX ON audit_entries (node_id, at, id);
CREATE INDEX ON audit_entries (actor_id, at, id);
CREATE INDEX ON audit_entries (org_id, kind, at, id);
