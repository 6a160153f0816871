import { getBusinessDate } from "../common/time.js";
import { isPunchAllowed } from "./punchOrder.js";

/**
 * @typedef {object} Span The punches from one "in" to its "out". Times are epoch milliseconds.
 * @property {string} nodeId The restaurant of the "in" punch, which all of the span's time belongs to.
 * @property {number} start
 * @property {number | null} end Null while open.
 * @property {{ start: number, end: number | null }[]} breaks
 * @property {object[]} punches
 */

export const isPunchCounted = (punch) => !punch.heldReason && !punch.voidedAt;

/** Returns a copy in time order. Simultaneous punches keep their order. `at` is a Date or epoch milliseconds. */
export const sortPunches = (punches) => [...punches].sort((left, right) => left.at - right.at);

/** Swaps the first allowed one of the punches simultaneous with `punches[index]` into that position. */
const promoteAllowedPunch = (punches, index, lastSpan) => {
  const time = Number(punches[index].at);
  for (let candidate = index; Number(punches[candidate]?.at) === time; candidate += 1) {
    if (isPunchAllowed(lastSpan, punches[candidate].type, time)) {
      if (candidate !== index) [punches[index], punches[candidate]] = [punches[candidate], punches[index]];
      return true;
    }
  }
  return false;
};

const extendSpan = (span, punch) => {
  const time = Number(punch.at);
  const lastBreak = span.breaks.at(-1);
  span.punches.push(punch);
  if (punch.type === "breakStart") span.breaks.push({ start: time, end: null });
  else if (lastBreak?.end === null) lastBreak.end = time;
  if (punch.type === "out") span.end = time;
};

/** Pairs one employee's counted punches, given in time order. Returns `{ spans, unpairedPunches }`. */
export const pairPunches = (sortedPunches) => {
  const punches = [...sortedPunches];
  const spans = [];
  const unpairedPunches = [];
  let lastSpan;
  for (let index = 0; index < punches.length; index += 1) {
    const isAllowed = promoteAllowedPunch(punches, index, lastSpan);
    const punch = punches[index];
    if (!isAllowed) {
      unpairedPunches.push(punch);
    } else if (punch.type === "in") {
      lastSpan = { nodeId: punch.nodeId, start: Number(punch.at), end: null, breaks: [], punches: [punch] };
      spans.push(lastSpan);
    } else {
      extendSpan(lastSpan, punch);
    }
  }
  return { spans, unpairedPunches };
};

const excludeIdenticalSpans = (spans, otherSpans) => {
  const punchesByFirstPunch = new Map(otherSpans.map(({ punches }) => [punches[0], punches]));
  return spans.filter(({ punches }) => {
    const otherPunches = punchesByFirstPunch.get(punches[0]);
    return punches.length !== otherPunches?.length || punches.some((punch, index) => punch !== otherPunches[index]);
  });
};

/**
 * Applies new, edited, approved or voided `changedPunches` to the counted `punches`.
 * Returns the resulting `punches` and `spans`, the old and new versions of the `changedSpans`, and as `conflict` the
 * first punch that the change would put out of order.
 */
export const applyPunchChanges = (punches, changedPunches) => {
  const punchesById = new Map([...punches, ...changedPunches].map((punch) => [punch.id, punch]));
  const nextPunches = sortPunches([...punchesById.values()].filter(isPunchCounted));
  const before = pairPunches(punches);
  const after = pairPunches(nextPunches);
  return {
    punches: nextPunches,
    spans: after.spans,
    changedSpans: [
      ...excludeIdenticalSpans(before.spans, after.spans),
      ...excludeIdenticalSpans(after.spans, before.spans),
    ],
    // `punches` can begin in the middle of a span, whose remainder is unpaired both before and after.
    conflict: after.unpairedPunches.find((punch) => !before.unpairedPunches.includes(punch)),
  };
};

/** Returns the inclusive range of business dates that `span` covers until `end`. */
export const getSpanDates = (span, end = span.punches.at(-1).at) => {
  const { date: from, dayStart, timezone } = span.punches[0];
  const lastDate = getBusinessDate(end - 1, { timezone, dayStart });
  return { from, to: lastDate > from ? lastDate : from };
};
