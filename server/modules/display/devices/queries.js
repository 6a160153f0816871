import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

const SELECT_DEVICES = sql`
  SELECT device.id, device.node_id, device.kind, device.name, NULL AS pair_code, device.pair_code_expires_at,
    device.created_at, device.paired_at, credentials.last_used_at AS last_seen, device.voided_at, device.void_reason
  FROM display_devices device LEFT JOIN credentials ON credentials.id = device.credential_id`;

export const findDevice = (db, id) => db.queryRow(sql`${SELECT_DEVICES} WHERE device.id = ${id}`);

/** Lists the paired devices, and those whose pair code is still valid. */
export const queryDevicePage = (db, { nodeIds, kind, now, limit, after }) =>
  queryPage(
    db,
    sql`${SELECT_DEVICES}
      WHERE device.node_id = ANY(${nodeIds}) AND device.kind = ${kind} AND device.voided_at IS NULL
        AND (device.credential_id IS NOT NULL OR (device.paired_at IS NULL AND device.pair_code_expires_at > ${now}))`,
    { orderBy: ["createdAt", "id"], limit, after },
  );

/** Returns the new row's `{ id }`, or undefined when another device holds `pairCodeHash`. */
export const insertDevice = (db, { id, nodeId, kind, name, pairCodeHash, pairCodeExpiresAt, createdAt }) =>
  db.queryRow(sql`
    INSERT INTO display_devices (id, node_id, kind, name, pair_code_hash, pair_code_expires_at, created_at)
    VALUES (coalesce(${id}, gen_random_uuid()), ${nodeId}, ${kind}, nullif(${name}, ''), ${pairCodeHash},
      ${pairCodeExpiresAt}, ${createdAt})
    ON CONFLICT (pair_code_hash) DO NOTHING RETURNING id`);

export const findPairCodeOrgId = async (db, pairCodeHash) =>
  (await db.queryRow(sql`SELECT find_pair_code_organization(${pairCodeHash}) AS org_id`)).orgId;

/** Of several simultaneous calls with one code, only the first returns the row. */
export const consumePairCode = (db, { pairCodeHash, kind, now }) =>
  db.queryRow(sql`
    UPDATE display_devices SET pair_code_hash = NULL, paired_at = ${now}
    WHERE pair_code_hash = ${pairCodeHash} AND kind = ${kind} AND pair_code_expires_at > ${now}
    RETURNING id, node_id, name`);

export const deleteExpiredDevices = (db, now) =>
  db.execute(sql`DELETE FROM display_devices WHERE pair_code_hash IS NOT NULL AND pair_code_expires_at <= ${now}`);
