import * as yup from "yup";
import {
  createDecimalField,
  createListField,
  createPatchSchema,
  dateField,
  emailField,
  idField,
  instantField,
  nameField,
  nodeQuerySchema,
  pageQuerySchema,
  periodQuerySchema,
  positiveQuantityField,
  quantityField,
  rateField,
  textField,
  timeField,
  voidSchema,
} from "../common/fields.js";
import { createLineListField } from "../common/lineList.js";
import { exceedsOnHand, isQuantity, trimDecimal } from "./quantities.js";

export const WASTE_REASONS = ["expired", "dropped", "overcooked", "other"];

/** Makes `field` clearable: null and blank text both become null. */
const allowBlank = (field) => field.nullable().transform((value) => (value === "" ? null : value));

const requiredId = idField.required();
const noteField = allowBlank(textField);
const createLinesField = (fields) => createLineListField({ itemId: requiredId, ...fields });
const createDependentLinesField = (fields) => createListField(yup.object({ itemId: requiredId, ...fields }));
const createStatusQuerySchema = (statuses) => pageQuerySchema.shape({ status: yup.string().oneOf(statuses) });

export const restaurantQuerySchema = yup.object({ nodeId: requiredId });

const itemSetupSchema = yup.object({
  name: nameField.required(),
  unit: nameField.max(40).required(),
  unitCost: rateField.required(),
  parLevel: quantityField,
  storageArea: nameField,
  category: allowBlank(nameField),
  supplierId: allowBlank(idField),
  productCode: allowBlank(nameField),
  packName: allowBlank(nameField.max(40)),
  packSize: allowBlank(positiveQuantityField),
  dailyUse: allowBlank(quantityField),
});

export const itemSchema = itemSetupSchema.shape({
  id: idField,
  nodeId: requiredId,
  onHand: allowBlank(quantityField),
  at: instantField,
});

export const itemPatchSchema = createPatchSchema(itemSetupSchema);

export const openingCostSchema = yup.object({ unitCost: rateField.required() });

export const shelfOrderSchema = restaurantQuerySchema.shape({ itemIds: createListField(idField).required() });

export const itemCopySchema = yup.object({ fromNodeId: requiredId, toNodeId: requiredId });

const supplierSetupSchema = yup.object({
  name: nameField.required(),
  email: allowBlank(emailField),
  phone: allowBlank(nameField.max(40)),
  deliveryWeekdays: createListField(yup.number().integer().min(0).max(6), 7),
  leadDays: yup.number().integer().min(0).max(60),
});

export const supplierSchema = supplierSetupSchema.shape({ id: idField, nodeId: requiredId });

export const supplierPatchSchema = createPatchSchema(supplierSetupSchema);

export const countLinesSchema = yup.object({
  lines: createLinesField({ counted: allowBlank(quantityField).default(null), at: instantField }).default([]),
});

export const countSchema = countLinesSchema.shape({ id: idField, nodeId: requiredId });

export const countSyncSchema = countSchema.shape({ id: requiredId, submit: yup.boolean().default(false) });

export const spotCountSchema = yup.object({ counted: quantityField.required() });

export const countVoidSchema = voidSchema.shape({ copyToDraft: yup.boolean().default(false) });

export const countQuerySchema = createStatusQuerySchema(["draft", "submitted"]);

export const wasteSchema = yup.object({
  id: idField,
  nodeId: requiredId,
  itemId: requiredId,
  qty: positiveQuantityField.required(),
  reason: yup.string().oneOf(WASTE_REASONS).required(),
  note: noteField,
  at: instantField,
});

const orderContentSchema = yup.object({
  supplierId: allowBlank(idField),
  deliveryDate: allowBlank(dateField),
  note: noteField,
  lines: createLinesField({ qty: positiveQuantityField.required() }).min(1).required(),
});

export const orderSchema = orderContentSchema.shape({ id: idField, nodeId: requiredId, submit: yup.boolean() });

export const orderPatchSchema = createPatchSchema(orderContentSchema);

export const orderQuerySchema = createStatusQuerySchema(["draft", "submitted", "received"]);

export const orderSheetSchema = yup.object({ language: yup.string().oneOf(["en", "es"]).default("en") });

const receivedLinesField = createLinesField({ qty: quantityField.required(), unitCost: rateField });

export const receiptSchema = yup.object({ at: instantField, lines: receivedLinesField.min(1) });

export const deliverySchema = receiptSchema.shape({
  id: idField,
  nodeId: requiredId,
  supplierId: allowBlank(idField),
  note: noteField,
  lines: receivedLinesField.min(1).required(),
});

const createArrivalField = (field) =>
  yup
    .string()
    .nullable()
    .when("isBackdated", ([isBackdated], ignored) => (isBackdated ? field.required() : ignored));

/** The receiving form takes the time of arrival as a local `date`, with the time of day in `at`. */
export const deliveryFormSchema = deliverySchema.shape({
  lines: createLinesField({ qty: quantityField.required(), unitCost: rateField.required() }).min(1).required(),
  isBackdated: yup.boolean(),
  date: createArrivalField(dateField),
  at: createArrivalField(timeField),
});

export const transferSchema = yup.object({
  id: idField,
  fromNodeId: requiredId,
  toNodeId: requiredId,
  note: noteField,
  lines: createLinesField({ sentQty: positiveQuantityField.required() }).min(1).required(),
});

export const transferValidationSchema = restaurantQuerySchema.shape({
  lines: createLinesField({ receivedQty: quantityField.required() }).required(),
});

/** transferSchema with the server's check against the quantity on hand, so that a form shows it while typing. */
export const createTransferFormSchema = (itemsById) => {
  const sentQty = positiveQuantityField.required().test("onHand", (qty, { parent, createError }) => {
    const item = itemsById.get(parent.itemId);
    if (!item || !isQuantity(qty) || !exceedsOnHand(qty, item)) return true;
    return createError({ message: { code: "exceeds_on_hand", onHand: trimDecimal(item.onHand), unit: item.unit } });
  });
  return transferSchema.shape({ lines: createDependentLinesField({ sentQty }).min(1).required() });
};

/** transferValidationSchema with the server's check against the transfer's `sentLines`. */
export const createValidationFormSchema = (sentLines) => {
  const receivedQty = yup
    .string()
    .nullable()
    .when("itemId", ([itemId]) => {
      const { sentQty } = sentLines.find((line) => line.itemId === itemId);
      return createDecimalField({ scale: 4, max: trimDecimal(sentQty) }).required();
    });
  return transferValidationSchema.shape({ lines: createDependentLinesField({ receivedQty }).required() });
};

export const transferRejectionSchema = voidSchema.shape({ nodeId: requiredId });

export const transferQuerySchema = createStatusQuerySchema(["pending", "completed", "rejected"]);

export const pagedPeriodQuerySchema = periodQuerySchema.concat(pageQuerySchema);

export const bucketQuerySchema = periodQuerySchema.shape({
  bucket: yup.string().oneOf(["day", "week"]).default("week"),
});

/** With neither `from` nor `to`, the query asks for the live figure. */
export const foodCostQuerySchema = nodeQuerySchema.shape({
  from: dateField.test("pair", "required", (from, { parent }) => from !== undefined || parent.to === undefined),
  to: dateField.when("from", ([from], field) => (from === undefined ? field : periodQuerySchema.fields.to)),
});
