import { createProblem, requireFound } from "#server/platform/problems.js";
import { buildUpdate } from "#server/platform/rows.js";
import { omitLines, requireNotVoided } from "../documents.js";
import { findTransfer } from "./queries.js";

export const presentTransfer = ({ tree }, { orgId, endNodeId, ...transfer }) => ({
  ...transfer,
  fromNodeName: tree.nodesById.get(transfer.fromNodeId).name,
  toNodeName: tree.nodesById.get(transfer.toNodeId).name,
});

/** Returns the transfer to a caller whose scope covers either end. */
export const readTransfer = async (context, id, options) => {
  const transfer = requireFound(await findTransfer(context.db, id, options));
  if (![transfer.fromNodeId, transfer.toNodeId].some(context.scope.hasNode)) throw createProblem("out_of_scope");
  return presentTransfer(context, transfer);
};

export const lockTransfer = async (context, id) => requireNotVoided(await readTransfer(context, id, { lock: true }));

/** Audits `action` at restaurant `nodeId`, publishes the change to both ends, and returns `after`. */
export const recordTransferChange = (context, { action, nodeId, before, after, reason }) => {
  const label = `${after.fromNodeName} → ${after.toNodeName}`;
  context.recordChange({
    kind: "transfer",
    action,
    nodeId,
    recordId: after.id,
    label,
    reason,
    before: omitLines(before),
    after: omitLines(after),
  });
  for (const endNodeId of [after.fromNodeId, after.toNodeId]) context.publishChange("transfer", { nodeId: endNodeId });
  return after;
};

/** Stores `values` on the locked transfer `before`, and returns the changed transfer. */
export const updateTransfer = ({ db }, before, values) => {
  const lines = values.lines && JSON.stringify(values.lines);
  db.executeDeferred(buildUpdate("transfers", before.id, { ...values, lines }));
  return { ...before, ...values };
};

export const getTransferLink = ({ id }) => `/inventory/transfers/${id}`;
