import { MAX_FOLDER_LENGTH } from "#core/files/folders.js";
import { createFieldProblem, requireFound } from "#server/platform/problems.js";
import { createFilesProblem } from "../problems.js";
import { deleteSubtree, insertFolder, measureSubtree, moveSubtree, queryFolderPage } from "./queries.js";

const recordFolderChange = (context, action, { before, after }) => {
  const { nodeId, folder } = after ?? before;
  context.recordChange({ kind: "sharedFolder", action, nodeId, label: folder, before, after });
  return after;
};

export const listFolders = ({ db, scope }, { nodeId, ...query }) => {
  const nodeIds = scope.listInheritedNodeIds(nodeId);
  return queryFolderPage(db, { ...query, nodeIds, inheritedNodeIds: nodeIds.filter((id) => !scope.hasNode(id)) });
};

export const createFolder = async (context, values) => {
  context.scope.requireNode(values.nodeId);
  await insertFolder(context.db, values);
  return recordFolderChange(context, "create", { after: values });
};

/** Renames or moves a folder at `nodeId` and beneath it. Items that were placed above `nodeId` stay where they are. */
export const moveFolder = async (context, { nodeId, folder, destination }) => {
  const nodeIds = context.scope.listNodeIds(nodeId);
  const { maxLength } = requireFound(await measureSubtree(context.db, { nodeIds, folder }));
  const maxDestinationLength = MAX_FOLDER_LENGTH - (maxLength - Array.from(folder).length);
  if (destination.length > maxDestinationLength) {
    throw createFieldProblem("destination", "too_long", { max: maxDestinationLength });
  }
  await moveSubtree(context.db, { nodeIds, folder, destination });
  return recordFolderChange(context, "move", { before: { nodeId, folder }, after: { nodeId, folder: destination } });
};

export const removeEmptyFolder = async (context, { nodeId, folder }) => {
  const nodeIds = context.scope.listNodeIds(nodeId);
  const { itemCount } = requireFound(await measureSubtree(context.db, { nodeIds, folder }));
  if (itemCount > 0) throw createFilesProblem("folder_not_empty", { count: itemCount });
  await deleteSubtree(context.db, { nodeIds, folder });
  recordFolderChange(context, "remove", { before: { nodeId, folder } });
};
