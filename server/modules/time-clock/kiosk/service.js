import { DAY_MS } from "#core/common/time.js";
import { derivePublicKey, unsealPin } from "#core/time-clock/pinSealing.js";
import { signText } from "#server/platform/credentials.js";
import { createProblem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { isEmployeeInScope } from "../../people/employees/service.js";
import { verifyPin } from "../../people/pins/service.js";
import { listPublishedShifts } from "../../schedule/shifts/service.js";
import { createTimeClockProblem } from "../problems.js";
import { hasPunchAtNode } from "../punches/queries.js";
import { attachSpans } from "../spans/service.js";
import { buildQueuedBatch, settleQueuedPunches } from "../sync/service.js";
import { insertUncheckedPunches } from "../timeline/service.js";
import { selectRoster } from "./queries.js";

const NEXT_SHIFT_COUNT = 3;
const NEXT_SHIFT_WINDOW_MS = 14 * DAY_MS;
const HELD_REASONS = { wrong: "wrongPin", locked: "pinLocked" };

const getSecretKey = ({ services }) => signText(services.config, "kiosk-pin-sealing-key");

/** Adds the punches of each employee's open span: all that a kiosk needs to offer the right buttons. */
const attachOpenPunches = async (context, employees) => {
  const now = context.now.getTime();
  return (await attachSpans(context, employees, { start: now, end: now })).map(({ spans, ...employee }) => {
    const punches = spans.at(-1)?.end === null ? spans.at(-1).punches : [];
    return { ...employee, openPunches: punches.map(({ type, at }) => ({ type, at: new Date(at) })) };
  });
};

export const readRoster = async (context) => {
  const { id, name, timezone } = context.scope.requireRestaurant();
  return {
    restaurant: { id, name, timezone },
    publicKey: derivePublicKey(getSecretKey(context)),
    employees: await attachOpenPunches(context, await selectRoster(context.db, id)),
  };
};

const lockEmployee = async ({ db }, employeeId) => {
  const employee = requireFound(await findRow(db, "employees", employeeId, { lock: true }));
  if (employee.voidedAt) throw createProblem("not_found");
  return employee;
};

/** Checks a PIN and returns the employee's open punches and next shifts. It issues no token. */
export const unlockKiosk = async (context, { employeeId, pin }) => {
  const employee = await lockEmployee(context, employeeId);
  if (!isEmployeeInScope(context, employee)) throw createProblem("out_of_scope");
  if (employee.status === "terminated") throw createProblem("not_found");
  const outcome = await verifyPin(context, employeeId, pin);
  // Returned instead of thrown, so that the attempt count commits.
  if (outcome !== "correct") return createTimeClockProblem(outcome === "wrong" ? "wrong_pin" : "pin_locked");

  const [{ openPunches }] = await attachOpenPunches(context, [{ id: employeeId }]);
  const to = new Date(context.now.getTime() + NEXT_SHIFT_WINDOW_MS);
  const shifts = await listPublishedShifts(context, { employeeId, from: context.now, to });
  const nextShifts = shifts.slice(0, NEXT_SHIFT_COUNT).map(({ id, nodeId, position, start, end }) => {
    const { name, timezone } = context.tree.nodesById.get(nodeId);
    return { id, position, start, end, nodeName: name, timezone };
  });
  return { openPunches, nextShifts };
};

/** Someone who has punched here before may have left the roster while the kiosk was offline. Their punches are held. */
export const syncKioskPunches = async (context, { sentAt, ...request }) => {
  const restaurant = context.scope.requireRestaurant();
  const employee = await lockEmployee(context, request.employeeId);
  let heldReason = "notOnRoster";
  if (isEmployeeInScope(context, employee)) {
    heldReason = HELD_REASONS[await verifyPin(context, employee.id, unsealPin(request, getSecretKey(context)))];
  } else if (!(await hasPunchAtNode(context.db, { employeeId: employee.id, nodeId: restaurant.id }))) {
    throw createProblem("out_of_scope");
  }
  const punches = request.punches.map((punch) => ({ ...punch, nodeId: restaurant.id }));
  const batch = buildQueuedBatch(context, { punches, sentAt, source: "kiosk", heldReason });
  const timeline = await insertUncheckedPunches(context, employee, batch);
  const rowsById = await settleQueuedPunches(context, { employee, timeline }, batch);
  return { data: punches.map(({ id }) => ({ id, heldReason: rowsById.get(id).heldReason })) };
};
