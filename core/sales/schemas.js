import * as yup from "yup";
import {
  createDecimalField,
  createListField,
  createPatchSchema,
  dateField,
  idField,
  nameField,
  pageQuerySchema,
  signedAmountField,
} from "../common/fields.js";

export const itemSoldSchema = yup.object({
  name: nameField.required(),
  // A refund has a negative quantity.
  qty: createDecimalField({ scale: 4, min: "-9999999" }).required(),
  sales: signedAmountField.required(),
});

export const salesDaySchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  date: dateField.required(),
  sales: signedAmountField.required(),
  hourly: createListField(signedAmountField, 24).min(24).nullable(),
  items: createListField(itemSoldSchema),
});

export const salesDayPatchSchema = createPatchSchema(salesDaySchema.pick(["sales", "hourly", "items"]));

/** The entry form. It keeps both a total and hours, and validates the one that `isHourly` selects. */
export const salesEntrySchema = salesDaySchema.pick(["nodeId", "date"]).shape({
  isHourly: yup
    .boolean()
    .test("hasHours", "no_hours_entered", (isHourly, { parent }) => !isHourly || parent.hourly.some(Boolean)),
  sales: yup
    .mixed()
    .when("isHourly", ([isHourly], field) => (isHourly ? field.nullable() : signedAmountField.required())),
  hourly: yup
    .array()
    .when("isHourly", ([isHourly], field) => (isHourly ? field.of(signedAmountField.nullable()) : field)),
});

export const salesDayQuerySchema = pageQuerySchema.shape({ from: dateField, to: dateField });

export const apiKeySchema = yup.object({ id: idField, nodeId: idField.required(), name: nameField.required() });
