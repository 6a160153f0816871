import { detailQuerySchema } from "#core/payroll/schemas.js";
import { listTimesheets, readOwnTimesheet, readTimesheet } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/timesheets",
    summary: "List hours and flags per employee",
    permission: "time.edit",
    query: detailQuerySchema,
    handler: (context, { query }) => listTimesheets(context, query),
  },
  {
    method: "GET",
    url: "/timesheets/me",
    summary: "Read the caller's hours and punches per day, with every edit",
    permission: "time.punch",
    query: detailQuerySchema.omit(["nodeId"]),
    handler: (context, { query }) => readOwnTimesheet(context, query),
  },
  {
    method: "GET",
    url: "/timesheets/:employeeId",
    summary: "Read an employee's hours and punches per day, with every edit",
    permission: "time.edit",
    query: detailQuerySchema,
    handler: (context, { params, query }) => readTimesheet(context, params.employeeId, query),
  },
];
