import { roundAmount, roundQuantity } from "#core/common/decimal.js";
import { isCounted, mergeCountLines, sumAmounts } from "#core/inventory/lines.js";
import { createFieldProblem, createProblem } from "#server/platform/problems.js";
import { createDocumentStore, requireStatus } from "../documents.js";
import { loadActiveItems } from "../items/service.js";
import { lockAndPostStock, lockItems, postStock, resolveDeviceTime } from "../ledger/service.js";
import { createInventoryProblem } from "../problems.js";
import { findCount, insertDraft, queryCountPage, writeCount } from "./queries.js";

const counts = createDocumentStore({ table: "counts", kind: "count", findDocument: findCount });

const lockDraft = async (context, id) => requireStatus(await counts.lockDocument(context, id), "draft");

const startDraft = (context, { id, nodeId, isCorrection }) => {
  context.scope.requireRestaurant(nodeId);
  return insertDraft(context.db, {
    id,
    nodeId,
    isCorrection,
    createdBy: context.caller.userId,
    createdAt: context.now,
  });
};

const normalizeLine = (context, { itemId, counted, at: deviceTime }) => {
  const { at, isAhead } = resolveDeviceTime(context, deviceTime);
  return { itemId, counted: counted && roundQuantity(counted), at: at.toISOString(), isAhead };
};

/** Returns `draft` with `inputLines` merged in. Until the count is submitted, `expected` is the on-hand at saving. */
const mergeLines = async (context, draft, inputLines) => {
  const [itemsById, normalizedLines] = await Promise.all([
    loadActiveItems(context, draft.nodeId, inputLines),
    inputLines.map((line) => normalizeLine(context, line)),
  ]);
  const newLines = normalizedLines.map(({ itemId, counted, at }) => {
    const { name, unit, onHand } = itemsById.get(itemId);
    return { itemId, name, unit, counted, expected: onHand, at };
  });
  const clockFlagged = draft.clockFlagged || normalizedLines.some((line) => line.isAhead);
  const lines = mergeCountLines(draft.lines, newLines);
  return { ...draft, lines, lineCount: lines.filter(isCounted).length, clockFlagged };
};

const saveDraft = async (context, action, before, lines) => {
  const after = await mergeLines(context, before, lines);
  writeCount(context.db, after);
  return counts.recordChange(context, action, { before: action === "create" ? undefined : before, after });
};

const buildCommand = (action, count, { itemId, counted, at }) => ({
  action,
  kind: "count",
  itemId,
  sourceId: count.id,
  level: counted,
  at: new Date(at),
});

const lockLineFigures = ({ itemId, name, unit, counted, at }, { qty, value, unitCost, account }) => {
  const isOpeningStock = account === "opening";
  return {
    itemId,
    name,
    unit,
    counted,
    at,
    expected: roundQuantity(qty.neg().plus(counted)),
    variance: roundQuantity(qty),
    unitCost,
    value: roundAmount(isOpeningStock ? 0 : value),
    isOpeningStock,
  };
};

/** Posts the counted lines and locks the count. Blank lines, and those of items voided since, are left out. */
const submitDraft = async (context, before, inputLines) => {
  context.scope.requireRestaurant(before.nodeId);
  const draft = await mergeLines(context, before, inputLines);
  const itemsById = await lockItems(context, draft.lines);
  const countedLines = draft.lines
    .filter((line) => isCounted(line) && !itemsById.get(line.itemId).voidedAt)
    .map((line) => (line.original ? { ...line, at: line.original.at } : line));
  if (countedLines.length === 0) throw createInventoryProblem("count_empty");
  const entries = await postStock(
    context,
    itemsById,
    countedLines.map((line) => buildCommand("post", draft, line)),
  );
  const lines = countedLines.map((line, index) => lockLineFigures(line, entries[index]));
  const { userId, displayName } = context.caller;
  const submission = {
    status: "submitted",
    submittedBy: userId,
    submittedByName: displayName,
    submittedAt: context.now,
  };
  const after = { ...draft, ...submission, lines, lineCount: lines.length, total: sumAmounts(lines) };
  writeCount(context.db, after);
  return counts.recordChange(context, "submit", { before, after });
};

const createCount = async (context, values) => {
  const draft = await startDraft(context, values);
  if (!draft) throw createProblem("already_exists", { current: await counts.readDocument(context, values.id) });
  return saveDraft(context, "create", draft, values.lines);
};

export const submitCount = async (context, id, { lines }) => submitDraft(context, await lockDraft(context, id), lines);

/** Creates draft `id` if it is missing, merges `lines` into it, and submits it when `submit` is true. */
export const syncCount = async (context, { id, nodeId, lines, submit }) => {
  const newDraft = await startDraft(context, { id, nodeId });
  const draft = newDraft ?? (await lockDraft(context, id));
  if (draft.nodeId !== nodeId) throw createFieldProblem("nodeId", "other_restaurant");
  return submit ? submitDraft(context, draft, lines) : saveDraft(context, newDraft ? "create" : "update", draft, lines);
};

/** Each copied line is posted at its `original` time, also when its quantity is corrected days later. */
const copyLinesToDraft = async (context, count) => {
  const lines = count.lines.map(({ itemId, name, unit, counted, expected, at, original = { at, expected } }) => ({
    itemId,
    name,
    unit,
    counted,
    expected,
    at,
    original,
  }));
  const draft = await startDraft(context, { nodeId: count.nodeId, isCorrection: true });
  const after = { ...draft, lines, lineCount: count.lineCount };
  writeCount(context.db, after);
  return counts.recordChange(context, "create", { after });
};

const voidCount = async (context, id, { reason, copyToDraft }) => {
  const count = await counts.lockDocument(context, id);
  if (count.status === "submitted") {
    await lockAndPostStock(
      context,
      count.lines.map((line) => buildCommand("void", count, line)),
    );
  }
  const voided = await counts.markVoided(context, count, reason);
  return copyToDraft ? { ...voided, draftId: (await copyLinesToDraft(context, count)).id } : voided;
};

export const deleteCountDraft = counts.deleteOwnDraft;

export const countService = {
  listRecords: ({ db, scope }, query) => queryCountPage(db, scope.listNodeIds(query.nodeId), query),
  readRecord: counts.readDocument,
  createRecord: createCount,
  updateRecord: async (context, id, { lines }) => saveDraft(context, "update", await lockDraft(context, id), lines),
  voidRecord: voidCount,
};
