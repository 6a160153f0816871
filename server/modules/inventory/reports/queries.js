import sql from "sql-template-tag";
import { addDays } from "#core/common/time.js";
import { queryPage } from "#server/platform/paging.js";
import { IS_UNVOIDED_ORIGINAL, selectVarianceTotals } from "../ledger/queries.js";

/** Pages each item's net variance, largest loss first. */
export const queryVariancePage = (db, { nodeIds, from, to, limit, after }) => {
  // Grouping one restaurant at a time keeps each hash table small enough to stay in memory.
  const select = sql`
    SELECT item.* FROM unnest(${nodeIds}::uuid[]) AS node(id), LATERAL (
      SELECT item_id, sum(qty) AS variance, sum(value) AS value FROM (
        ${selectVarianceTotals(sql`node.id`, to)}
        UNION ALL
        SELECT item_id, -qty, -value FROM (${selectVarianceTotals(sql`node.id`, addDays(from, -1))}) earlier
      ) variance GROUP BY item_id HAVING sum(qty) <> 0 OR sum(value) <> 0
    ) item`;
  return queryPage(db, select, { orderBy: ["value", "itemId"], limit, after });
};

export const sumVariance = (db, { nodeIds, from, to }) =>
  db.queryRow(sql`
    SELECT coalesce(sum(variance), 0.00) AS total FROM stock_days
    WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to}`);

const selectWaste = ({ from, to }) => sql`
  waste_entries WHERE node_id = node.id AND date BETWEEN ${from} AND ${to} AND voided_at IS NULL`;

export const sumWasteByReason = (db, { nodeIds, ...period }) =>
  db.queryRows(sql`
    SELECT node.id AS node_id, waste.* FROM unnest(${nodeIds}::uuid[]) AS node(id), LATERAL (
      SELECT reason, sum(cost) AS cost, count(*)::integer AS entry_count FROM ${selectWaste(period)} GROUP BY reason
    ) waste`);

export const queryWasteItemPage = (db, { nodeIds, limit, after, ...period }) =>
  queryPage(
    db,
    sql`
      SELECT waste.* FROM unnest(${nodeIds}::uuid[]) AS node(id), LATERAL (
        SELECT item_id, reason, sum(qty) AS qty, sum(cost) AS cost, count(*)::integer AS entry_count
        FROM ${selectWaste(period)} GROUP BY item_id, reason
      ) waste`,
    { orderBy: ["cost", "itemId", "reason"], descending: true, limit, after },
  );

// Both ends of a transfer see its loss.
const selectShortLines = ({ nodeIds, from, to }) => sql`
  SELECT id AS transfer_id, from_node_id, to_node_id, settled_date AS date, line."itemId" AS item_id, line.name,
    line.unit, line."sentQty" AS sent_qty, line."receivedQty" AS received_qty, line."lossQty" AS loss_qty,
    line."lossValue" AS loss_value
  FROM transfers, json_to_recordset(lines) AS line("itemId" uuid, name text, unit text, "sentQty" numeric,
    "receivedQty" numeric, "lossQty" numeric, "lossValue" numeric)
  WHERE (from_node_id = ANY(${nodeIds}) OR to_node_id = ANY(${nodeIds})) AND status = 'completed'
    AND settled_date BETWEEN ${from} AND ${to} AND voided_at IS NULL AND line."lossQty" > 0`;

export const queryTransferLossPage = (db, { limit, after, ...period }) =>
  queryPage(db, selectShortLines(period), {
    orderBy: ["lossValue", "transferId", "itemId"],
    descending: true,
    limit,
    after,
  });

export const sumTransferLoss = (db, period) =>
  db.queryRow(sql`
    SELECT coalesce(sum(loss_value), 0.00) AS total,
      coalesce(sum(loss_value) FILTER (WHERE from_node_id = ANY(${period.nodeIds})), 0.00) AS sent_total
    FROM (${selectShortLines(period)}) line`);

/** Lists the items whose last price in the period is above the price before their first rise in it. */
export const listRisenPrices = (db, { nodeIds, from, to, limit }) =>
  db.queryRows(sql`
    SELECT rise.item_id, rise.supplier_name, rise.date, rise.previous_cost, paid.unit_cost, paid.extra_cost
    FROM (
      SELECT DISTINCT ON (line."itemId") line."itemId" AS item_id, line."previousCost" AS previous_cost, received_at,
        received_date AS date, (SELECT name FROM suppliers WHERE suppliers.id = supplier_id) AS supplier_name
      FROM orders, json_to_recordset(price_rises) AS line("itemId" uuid, "previousCost" numeric)
      WHERE node_id = ANY(${nodeIds}) AND status = 'received' AND received_date BETWEEN ${from} AND ${to}
        AND voided_at IS NULL
      ORDER BY line."itemId", received_at, line."previousCost"
    ) rise, LATERAL (
      SELECT (array_agg(unit_cost ORDER BY at DESC, id DESC))[1] AS unit_cost,
        sum(round(qty * (unit_cost - rise.previous_cost), 2)) AS extra_cost
      FROM stock_movements movement
      WHERE item_id = rise.item_id AND at >= rise.received_at AND date <= ${to} AND kind = 'receipt' AND unit_cost > 0
        AND ${IS_UNVOIDED_ORIGINAL}
    ) paid
    WHERE paid.unit_cost > rise.previous_cost ORDER BY paid.extra_cost DESC, rise.item_id LIMIT ${limit}`);
