// Queued punches have already happened, so they are never refused for their order or date: they are held for review.
import { indexBy } from "#core/common/collections.js";
import { resolveDeviceTime } from "#core/time-clock/deviceTime.js";
import { sortPunches } from "#core/time-clock/spans.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { sendNotice } from "../../inbox/service.js";
import { selectPunchesById } from "../punches/queries.js";
import { buildPunch, presentPunch, recordPunchChange } from "../punches/records.js";
import { lockOwnTimeline } from "../timeline/service.js";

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

const resolvePunchTime = ({ now }, at, sentAt) =>
  resolveDeviceTime({ deviceAt: new Date(at), sentAt: new Date(sentAt), now });

/** Returns the range of the timeline that recordQueuedPunches needs. */
export const getSyncRange = (context, { punches, sentAt }) => ({
  times: punches.map(({ at }) => resolvePunchTime(context, at, sentAt).at),
  punchIds: punches.map((punch) => punch.id),
});

/**
 * Stores queued punches on the `timeline` of `employee`. An id that is already stored is left as it is.
 * `heldReason` holds all of them. Returns `{ data }` in the order of `punches`.
 */
export const recordQueuedPunches = async (context, { employee, timeline }, { punches, sentAt, source, heldReason }) => {
  const receivedPunches = punches.map(({ id, nodeId, type, at }) => {
    const time = resolvePunchTime(context, at, sentAt);
    const restaurant = requirePunchRestaurant(context, nodeId, time.at);
    const punch = buildPunch(context, { employee, restaurant }, { id, type, source, deviceAt: new Date(at), ...time });
    const isAfterTermination = employee.status === "terminated" && punch.date >= employee.terminationDate;
    return { ...punch, heldReason: heldReason ?? (isAfterTermination ? "terminated" : null) };
  });
  const repeatedRows = await loadRepeatedPunches(context, employee, timeline.existingIds);

  const newPunches = [...indexBy(receivedPunches).values()].filter(({ id }) => !timeline.existingIds.includes(id));
  const rows = holdInvalidPunches(timeline, sortPunches(newPunches));
  timeline.insertPunches(rows);
  for (const after of rows) {
    recordPunchChange(context, employee, { action: after.heldReason ? "hold" : after.type, after });
  }
  const firstHeldRows = indexBy(rows.filter((row) => row.heldReason).reverse(), (row) => row.nodeId);
  for (const row of firstHeldRows.values()) await notifyOfHeldPunch(context, employee, row);

  const rowsById = indexBy([...repeatedRows, ...rows]);
  return { data: punches.map(({ id }) => presentPunch(rowsById.get(id))) };
};

export const syncOwnPunches = async (context, { punches, sentAt }) => {
  if (punches.length === 0) return { data: [] };
  const target = await lockOwnTimeline(context, punches[0].nodeId, getSyncRange(context, { punches, sentAt }));
  return recordQueuedPunches(context, target, { punches, sentAt, source: "app" });
};
