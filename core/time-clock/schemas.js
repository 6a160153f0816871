import * as yup from "yup";
import { createListField, idField, instantField } from "../common/fields.js";
import { PUNCH_TYPES } from "./punchOrder.js";

export const punchSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  type: yup.string().oneOf(PUNCH_TYPES).required(),
});

export const punchSyncSchema = yup.object({
  sentAt: instantField.required(),
  punches: createListField(punchSchema.shape({ id: idField.required(), at: instantField.required() }), 500).required(),
});
