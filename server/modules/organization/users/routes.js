import { invitationSchema } from "#core/organization/schemas.js";
import { inviteUser } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/users",
    summary: "Invite a user",
    permission: "users.edit",
    body: invitationSchema,
    status: 201,
    handler: (context, { body }) => inviteUser(context, body),
  },
];
