import { DAY_MS } from "#core/common/time.js";
import { IMPORT_PERMISSIONS } from "#core/imports/kinds.js";
import { addToSummary, buildPreview, createSummary, listMemorableMappings } from "#core/imports/preview.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, insertRow, updateRow } from "#server/platform/rows.js";
import { createImportProblem } from "../problems.js";
import { IMPORT_TARGETS } from "../targets/service.js";
import * as queries from "./queries.js";

const presentImport = ({ id, kind, nodeId, createdAt, committedAt, result, preview }) => ({
  id,
  kind,
  nodeId,
  createdAt,
  committedAt,
  result,
  ...preview,
});

/** A preview quotes its files, which may hold pay rates, so only the user who uploaded them reaches it. */
const requireOwnImport = async (context, id, options) => {
  const row = requireFound(await findRow(context.db, "imports", id, options));
  context.scope.requireNode(row.nodeId);
  context.requirePermission(IMPORT_PERMISSIONS[row.kind]);
  if (row.createdBy !== context.caller.userId) throw createProblem("permission_denied");
  return row;
};

const lockUncommittedImport = async (context, id) => {
  const row = await requireOwnImport(context, id, { lock: true });
  if (row.committedAt) throw createImportProblem("import_already_committed", { current: presentImport(row) });
  return row;
};

/** Compares the result of readUpload with the stored data, and keeps its records for commitImport. */
export const createImport = async (context, { kind, nodeId, analysis }) => {
  const { db, caller, now } = context;
  const corrections = JSON.stringify(listMemorableMappings(analysis.layouts));
  const { id } = await insertRow(db, "imports", {
    kind,
    nodeId,
    corrections,
    createdBy: caller.userId,
    createdAt: now,
  });

  const { reviewBatch } = IMPORT_TARGETS[kind];
  const summary = createSummary();
  for (const [index, batch] of analysis.batches.entries()) {
    context.scope.requireNode(batch.nodeId);
    const { records, entries } = await reviewBatch(context, batch.nodeId, JSON.parse(batch.json), analysis.report);
    addToSummary(summary, batch.nodeId, entries);
    await queries.insertBatch(db, { importId: id, index, nodeId: batch.nodeId, records });
  }
  return presentImport(await updateRow(db, "imports", id, { preview: buildPreview(analysis, summary) }));
};

export const readImport = async (context, id) => presentImport(await requireOwnImport(context, id));

export const commitImport = async (context, id, { skipProblemRows }) => {
  const { db, now } = context;
  const row = await lockUncommittedImport(context, id);
  const { ready, rowCounts } = row.preview;
  if (!ready) throw createImportProblem("import_not_ready");
  if (rowCounts.problem > 0 && !skipProblemRows) {
    throw createImportProblem("import_has_problem_rows", { count: rowCounts.problem });
  }

  const result = { createdCount: 0, updatedCount: 0, skippedRowCount: rowCounts.problem };
  for (const index of await queries.listBatchIndexes(db, id)) {
    const { nodeId, records } = await queries.takeBatch(db, id, index);
    const { createdCount, updatedCount } = await IMPORT_TARGETS[row.kind].writeBatch(context, nodeId, records);
    result.createdCount += createdCount;
    result.updatedCount += updatedCount;
  }
  await queries.upsertMappings(db, row, now);
  return presentImport(await updateRow(db, "imports", id, { committedAt: now, result }));
};

export const discardImport = async (context, id) => {
  await lockUncommittedImport(context, id);
  await queries.deleteImport(context.db, id);
};

export const deleteExpiredImports = ({ db, now }) => queries.deleteImportsBefore(db, new Date(now - DAY_MS));
