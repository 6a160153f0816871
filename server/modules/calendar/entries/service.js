import { createOccurrenceResolver, hasOccurrence } from "#core/calendar/recurrence.js";
import { findTimingError, isDateOnly, resolveTiming } from "#core/calendar/timing.js";
import { addDays, countDaysBetween } from "#core/common/time.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { findRow } from "#server/platform/rows.js";
import { moveCompletions } from "../tasks/queries.js";
import { loadTaskProgress, saveCompletion } from "../tasks/service.js";
import { presentEntry } from "./presentEntry.js";
import { queryEntryPage } from "./queries.js";

export const entryCollection = createCollection({
  table: "calendar_entries",
  kind: "calendarEntry",
  getLabel: (entry) => entry.title,
  presentRecord: presentEntry,
  isInherited: true,
});

/** Adds the occurrence on `date` (null if there is none), and its state at each restaurant beneath `nodeId`. */
const describeEntry = async (context, entry, { nodeId, date = entry.startDate } = {}) => {
  const occurrenceDate = entry.repeat ? date : entry.startDate;
  const [progress] = await loadTaskProgress(context, [{ entry, date: occurrenceDate }], nodeId);
  const occurrence = hasOccurrence(entry, occurrenceDate) ? createOccurrenceResolver(entry)(occurrenceDate) : null;
  return { ...entry, ...progress, occurrence };
};

export const listEntries = async (context, { nodeId, ...query }) => {
  const page = await queryEntryPage(context.db, { ...query, nodeIds: context.scope.listInheritedNodeIds(nodeId) });
  const entries = page.data.map((row) => presentEntry(context, row));
  const progress = await loadTaskProgress(
    context,
    entries.map((entry) => ({ entry, date: entry.startDate })),
    nodeId,
  );
  return { ...page, data: entries.map((entry, index) => ({ ...entry, done: progress[index].done })) };
};

export const readEntry = async (context, id, query) =>
  describeEntry(context, await entryCollection.readRecord(context, id), query);

const buildTimingValues = (values, timezone) => {
  const timing = resolveTiming(values, timezone);
  const error = findTimingError(timing, values.repeat);
  if (!error) return timing;
  const { path, code, ...params } = error;
  throw createFieldProblem(path, code, params);
};

/** Applies `changes` to the timing of `before`. A new `start` with no `end` keeps the duration. */
const buildChangedTimingValues = (context, before, changes) => {
  const { timezone } = changes.start ? context.scope.requireNode(changes.nodeId ?? before.nodeId) : before;
  const { start = before.startAt, repeat = before.repeat } = changes;
  const keepsStart = new Date(start).getTime() === before.startAt.getTime();
  const allDay = changes.allDay ?? (isDateOnly(start) || (keepsStart && before.allDay));
  const moved = resolveTiming({ start, allDay }, timezone);
  const shiftedEnd = allDay
    ? addDays(moved.startDate, countDaysBetween(before.startDate, before.endDate))
    : new Date(moved.startAt.getTime() + (before.endAt - before.startAt));
  const { end = shiftedEnd } = changes;
  return buildTimingValues({ start, end, allDay, repeat }, timezone);
};

export const createEntry = async (context, { start, end, allDay = isDateOnly(start), done, ...values }) => {
  const { timezone } = context.scope.requireNode(values.nodeId);
  const timing = buildTimingValues({ start, end, allDay, repeat: values.repeat }, timezone);
  const entry = await entryCollection.createRecord(context, { ...values, ...timing });
  if (done) await saveCompletion(context, entry, { done });
  return describeEntry(context, entry);
};

/** Marks one occurrence of a task done or not done. Anyone who can read the task may, at their own restaurants. */
export const markTask = async (context, id, values) => {
  const row = requireFound(await findRow(context.db, "calendar_entries", id, { lock: true }));
  context.scope.requireInheritedNode(row.nodeId);
  const entry = presentEntry(context, row);
  if (entry.voidedAt) throw createProblem("already_voided", { current: entry });
  await saveCompletion(context, entry, values);
  return describeEntry(context, entry, values);
};

export const updateEntry = async (context, id, { done, ...changes }) => {
  const changesOnlyDone = done !== undefined && Object.values(changes).every((value) => value === undefined);
  if (changesOnlyDone) return markTask(context, id, { done });

  context.requirePermission("calendar.edit");
  const before = await entryCollection.lockRow(context, id);
  const { start, end, ...values } = changes;
  const entry = await entryCollection.updateRecord(context, id, {
    ...values,
    ...buildChangedTimingValues(context, before, changes),
  });
  if (!before.repeat && entry.startDate !== before.startDate) {
    await moveCompletions(context.db, { entryId: id, fromDate: before.startDate, toDate: entry.startDate });
  }
  const described = await describeEntry(context, entry);
  // A client that sends back the whole record must not reopen the restaurants that have finished.
  return done === undefined || done === described.done ? described : markTask(context, id, { done });
};

export const voidEntry = entryCollection.voidRecord;
