import { randomBytes, randomUUID } from "node:crypto";
import { groupBy } from "../../../core/common/collections.js";
import { addDays, HOUR_MS, MINUTE_MS } from "../../../core/common/time.js";
import { SEALING_KEY_LENGTH, sealPin } from "../../../core/time-clock/pinSealing.js";
import { createApiClient } from "../../apiClient.js";
import { DEMO_PIN } from "../people/staff.js";

const MEAL_BREAK_THRESHOLD_MS = 6 * HOUR_MS;
const MEAL_BREAK_MS = 30 * MINUTE_MS;

/** Pairs the restaurant's kiosk. Returns `sendPunches(employeeId, [{ type, time }], pin?)`. */
const pairKiosk = async (demo, { id: nodeId, manager }) => {
  const { pairCode } = await manager.post("/display-devices", { nodeId, kind: "kiosk", name: "Back door" });
  const { token } = await createApiClient(demo.server.url).post("/kiosk/pair", { code: pairCode });
  const kiosk = createApiClient(demo.server.url, token);
  const { publicKey } = await kiosk.get("/kiosk/roster");
  return (employeeId, entries, pin = DEMO_PIN) => {
    const punches = entries.map(({ type, time }) => ({ id: randomUUID(), type, at: new Date(time).toISOString() }));
    const sealedPin = sealPin(
      { pin, employeeId, punches },
      { publicKey, randomBytes: randomBytes(SEALING_KEY_LENGTH) },
    );
    return kiosk.post("/kiosk/punches", { sentAt: new Date().toISOString(), employeeId, punches, sealedPin });
  };
};

/** People arrive and leave a few minutes off schedule, and take a meal break on a long shift. */
const buildShiftEntries = (demo, shift) => {
  const addJitter = (time, minMinutes, maxMinutes) =>
    time + Math.round((minMinutes + demo.random() * (maxMinutes - minMinutes)) * MINUTE_MS);
  const start = addJitter(Date.parse(shift.start), -6, 7);
  const end = addJitter(Date.parse(shift.end), -3, 11);
  const breakStart = addJitter(Math.round((start + end) / 2), -60, 30);
  const mealBreak = [
    { type: "breakStart", time: breakStart },
    { type: "breakEnd", time: addJitter(breakStart + MEAL_BREAK_MS, 0, 3) },
  ];
  return [
    { type: "in", time: start },
    ...(end - start > MEAL_BREAK_THRESHOLD_MS ? mealBreak : []),
    { type: "out", time: end },
  ];
};

/** Back-to-back shifts are worked as one. */
const mergeAdjacentShifts = (shifts) => {
  const mergedShifts = [];
  for (const shift of shifts.toSorted((left, right) => left.start.localeCompare(right.start))) {
    if (mergedShifts.at(-1)?.end === shift.start) mergedShifts.at(-1).end = shift.end;
    else mergedShifts.push({ ...shift });
  }
  return mergedShifts;
};

/** Leaves the manager one punch to review. */
const addHeldPunch = (demo, { employees }, sendPunches) =>
  sendPunches(employees.at(-1).id, [{ type: "in", time: demo.getInstant(addDays(demo.today, -1), "07:42") }], "0000");

/** Punches every past shift at the restaurant's kiosk. Whoever is scheduled now is still on the clock. */
export const loadStep = async (demo) => {
  for (const [index, restaurant] of demo.restaurants.entries()) {
    const sendPunches = await pairKiosk(demo, restaurant);
    for (const [employeeId, shifts] of groupBy(restaurant.shifts, (shift) => shift.employeeId)) {
      const entries = mergeAdjacentShifts(shifts)
        .flatMap((shift) => buildShiftEntries(demo, shift))
        .filter(({ time }) => time <= demo.now);
      if (entries.length > 0) await sendPunches(employeeId, entries);
    }
    if (index === 0) await addHeldPunch(demo, restaurant, sendPunches);
  }
};
