import { invitationSchema, profileSchema, userPatchSchema, userQuerySchema } from "#core/organization/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import {
  disableUser,
  inviteUser,
  listUsers,
  readUser,
  resendInvitation,
  updateProfile,
  updateUser,
} from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/users",
    noun: "user",
    service: {
      listRecords: listUsers,
      readRecord: readUser,
      createRecord: inviteUser,
      updateRecord: updateUser,
      voidRecord: disableUser,
    },
    readPermission: "users.edit",
    writePermission: "users.edit",
    schemas: { query: userQuerySchema, create: invitationSchema, update: userPatchSchema },
  }),
  {
    method: "POST",
    url: "/users/:id/resend",
    summary: "Send a pending invitation again",
    permission: "users.edit",
    body: invitationSchema.pick(["language"]),
    handler: (context, { params, body }) => resendInvitation(context, params.id, body),
  },
  {
    method: "PATCH",
    url: "/users/me",
    summary: "Update the caller's name, phone number, language or notice options",
    access: "member",
    body: profileSchema,
    handler: (context, { body }) => updateProfile(context, body),
  },
];
