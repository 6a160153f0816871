// Building, auditing and presenting punch rows, for the services of this module.
import { getBusinessDate } from "#core/common/time.js";
import { createId } from "#server/platform/ids.js";

/** Builds an unsaved punch at `restaurant`, stamped with its business date. `at` is a Date. */
export const buildPunch = (context, restaurant, { id = createId(), ...values }) => ({
  employeeId: null,
  deviceAt: null,
  clockDriftMinutes: null,
  heldReason: null,
  editedBy: null,
  editReason: null,
  versions: [],
  voidedAt: null,
  voidReason: null,
  ...values,
  id,
  nodeId: restaurant.id,
  date: getBusinessDate(values.at, restaurant),
  dayStart: restaurant.dayStart,
  timezone: restaurant.timezone,
  receivedAt: context.now,
});

/** A manager's edit or approval settles the clock drift flag. */
export const presentPunch = ({ orgId, seq, dayStart, timezone, ...punch }) => {
  const held = punch.heldReason !== null;
  const hasClockDrift = punch.clockDriftMinutes !== null && !punch.editedBy;
  return { held, flags: [held && "held", hasClockDrift && "clockDrift"].filter(Boolean), ...punch };
};

const buildAuditPayload = (punch) => punch && { type: punch.type, at: punch.at, heldReason: punch.heldReason };

export const recordPunchChange = (context, employee, { action, before, after, reason }) =>
  context.recordChange({
    kind: "punch",
    action,
    nodeId: after.nodeId,
    recordId: after.id,
    label: employee.name,
    reason,
    before: buildAuditPayload(before),
    after: buildAuditPayload(after),
  });
