import pg from "pg";

// A NOTIFY payload holds under 8,000 bytes, so long id lists are split over several events.
const IDS_PER_EVENT = 100;

const splitIds = (ids) =>
  Array.from({ length: Math.ceil(ids.length / IDS_PER_EVENT) }, (_, index) =>
    ids.slice(index * IDS_PER_EVENT, (index + 1) * IDS_PER_EVENT),
  );

// A multi-statement query takes no parameters. Base64 needs no escaping and is linear in the size of `text`.
const encodeText = (text) => `convert_from(decode('${Buffer.from(text).toString("base64")}', 'base64'), 'UTF8')`;

const encodeJson = (value) => `${encodeText(JSON.stringify(value))}::json`;

/** Collects the audit entries and events of one transaction. `methods` become part of the context. */
export const createEffects = () => {
  const entries = [];
  const events = [];
  const commitCallbacks = [];
  const topics = new Set();

  const addEvent = (event, userIds) =>
    events.push(...(userIds ? splitIds(userIds).map((chunk) => ({ ...event, userIds: chunk })) : [event]));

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

  const buildCommitStatement = ({ caller, organization, now, idempotency }) => {
    if (entries.length === 0 && events.length === 0 && !idempotency) return "COMMIT";
    const actor = { actorId: caller.userId ?? caller.credentialId, actorKind: caller.kind, at: now };
    const payloads = new Set(events.map((event) => JSON.stringify({ ...event, orgId: organization.id })));
    const keyArguments = idempotency
      ? [pg.escapeLiteral(idempotency.callerId), encodeText(idempotency.key), encodeJson(idempotency.response)]
      : ["NULL", "NULL", "NULL"];
    const entriesArgument = encodeJson(entries.map((entry) => ({ ...actor, ...entry })));
    const eventsArgument = `ARRAY[${[...payloads].map(encodeText).join()}]::text[]`;
    return `SELECT flush_effects(${entriesArgument}, ${eventsArgument}, ${keyArguments.join()}); COMMIT`;
  };

  return { methods, commitCallbacks, buildCommitStatement };
};
