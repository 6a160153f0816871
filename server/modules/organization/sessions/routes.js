import { pageQuerySchema } from "#core/common/fields.js";
import { revokeCredential } from "#server/platform/credentials.js";
import { listDevices, readCallerSession, revokeDevice } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/auth/session",
    summary: "Read the caller's user, role, scope and organization",
    access: "newcomer",
    handler: readCallerSession,
  },
  {
    method: "POST",
    url: "/auth/sign-out",
    summary: "Revoke the caller's token",
    access: "newcomer",
    handler: (context) => revokeCredential(context, context.caller.credentialId),
  },
  {
    method: "GET",
    url: "/auth/devices",
    summary: "List the devices on which the caller is signed in",
    access: "member",
    query: pageQuerySchema.omit(["nodeId"]),
    handler: (context, { query }) => listDevices(context, query),
  },
  {
    method: "DELETE",
    url: "/auth/devices/:id",
    summary: "Sign one of the caller's devices out",
    access: "member",
    handler: (context, { params }) => revokeDevice(context, params.id),
  },
];
