-- Up Migration

CREATE FUNCTION current_org_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('trivet.org_id', true), '')::uuid;

-- Requests run as pg_database_owner, which owns no table, so the policy binds superuser and owner logins alike.
CREATE PROCEDURE protect_table(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target);
  EXECUTE format('CREATE POLICY same_organization ON %s USING (org_id = (SELECT current_org_id()))', target);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO pg_database_owner', target);
END $$;

CREATE TABLE idempotency_keys (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  caller_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  response json,
  PRIMARY KEY (caller_id, key)
);
CALL protect_table('idempotency_keys');

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL DEFAULT current_org_id(),
  node_id uuid,
  actor_id uuid,
  actor_kind text NOT NULL,
  at timestamptz NOT NULL,
  kind text NOT NULL,
  action text NOT NULL,
  record_id uuid,
  label text,
  reason text,
  before json,
  after json,
  PRIMARY KEY (org_id, id)
);
CALL protect_table('audit_entries');
REVOKE UPDATE, DELETE ON audit_entries FROM pg_database_owner;

-- Counted before an organization is known, so this table has no org_id.
CREATE TABLE attempt_counters (
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
GRANT SELECT, INSERT, UPDATE, DELETE ON attempt_counters TO pg_database_owner;

-- Writes a transaction's audit entries, idempotent response and events in the same round trip as its COMMIT.
CREATE FUNCTION flush_effects(entries json, events text[], key_caller_id uuid, request_key text, key_response json)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_entries (node_id, actor_id, actor_kind, at, kind, action, record_id, label, reason, before, after)
  SELECT * FROM json_to_recordset(entries) AS entry(
    "nodeId" uuid, "actorId" uuid, "actorKind" text, at timestamptz, kind text, action text, "recordId" uuid,
    label text, reason text, before json, after json);
  IF request_key IS NOT NULL THEN
    UPDATE idempotency_keys SET response = key_response WHERE caller_id = key_caller_id AND key = request_key;
  END IF;
  PERFORM pg_notify('trivet_events', event) FROM unnest(events) AS event;
END $$;

CREATE FUNCTION enqueue_job(task text, payload json) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public AS $$
BEGIN
  PERFORM graphile_worker.add_job(task, payload);
END $$;
REVOKE EXECUTE ON FUNCTION enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_job TO pg_database_owner;
