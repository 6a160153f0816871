// The shifts that the search may use: two per worker and day, and enough open ones to cover a day with no workers.
import { NO_POSITION } from "./coverage.js";

const SHIFTS_PER_FULL_DAY = 3;

/** Maps each slot to the end of the run of free slots that starts there. A slot that is not free maps to itself. */
const buildFreeUntil = (freeSpans, slotCount) => {
  const freeUntil = Int32Array.from({ length: slotCount }, (_, slot) => slot);
  for (const { start, end } of freeSpans) freeUntil.fill(end, start, end);
  return freeUntil;
};

const createWorker = (values, slotCount) => ({
  index: values.index,
  isOpen: values.isOpen,
  positions: values.positions,
  freeUntil: buildFreeUntil(values.freeSpans, slotCount),
  relativePay: values.relativePay ?? 0,
  workweekBoundary: values.workweekBoundary ?? slotCount,
  firstWorkweekSlots: values.firstWorkweekSlots ?? 0,
  secondWorkweekSlots: values.secondWorkweekSlots ?? 0,
  scheduledSlots: values.scheduledSlots ?? 0,
  shiftCount: (values.commitments ?? []).filter(({ start }) => start >= 0 && start < slotCount).length,
});

const createShift = (rules, worker, day, { start = day.start, end = start, isSecond = false } = {}) => ({
  worker,
  day,
  start,
  end,
  isSecond,
  position: worker.positions[0],
  preferredLength: Math.max(1, Math.min(rules.preferredShiftSlots, Math.round(day?.neededSlots ?? 0))),
  /** The worker's other shifts that are near enough to overlap this one or to shorten the rest around it. */
  neighbors: [],
});

const createShiftsOfWorker = (rules, days, worker, commitments) => {
  const fixedShifts = commitments.map((span) => {
    const startDay = days.find((day) => day.start <= span.start && span.start < day.end);
    return createShift(rules, worker, startDay, span);
  });
  const shifts = days.flatMap((day) => {
    const secondShift = createShift(rules, worker, day, { isSecond: true });
    return fixedShifts.some((fixed) => fixed.day === day)
      ? [secondShift]
      : [createShift(rules, worker, day), secondShift];
  });
  const reach = rules.maxShiftSlots + rules.restSlots;
  for (const shift of shifts) {
    const { day } = shift;
    shift.neighbors = [
      ...shifts.filter((other) => other !== shift && Math.abs(other.day.index - day.index) <= 1),
      ...fixedShifts.filter((fixed) => fixed.end > day.start - reach && fixed.start < day.end + reach),
    ];
  }
  const hasFreeSlot = ({ start, end }) =>
    worker.freeUntil.slice(start, end).some((until, index) => until > start + index);
  return shifts.filter(({ day }) => day.neededSlots > 0 && hasFreeSlot(day));
};

/** Returns the unused candidate shifts of every worker. */
export const createWorkerShifts = ({ rules, workers }, { days, headcount }) =>
  workers.flatMap((values, index) => {
    const worker = createWorker({ ...values, index, isOpen: false }, headcount.length);
    return createShiftsOfWorker(rules, days, worker, values.commitments ?? []);
  });

/** Returns unused open shifts for `day`. Each has a worker of its own who is always free. */
export const createOpenShifts = ({ rules, demand, crewMinimums, firstSlot }, { headcount }, day) => {
  const peakCrew = crewMinimums.reduce((total, minimumByHour) => total + Math.max(...minimumByHour), 0);
  const values = {
    index: -1,
    isOpen: true,
    positions: [NO_POSITION, ...crewMinimums.keys()],
    freeSpans: [{ start: firstSlot, end: headcount.length }],
  };
  return Array.from({ length: SHIFTS_PER_FULL_DAY * (Math.ceil(Math.max(...demand)) + peakCrew) }, () =>
    createShift(rules, createWorker(values, headcount.length), day),
  );
};
