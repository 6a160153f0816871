import {
  employeePatchSchema,
  employeeQuerySchema,
  employeeSchema,
  invitationSchema,
  payRateSchema,
} from "#core/people/schemas.js";
import {
  addEmployeeRate,
  createEmployee,
  inviteEmployee,
  listEmployees,
  readEmployee,
  removeEmployeeRate,
  updateEmployee,
} from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/employees",
    summary: "List the employees who work at a node's restaurants",
    permission: "people.view",
    query: employeeQuerySchema,
    handler: (context, { query }) => listEmployees(context, query),
  },
  {
    method: "GET",
    url: "/employees/:id",
    summary: "Read one employee",
    permission: "people.view",
    handler: (context, { params }) => readEmployee(context, params.id),
  },
  {
    method: "POST",
    url: "/employees",
    summary: "Create one employee",
    permission: "people.edit",
    body: employeeSchema,
    status: 201,
    handler: (context, { body }) => createEmployee(context, body),
  },
  {
    method: "PATCH",
    url: "/employees/:id",
    summary: "Update one employee; a changed payRate applies from today",
    permission: "people.edit",
    body: employeePatchSchema,
    handler: (context, { params, body }) => updateEmployee(context, params.id, body),
  },
  {
    method: "POST",
    url: "/employees/:id/pay-rates",
    summary: "Add or replace a dated pay rate; also requires people.pay",
    permission: "people.edit",
    body: payRateSchema,
    handler: (context, { params, body }) => addEmployeeRate(context, params.id, body),
  },
  {
    method: "DELETE",
    url: "/employees/:id/pay-rates/:rateId",
    summary: "Remove a dated pay rate; also requires people.pay",
    permission: "people.edit",
    handler: (context, { params }) => removeEmployeeRate(context, params.id, params.rateId),
  },
  {
    method: "POST",
    url: "/employees/:id/invite",
    summary: "Invite an employee, or link their existing user; also requires people.edit and people.pay",
    permission: "users.edit",
    body: invitationSchema,
    handler: (context, { params, body }) => inviteEmployee(context, params.id, body),
  },
];
