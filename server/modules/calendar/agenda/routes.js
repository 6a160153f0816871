import { agendaQuerySchema } from "#core/calendar/schemas.js";
import { listAgenda } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/calendar",
    summary: "List the occurrences of events and tasks, with the caller's shifts, forms due and maintenance due",
    permission: ["calendar.view", "calendar.edit"],
    query: agendaQuerySchema,
    handler: (context, { query }) => listAgenda(context, query),
  },
];
