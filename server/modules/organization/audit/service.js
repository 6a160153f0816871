import { addDays, getBusinessDayStart } from "#core/common/time.js";
import { removePay } from "#core/organization/auditPayload.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { getRootNode } from "../access/service.js";
import { findEntry, listRecordNames, queryActorPage, queryEntryPage } from "./queries.js";

const ENTRY_NUMBER_PATTERN = /^\d{1,18}$/;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** `from` and `to` are business dates at the node `nodeId`. */
export const listAuditEntries = ({ db, scope }, { nodeId, from, to, ...query }) => {
  const node = scope.requireNode(nodeId);
  return queryEntryPage(db, {
    ...query,
    nodeIds: node.parentId ? scope.listNodeIds(node.id) : undefined,
    startAt: from && getBusinessDayStart(from, node),
    endAt: to && getBusinessDayStart(addDays(to, 1), node),
  });
};

/** Maps the ids in `payload` to names. Nodes beside the caller's scope stay unnamed. */
const resolveNames = async ({ db, scope, tree }, payload) => {
  const ids = [...new Set(JSON.stringify(payload).match(UUID_PATTERN))];
  const nodes = scope
    .listInheritedNodeIds()
    .filter((id) => ids.includes(id))
    .map((id) => tree.nodesById.get(id));
  const records = [...nodes, ...(await listRecordNames(db, ids))];
  return Object.fromEntries(records.map(({ id, name }) => [id, name]));
};

/** Returns the entry with its `before` and `after` payloads, and the `names` of the ids in them. */
export const readAuditEntry = async (context, entryNumber) => {
  if (!ENTRY_NUMBER_PATTERN.test(entryNumber)) throw createProblem("not_found");
  const entry = requireFound(await findEntry(context.db, entryNumber));
  context.scope.requireNode(entry.nodeId ?? getRootNode(context).id);
  const visibleEntry = context.hasPermission("people.pay")
    ? entry
    : { ...entry, before: removePay(entry.before), after: removePay(entry.after) };
  return { ...visibleEntry, names: await resolveNames(context, [visibleEntry.before, visibleEntry.after]) };
};

/** Lists the users who can act at the node: those assigned to it, beneath it or above it. */
export const listAuditActors = ({ db, scope }, query) =>
  queryActorPage(db, scope.listInheritedNodeIds(query.nodeId), query);
