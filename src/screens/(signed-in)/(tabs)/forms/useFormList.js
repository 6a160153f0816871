import { indexBy } from "#core/common/collections.js";
import { DAY_MS } from "#core/common/time.js";
import { getAssignmentStatus } from "#core/forms/assignments.js";
import { useNow } from "#src/hooks/useNow.js";
import { useQueuedEntries } from "#src/store/outbox/hooks.js";
import { useSession } from "#src/store/session.js";
import { useAssignments, useWorklist } from "./api.js";
import { buildQueuedResult, useDraftForms } from "./localForms.js";

const excludeRecords = (records, excluded) => {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return records.filter(({ id }) => !excludedIds.has(id));
};

/**
 * Orders started forms first, then the rest by due time. Those over a day late come last, so that they do not bury
 * today's. `assignments` must be sorted newest first.
 */
const buildTodoList = (assignments, draftForms, now) => {
  const draftIds = new Set(draftForms.map(({ id }) => id));
  const todos = [...excludeRecords(draftForms, assignments), ...assignments].map((form) => ({
    ...form,
    status: getAssignmentStatus(form, now),
    hasDraft: draftIds.has(form.id),
  }));
  const unstarted = todos.filter((todo) => !todo.hasDraft);
  const isStale = ({ due }) => now - Date.parse(due) > DAY_MS;
  return [
    ...todos.filter((todo) => todo.hasDraft),
    ...unstarted.filter((todo) => !isStale(todo)).reverse(),
    ...unstarted.filter(isStale),
  ];
};

/** The forms with `status` at or beneath `node`, with this device's drafts and queued submissions laid over them. */
export const useFormList = (node, status) => {
  const { user, scope } = useSession();
  const now = useNow();
  const isOpenList = ["open", "overdue"].includes(status);
  const usesWorklist = status === "open" && node.type === "restaurant";
  const worklist = useWorklist(node.id, { skip: !usesWorklist });
  const pages = useAssignments({ nodeId: node.id, status }, { skip: usesWorklist });
  const query = usesWorklist ? { ...worklist, data: worklist.data?.data } : pages;

  const nodesById = indexBy(scope.nodes);
  const isAtNode = ({ nodeId }) => nodesById.get(nodeId)?.path.includes(node.id);
  const draftForms = useDraftForms().filter(isAtNode);
  const queuedResults = useQueuedEntries(["formSubmission"], query)
    // Before the first response, a sent entry could be days old.
    .filter((entry) => entry.status === "waiting" || query.data !== undefined)
    .map((entry) => buildQueuedResult(entry, user))
    .filter(isAtNode)
    .reverse();
  const serverRecords = query.data ?? [];

  const records = isOpenList
    ? excludeRecords(buildTodoList(serverRecords, draftForms, now), queuedResults)
    : [...excludeRecords(queuedResults, serverRecords), ...serverRecords];
  const hasStatus = (record) =>
    status === "needsAction" ? record.needsAction : status === "open" || record.status === status;
  const addNodeDetails = (record) => {
    const { name, timezone } = nodesById.get(record.nodeId) ?? {};
    return { ...record, timezone, nodeName: node.type === "restaurant" ? undefined : name };
  };
  return {
    query,
    isOpenList,
    records: records.filter(hasStatus).map(addNodeDetails),
    isTruncated: usesWorklist && worklist.data?.truncated,
  };
};
