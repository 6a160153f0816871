import { nodeQuerySchema } from "#core/common/fields.js";
import { punchSchema, punchSyncSchema } from "#core/time-clock/schemas.js";
import { readOwnClock, recordOwnPunch, syncPunches } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/time-clock",
    summary: "Read the caller's last punch and today's punches",
    permission: "time.punch",
    query: nodeQuerySchema,
    handler: (context, { query }) => readOwnClock(context, query),
  },
  {
    method: "POST",
    url: "/punches",
    summary: "Punch now",
    permission: "time.punch",
    body: punchSchema,
    status: 201,
    handler: (context, { body }) => recordOwnPunch(context, body),
  },
  {
    method: "POST",
    url: "/punches/sync",
    summary: "Record queued punches with their device times",
    permission: "time.punch",
    body: punchSyncSchema,
    handler: (context, { body }) => syncPunches(context, body),
  },
];
