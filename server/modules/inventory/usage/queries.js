import pg from "pg";
import sql, { raw } from "sql-template-tag";
import { addDays, formatDayNumber } from "#core/common/time.js";
import { buildLevels } from "#core/inventory/usage/intervals.js";
import { IS_UNVOIDED_ORIGINAL } from "../ledger/queries.js";

export const listUsageItems = (db, nodeId) =>
  db.queryRows(sql`
    SELECT id, catalog_entry_id, name, unit, par_level, on_hand, purchase_cost, supplier_id, pack_name,
      pack_size, daily_use, last_moved_at IS NOT NULL AS has_moved
    FROM items WHERE node_id = ${nodeId} AND voided_at IS NULL ORDER BY name, id`);

const MOVEMENT_FIELD_COUNT = 7;
const [COUNT_BIT, REVERSAL_BIT, OPENING_BIT] = [1, 2, 4];

const MOVEMENT_FLAGS = raw(`
  (kind = 'count')::int * ${COUNT_BIT} + (role = 'reversal')::int * ${REVERSAL_BIT}
    + (account = 'opening')::int * ${OPENING_BIT}`);

const parseLevelMovements = (text) => {
  const fields = text.split(" ");
  const movements = [];
  for (let index = 0; index < fields.length; index += MOVEMENT_FIELD_COUNT) {
    const flags = Number(fields[index + 5]);
    movements.push({
      entrySequence: Number(fields[index]),
      timestamp: Number(fields[index + 1]),
      date: formatDayNumber(Number(fields[index + 2])),
      qty: fields[index + 3],
      unitCost: fields[index + 4],
      isCount: (flags & COUNT_BIT) > 0,
      isReversal: (flags & REVERSAL_BIT) > 0,
      isOpeningStock: (flags & OPENING_BIT) > 0,
      id: Number(fields[index + 6]),
    });
  }
  return movements;
};

// PostgreSQL sends the groups of sorted rows one by one, so a type parser handles each while later ones are packed.
const levelTypes = new pg.TypeOverrides();
levelTypes.setTypeParser(pg.types.builtins.TEXT, (text) => buildLevels(parseLevelMovements(text)));

/**
 * Returns a Map from item id to the buildLevels result of its counts and opening quantity in the period.
 * Their `unitCost` is empty unless `withCosts`. The movements travel as one text per item, because the driver's
 * cost is per row and per column.
 */
export const loadLevels = async (db, { nodeId, from, to, withCosts }) => {
  const statement = sql`
    SELECT item_id, string_agg(concat_ws(' ', entry_sequence, (date_part('epoch', at) * 1000)::bigint,
      date - '1970-01-01', qty, ${withCosts ? sql`unit_cost` : sql`''`}, ${MOVEMENT_FLAGS}, id), ' ') AS levels
    FROM (
      SELECT id, item_id, entry_sequence, at, date, qty, unit_cost, kind, role, account FROM stock_movements
      WHERE node_id = ${nodeId} AND date BETWEEN ${from} AND ${to} AND account IN ('variance', 'opening')
        AND level IS NOT NULL
      ORDER BY item_id
    ) ordered_movements
    GROUP BY item_id`;
  const rows = await db.queryRows(statement, { types: levelTypes });
  return new Map(rows.map(({ itemId, levels }) => [itemId, levels]));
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
