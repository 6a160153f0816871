import { randomInt } from "node:crypto";
import {
  DEVICE_PERMISSIONS,
  PAIR_CODE_ALPHABET,
  PAIR_CODE_LENGTH,
  PAIR_CODE_LIFETIME_MS,
} from "#core/display/pairing.js";
import { countAttempt, requireAttemptsLeft } from "#server/platform/attempts.js";
import { issueCredential, revokeCredential, signText } from "#server/platform/credentials.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow, updateRow } from "#server/platform/rows.js";
import {
  consumePairCode,
  deleteExpiredDevices,
  findDevice,
  findPairCodeOrgId,
  insertDevice,
  queryDevicePage,
} from "./queries.js";

const MAX_PAIR_FAILURE_COUNT = 20;

const generatePairCode = () =>
  Array.from({ length: PAIR_CODE_LENGTH }, () => PAIR_CODE_ALPHABET[randomInt(PAIR_CODE_ALPHABET.length)]).join("");

const hashPairCode = ({ services }, pairCode) => signText(services.config, `pair:${pairCode}`);

const authorizeDevice = (context, device) => {
  context.scope.requireNode(requireFound(device).nodeId);
  context.requirePermission(DEVICE_PERMISSIONS[device.kind]);
  return device;
};

const lockDevice = async (context, id) => {
  const row = authorizeDevice(context, await findRow(context.db, "display_devices", id, { lock: true }));
  if (row.voidedAt) throw createProblem("already_voided", { current: await findDevice(context.db, id) });
  return row;
};

/** Audits `action` and returns the device as an API record, which holds neither the code nor its hash. */
const recordDeviceChange = async (context, id, { action, reason, before }) => {
  const after = await findDevice(context.db, id);
  const label = after.name ?? context.tree.nodesById.get(after.nodeId).name;
  context.recordChange({ kind: "device", action, nodeId: after.nodeId, recordId: id, label, reason, before, after });
  return after;
};

export const listDevices = (context, query) => {
  context.requirePermission(DEVICE_PERMISSIONS[query.kind]);
  return queryDevicePage(context.db, { ...query, nodeIds: context.scope.listNodeIds(query.nodeId), now: context.now });
};

export const readDevice = async (context, id) => authorizeDevice(context, await findDevice(context.db, id));

/** Returns the device with its `pairCode`. Only a keyed hash is stored, so the code cannot be read again. */
export const createDevice = async (context, values) => {
  context.requirePermission(DEVICE_PERMISSIONS[values.kind]);
  context.scope.requireRestaurant(values.nodeId);
  const pairCode = generatePairCode();
  const inserted = await insertDevice(context.db, {
    ...values,
    pairCodeHash: hashPairCode(context, pairCode),
    pairCodeExpiresAt: new Date(context.now.getTime() + PAIR_CODE_LIFETIME_MS),
    createdAt: context.now,
  });
  if (!inserted) return createDevice(context, values);
  return { ...(await recordDeviceChange(context, inserted.id, { action: "create" })), pairCode };
};

export const renameDevice = async (context, id, { name }) => {
  const before = await lockDevice(context, id);
  await updateRow(context.db, "display_devices", id, { name });
  if (before.credentialId) await updateRow(context.db, "credentials", before.credentialId, { name });
  return recordDeviceChange(context, id, { action: "update", before: { name: before.name } });
};

export const revokeDevice = async (context, id, { reason }) => {
  const { credentialId } = await lockDevice(context, id);
  await updateRow(context.db, "display_devices", id, { pairCodeHash: null, voidedAt: context.now, voidReason: reason });
  if (credentialId) await revokeCredential(context, credentialId);
  return recordDeviceChange(context, id, { action: "void", reason });
};

const claimDevice = async (context, { kind, code }) => {
  const pairCodeHash = hashPairCode(context, code);
  const orgId = await findPairCodeOrgId(context.db, pairCodeHash);
  if (!orgId) return undefined;
  context.bindOrganization(orgId);
  return consumePairCode(context.db, { pairCodeHash, kind, now: context.now });
};

/** Exchanges a pair code for a token of `kind`. The failure is returned, not thrown, so that the attempt counts. */
export const pairDevice = async (context, { kind, code, ipAddress }) => {
  const counter = {
    key: `pair-failures:ip:${ipAddress}`,
    limit: MAX_PAIR_FAILURE_COUNT,
    windowMs: PAIR_CODE_LIFETIME_MS,
  };
  await requireAttemptsLeft(context, counter);
  const device = await claimDevice(context, { kind, code });
  if (!device) {
    await countAttempt(context, counter);
    return createFieldProblem("code", "invalid_pair_code");
  }

  const { token, credentialId } = await issueCredential(context, { kind, name: device.name, nodeId: device.nodeId });
  await updateRow(context.db, "display_devices", device.id, { credentialId });
  // The audit entry names the device as its actor.
  Object.assign(context.caller, { kind, credentialId, nodeId: device.nodeId });
  await context.loadScope();
  await recordDeviceChange(context, device.id, { action: "pair" });
  return { token, nodeId: device.nodeId };
};

export const removeExpiredDevices = ({ db, now }) => deleteExpiredDevices(db, now);
