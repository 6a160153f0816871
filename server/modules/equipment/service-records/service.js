import { createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, insertRow, updateRow } from "#server/platform/rows.js";
import { refreshLastServiced } from "../assets/queries.js";
import { lockActiveAsset, requireAsset, requirePastDate } from "../assets/service.js";
import { findServiceRecord, queryServiceRecordPage } from "./queries.js";

const listServiceRecords = async (context, query) => {
  if (query.assetId) await requireAsset(context, query.assetId);
  return queryServiceRecordPage(context.db, { ...query, nodeIds: context.scope.listNodeIds(query.nodeId) });
};

const readServiceRecord = async ({ db, scope }, id) => {
  const record = requireFound(await findServiceRecord(db, id));
  scope.requireNode(record.nodeId);
  return record;
};

/** Moves `lastServiced` of the locked `asset`, and audits `change` as a change of that asset. */
const applyToAsset = async (context, asset, change) => {
  await refreshLastServiced(context.db, [asset.id]);
  context.recordChange({ kind: "asset", nodeId: asset.nodeId, recordId: asset.id, label: asset.name, ...change });
};

const logService = async (context, values) => {
  const { db, caller } = context;
  const asset = await lockActiveAsset(context, values.assetId);
  requirePastDate(context, asset.nodeId, values.date, "date");
  const after = await insertRow(db, "service_records", { ...values, nodeId: asset.nodeId, loggedBy: caller.userId });
  await applyToAsset(context, asset, { action: "service", after });
  return { ...after, loggedByName: caller.displayName };
};

const voidService = async (context, id, { reason }) => {
  const { db, now } = context;
  const { assetId } = await readServiceRecord(context, id);
  // The asset's lock covers its service records, so the record is read again under it.
  const asset = await findRow(db, "assets", assetId, { lock: true });
  const before = await findServiceRecord(db, id);
  if (before.voidedAt) throw createProblem("already_voided", { current: before });
  const after = { ...before, ...(await updateRow(db, "service_records", id, { voidedAt: now, voidReason: reason })) };
  await applyToAsset(context, asset, { action: "voidService", reason, before, after });
  return after;
};

export const serviceRecordService = {
  listRecords: listServiceRecords,
  readRecord: readServiceRecord,
  createRecord: logService,
  voidRecord: voidService,
};
