// The app's form holds local dates in `start` and `end`, so that the server's errors land on the same paths.
import * as yup from "yup";
import { dateField, timeField } from "../common/fields.js";
import { getWeekday, resolveLocalTime } from "../common/time.js";
import { FREQUENCIES, getLocalDate, getLocalTime, listRepeatWeekdays } from "./recurrence.js";
import { calendarEntrySchema, repeatSchema } from "./schemas.js";

export const REPEAT_CHOICES = ["never", ...FREQUENCIES];

const NO_REPEAT = { frequency: "never", interval: 1, weekdays: [], until: null };

const localTimeField = yup
  .mixed()
  .when("allDay", ([allDay], field) =>
    allDay ? field.nullable() : field.required().test("time", "invalid_time", (time) => timeField.isValidSync(time)),
  );

export const entryFormSchema = calendarEntrySchema.pick(["nodeId", "type", "title", "notes", "allDay"]).shape({
  start: dateField.required(),
  end: dateField.required(),
  startTime: localTimeField,
  endTime: localTimeField,
  repeat: yup.lazy((repeat) => (repeat.frequency === "never" ? yup.mixed() : repeatSchema)),
});

export const buildNewFormValues = ({ nodeId, type, date }) => ({
  nodeId,
  type,
  title: "",
  notes: "",
  allDay: type === "task",
  start: date,
  end: date,
  startTime: "09:00",
  endTime: "10:00",
  repeat: NO_REPEAT,
});

export const convertToFormValues = (entry, timezone) => {
  const { nodeId, type, title, notes, allDay, repeat } = entry;
  const values = { ...buildNewFormValues({ nodeId, type }), title, notes, allDay, repeat: repeat ?? NO_REPEAT };
  if (allDay) return { ...values, start: entry.startDate, end: entry.endDate };
  return {
    ...values,
    start: getLocalDate(entry.start, timezone),
    end: getLocalDate(entry.end, timezone),
    startTime: getLocalTime(entry.start, timezone),
    endTime: getLocalTime(entry.end, timezone),
  };
};

/** Returns the part of `entry` that an edit replaces: from its `occurrence` for an `extent`, or else all of it. */
export const selectEditedPart = (entry, extent) => {
  if (!extent) return entry;
  if (extent === "single" || !entry.repeat) return { ...entry, ...entry.occurrence, repeat: null };
  const part = { ...entry, ...entry.occurrence };
  const weekdays = listRepeatWeekdays(entry).filter((weekday) => weekday !== getWeekday(part.startDate));
  return { ...part, repeat: { ...entry.repeat, weekdays } };
};

export const convertToEntryBody = ({ start, end, startTime, endTime, repeat, ...values }, timezone) => {
  const resolveBound = (date, time) => (values.allDay ? date : resolveLocalTime(date, time, timezone).toISOString());
  // The weekday of the start is implied. Storing it would keep it in the repeat after the start moves.
  const weekdays = repeat.weekdays.filter((weekday) => repeat.frequency === "weekly" && weekday !== getWeekday(start));
  return {
    ...values,
    start: resolveBound(start, startTime),
    end: resolveBound(end, endTime),
    repeat: repeat.frequency === "never" ? null : { ...repeat, weekdays },
  };
};

/** Returns the wall-clock time as a UTC timestamp, or NaN while either part is half typed. */
export const parseWallClock = (date, time) =>
  dateField.required().isValidSync(date) && timeField.required().isValidSync(time)
    ? Date.parse(`${date}T${time}Z`)
    : NaN;

/** Returns the `{ end, endTime }` that is `durationMs` of wall-clock time after the start, or null. */
export const deriveEnd = ({ start, startTime }, durationMs) => {
  const timestamp = parseWallClock(start, startTime) + durationMs;
  return Number.isNaN(timestamp)
    ? null
    : { end: getLocalDate(timestamp, "UTC"), endTime: getLocalTime(timestamp, "UTC") };
};
