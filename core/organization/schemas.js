import * as yup from "yup";
import {
  createDecimalField,
  createListField,
  createPatchSchema,
  dateField,
  emailField,
  idField,
  nameField,
  pageQuerySchema,
  timeField,
  timezoneField,
  trimmedField,
} from "../common/fields.js";
import { NOTICE_KINDS } from "../inbox/noticeKinds.js";
import { CURRENCIES } from "./currencies.js";
import { PERMISSIONS } from "./permissions.js";

export const LANGUAGES = ["en", "es"];

export const USER_STATUSES = ["active", "invited", "disabled"];

const languageField = yup.string().oneOf(LANGUAGES);

/** An E.164 number. Spaces and punctuation are dropped, and an empty text becomes null. */
const phoneField = yup
  .string()
  .transform((value) => (typeof value === "string" ? value.replace(/[\s().-]/g, "") || null : value))
  .matches(/^\+[1-9]\d{6,14}$/, "invalid_mobile_number")
  .nullable();

/** A subset of `allowedValues`. Repeated values are dropped. */
const createSubsetField = (allowedValues) =>
  createListField(yup.string().oneOf(allowedValues), 200).transform((value) =>
    Array.isArray(value) ? [...new Set(value)] : value,
  );

export const requestCodeSchema = yup.object({
  email: emailField.required(),
  language: languageField.default("en"),
  channel: yup.string().oneOf(["email", "sms"]).default("email"),
});

export const verifyCodeSchema = yup.object({
  email: emailField.required(),
  code: trimmedField.max(20).required(),
  deviceName: nameField,
});

export const newOrganizationSchema = yup.object({
  name: nameField.required(),
  timezone: timezoneField.required(),
  restaurantName: nameField.required(),
  displayName: nameField.required(),
});

export const organizationSettingsSchema = createPatchSchema(
  yup.object({
    name: nameField.required(),
    timezone: timezoneField.required(),
    currency: yup.string().oneOf(CURRENCIES),
    workweekStartDay: yup.number().integer().min(0).max(6),
    workweekStartTime: timeField,
    paidBreakMinutes: yup.number().integer().min(0).max(120),
  }),
);

export const exportLinkQuerySchema = yup.object({
  orgId: idField.required(),
  credentialId: idField.required(),
  expires: yup.number().integer().required(),
  signature: yup
    .string()
    .matches(/^[0-9a-f]{64}$/, "invalid")
    .required(),
});

export const profileSchema = createPatchSchema(
  yup.object({
    displayName: nameField.required(),
    phone: phoneField,
    language: languageField.nullable(),
    mutedNoticeKinds: createSubsetField(Object.keys(NOTICE_KINDS)),
  }),
);

/** `language` is that of the invitation mail. */
export const invitationSchema = yup.object({
  id: idField,
  email: emailField.required(),
  displayName: nameField.required(),
  roleId: idField.required(),
  nodeId: idField.required(),
  language: languageField,
});

export const userPatchSchema = createPatchSchema(invitationSchema.omit(["id"])).shape({
  status: yup.string().oneOf(["active", "disabled"]),
});

export const userQuerySchema = pageQuerySchema.shape({ status: yup.string().oneOf(USER_STATUSES), roleId: idField });

export const roleSchema = yup.object({
  id: idField,
  name: nameField.required(),
  permissions: createSubsetField(PERMISSIONS).required(),
});

export const rolePatchSchema = createPatchSchema(roleSchema.omit(["id"]));

/** Null in `timezone`, `laborTargetPct` or `salesPerLaborHour` inherits the parent's value. */
export const nodeSchema = yup.object({
  id: idField,
  parentId: idField.required(),
  type: yup.string().oneOf(["area", "restaurant"]).required(),
  name: nameField.required(),
  timezone: timezoneField.nullable(),
  laborTargetPct: createDecimalField({ scale: 2, max: "100" }).nullable(),
  salesPerLaborHour: createDecimalField({ scale: 2, min: "1" }).nullable(),
  dayStart: timeField,
  opensAt: timeField,
  closesAt: timeField,
  dailyOvertime: yup.boolean(),
});

export const nodePatchSchema = createPatchSchema(nodeSchema.omit(["id", "type"]));

export const nodeListQuerySchema = pageQuerySchema.shape({ archived: yup.boolean().default(false) });

export const auditQuerySchema = pageQuerySchema.shape({
  actorId: idField,
  kind: nameField,
  from: dateField,
  to: dateField,
});
