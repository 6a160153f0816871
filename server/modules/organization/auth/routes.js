import { requestCodeSchema, verifyCodeSchema } from "#core/organization/schemas.js";
import { revokeCredential } from "#server/platform/credentials.js";
import { readSession, requestCode, verifyCode } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/auth/request-code",
    summary: "Send a one-time sign-in code",
    access: "public",
    body: requestCodeSchema,
    handler: (context, { body, request }) => requestCode(context, body, request.ip),
  },
  {
    method: "POST",
    url: "/auth/verify",
    summary: "Exchange a sign-in code for a token",
    access: "public",
    body: verifyCodeSchema,
    handler: (context, { body, request }) => verifyCode(context, body, request.ip),
  },
  {
    method: "GET",
    url: "/auth/session",
    summary: "Read the caller's user, role, scope and organization",
    access: "newcomer",
    handler: (context) => readSession(context, context.caller.userId),
  },
  {
    method: "POST",
    url: "/auth/sign-out",
    summary: "Revoke the caller's token",
    access: "newcomer",
    handler: (context) => revokeCredential(context, context.caller.credentialId),
  },
];
