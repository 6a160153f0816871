import {
  calendarEntryPatchSchema,
  calendarEntryQuerySchema,
  calendarEntrySchema,
  completionSchema,
  occurrenceQuerySchema,
  skipSchema,
  splitSchema,
} from "#core/calendar/schemas.js";
import { voidSchema } from "#core/common/fields.js";
import { skipOccurrence, splitEntry } from "./series.js";
import { createEntry, listEntries, markTask, readEntry, updateEntry, voidEntry } from "./service.js";

const READ_PERMISSIONS = ["calendar.view", "calendar.edit"];

export const routes = [
  {
    method: "GET",
    url: "/calendar-entries",
    summary: "List events and tasks, with each repeating one once",
    permission: READ_PERMISSIONS,
    query: calendarEntryQuerySchema,
    handler: (context, { query }) => listEntries(context, query),
  },
  {
    method: "GET",
    url: "/calendar-entries/:id",
    summary: "Read an event or task, with its occurrence on date",
    permission: READ_PERMISSIONS,
    query: occurrenceQuerySchema,
    handler: (context, { params, query }) => readEntry(context, params.id, query),
  },
  {
    method: "POST",
    url: "/calendar-entries",
    summary: "Create an event or task",
    permission: "calendar.edit",
    body: calendarEntrySchema,
    status: 201,
    handler: (context, { body }) => createEntry(context, body),
  },
  {
    method: "PATCH",
    url: "/calendar-entries/:id",
    summary: "Update an event or task. Any field but done requires calendar.edit",
    permission: READ_PERMISSIONS,
    body: calendarEntryPatchSchema,
    handler: (context, { params, body }) => updateEntry(context, params.id, body),
  },
  {
    method: "POST",
    url: "/calendar-entries/:id/done",
    summary: "Mark a task done or not done at the restaurants beneath nodeId",
    permission: READ_PERMISSIONS,
    body: completionSchema,
    handler: (context, { params, body }) => markTask(context, params.id, body),
  },
  {
    method: "POST",
    url: "/calendar-entries/:id/skip",
    summary: "Skip or restore one occurrence of a repeating entry",
    permission: "calendar.edit",
    body: skipSchema,
    handler: (context, { params, body }) => skipOccurrence(context, params.id, body),
  },
  {
    method: "POST",
    url: "/calendar-entries/:id/split",
    summary: "Replace one occurrence, or it and all later ones, with a new entry",
    permission: "calendar.edit",
    body: splitSchema,
    status: 201,
    handler: (context, { params, body }) => splitEntry(context, params.id, body),
  },
  {
    method: "POST",
    url: "/calendar-entries/:id/void",
    summary: "Void an event or task with all its occurrences",
    permission: "calendar.edit",
    body: voidSchema,
    handler: (context, { params, body }) => voidEntry(context, params.id, body),
  },
];
