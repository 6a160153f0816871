import * as yup from "yup";
import {
  createListField,
  createPatchSchema,
  dateField,
  idField,
  instantField,
  nameField,
  nodeQuerySchema,
  pageQuerySchema,
  periodQuerySchema,
  textField,
} from "../common/fields.js";
import { countDaysBetween } from "../common/time.js";
import { CALENDAR_LIMITS } from "./limits.js";
import { FREQUENCIES } from "./recurrence.js";

export const ENTRY_TYPES = ["event", "task"];

const instantOrDateField = yup.string().test({
  name: "instantOrDate",
  message: "invalid_instant",
  skipAbsent: true,
  test: (text) => instantField.isValidSync(text) || dateField.isValidSync(text),
});

export const repeatSchema = yup.object({
  frequency: yup.string().oneOf(FREQUENCIES).required(),
  interval: yup.number().integer().min(1).max(CALENDAR_LIMITS.repeatInterval).typeError("invalid_integer").default(1),
  weekdays: createListField(yup.number().integer().min(0).max(6), 7).default([]),
  until: dateField.nullable().default(null),
});

/** A `start` that is a date makes the entry all-day. `end` defaults to `start`. */
export const calendarEntrySchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  type: yup.string().oneOf(ENTRY_TYPES).required(),
  title: nameField.required(),
  notes: textField.default(""),
  start: instantOrDateField.required(),
  end: instantOrDateField.nullable(),
  allDay: yup.boolean(),
  repeat: repeatSchema.nullable().default(null),
  done: yup.boolean(),
});

export const calendarEntryPatchSchema = createPatchSchema(calendarEntrySchema.omit(["id"]));

export const calendarEntryQuerySchema = pageQuerySchema.shape({ from: dateField, to: dateField });

export const occurrenceQuerySchema = nodeQuerySchema.shape({ date: dateField });

/** `at` is the device time of the change. */
export const completionSchema = occurrenceQuerySchema.shape({ done: yup.boolean().default(true), at: instantField });

export const skipSchema = yup.object({ date: dateField.required(), skipped: yup.boolean().default(true) });

/** `entry` replaces the occurrence on `date`, and with the extent "following" every later one too. */
export const splitSchema = yup.object({
  date: dateField.required(),
  extent: yup.string().oneOf(["single", "following"]).required(),
  entry: calendarEntrySchema.omit(["done"]).required(),
});

export const agendaQuerySchema = periodQuerySchema.shape({
  to: periodQuerySchema.fields.to.test({
    name: "agendaLength",
    message: { code: "range_too_long", max: CALENDAR_LIMITS.agendaDays },
    test: (to, { parent }) =>
      typeof parent.from !== "string" || !(countDaysBetween(parent.from, to) >= CALENDAR_LIMITS.agendaDays),
  }),
});
