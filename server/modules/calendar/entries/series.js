import { CALENDAR_LIMITS } from "#core/calendar/limits.js";
import { hasOccurrence } from "#core/calendar/recurrence.js";
import { addDays } from "#core/common/time.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { transferCompletions } from "../tasks/queries.js";
import { createEntry, entryCollection, readEntry, updateEntry } from "./service.js";

const requireOccurrence = (row, date) => {
  if (!row.repeat || !hasOccurrence(row, date)) throw createFieldProblem("date", "no_occurrence");
};

/** Removes one occurrence from a repeating entry, or puts it back. */
export const skipOccurrence = async (context, id, { date, skipped }) => {
  const row = await entryCollection.lockRow(context, id);
  if (skipped) requireOccurrence({ ...row, skippedDates: [] }, date);
  const otherDates = row.skippedDates.filter((other) => other !== date);
  const skippedDates = skipped ? [...otherDates, date].sort() : otherDates;
  if (skippedDates.length > CALENDAR_LIMITS.skippedDateCount) {
    throw createFieldProblem("date", "too_many", { max: CALENDAR_LIMITS.skippedDateCount });
  }
  await entryCollection.updateRecord(context, id, { skippedDates });
  return readEntry(context, id, { date });
};

/** Replaces part of a repeating entry with a new entry, and returns that. Earlier occurrences do not change. */
export const splitEntry = async (context, id, { date, extent, entry: values }) => {
  const row = await entryCollection.lockRow(context, id);
  requireOccurrence(row, date);
  const isSingle = extent === "single";
  if (!isSingle && date === row.startDate) throw createFieldProblem("extent", "invalid");

  if (isSingle) await skipOccurrence(context, id, { date, skipped: true });
  else await updateEntry(context, id, { repeat: { ...row.repeat, until: addDays(date, -1) } });
  const skippedDates = row.skippedDates.filter((skippedDate) => !isSingle && skippedDate > date);
  const created = await createEntry(context, { ...values, skippedDates });
  const movesOneDate = isSingle || !created.repeat;
  await transferCompletions(context.db, {
    fromEntryId: id,
    toEntryId: created.id,
    fromDate: date,
    toDate: movesOneDate ? created.startDate : undefined,
  });
  return readEntry(context, created.id);
};
