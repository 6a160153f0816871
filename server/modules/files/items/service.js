import { normalizeSearchText } from "#core/common/collections.js";
import { getMediaId } from "#core/media/schemas.js";
import { attachMedia } from "#server/modules/media/service.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem, requireFound } from "#server/platform/problems.js";
import { findItem, queryItemPage } from "./queries.js";

const collection = createCollection({ table: "shared_items", kind: "sharedItem" });

const presentItem = (context, { nameKey, mediaId, ...item }) => ({
  ...item,
  size: item.size ?? 0,
  isUploading: item.kind === "file" && item.size === null,
  nodeName: context.tree.nodesById.get(item.nodeId).name,
  isInherited: !context.scope.hasNode(item.nodeId),
});

const listItems = async (context, { nodeId, search = "", ...query }) => {
  const nodeIds = context.scope.listInheritedNodeIds(nodeId);
  const searchWords = normalizeSearchText(search).split(/\s+/).filter(Boolean);
  const page = await queryItemPage(context.db, { ...query, nodeIds, searchWords });
  return { ...page, data: page.data.map((item) => presentItem(context, item)) };
};

const readItem = async (context, id) => {
  const item = requireFound(await findItem(context.db, id));
  context.scope.requireInheritedNode(item.nodeId);
  return presentItem(context, item);
};

const createItem = async (context, values) => {
  const isFile = values.kind === "file";
  const { id } = await collection.createRecord(context, {
    ...values,
    nameKey: normalizeSearchText(values.name),
    mediaId: isFile ? getMediaId(values.url) : null,
    createdBy: context.caller.userId,
    createdAt: context.now,
  });
  if (isFile) await attachMedia(context, [values.url], { kind: "sharedItem", recordId: id });
  return readItem(context, id);
};

const updateItem = async (context, id, values) => {
  const nameKey = values.name && normalizeSearchText(values.name);
  const { kind } = await collection.lockRow(context, id);
  if (values.url && kind === "file") throw createFieldProblem("url", "invalid");
  await collection.updateRecord(context, id, { ...values, nameKey });
  return readItem(context, id);
};

const voidItem = async (context, id, values) => {
  await collection.voidRecord(context, id, values);
  return readItem(context, id);
};

export const sharedItemService = {
  listRecords: listItems,
  readRecord: readItem,
  createRecord: createItem,
  updateRecord: updateItem,
  voidRecord: voidItem,
};
