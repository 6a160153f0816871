import { detailQuerySchema, payrollQuerySchema, workingQuerySchema } from "#core/payroll/schemas.js";
import { replyWithCsv } from "#server/platform/routes.js";
import { buildPayrollCsv, buildPayrollDetailCsv, readPayroll, readPayrollWorking } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/payroll",
    summary: "Preview hours and gross pay per employee, with the problems to fix first",
    permission: "payroll.export",
    query: payrollQuerySchema,
    handler: (context, { query }) => readPayroll(context, query),
  },
  {
    method: "GET",
    url: "/payroll/working",
    summary: "Read one employee's payroll row by workweek, day and restaurant",
    permission: "payroll.export",
    query: workingQuerySchema,
    handler: (context, { query }) => readPayrollWorking(context, query),
  },
  {
    method: "GET",
    url: "/payroll.csv",
    summary: "Export employee, regular hours, overtime hours, rate and gross",
    permission: "payroll.export",
    query: payrollQuerySchema,
    handler: async (context, { query, reply }) =>
      replyWithCsv(reply, `payroll-${query.from}-${query.to}.csv`, await buildPayrollCsv(context, query)),
  },
  {
    method: "GET",
    url: "/payroll-detail.csv",
    summary: "Export the payroll by employee, day, restaurant and rate",
    permission: "payroll.export",
    query: detailQuerySchema,
    handler: async (context, { query, reply }) =>
      replyWithCsv(reply, `payroll-detail-${query.from}-${query.to}.csv`, await buildPayrollDetailCsv(context, query)),
  },
];
