import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";
import { formatInstant, matchIds, matchNodes } from "#server/platform/rows.js";
import { IS_UNVOIDED_ORIGINAL } from "../ledger/queries.js";

const PRICE_HISTORY_LENGTH = 60;

export const queryItemPage = (db, nodeIds, page) =>
  queryPage(
    db,
    sql`
      SELECT id, node_id, catalog_entry_id, name, unit, unit_cost, purchase_cost, par_level, on_hand, value,
        storage_area, shelf_order, category, supplier_id, pack_name, pack_size, needs_recount,
        ${formatInstant(sql`last_count_at`)} AS last_count_at, ${formatInstant(sql`last_moved_at`)} AS last_moved_at
      FROM items WHERE ${matchNodes("node_id", nodeIds)} AND voided_at IS NULL`,
    { ...page, orderBy: ["name", "id"] },
  );

export const listRestaurantItems = (db, nodeId) =>
  db.queryRows(sql`SELECT * FROM items WHERE node_id = ${nodeId} AND voided_at IS NULL ORDER BY name, id`);

export const listRestaurantItemIds = (db, nodeId) =>
  db.queryRows(sql`SELECT id, catalog_entry_id FROM items WHERE node_id = ${nodeId} AND voided_at IS NULL`);

export const listItemsByIds = (db, itemIds) =>
  db.queryRows(sql`
    SELECT id, node_id, name, unit, on_hand, purchase_cost, product_code, pack_name, pack_size, voided_at
    FROM items WHERE ${matchIds("id", itemIds)}`);

export const listItemNames = (db, itemIds) =>
  db.queryRows(sql`SELECT id, node_id, catalog_entry_id, name, unit FROM items WHERE id = ANY(${itemIds})`);

const selectSetups = (rows) => sql`
  json_to_recordset(${JSON.stringify(rows)}) AS setup(id uuid, "catalogEntryId" uuid, name text, unit text,
    "unitCost" numeric, "parLevel" numeric, "storageArea" text, "shelfOrder" integer, category text,
    "supplierId" uuid, "productCode" text, "packName" text, "packSize" numeric, "dailyUse" numeric)`;

/** Inserts those of `rows` whose catalog entry the restaurant does not stock yet, and returns the inserted items. */
export const insertItems = (db, nodeId, rows) =>
  db.queryRows(sql`
    INSERT INTO items (id, node_id, catalog_entry_id, name, unit, opening_cost, unit_cost, purchase_cost, par_level,
      storage_area, shelf_order, category, supplier_id, product_code, pack_name, pack_size, daily_use)
    SELECT coalesce(id, gen_random_uuid()), ${nodeId}, "catalogEntryId", name, unit, cost, cost, cost,
      coalesce("parLevel", 0), coalesce("storageArea", ''), "shelfOrder", category, "supplierId", "productCode",
      "packName", "packSize", "dailyUse"
    FROM ${selectSetups(rows)}, coalesce("unitCost", 0) AS cost
    ON CONFLICT (catalog_entry_id, node_id) WHERE voided_at IS NULL DO NOTHING
    RETURNING id, catalog_entry_id`);

/** Overwrites the set-up fields that each of `rows` has a value for. */
export const updateItemSetups = (db, rows) =>
  db.execute(sql`
    UPDATE items SET par_level = coalesce(setup."parLevel", par_level),
      storage_area = coalesce(setup."storageArea", storage_area), category = coalesce(setup.category, items.category),
      supplier_id = coalesce(setup."supplierId", supplier_id),
      product_code = coalesce(setup."productCode", product_code), pack_name = coalesce(setup."packName", pack_name),
      pack_size = coalesce(setup."packSize", pack_size)
    FROM ${selectSetups(rows)} WHERE items.id = setup.id`);

export const updateShelfOrder = (db, itemIds) =>
  db.execute(sql`
    UPDATE items SET shelf_order = shelf.index
    FROM unnest(${itemIds}::uuid[]) WITH ORDINALITY AS shelf(id, index) WHERE items.id = shelf.id`);

export const isItemInUse = async (db, { id, nodeId }) => {
  const line = JSON.stringify([{ itemId: id }]);
  const rows = await db.queryRows(sql`
    SELECT id FROM orders
    WHERE node_id = ${nodeId} AND status IN ('draft', 'submitted') AND voided_at IS NULL AND lines::jsonb @> ${line}
    UNION ALL
    SELECT id FROM transfers
    WHERE from_node_id = ${nodeId} AND status = 'pending' AND voided_at IS NULL AND lines::jsonb @> ${line}`);
  return rows.length > 0;
};

export const queryMovementPage = (db, itemId, page) =>
  queryPage(
    db,
    sql`
      SELECT id, at, date, kind, role, account, source_id, level, qty, unit_cost, value, residue
      FROM stock_movements WHERE item_id = ${itemId}`,
    { ...page, orderBy: ["at", "id"], descending: true },
  );

/** Lists the item's most recent unvoided receipts, newest first. */
export const listRecentReceipts = (db, itemId) =>
  db.queryRows(sql`
    SELECT at, date, qty, unit_cost, source_id AS order_id FROM stock_movements movement
    WHERE item_id = ${itemId} AND kind = 'receipt' AND ${IS_UNVOIDED_ORIGINAL}
    ORDER BY at DESC, id DESC LIMIT ${PRICE_HISTORY_LENGTH}`);
