import * as yup from "yup";
import {
  amountField,
  createListField,
  createPatchSchema,
  dateField,
  idField,
  instantField,
  nameField,
  pageQuerySchema,
  textField,
  trimmedField,
} from "../common/fields.js";
import { fieldKeyField } from "../forms/schemas.js";
import { mediaUrlField } from "../media/schemas.js";
import { TICKET_STATUSES } from "./tickets.js";

export const MAX_TICKET_PHOTOS = 6;

const convertBlankToNull = (value, input) => (typeof input === "string" && input.trim() === "" ? null : value);

const createCountField = (max) => yup.number().transform(convertBlankToNull).integer().min(1).max(max).nullable();

/** Whether `manualUrl` is a media URL, as opposed to an external link or null. */
export const isUploadedManual = (manualUrl) => Boolean(manualUrl) && mediaUrlField.isValidSync(manualUrl);

const manualUrlField = trimmedField
  .transform(convertBlankToNull)
  .max(2000)
  .nullable()
  .test({
    name: "manual",
    message: "invalid_manual_link",
    skipAbsent: true,
    test: (url) => /^https?:\/\/\S+$/i.test(url) || isUploadedManual(url),
  });

export const assetSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  name: nameField.required(),
  installDate: dateField.nullable(),
  lifeYears: createCountField(100),
  maintenanceEveryDays: createCountField(3660),
  lastServiced: dateField.nullable(),
  maintenanceNotes: textField,
  serialNumber: nameField,
  warrantyUntil: dateField.nullable(),
  manualUrl: manualUrlField,
});

export const assetPatchSchema = createPatchSchema(assetSchema.omit(["id", "nodeId"]));

export const assetQuerySchema = pageQuerySchema.shape({
  status: yup.string().oneOf(["active", "overdue", "retired"]).default("active"),
});

export const serviceRecordSchema = yup.object({
  id: idField,
  assetId: idField.required(),
  date: dateField.required(),
  cost: amountField.nullable(),
  note: textField,
});

export const serviceRecordQuerySchema = pageQuerySchema.shape({ assetId: idField });

export const ticketSchema = yup.object({
  id: idField,
  assetId: idField.nullable(),
  nodeId: idField.when("assetId", ([assetId], field) => (assetId ? field : field.required())),
  description: textField.required(),
  photoUrls: createListField(mediaUrlField, MAX_TICKET_PHOTOS).default([]),
  estimate: amountField.nullable(),
  formAssignmentId: idField,
  fieldKey: fieldKeyField.when("formAssignmentId", ([id], field) => (id ? field.required() : field)),
  at: instantField,
});

export const ticketPatchSchema = createPatchSchema(ticketSchema.pick(["description", "photoUrls", "estimate"])).shape({
  status: yup.string().oneOf(TICKET_STATUSES),
  assigneeId: idField.nullable(),
  vendorName: nameField.transform(convertBlankToNull).nullable(),
  cost: amountField.nullable(),
  // Added to the timeline.
  note: textField,
});

export const ticketQuerySchema = pageQuerySchema.shape({
  assetId: idField,
  status: yup.string().oneOf(["active", "closed", ...TICKET_STATUSES]),
});

export const commentSchema = yup.object({ text: textField.required() });

export const equipmentSettingsSchema = yup.object({ approvalLimit: amountField.nullable().defined() });
