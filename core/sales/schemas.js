import * as yup from "yup";
import { createListField, dateField, idField, pageQuerySchema, signedAmountField } from "../common/fields.js";

export const salesDaySchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  date: dateField.required(),
  sales: signedAmountField.required(),
  hourly: createListField(signedAmountField, 24).min(24).nullable(),
});

export const salesDayQuerySchema = pageQuerySchema.shape({ from: dateField, to: dateField });
