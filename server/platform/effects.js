import sql, { empty } from "sql-template-tag";
import { splitIntoBatches } from "#core/common/collections.js";
import { getActorId } from "./callers.js";
import { buildInsert } from "./rows.js";

// A NOTIFY payload holds under 8,000 bytes, so long id lists are split over several events.
const IDS_PER_EVENT = 100;

/** Collects the audit entries and events of one transaction. `methods` become part of the context. */
export const createEffects = () => {
  const entries = [];
  const events = [];
  const commitCallbacks = [];
  const topics = new Set();

  const addEvent = (event, userIds) => {
    if (!userIds) events.push(event);
    else for (const batch of splitIntoBatches(userIds, IDS_PER_EVENT)) events.push({ ...event, userIds: batch });
  };

  const publishChange = (topic, { nodeId, userIds } = {}) => {
    topics.add(topic);
    addEvent({ type: "changed", topic, nodeId }, userIds);
  };

  const methods = {
    /** Makes apps refetch queries with `topic`: those of `userIds`, those above or below `nodeId`, or else all. */
    publishChange,
    /** Makes the sockets of `userIds` (default: everyone) authenticate again before their next frame. */
    publishAccessChange: (userIds) => {
      topics.add("session");
      addEvent({ type: "accessChanged" }, userIds);
    },
    /** Passes `{ type, ...ids }` to `eventHandlers[type]` of a module's socket.js, in every server process. */
    publishEvent: (event) => addEvent(event),
    /** Audits `{ kind, action, nodeId, recordId, label, reason, before, after }` and publishes `kind` as changed. */
    recordChange: (entry) => {
      entries.push(entry);
      publishChange(entry.kind, { nodeId: entry.nodeId });
    },
    /** Runs `callback` after the connection is released. The response waits for it. */
    runAfterCommit: (callback) => commitCallbacks.push(callback),
    listChangedTopics: () => [...topics],
  };

  const writeEffects = ({ db, caller, organization, now, idempotency }) => {
    if (entries.length === 0 && events.length === 0 && !idempotency) return;
    const actorId = getActorId(caller);
    const payloads = new Set(events.map((event) => JSON.stringify({ orgId: organization.id, ...event })));
    const entriesJson = JSON.stringify(
      entries.map((entry) => ({ actorId, actorKind: caller.kind, at: now, ...entry })),
    );
    db.executeDeferred(sql`
      WITH ${idempotency ? sql`stored_request AS (${buildInsert("idempotency_keys", idempotency)}),` : empty}
      audited AS (
        INSERT INTO audit_entries (node_id, actor_id, actor_kind, at, kind, action, record_id, label, reason, before,
          after)
        SELECT * FROM json_to_recordset(${entriesJson}) AS entry("nodeId" uuid, "actorId" uuid, "actorKind" text,
          at timestamptz, kind text, action text, "recordId" uuid, label text, reason text, before json, after json)
      )
      SELECT pg_notify('trivet_events', unnest(${[...payloads]}::text[]))`);
  };

  return { methods, commitCallbacks, writeEffects };
};
