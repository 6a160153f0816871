// Counts and orders are documents: a row with `lines`, which is a draft at first and locked afterwards.
import { createProblem, requireFound } from "#server/platform/problems.js";
import { updateRow } from "#server/platform/rows.js";
import { createInventoryProblem } from "./problems.js";
import { deleteRow } from "./queries.js";

/** Returns `record`, or throws 409 with it unless it has `status`. */
export const requireStatus = (record, status) => {
  if (record.status !== status) throw createProblem("record_locked", { current: record });
  return record;
};

export const requireNotVoided = (record) => {
  if (record.voidedAt) throw createProblem("already_voided", { current: record });
  return record;
};

// The lines stay readable on the record itself, so the audit trail does not repeat them.
export const omitLines = (document) => document && { ...document, lines: undefined };

/** Builds the scoped, audited operations on a table of documents. `findDocument(db, id, { lock })` loads one. */
export const createDocumentStore = ({ table, kind, findDocument }) => {
  const readDocument = async ({ db, scope }, id, options) => {
    const document = requireFound(await findDocument(db, id, options));
    scope.requireNode(document.nodeId);
    return document;
  };

  const lockDocument = async (context, id) => requireNotVoided(await readDocument(context, id, { lock: true }));

  const describeSubject = ({ tree }, { id, nodeId }) => ({
    kind,
    nodeId,
    recordId: id,
    label: tree.nodesById.get(nodeId).name,
  });

  const recordChange = (context, action, { before, after, reason }) => {
    const change = { action, reason, before: omitLines(before), after: omitLines(after) };
    context.recordChange({ ...describeSubject(context, after), ...change });
    return after;
  };

  return {
    readDocument,
    lockDocument,
    recordChange,
    markVoided: async (context, before, reason) => {
      const values = { voidedAt: context.now, voidReason: reason };
      await updateRow(context.db, table, before.id, values);
      return recordChange(context, "void", { before, after: { ...before, ...values }, reason });
    },
    deleteOwnDraft: async (context, id) => {
      const before = requireStatus(await lockDocument(context, id), "draft");
      if (before.createdBy !== context.caller.userId) throw createInventoryProblem("stock_draft_not_own");
      await deleteRow(context.db, table, id);
      context.recordChange({ ...describeSubject(context, before), action: "delete", before });
    },
  };
};

/** Makes the void route among createCollectionRoutes' `routes` require "inventory.void". */
export const restrictVoidRoute = (routes) =>
  routes.map((route) => (route.url.endsWith("/void") ? { ...route, permission: "inventory.void" } : route));
