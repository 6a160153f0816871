// Every write to punches passes through a timeline, which enforces punch order and closed periods.
import { listDates } from "#core/common/time.js";
import { isSpanRunning, MAX_SPAN_MS } from "#core/time-clock/punchOrder.js";
import { applyPunchChanges, getSpanDates } from "#core/time-clock/spans.js";
import { lockOwnEmployee } from "../../people/self/service.js";
import { incrementDayRevisions } from "../revisions/queries.js";
import { getPayCalendar } from "../spans/service.js";
import { insertPunches, lockPunchingEmployee, selectEmployeeId, selectTimeline, updatePunches } from "./queries.js";

/** Reads the workweeks around `times` in every zone of the organization, so the employee's zone is not needed. */
const readStoredTimeline = async (context, employeeId, { punches, skipsRepeats }) => {
  const times = punches.map((punch) => punch.at);
  const punchIds = skipsRepeats && punches.map((punch) => punch.id);
  const timezones = [...new Set(context.tree.nodes.map((node) => node.timezone))];
  const findWorkweeks = (time) => timezones.map((timezone) => getPayCalendar(context).findWorkweek(time, timezone));
  // A changed span can reach into the adjacent workweek, and that week's first and last spans beyond it.
  const start = Math.min(...findWorkweeks(Math.min(...times) - MAX_SPAN_MS).map((week) => week.start)) - MAX_SPAN_MS;
  const end = Math.max(...findWorkweeks(Math.max(...times) + MAX_SPAN_MS).map((week) => week.end)) + MAX_SPAN_MS;
  // No changed punch can join an earlier span, so only that span's first and last punch matter.
  const breaksStart = new Date(Math.min(...times) - MAX_SPAN_MS);
  return selectTimeline(context.db, { employeeId, start: new Date(start), end: new Date(end), breaksStart, punchIds });
};

const createTimeline = (context, employee, stored) => {
  const { db, tree } = context;
  const homeTimezone = tree.nodesById.get(employee.nodeId).timezone;
  const findWorkweek = (time) => getPayCalendar(context).findWorkweek(Number(time), homeTimezone);
  let { punches } = stored;
  // A partly closed workweek's adjustment can lie on a day that no longer has a span.
  const revisedDays = [...stored.adjustmentDays];

  const findClosedPeriod = (nodeId, { from, to }) =>
    stored.closedPeriods.find(
      (period) => period.from <= to && period.to >= from && period.restaurantIds.includes(nodeId),
    );

  const findSpanPeriod = (span) => findClosedPeriod(span.nodeId, getSpanDates(span));

  /** Lists the spans whose daily overtime in a later workweek depends on a changed span. No adjustment covers that. */
  const listNextWeekDependents = ({ spans, changedSpans }) => {
    const dependsOn = (span, changedSpan) =>
      span.end > findWorkweek(changedSpan.start).end && getSpanDates(span).from <= getSpanDates(changedSpan).to;
    return spans
      .filter((span) => tree.nodesById.get(span.nodeId).dailyOvertime)
      .filter((span) => changedSpans.some((changedSpan) => dependsOn(span, changedSpan)));
  };

  /** Overtime and the average rate tie each day's cost to the rest of its workweek, at every restaurant. */
  const listAffectedSpans = ({ spans, changedSpans }) => {
    // An open span has no part in any settled day's cost.
    if (changedSpans.every((span) => span.end === null)) return changedSpans;
    const start = Math.min(...changedSpans.map((span) => findWorkweek(span.start).start));
    const end = Math.max(...changedSpans.map((span) => findWorkweek(span.punches.at(-1).at).end));
    return [...changedSpans, ...spans.filter((span) => span.start < end && span.punches.at(-1).at >= start)];
  };

  return {
    existingIds: stored.existingIds,
    listPunches: () => punches,
    isInClosedPeriod: ({ nodeId, date }) => Boolean(findClosedPeriod(nodeId, { from: date, to: date })),
    /** Returns applyPunchChanges' result, with the `closedPeriod` that the change would alter, if any. */
    checkChange: (changedPunches) => {
      const change = applyPunchChanges(punches, changedPunches);
      const alteredSpans = [...change.changedSpans, ...listNextWeekDependents(change)];
      return { closedPeriod: alteredSpans.map(findSpanPeriod).find(Boolean), ...change };
    },
    /** Makes a checked `change` the basis of later checks. */
    acceptChange: (change) => {
      punches = change.punches;
      for (const span of listAffectedSpans(change)) {
        const end = isSpanRunning(span, context.now) ? context.now : undefined;
        const { from, to } = getSpanDates(span, end);
        for (const date of listDates(from, to)) revisedDays.push({ nodeId: span.nodeId, date });
      }
    },
    /** Expires the cached labor that the accepted changes affect, and updates and returns `changedPunches`. */
    saveChanges: (changedPunches = []) => {
      incrementDayRevisions(db, revisedDays);
      return changedPunches.length > 0 ? updatePunches(db, changedPunches) : [];
    },
  };
};

/** Loads the timeline of `employee`, whose row must be locked, around `batch.punches`. */
export const loadTimeline = async (context, employee, batch) =>
  createTimeline(context, employee, await readStoredTimeline(context, employee.id, batch));

/**
 * Inserts `batch.punches` for the locked `employee`, and returns the timeline without them. PostgreSQL writes them
 * while the caller checks them against it, and a refusal rolls them back.
 * With `batch.skipsRepeats`, ids that are already stored are left out and listed in the timeline's `existingIds`.
 */
export const insertUncheckedPunches = async (context, employee, batch) => {
  const [timeline] = await Promise.all([
    loadTimeline(context, employee, batch),
    insertPunches(context.db, employee.id, batch),
  ]);
  return timeline;
};

/** insertUncheckedPunches for the caller, whose employee is created if missing. Returns `{ employee, timeline }`. */
export const insertOwnUncheckedPunches = async (context, batch) => {
  const { db, caller } = context;
  const lockAndInsert = async () => {
    const employee = await lockPunchingEmployee(db, caller.userId);
    if (employee) insertPunches(db, employee.id, batch);
    return employee;
  };
  // The read is sent while the lock is awaited, so it runs between the lock and the insert.
  const [employee, stored] = await Promise.all([
    lockAndInsert(),
    readStoredTimeline(context, selectEmployeeId(caller.userId), batch),
  ]);
  if (employee) return { employee, timeline: createTimeline(context, employee, stored) };
  const newEmployee = await lockOwnEmployee(context, batch.punches[0].nodeId);
  return { employee: newEmployee, timeline: await insertUncheckedPunches(context, newEmployee, batch) };
};
