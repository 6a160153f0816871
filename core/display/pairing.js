import * as yup from "yup";
import { idField, nameField, pageQuerySchema } from "../common/fields.js";
import { MINUTE_MS } from "../common/time.js";

// Without the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
export const PAIR_CODE_ALPHABET = "ACDEFGHJKMNPRTWXY34679";
export const PAIR_CODE_LENGTH = 6;
export const PAIR_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** The permission that manages each kind of device. */
export const DEVICE_PERMISSIONS = { display: "display.edit", kiosk: "time.edit" };

const deviceKindField = yup.string().oneOf(Object.keys(DEVICE_PERMISSIONS)).default("display");

export const deviceSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  kind: deviceKindField,
  name: nameField,
});

export const deviceNameSchema = yup.object({ name: nameField.required() });

export const deviceQuerySchema = pageQuerySchema.shape({ kind: deviceKindField });

/** Case, spaces and hyphens in a typed code are ignored. */
export const pairCodeSchema = yup.object({
  code: yup
    .string()
    .transform((value) => (typeof value === "string" ? value.replace(/[\s-]/g, "").toUpperCase() : value))
    .length(PAIR_CODE_LENGTH, "invalid_pair_code")
    .required(),
});

/** Returns the time left until `expiresAt` as `{ remainingMs, fraction, text }`, where `text` is "m:ss". */
export const getCountdown = (expiresAt, now) => {
  const remainingMs = Math.min(Math.max(expiresAt - now, 0), PAIR_CODE_LIFETIME_MS);
  const seconds = Math.ceil(remainingMs / 1000);
  const text = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return { remainingMs, fraction: remainingMs / PAIR_CODE_LIFETIME_MS, text };
};
