import sql, { empty } from "sql-template-tag";
import { splitIntoBatches } from "#core/common/collections.js";
import { getActorId } from "./callers.js";
import { buildNotify } from "./changePublisher.js";
import { buildInsert } from "./rows.js";

// A NOTIFY payload holds under 8,000 bytes, so long id lists are split over several events.
const IDS_PER_EVENT = 100;

const addressEvent = (event, userIds) =>
  userIds ? splitIntoBatches(userIds, IDS_PER_EVENT).map((batch) => ({ ...event, userIds: batch })) : [event];

const serializeEvents = (events, organization) =>
  events.map((event) => JSON.stringify({ orgId: organization.id, ...event }));

const buildAuditInsert = (entries) => sql`
  INSERT INTO audit_entries (node_id, actor_id, actor_kind, at, kind, action, record_id, label, reason, before, after)
  SELECT * FROM json_to_recordset(${JSON.stringify(entries)}) AS entry("nodeId" uuid, "actorId" uuid, "actorKind" text,
    at timestamptz, kind text, action text, "recordId" uuid, label text, reason text, before json, after json)`;

/** Collects the audit entries and events of one transaction. `methods` become part of the context. */
export const createEffects = () => {
  const entries = [];
  // Changes only prompt a refetch, so they follow the commit. Other events are part of it.
  const changes = [];
  const events = [];
  const commitCallbacks = [];
  const topics = new Set();

  const publishChange = (topic, { nodeId, userIds } = {}) => {
    topics.add(topic);
    changes.push(...addressEvent({ type: "changed", topic, nodeId }, userIds));
  };

  const methods = {
    /** Makes apps refetch queries with `topic`: those of `userIds`, those above or below `nodeId`, or else all. */
    publishChange,
    /** Makes the sockets of `userIds` (default: everyone) authenticate again before their next frame. */
    publishAccessChange: (userIds) => {
      topics.add("session");
      events.push(...addressEvent({ type: "accessChanged" }, userIds));
    },
    /** Passes `{ type, ...ids }` to `eventHandlers[type]` of a module's socket.js, in every server process. */
    publishEvent: (event) => void events.push(event),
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
    if (events.length > 0) db.executeDeferred(buildNotify(serializeEvents(events, organization)));
    if (entries.length === 0 && !idempotency) return;
    const actorId = getActorId(caller);
    db.executeDeferred(sql`
      ${idempotency ? sql`WITH stored_request AS (${buildInsert("idempotency_keys", idempotency)})` : empty}
      ${buildAuditInsert(entries.map((entry) => ({ actorId, actorKind: caller.kind, at: now, ...entry })))}`);
  };

  const runCommitEffects = async ({ services, organization }) => {
    services.changePublisher.publishChanges(serializeEvents(changes, organization));
    for (const callback of commitCallbacks) await callback();
  };

  return { methods, writeEffects, runCommitEffects };
};
