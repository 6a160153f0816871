import { getBusinessDate } from "#core/common/time.js";
import { calculateAssetFigures } from "#core/equipment/assetLife.js";
import { matchAssetRows } from "#core/equipment/assetMatching.js";
import { isUploadedManual } from "#core/equipment/schemas.js";
import { attachMedia } from "#server/modules/media/service.js";
import { createCollection } from "#server/platform/collection.js";
import { createId } from "#server/platform/ids.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { createEquipmentProblem } from "../problems.js";
import {
  countEquipmentAlerts,
  listAssetsDueBetween,
  lockImportTargets,
  queryAssetPage,
  refreshLastServiced,
  sumAssetHistory,
  upsertAssets,
} from "./queries.js";

const getToday = ({ now, tree }, nodeId) => getBusinessDate(now, tree.nodesById.get(nodeId));

const mapTodayByNodeId = (context, nodeId) =>
  Object.fromEntries(context.scope.listRestaurants(nodeId).map(({ id }) => [id, getToday(context, id)]));

const presentAsset = (context, { enteredLastServiced, ...row }) => ({
  ...row,
  ...calculateAssetFigures(row, getToday(context, row.nodeId)),
});

const collection = createCollection({ table: "assets", kind: "asset", presentRecord: presentAsset });

/** Throws 422 at `path` when `date` is after the restaurant's business date. */
export const requirePastDate = (context, nodeId, date, path) => {
  if (date && date > getToday(context, nodeId)) throw createFieldProblem(path, "in_future");
};

/** Locks and returns an asset row in scope. Throws 409 when it is voided or retired. */
export const lockActiveAsset = async (context, id) => {
  const row = await collection.lockRow(context, id);
  if (row.retiredOn) throw createEquipmentProblem("asset_retired", { current: presentAsset(context, row) });
  return row;
};

/** Returns the asset without its history totals. Throws 404 or 403 unless it is in scope. */
export const requireAsset = collection.readRecord;

const attachManual = (context, id, manualUrl) =>
  attachMedia(context, isUploadedManual(manualUrl) ? [manualUrl] : [], {
    kind: "asset",
    recordId: id,
  });

const listAssets = async (context, query) => {
  const page = await queryAssetPage(context.db, { ...query, todayByNodeId: mapTodayByNodeId(context, query.nodeId) });
  return { ...page, data: page.data.map((row) => presentAsset(context, row)) };
};

const readAsset = async (context, id) => ({
  ...(await requireAsset(context, id)),
  ...(await sumAssetHistory(context.db, id)),
  tagUrl: `${context.services.config.publicUrl}/app/tag?id=${id}`,
});

const createAsset = async (context, values) => {
  context.scope.requireRestaurant(values.nodeId);
  requirePastDate(context, values.nodeId, values.lastServiced, "lastServiced");
  const asset = await collection.createRecord(context, { ...values, enteredLastServiced: values.lastServiced });
  await attachManual(context, asset.id, values.manualUrl);
  return asset;
};

const updateAsset = async (context, id, values) => {
  const before = await collection.lockRow(context, id);
  const changes = { ...values };
  if (values.lastServiced !== undefined && values.lastServiced !== before.lastServiced) {
    requirePastDate(context, before.nodeId, values.lastServiced, "lastServiced");
    const { lastLoggedDate } = await sumAssetHistory(context.db, id);
    const isBeforeLog = lastLoggedDate && (values.lastServiced === null || values.lastServiced < lastLoggedDate);
    if (isBeforeLog) throw createFieldProblem("lastServiced", "before_logged_service");
    changes.enteredLastServiced = values.lastServiced;
  }
  const after = await updateRow(context.db, "assets", id, changes);
  await attachManual(context, id, values.manualUrl);
  return collection.recordChange(context, "update", { before, after });
};

const voidAsset = async (context, id, body) => {
  const row = await collection.lockRow(context, id);
  const { ticketCount } = await sumAssetHistory(context.db, id);
  if (ticketCount > 0) throw createEquipmentProblem("asset_has_tickets", { current: presentAsset(context, row) });
  return collection.voidRecord(context, id, body);
};

/** Takes the asset out of the maintenance plan. Its history stays. */
export const retireAsset = async (context, id, { reason }) => {
  const before = await lockActiveAsset(context, id);
  const values = { retiredOn: getToday(context, before.nodeId), retireReason: reason };
  const after = await updateRow(context.db, "assets", id, values);
  return collection.recordChange(context, "retire", { before, after, reason });
};

export const restoreAsset = async (context, id) => {
  const before = await collection.lockRow(context, id);
  if (!before.retiredOn) throw createEquipmentProblem("asset_not_retired", { current: presentAsset(context, before) });
  const after = await updateRow(context.db, "assets", id, { retiredOn: null, retireReason: null });
  return collection.recordChange(context, "restore", { before, after });
};

/** Lists only what a reporter needs to pick an asset, since crew may call it. */
export const listAssetNames = async (context, { nodeId, limit, after }) => {
  const todayByNodeId = mapTodayByNodeId(context, nodeId);
  const page = await queryAssetPage(context.db, { status: "active", todayByNodeId, limit, after });
  return { ...page, data: page.data.map(({ id, name, openTicketCount }) => ({ id, name, openTicketCount })) };
};

export const readEquipmentAlerts = (context, { nodeId }) =>
  countEquipmentAlerts(context.db, mapTodayByNodeId(context, nodeId));

/**
 * Lists `{ id, nodeId, name, nextService, date, overdue, link }` for the assets whose next service falls on `from`
 * through `to`. Empty without the "equipment.view" permission.
 */
export const listDueMaintenance = async (context, { nodeId, from, to }) => {
  const todayByNodeId = mapTodayByNodeId(context, nodeId);
  if (!context.hasPermission("equipment.view")) return [];
  return (await listAssetsDueBetween(context.db, { todayByNodeId, from, to })).map((row) => ({
    ...row,
    date: row.nextService,
    overdue: calculateAssetFigures(row, todayByNodeId[row.nodeId]).overdue,
    link: `/equipment/assets/${row.id}`,
  }));
};

/**
 * Creates or updates a restaurant's assets from `rows`, which have passed assetSchema. matchAssetRows pairs them with
 * existing assets, so a second run duplicates nothing. Returns `{ createdCount, updatedCount }`.
 */
export const importAssets = async (context, nodeId, rows) => {
  const { db } = context;
  const restaurant = context.scope.requireRestaurant(nodeId);
  rows.forEach((row, index) => requirePastDate(context, nodeId, row.lastServiced, `rows[${index}].lastServiced`));

  const matches = matchAssetRows(rows, await lockImportTargets(db, nodeId));
  // Ascending ids make rows with equal names match the same assets, in the same order, on a second run.
  const newIds = rows.map(() => createId()).sort();
  const ids = matches.map((asset, index) => asset?.id ?? newIds[index]);
  await upsertAssets(
    db,
    nodeId,
    rows.map((row, index) => ({ ...row, id: ids[index] })),
  );
  await refreshLastServiced(db, ids);

  const updatedCount = matches.filter(Boolean).length;
  const counts = { createdCount: rows.length - updatedCount, updatedCount };
  context.recordChange({ kind: "asset", action: "import", nodeId, label: restaurant.name, after: counts });
  return counts;
};

export const assetService = {
  listRecords: listAssets,
  readRecord: readAsset,
  createRecord: createAsset,
  updateRecord: updateAsset,
  voidRecord: voidAsset,
};
