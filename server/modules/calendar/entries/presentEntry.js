/** Converts a calendar_entries row to its API record, which is also the entry that core/calendar takes. */
export const presentEntry = (context, { startAt, endAt, lastDate, ...entry }) => ({
  ...entry,
  start: startAt,
  end: endAt,
  nodeName: context.tree.nodesById.get(entry.nodeId).name,
  isInherited: !context.scope.hasNode(entry.nodeId),
});
