import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

const SELECT_ASSETS = sql`
  SELECT assets.*, (
    SELECT count(*)::int FROM repair_tickets WHERE asset_id = assets.id AND closed_at IS NULL AND voided_at IS NULL
  ) AS open_ticket_count
  FROM assets`;

const STATUS_CONDITIONS = {
  active: () => sql`retired_on IS NULL`,
  retired: () => sql`retired_on IS NOT NULL`,
  overdue: (todayByNodeId) =>
    sql`retired_on IS NULL AND next_service < (${todayByNodeId}::jsonb ->> node_id::text)::date`,
};

/** `todayByNodeId` maps the id of each restaurant in the query to its business date. */
const buildAssetCondition = (status, todayByNodeId) => sql`
  node_id = ANY(${Object.keys(todayByNodeId)}) AND voided_at IS NULL AND ${STATUS_CONDITIONS[status](todayByNodeId)}`;

export const queryAssetPage = (db, { status, todayByNodeId, limit, after }) =>
  queryPage(db, sql`${SELECT_ASSETS} WHERE ${buildAssetCondition(status, todayByNodeId)}`, {
    orderBy: ["name", "id"],
    limit,
    after,
  });

export const countEquipmentAlerts = (db, todayByNodeId) =>
  db.queryRow(sql`
    SELECT
      (SELECT count(*)::int FROM assets WHERE ${buildAssetCondition("overdue", todayByNodeId)}) AS overdue_maintenance,
      (SELECT count(*)::int FROM repair_tickets
        WHERE node_id = ANY(${Object.keys(todayByNodeId)}) AND closed_at IS NULL AND voided_at IS NULL) AS open_tickets`);

export const sumAssetHistory = (db, assetId) =>
  db.queryRow(sql`
    SELECT *, service_spend + repair_spend AS lifetime_spend
    FROM (
      SELECT count(*)::int AS service_count, coalesce(sum(cost), 0.00) AS service_spend, max(date) AS last_logged_date
      FROM service_records WHERE asset_id = ${assetId} AND voided_at IS NULL
    ) AS services, (
      SELECT count(*)::int AS ticket_count, count(*) FILTER (WHERE closed_at IS NULL)::int AS open_ticket_count,
        count(cost)::int AS repair_count, coalesce(sum(cost), 0.00) AS repair_spend
      FROM repair_tickets WHERE asset_id = ${assetId} AND voided_at IS NULL
    ) AS repairs`);

/** Recomputes `last_serviced` from the entered date and the unvoided service records. */
export const refreshLastServiced = (db, assetIds) =>
  db.execute(sql`
    UPDATE assets SET last_serviced = greatest(entered_last_serviced, (
      SELECT max(date) FROM service_records WHERE asset_id = assets.id AND voided_at IS NULL))
    WHERE id = ANY(${assetIds})`);

export const listAssetsDueBetween = (db, { todayByNodeId, from, to }) =>
  db.queryRows(sql`
    SELECT id, node_id, name, next_service FROM assets
    WHERE ${buildAssetCondition("active", todayByNodeId)} AND next_service >= ${from} AND next_service <= ${to}
    ORDER BY next_service, name, id`);

/** Returns a restaurant's unvoided assets. The advisory lock serializes imports into that restaurant. */
export const lockImportTargets = async (db, nodeId) => {
  await db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`importAssets:${nodeId}`}, 0))`);
  return db.queryRows(sql`
    SELECT id, name, serial_number FROM assets WHERE node_id = ${nodeId} AND voided_at IS NULL
    ORDER BY retired_on NULLS FIRST, id FOR NO KEY UPDATE`);
};

/** Inserts or updates `rows` by `id`. A missing value leaves the stored one unchanged. */
export const upsertAssets = (db, nodeId, rows) =>
  db.execute(sql`
    INSERT INTO assets (id, node_id, name, serial_number, install_date, life_years, warranty_until, manual_url,
      maintenance_every_days, maintenance_notes, entered_last_serviced)
    SELECT id, ${nodeId}, name, coalesce("serialNumber", ''), "installDate", "lifeYears", "warrantyUntil", "manualUrl",
      "maintenanceEveryDays", coalesce("maintenanceNotes", ''), "lastServiced"
    FROM json_to_recordset(${JSON.stringify(rows)}) AS input(id uuid, name text, "serialNumber" text,
      "installDate" date, "lifeYears" smallint, "warrantyUntil" date, "manualUrl" text,
      "maintenanceEveryDays" integer, "maintenanceNotes" text, "lastServiced" date)
    ON CONFLICT (id) DO UPDATE SET
      serial_number = coalesce(nullif(excluded.serial_number, ''), assets.serial_number),
      install_date = coalesce(excluded.install_date, assets.install_date),
      life_years = coalesce(excluded.life_years, assets.life_years),
      warranty_until = coalesce(excluded.warranty_until, assets.warranty_until),
      manual_url = coalesce(excluded.manual_url, assets.manual_url),
      maintenance_every_days = coalesce(excluded.maintenance_every_days, assets.maintenance_every_days),
      maintenance_notes = coalesce(nullif(excluded.maintenance_notes, ''), assets.maintenance_notes),
      entered_last_serviced = coalesce(excluded.entered_last_serviced, assets.entered_last_serviced)`);
