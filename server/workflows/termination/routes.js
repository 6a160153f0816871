import { voidSchema } from "#core/common/fields.js";
import { rehireSchema, terminationSchema } from "#core/people/schemas.js";
import { rehireEmployee, terminateEmployee, voidEmployee } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/employees/:id/terminate",
    summary: "Terminate an employee: end their access and reopen their future shifts",
    permission: "people.edit",
    body: terminationSchema,
    handler: (context, { params, body }) => terminateEmployee(context, params.id, body),
  },
  {
    method: "POST",
    url: "/employees/:id/rehire",
    summary: "Rehire a terminated employee and restore their access",
    permission: "people.edit",
    body: rehireSchema,
    handler: (context, { params, body }) => rehireEmployee(context, params.id, body),
  },
  {
    method: "POST",
    url: "/employees/:id/void",
    summary: "Void an employee record that has no punches",
    permission: "people.edit",
    body: voidSchema,
    handler: (context, { params, body }) => voidEmployee(context, params.id, body),
  },
];
