import { breakSchema, workedTimeSchema } from "#core/time-clock/schemas.js";
import { addBreak, addWorkedTime } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/punches/worked-time",
    summary: "Enter whole spans of past work, all or none",
    permission: "time.edit",
    body: workedTimeSchema,
    status: 201,
    handler: (context, { body }) => addWorkedTime(context, body),
  },
  {
    method: "POST",
    url: "/punches/break",
    summary: "Enter both punches of a break inside an existing span",
    permission: "time.edit",
    body: breakSchema,
    status: 201,
    handler: (context, { body }) => addBreak(context, body),
  },
];
