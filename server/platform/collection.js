import sql from "sql-template-tag";
import { pageQuerySchema, voidSchema } from "#core/common/fields.js";
import { PAGE_NODE_ID, queryPage } from "./paging.js";
import { createProblem, requireFound } from "./problems.js";
import { findRow, insertRow, joinConditions, quoteName, updateRow } from "./rows.js";

/**
 * Builds the scoped, audited service of a table with the columns id, node_id, voided_at and void_reason.
 * @param {object} options
 * @param {string} options.kind The audit kind and change topic, such as "salesDay".
 * @param {boolean} [options.isInherited] Whether records are also readable from below their node.
 * @param {Function} [options.buildFilters] Maps the list query to an array of `sql` conditions.
 * @param {Function} [options.presentRecord] `(context, row)` to the API record.
 */
export const createCollection = ({
  table,
  kind,
  orderBy = ["name", "id"],
  descending = false,
  isInherited = false,
  getLabel = (row) => row.name,
  buildFilters = () => [],
  presentRecord = (_context, row) => row,
}) => {
  /** Locks and returns a row that the caller may change. */
  const lockRow = async (context, id) => {
    const row = requireFound(await findRow(context.db, table, id, { lock: true }));
    context.scope.requireNode(row.nodeId);
    if (row.voidedAt) throw createProblem("already_voided", { current: presentRecord(context, row) });
    return row;
  };

  /** Audits the change and returns `after` as an API record. */
  const recordChange = (context, action, { before, after, reason }) => {
    const subject = { kind, nodeId: after.nodeId, recordId: after.id, label: getLabel(after) };
    context.recordChange({ ...subject, action, reason, before, after });
    if (before && before.nodeId !== after.nodeId) context.publishChange(kind, { nodeId: before.nodeId });
    return presentRecord(context, after);
  };

  return {
    lockRow,
    recordChange,
    listRecords: async (context, query) => {
      const { listNodeIds, listInheritedNodeIds } = context.scope;
      const nodeIds = isInherited ? listInheritedNodeIds(query.nodeId) : listNodeIds(query.nodeId);
      const select = sql`
        SELECT * FROM ${quoteName(table)}
        WHERE node_id = ${PAGE_NODE_ID} AND voided_at IS NULL AND ${joinConditions(buildFilters(query))}`;
      const page = await queryPage(context.db, select, { ...query, orderBy, descending, perNodeIds: nodeIds });
      return { ...page, data: page.data.map((row) => presentRecord(context, row)) };
    },
    readRecord: async (context, id) => {
      const row = requireFound(await findRow(context.db, table, id));
      if (isInherited) context.scope.requireInheritedNode(row.nodeId);
      else context.scope.requireNode(row.nodeId);
      return presentRecord(context, row);
    },
    createRecord: async (context, values) => {
      context.scope.requireNode(values.nodeId);
      return recordChange(context, "create", { after: await insertRow(context.db, table, values) });
    },
    updateRecord: async (context, id, values) => {
      const before = await lockRow(context, id);
      if (values.nodeId) context.scope.requireNode(values.nodeId);
      return recordChange(context, "update", { before, after: await updateRow(context.db, table, id, values) });
    },
    voidRecord: async (context, id, { reason }) => {
      const before = await lockRow(context, id);
      const after = await updateRow(context.db, table, id, { voidedAt: context.now, voidReason: reason });
      return recordChange(context, "void", { before, after, reason });
    },
  };
};

/**
 * Builds the list, read, create, update and void routes over a `service` shaped like createCollection's result.
 * The create and update routes exist only when `schemas` has their body.
 */
export const createCollectionRoutes = ({ url, noun, service, readPermission, writePermission, schemas }) =>
  [
    {
      method: "GET",
      url,
      summary: `List ${noun} records`,
      permission: readPermission,
      query: schemas.query ?? pageQuerySchema,
      handler: (context, { query }) => service.listRecords(context, query),
    },
    {
      method: "GET",
      url: `${url}/:id`,
      summary: `Read one ${noun}`,
      permission: readPermission,
      handler: (context, { params }) => service.readRecord(context, params.id),
    },
    schemas.create && {
      method: "POST",
      url,
      summary: `Create one ${noun}`,
      permission: writePermission,
      body: schemas.create,
      status: 201,
      handler: (context, { body }) => service.createRecord(context, body),
    },
    schemas.update && {
      method: "PATCH",
      url: `${url}/:id`,
      summary: `Update one ${noun}`,
      permission: writePermission,
      body: schemas.update,
      handler: (context, { params, body }) => service.updateRecord(context, params.id, body),
    },
    {
      method: "POST",
      url: `${url}/:id/void`,
      summary: `Void one ${noun}`,
      permission: writePermission,
      body: voidSchema,
      handler: (context, { params, body }) => service.voidRecord(context, params.id, body),
    },
  ].filter(Boolean);
