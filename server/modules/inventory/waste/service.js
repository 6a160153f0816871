import { roundAmount, roundQuantity } from "#core/common/decimal.js";
import { exceedsOnHand } from "#core/inventory/quantities.js";
import { createId } from "#server/platform/ids.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { buildInsert, updateRow } from "#server/platform/rows.js";
import { lockActiveItems, lockItems, postStock, resolveDeviceTime } from "../ledger/service.js";
import { findWasteEntry, listFrequentItems, queryWastePage } from "./queries.js";

const FREQUENT_ITEM_COUNT = 8;

const presentEntry = ({ orgId, createdBy, ...entry }) => ({ by: createdBy, ...entry });

const recordChange = (context, action, { before, after, reason }) => {
  const subject = { kind: "wasteEntry", nodeId: after.nodeId, recordId: after.id, label: after.name };
  context.recordChange({ ...subject, action, reason, before, after });
  return after;
};

const readWasteEntry = async (context, id) => {
  const entry = requireFound(await findWasteEntry(context.db, id));
  context.scope.requireNode(entry.nodeId);
  return presentEntry(entry);
};

/** Deducts the waste from stock. More than is on hand is accepted, and flags the item for a recount. */
const createWasteEntry = async (context, { id = createId(), ...values }) => {
  const { nodeId, itemId, qty, reason, note = null } = values;
  context.scope.requireRestaurant(nodeId);
  const { at, isAhead } = resolveDeviceTime(context, values.at);
  const itemsById = await lockActiveItems(context, nodeId, [values]);
  const item = itemsById.get(itemId);
  const [posted] = await postStock(context, itemsById, [
    { action: "post", kind: "waste", itemId, sourceId: id, qty, at },
  ]);
  const row = {
    id,
    nodeId,
    itemId,
    qty: roundQuantity(qty),
    reason,
    note,
    at,
    date: posted.date,
    cost: roundAmount(posted.value.neg()),
    clockFlagged: isAhead,
    exceedsOnHand: exceedsOnHand(qty, item),
    createdBy: context.caller.userId,
    voidedAt: null,
    voidReason: null,
  };
  context.db.executeDeferred(buildInsert("waste_entries", row));
  const after = presentEntry({ name: item.name, unit: item.unit, byName: context.caller.displayName, ...row });
  return recordChange(context, "create", { after });
};

const voidWasteEntry = async (context, id, { reason }) => {
  // The item's lock also guards its waste entries, so the entry is read again once that lock is held.
  const itemsById = await lockItems(context, [await readWasteEntry(context, id)]);
  const before = await readWasteEntry(context, id);
  if (before.voidedAt) throw createProblem("already_voided", { current: before });
  const { itemId, at } = before;
  await postStock(context, itemsById, [{ action: "void", kind: "waste", itemId, sourceId: id, at }]);
  const values = { voidedAt: context.now, voidReason: reason };
  await updateRow(context.db, "waste_entries", id, values);
  return recordChange(context, "void", { before, after: { ...before, ...values }, reason });
};

export const listFrequentlyWastedItems = async ({ db, scope }, { nodeId }) => ({
  data: await listFrequentItems(db, scope.requireNode(nodeId).id, FREQUENT_ITEM_COUNT),
});

export const wasteService = {
  listRecords: async ({ db, scope }, query) => {
    const page = await queryWastePage(db, scope.listNodeIds(query.nodeId), query);
    return { ...page, data: page.data.map(presentEntry) };
  },
  readRecord: readWasteEntry,
  createRecord: createWasteEntry,
  voidRecord: voidWasteEntry,
};
