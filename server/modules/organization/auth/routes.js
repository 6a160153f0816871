import { requestCodeSchema, verifyCodeSchema } from "#core/organization/schemas.js";
import { requestCode, verifyCode } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/auth/options",
    summary: "Tell whether this server can send sign-in codes by SMS",
    access: "public",
    handler: ({ services }) => ({ hasSms: Boolean(services.sms) }),
  },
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
];
