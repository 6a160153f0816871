import sql, { empty } from "sql-template-tag";
import { createRowSelector } from "#server/platform/columns.js";
import { matchIds } from "#server/platform/rows.js";

/** Locks the items in id order, which keeps concurrent postings from deadlocking. */
export const lockItemRows = (db, itemIds) =>
  db.queryRows(sql`
    SELECT id, node_id, name, unit, opening_cost, unit_cost, purchase_cost, on_hand, value,
      last_sequence, baseline_sequence, last_moved_at, needs_recount, voided_at
    FROM items WHERE ${matchIds("id", itemIds)} ORDER BY id FOR NO KEY UPDATE`);

/** Lists, in posting order, the movements of each `{ itemId, since }` dated at or after `since`. */
export const listMovementsSince = (db, ranges) =>
  db.queryRows(sql`
    SELECT movement.*
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS range("itemId" uuid, since timestamptz),
    LATERAL (
      SELECT id, item_id, at, date, sequence, entry_sequence, kind, role, account, source_id, level, qty, unit_cost,
        value, residue
      FROM stock_movements WHERE item_id = range."itemId" AND at >= range.since ORDER BY at
    ) movement
    ORDER BY movement.id`);

const selectMovements = createRowSelector({
  nodeId: "uuid",
  itemId: "uuid",
  at: "timestamptz",
  date: "date",
  sequence: "integer",
  entrySequence: "integer",
  kind: "text",
  role: "text",
  account: "text",
  sourceId: "uuid",
  level: "numeric",
  qty: "numeric",
  unitCost: "numeric",
  value: "numeric",
  residue: "numeric",
});

const selectStates = createRowSelector({
  itemId: "uuid",
  onHand: "numeric",
  openingCost: "numeric",
  unitCost: "numeric",
  purchaseCost: "numeric",
  lastSequence: "integer",
  baselineSequence: "integer",
  lastMovedAt: "timestamptz",
  lastCountAt: "timestamptz",
  needsRecount: "boolean",
});

const selectDays = createRowSelector({ nodeId: "uuid", date: "date" });

const selectVariances = createRowSelector({ itemId: "uuid", date: "date", qty: "numeric", value: "numeric" });

const buildDayUpsert = (totals) => sql`
  INSERT INTO stock_days AS day (node_id, date, opening, received, transfer_in, transfer_out, waste, variance, net_change)
  SELECT * FROM json_to_recordset(${JSON.stringify(totals)}) AS total("nodeId" uuid, date date, opening numeric,
    received numeric, "transferIn" numeric, "transferOut" numeric, waste numeric, variance numeric, "netChange" numeric)
  ON CONFLICT (node_id, date) DO UPDATE SET
    opening = day.opening + excluded.opening, received = day.received + excluded.received,
    transfer_in = day.transfer_in + excluded.transfer_in, transfer_out = day.transfer_out + excluded.transfer_out,
    waste = day.waste + excluded.waste, variance = day.variance + excluded.variance,
    net_change = day.net_change + excluded.net_change`;

/**
 * Appends `movements` and stores the item `states`. The join can be quadratic, so pass a bounded batch.
 * Any `dayTotals` (`{ nodeId, date, netChange }` and a value per account) are added to stock_days, in the given order.
 */
export const writeMovements = (db, { movements, states }, dayTotals) =>
  db.executeDeferred(sql`
    WITH ${dayTotals ? sql`days AS (${buildDayUpsert(dayTotals)}),` : empty} posted AS (
      INSERT INTO stock_movements (node_id, item_id, at, date, sequence, entry_sequence, kind, role, account,
        source_id, level, qty, unit_cost, value, residue)
      ${selectMovements(movements)}
    ), states AS MATERIALIZED (${selectStates(states)})
    UPDATE items SET on_hand = "onHand", opening_cost = "openingCost", unit_cost = "unitCost",
      purchase_cost = "purchaseCost", last_sequence = "lastSequence", baseline_sequence = "baselineSequence",
      last_moved_at = "lastMovedAt", last_count_at = coalesce("lastCountAt", last_count_at),
      needs_recount = "needsRecount"
    -- Without the second condition, the plan scans all items per state while the table has no statistics.
    FROM states WHERE id = "itemId" AND id = ANY(ARRAY(SELECT "itemId" FROM states))`);

/** Outdates the cached usage of each `{ nodeId, date }` from that date on. */
export const queueUsageChanges = (db, days) =>
  db.executeDeferred(sql`INSERT INTO usage_changes (node_id, date) ${selectDays(days)}`);

/** Selects `item_id, qty, value`: the restaurant's variance up to and including `date`. */
export const selectVarianceTotals = (nodeId, date) => sql`
  SELECT * FROM unnest((
    SELECT items FROM stock_variance_totals WHERE node_id = ${nodeId} AND date <= ${date} ORDER BY date DESC LIMIT 1))`;

/** Adds one restaurant's `movements` to the running totals of their dates and of all later ones. */
export const addVarianceTotals = (db, nodeId, movements) => {
  // A statement of its own, so that the next one sees the totals that the lock's previous holder wrote.
  db.executeDeferred(sql`SELECT pg_advisory_xact_lock(hashtextextended('variance:' || ${nodeId}, 0))`);
  db.executeDeferred(sql`
    WITH posted AS (${selectVariances(movements)})
    INSERT INTO stock_variance_totals (node_id, date, items)
    SELECT ${nodeId}, day.date, ARRAY(
      SELECT (item_id, round(sum(qty), 4), round(sum(value), 2))::item_variance FROM (
        ${selectVarianceTotals(nodeId, sql`day.date`)}
        UNION ALL
        SELECT "itemId", qty, value FROM posted WHERE date <= day.date
      ) line GROUP BY item_id)
    FROM (
      SELECT date FROM posted
      UNION
      SELECT date FROM stock_variance_totals WHERE node_id = ${nodeId} AND date > (SELECT min(date) FROM posted)
    ) day
    ON CONFLICT (node_id, date) DO UPDATE SET items = excluded.items`);
};

/** The condition that the stock_movements row aliased `movement` is an original that has not been voided. */
export const IS_UNVOIDED_ORIGINAL = sql`
  movement.role = 'original' AND NOT EXISTS (
    SELECT FROM stock_movements reversal
    WHERE reversal.item_id = movement.item_id AND reversal.at = movement.at
      AND reversal.entry_sequence = movement.entry_sequence AND reversal.role = 'reversal')`;

export const refreshLastCountTimes = (db, itemIds) =>
  db.execute(sql`
    UPDATE items SET last_count_at = (
      SELECT at FROM stock_movements movement
      WHERE item_id = items.id AND level IS NOT NULL AND ${IS_UNVOIDED_ORIGINAL} ORDER BY at DESC LIMIT 1)
    WHERE id = ANY(${itemIds})`);

export const repriceWasteEntries = (db, movements) =>
  db.execute(sql`
    UPDATE waste_entries SET cost = round(qty * movement."unitCost", 2)
    FROM json_to_recordset(${JSON.stringify(movements)}) AS movement("sourceId" uuid, "unitCost" numeric)
    WHERE id = movement."sourceId"`);
