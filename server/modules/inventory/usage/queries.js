import sql from "sql-template-tag";
import { IS_UNVOIDED_ORIGINAL } from "../ledger/queries.js";

/**
 * Lists the active items of `nodeIds`, each with `levels` in time order: its unvoided counts from `since` through
 * business date `to`, preceded by the count before them or else by its first movement.
 */
export const listItemLevels = async (db, { nodeIds, since, to }) => {
  const items = await db.queryRows(sql`
    SELECT item.id, node_id, catalog_entry_id, name, unit, par_level, on_hand, purchase_cost, supplier_id, pack_name,
      pack_size, daily_use, (
        SELECT json_agg(json_build_array(timestamp, date, kind, variance::text, unit_cost::text, is_opening_stock))
        FROM (
          SELECT date_part('epoch', at) * 1000 AS timestamp, min(date) AS date, min(kind) AS kind,
            coalesce(sum(qty) FILTER (WHERE account = 'variance'), 0) AS variance,
            (max(ARRAY[id, unit_cost]))[2] AS unit_cost,
            sum(qty) FILTER (WHERE account = 'opening') > 0 AS is_opening_stock
          FROM stock_movements
          WHERE item_id = item.id AND at >= start.at AND date <= ${to}
            AND (level IS NOT NULL OR entry_sequence = start.entry_sequence)
          GROUP BY at, entry_sequence HAVING NOT bool_or(role = 'reversal') ORDER BY at, entry_sequence
        ) entry
      ) AS levels
    FROM items item
    LEFT JOIN LATERAL (
      (SELECT at, entry_sequence FROM stock_movements movement
        WHERE item_id = item.id AND at < ${since} AND level IS NOT NULL AND ${IS_UNVOIDED_ORIGINAL}
        ORDER BY at DESC, id DESC LIMIT 1)
      UNION ALL
      (SELECT at, entry_sequence FROM stock_movements movement
        WHERE item_id = item.id AND ${IS_UNVOIDED_ORIGINAL} ORDER BY at, id LIMIT 1)
      LIMIT 1
    ) start ON true
    WHERE node_id = ANY(${nodeIds}) AND voided_at IS NULL ORDER BY node_id, name, item.id`);
  for (const item of items) {
    item.levels = (item.levels ?? []).map(([timestamp, date, kind, variance, unitCost, isOpeningStock]) => ({
      timestamp,
      date,
      kind,
      variance,
      unitCost,
      isOpeningStock,
    }));
  }
  return items;
};

export const listDailySales = (db, { nodeIds, from, to }) =>
  db.queryRows(sql`
    SELECT node_id, date, sales FROM sales_days
    WHERE node_id = ANY(${nodeIds}) AND date BETWEEN ${from} AND ${to} AND voided_at IS NULL AND sales > 0`);
