import { kioskSyncSchema, kioskUnlockSchema } from "#core/time-clock/schemas.js";
import { readRoster, syncKioskPunches, unlockKiosk } from "./service.js";

const KIOSK_ACCESS = { access: "member", callers: ["kiosk"] };

export const routes = [
  {
    ...KIOSK_ACCESS,
    method: "GET",
    url: "/kiosk/roster",
    summary: "List the kiosk's employees, with the key that PINs are sealed to",
    handler: (context) => readRoster(context),
  },
  {
    ...KIOSK_ACCESS,
    method: "POST",
    url: "/kiosk/unlock",
    summary: "Check an employee's PIN and read their next shifts",
    body: kioskUnlockSchema,
    idempotent: false,
    handler: (context, { body }) => unlockKiosk(context, body),
  },
  {
    ...KIOSK_ACCESS,
    method: "POST",
    url: "/kiosk/punches",
    summary: "Record an employee's queued punches; a wrong sealed PIN holds them for review",
    body: kioskSyncSchema,
    handler: (context, { body }) => syncKioskPunches(context, body),
  },
];
