// The manager's forms take local dates and times. These schemas and functions turn them into the API's instants.
import moment from "moment-timezone";
import * as yup from "yup";
import { roundAmount, sumDecimals } from "../common/decimal.js";
import { dateField, idField, timeField } from "../common/fields.js";
import { addDays, HOUR_MS, MINUTE_MS, parseTimeOfDay, resolveLocalTime } from "../common/time.js";
import { editReasonField, punchTypeField } from "./schemas.js";

const MINUTES_PER_DAY = 24 * 60;

const countMinutesUntil = (startTime, time) =>
  (parseTimeOfDay(time) - parseTimeOfDay(startTime) + MINUTES_PER_DAY) % MINUTES_PER_DAY;

const createEndTimeField = (startKey) => timeField.required().notOneOf([yup.ref(startKey)], "span_reversed");

const requireWithBreak = (field) =>
  yup
    .mixed()
    .nullable()
    .when("hasBreak", { is: true, then: () => field });

const isBreakInsideSpan = (breakEnd, { parent: { startTime, endTime, breakStart } }) => {
  if (![startTime, endTime, breakStart, breakEnd].every(Boolean)) return true;
  const [startOffset, endOffset, spanMinutes] = [breakStart, breakEnd, endTime].map((time) =>
    countMinutesUntil(startTime, time),
  );
  return startOffset < endOffset && endOffset <= spanMinutes;
};

export const workedDaysSchema = yup.object({
  dates: yup.array(dateField).min(1, "choose_days"),
  startTime: timeField.required(),
  endTime: createEndTimeField("startTime"),
  hasBreak: yup.boolean(),
  breakStart: requireWithBreak(timeField.required()),
  breakEnd: requireWithBreak(timeField.required().test("inside", "break_outside_span", isBreakInsideSpan)),
});

export const createWorkedTimeFormSchema = (employeeIds) =>
  workedDaysSchema.shape({
    employeeId: yup.string().oneOf(employeeIds, "required").required(),
    editReason: editReasonField.required(),
  });

export const punchFormSchema = yup.object({
  nodeId: idField,
  type: punchTypeField.required(),
  date: dateField.required(),
  // Named as in the API, so that the server's error for `at` appears beside the time.
  at: timeField.required(),
  editReason: editReasonField.required(),
});

export const breakFormSchema = yup.object({
  start: timeField.required(),
  end: createEndTimeField("start"),
  editReason: editReasonField.required(),
});

/** Returns the calendar `{ date, time }` of `instant` in `timezone`. */
export const getLocalParts = (instant, timezone) => {
  const [date, time] = moment.tz(instant, timezone).format("YYYY-MM-DD HH:mm").split(" ");
  return { date, time };
};

/** Returns the ISO instant of the first `time` ("HH:mm") at or after the local `origin` (`{ date, time }`). */
export const resolveTimeAfter = (origin, time, timezone) =>
  resolveLocalTime(time < origin.time ? addDays(origin.date, 1) : origin.date, time, timezone).toISOString();

export const buildWorkedSpans = ({ dates, startTime, endTime, hasBreak, breakStart, breakEnd }, timezone) =>
  [...dates].sort().map((date) => {
    const resolveTime = (time) => resolveTimeAfter({ date, time: startTime }, time, timezone);
    const breaks = hasBreak ? [{ start: resolveTime(breakStart), end: resolveTime(breakEnd) }] : [];
    return { start: resolveTime(startTime), end: resolveTime(endTime), breaks };
  });

/** Previews the paid hours of buildWorkedSpans' result. */
export const sumWorkedHours = (spans, paidBreakMinutes) => {
  const getDurationMs = ({ start, end }) => Date.parse(end) - Date.parse(start);
  const unpaidBreaks = spans
    .flatMap((span) => span.breaks.map(getDurationMs))
    .filter((durationMs) => durationMs > paidBreakMinutes * MINUTE_MS);
  return roundAmount(sumDecimals(spans.map(getDurationMs)).minus(sumDecimals(unpaidBreaks)).div(HOUR_MS));
};
