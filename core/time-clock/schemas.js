import * as yup from "yup";
import {
  createListField,
  dateField,
  idField,
  instantField,
  pageQuerySchema,
  textField,
  voidSchema,
} from "../common/fields.js";
import { HOUR_MS } from "../common/time.js";
import { pinSchema } from "../people/schemas.js";
import { MAX_SPAN_MS, PUNCH_TYPES } from "./punchOrder.js";

const MAX_BATCH_SIZE = 500;

export const punchTypeField = yup.string().oneOf(PUNCH_TYPES);

export const editReasonField = textField.max(500);

/** With `employeeId` or `at` it is a manager's entry, which the service also requires `editReason` for. */
export const punchSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  type: punchTypeField.required(),
  employeeId: idField,
  at: instantField,
  editReason: editReasonField,
});

export const punchPatchSchema = yup.object({
  type: punchTypeField,
  at: instantField,
  editReason: editReasonField.required(),
});

const queuedPunchSchema = yup.object({
  id: idField.required(),
  type: punchTypeField.required(),
  at: instantField.required(),
});

export const punchSyncSchema = yup.object({
  sentAt: instantField.required(),
  punches: createListField(queuedPunchSchema.shape({ nodeId: idField.required() }), MAX_BATCH_SIZE).required(),
});

const intervalSchema = yup.object({
  start: instantField.required(),
  end: instantField.required().test("interval", (end, { parent, createError }) => {
    if (typeof parent.start !== "string") return true;
    const durationMs = Date.parse(end) - Date.parse(parent.start);
    if (durationMs <= 0) return createError({ message: "span_reversed" });
    if (durationMs > MAX_SPAN_MS)
      return createError({ message: { code: "span_too_long", max: MAX_SPAN_MS / HOUR_MS } });
    return true;
  }),
});

const managerEntryFields = {
  nodeId: idField.required(),
  employeeId: idField.required(),
  editReason: editReasonField.required(),
};

export const workedTimeSchema = yup.object({
  ...managerEntryFields,
  // Left out, it means the caller, whose employee record is created if there is none.
  employeeId: idField,
  spans: createListField(intervalSchema.shape({ breaks: createListField(intervalSchema, 5) }), 100)
    .min(1)
    .required(),
});

export const breakSchema = intervalSchema.shape(managerEntryFields);

const punchIdsField = createListField(idField, MAX_BATCH_SIZE).min(1).required();

export const punchVoidSchema = voidSchema.shape({ ids: punchIdsField });

export const punchApprovalSchema = yup.object({ ids: punchIdsField, editReason: editReasonField.required() });

export const punchQuerySchema = pageQuerySchema.shape({ employeeId: idField, from: dateField, to: dateField });

export const kioskUnlockSchema = pinSchema.shape({ employeeId: idField.required() });

export const kioskSyncSchema = yup.object({
  sentAt: instantField.required(),
  employeeId: idField.required(),
  sealedPin: yup
    .string()
    .max(1024)
    .matches(/^([0-9a-f]{2})+$/)
    .required(),
  punches: createListField(queuedPunchSchema, MAX_BATCH_SIZE).min(1).required(),
});
