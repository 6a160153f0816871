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

-- lz4 is several times faster than the default on large JSON, but is an optional part of a PostgreSQL build.
CREATE PROCEDURE use_fast_compression(target regclass, column_name text) LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT 'lz4' = ANY(enumvals) FROM pg_settings WHERE name = 'default_toast_compression') THEN
    EXECUTE format('ALTER TABLE %s ALTER %I SET COMPRESSION lz4', target, column_name);
  END IF;
END $$;

CREATE TABLE idempotency_keys (
  org_id uuid NOT NULL DEFAULT current_org_id(),
  caller_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  -- JSON. As text it is not parsed on the way in.
  response text NOT NULL,
  PRIMARY KEY (caller_id, key)
);
CALL protect_table('idempotency_keys');
CALL use_fast_compression('idempotency_keys', 'response');

-- Waits for any transaction that holds the caller's key, and returns the request stored under it, if any.
-- The function is volatile, so its query sees a row whose commit it had to wait for.
CREATE FUNCTION lock_idempotency_key(caller json, request_key text) RETURNS json LANGUAGE plpgsql STRICT AS $$
DECLARE
  key_caller_id uuid := coalesce(caller ->> 'userId', caller ->> 'credentialId');
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended(key_caller_id || request_key, 0));
  RETURN (
    SELECT json_build_object('requestHash', request_hash, 'response', response::json)
    FROM idempotency_keys WHERE caller_id = key_caller_id AND key = request_key);
END $$;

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
CREATE FUNCTION flush_effects(
  entries json, events text[], key_caller_id uuid, request_key text, key_request_hash text, key_response text
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_entries (node_id, actor_id, actor_kind, at, kind, action, record_id, label, reason, before, after)
  SELECT * FROM json_to_recordset(entries) AS entry(
    "nodeId" uuid, "actorId" uuid, "actorKind" text, at timestamptz, kind text, action text, "recordId" uuid,
    label text, reason text, before json, after json);
  IF request_key IS NOT NULL THEN
    INSERT INTO idempotency_keys (caller_id, key, request_hash, response)
    VALUES (key_caller_id, request_key, key_request_hash, key_response);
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
