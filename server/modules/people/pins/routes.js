import { pinSchema } from "#core/people/schemas.js";
import { setEmployeePin, setOwnPin } from "./service.js";

export const routes = [
  {
    method: "PUT",
    url: "/employees/me/pin",
    summary: "Set the caller's kiosk PIN",
    permission: "time.punch",
    body: pinSchema,
    handler: (context, { body }) => setOwnPin(context, body),
  },
  {
    method: "PUT",
    url: "/employees/:id/pin",
    summary: "Set an employee's kiosk PIN and end any lockout",
    permission: "people.edit",
    body: pinSchema,
    handler: (context, { params, body }) => setEmployeePin(context, params.id, body),
  },
];
