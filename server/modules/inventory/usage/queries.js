import sql from "sql-template-tag";
import { addDays } from "#core/common/time.js";
import { IS_UNVOIDED_ORIGINAL } from "../ledger/queries.js";

export const listUsageItems = (db, nodeId) =>
  db.queryRows(sql`
    SELECT id, catalog_entry_id, name, unit, par_level, on_hand, purchase_cost, supplier_id, pack_name,
      pack_size, daily_use, last_moved_at IS NOT NULL AS has_moved
    FROM items WHERE node_id = ${nodeId} AND voided_at IS NULL ORDER BY name, id`);

const MOVEMENT_FIELD_COUNT = 8;

const parseLevelMovements = (text) => {
  const fields = text.split(" ");
  const movements = [];
  for (let index = 0; index < fields.length; index += MOVEMENT_FIELD_COUNT) {
    movements.push({
      entrySequence: Number(fields[index]),
      timestamp: Number(fields[index + 1]),
      date: fields[index + 2],
      qty: fields[index + 3],
      unitCost: fields[index + 4],
      isCount: fields[index + 5] === "t",
      isReversal: fields[index + 6] === "t",
      isOpeningStock: fields[index + 7] === "t",
    });
  }
  return movements;
};

/**
 * Returns a Map from item id to the movements of its counts and opening quantity in the period, in posting order.
 * They travel as one text per item, because the driver's cost is per row and per column.
 */
export const loadLevelMovements = async (db, { nodeId, from, to }) => {
  const rows = await db.queryRows(sql`
    SELECT item_id, string_agg(movement, ' ') AS movements FROM (
      SELECT item_id, concat_ws(' ', entry_sequence, (date_part('epoch', at) * 1000)::bigint, date, qty, unit_cost,
        kind = 'count', role = 'reversal', account = 'opening') AS movement
      FROM stock_movements
      WHERE node_id = ${nodeId} AND date BETWEEN ${from} AND ${to} AND account IN ('variance', 'opening')
        AND level IS NOT NULL
      ORDER BY item_id, id
    ) ordered_movements
    GROUP BY item_id`);
  return new Map(rows.map(({ itemId, movements }) => [itemId, parseLevelMovements(movements)]));
};

/**
 * Lists each item's last unvoided count before the business date `before`, or else its first unvoided movement.
 * The bound on `at` holds for any zone and day start, and lets the index skip later movements.
 */
export const listStartingPoints = (db, itemIds, before) =>
  db.queryRows(sql`
    SELECT item_id, entry_sequence, date_part('epoch', at) * 1000 AS timestamp, date, kind = 'count' AS is_count
    FROM unnest(${itemIds}::uuid[]) AS item(id), LATERAL (
      (SELECT * FROM stock_movements movement
        WHERE item_id = item.id AND at < ${new Date(addDays(before, 2))} AND date < ${before}
          AND level IS NOT NULL AND ${IS_UNVOIDED_ORIGINAL}
        ORDER BY at DESC, id DESC LIMIT 1)
      UNION ALL
      (SELECT * FROM stock_movements movement
        WHERE item_id = item.id AND ${IS_UNVOIDED_ORIGINAL} ORDER BY at, id LIMIT 1)
      LIMIT 1
    ) start`);

export const listDailySales = (db, { nodeId, from, to }) =>
  db.queryRows(sql`
    SELECT date, sales FROM sales_days
    WHERE node_id = ${nodeId} AND date BETWEEN ${from} AND ${to} AND voided_at IS NULL AND sales > 0`);
