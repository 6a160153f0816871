import { ownEmployeePatchSchema } from "#core/people/schemas.js";
import { readOwnEmployee, updateOwnAvailability } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/employees/me",
    summary: "Read the caller's employee record, pay included; id is null when there is none",
    access: "member",
    handler: (context) => readOwnEmployee(context),
  },
  {
    method: "PATCH",
    url: "/employees/me",
    summary: "Set the caller's availability",
    permission: ["schedule.view", "time.punch"],
    body: ownEmployeePatchSchema,
    handler: (context, { body }) => updateOwnAvailability(context, body),
  },
];
