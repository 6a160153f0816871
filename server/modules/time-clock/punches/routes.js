import { punchQuerySchema, punchSchema, punchSyncSchema } from "#core/time-clock/schemas.js";
import { addPunch } from "../entries/service.js";
import { syncOwnPunches } from "../sync/service.js";
import { listPunches, readOwnClock, readPunch, recordOwnPunch } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/time-clock",
    summary: "Read the caller's punches of the last 72 hours",
    permission: "time.punch",
    handler: (context) => readOwnClock(context),
  },
  {
    method: "GET",
    url: "/punches",
    summary: "List punches, newest first per restaurant; without time.edit, only the caller's",
    permission: ["time.punch", "time.edit"],
    query: punchQuerySchema,
    handler: (context, { query }) => listPunches(context, query),
  },
  {
    method: "GET",
    url: "/punches/:id",
    summary: "Read one punch with its versions",
    permission: ["time.punch", "time.edit"],
    handler: (context, { params }) => readPunch(context, params.id),
  },
  {
    method: "POST",
    url: "/punches",
    summary: "Punch now; with employeeId or at, enter a punch as a manager (time.edit and editReason)",
    permission: ["time.punch", "time.edit"],
    body: punchSchema,
    status: 201,
    handler: (context, { body }) =>
      body.employeeId || body.at ? addPunch(context, body) : recordOwnPunch(context, body),
  },
  {
    method: "POST",
    url: "/punches/sync",
    summary: "Record queued punches with their device times",
    permission: "time.punch",
    body: punchSyncSchema,
    handler: (context, { body }) => syncOwnPunches(context, body),
  },
];
