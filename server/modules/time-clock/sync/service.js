// Queued punches have already happened, so they are never refused for their order or date: they are held for review.
import { indexBy } from "#core/common/collections.js";
import { resolveDeviceTime } from "#core/time-clock/deviceTime.js";
import { sortPunches } from "#core/time-clock/spans.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { sendNotice } from "../../inbox/service.js";
import { selectPunchesById } from "../punches/queries.js";
import { buildPunch, presentPunch, recordPunchChange } from "../punches/records.js";
import { insertOwnUncheckedPunches } from "../timeline/service.js";

/** Adds `punches` to `timeline` and returns null, or returns the reason for holding them. */
const tryAcceptPunches = (timeline, punches) => {
  const change = timeline.checkChange(punches);
  if (change.closedPeriod) return "periodClosed";
  if (change.conflict) return timeline.isInClosedPeriod(change.conflict) ? "periodClosed" : "outOfOrder";
  timeline.acceptChange(change);
  return null;
};

/** The batch is tried as a whole first: a late shift can fit where its "in" alone would not. */
const holdInvalidPunches = (timeline, punches) => {
  if (tryAcceptPunches(timeline, punches) === null) return punches;
  return punches.map((punch) => ({ ...punch, heldReason: punch.heldReason ?? tryAcceptPunches(timeline, [punch]) }));
};

const notifyOfHeldPunch = (context, employee, punch) =>
  sendNotice(context, {
    kind: "punchHeld",
    params: { name: employee.name },
    link: `/time-clock/timesheet?employeeId=${employee.id}&date=${punch.date}`,
    nodeId: punch.nodeId,
    recordId: punch.id,
  });

const loadRepeatedPunches = async (context, employee, ids) => {
  const rows = ids.length > 0 ? await selectPunchesById(context.db, ids) : [];
  if (rows.some((row) => row.employeeId !== employee.id)) throw createFieldProblem("punches", "invalid");
  return rows;
};

/** A restaurant still takes the punches that were made before it was archived. */
const requirePunchRestaurant = ({ scope }, nodeId, at) => {
  const node = scope.requireNode(nodeId);
  return node.type === "restaurant" && node.voidedAt > at ? node : scope.requireRestaurant(nodeId);
};

/** Builds the batch of queued `punches` for insertUncheckedPunches, in time order. `heldReason` holds all of them. */
export const buildQueuedBatch = (context, { punches, sentAt, source, heldReason = null }) => {
  const receivedPunches = punches.map(({ id, nodeId, type, at }) => {
    const deviceAt = new Date(at);
    const time = resolveDeviceTime({ deviceAt, sentAt: new Date(sentAt), now: context.now });
    const restaurant = requirePunchRestaurant(context, nodeId, time.at);
    return buildPunch(context, restaurant, { id, type, source, deviceAt, heldReason, ...time });
  });
  return { punches: sortPunches(indexBy(receivedPunches).values()), skipsRepeats: true };
};

const assignToEmployee = (punch, { id, status, terminationDate }) => {
  const isAfterTermination = status === "terminated" && punch.date >= terminationDate;
  return { ...punch, employeeId: id, heldReason: punch.heldReason ?? (isAfterTermination ? "terminated" : null) };
};

/** Accepts or holds each new punch of the inserted `batch`. Returns all its punches by id, repeats as first stored. */
export const settleQueuedPunches = async (context, { employee, timeline }, batch) => {
  const repeatedRows = await loadRepeatedPunches(context, employee, timeline.existingIds);
  const newPunches = batch.punches
    .filter(({ id }) => !timeline.existingIds.includes(id))
    .map((punch) => assignToEmployee(punch, employee));
  const rows = holdInvalidPunches(timeline, newPunches);
  const heldRows = rows.filter((row) => row.heldReason);
  await timeline.saveChanges(heldRows);
  for (const after of rows) {
    recordPunchChange(context, employee, { action: after.heldReason ? "hold" : after.type, after });
  }
  const firstHeldRows = indexBy(heldRows.toReversed(), (row) => row.nodeId);
  for (const row of firstHeldRows.values()) await notifyOfHeldPunch(context, employee, row);
  return indexBy([...repeatedRows, ...rows]);
};

export const syncOwnPunches = async (context, { punches, sentAt }) => {
  if (punches.length === 0) return { data: [] };
  const batch = buildQueuedBatch(context, { punches, sentAt, source: "app" });
  const rowsById = await settleQueuedPunches(context, await insertOwnUncheckedPunches(context, batch), batch);
  return { data: punches.map(({ id }) => presentPunch(rowsById.get(id))) };
};
