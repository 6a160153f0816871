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
  textField,
  timeField,
  trimmedField,
} from "../common/fields.js";
import { LANGUAGES } from "../organization/schemas.js";

export const PIN_LENGTH = 4;

export const MAX_AVAILABILITY_WINDOWS = 28;

// The maximum keeps a week's pay arithmetic within Number.MAX_SAFE_INTEGER.
export const payRateField = createDecimalField({ scale: 2, max: "9999.99" });

/** A window whose `end` is not after its `start` crosses midnight. */
export const availabilityField = createListField(
  yup.object({
    weekday: yup.number().integer().min(0).max(6).required(),
    start: timeField.required(),
    end: timeField.required(),
  }),
  MAX_AVAILABILITY_WINDOWS,
);

export const employeeSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  name: nameField.required(),
  position: nameField,
  payRate: payRateField.nullable(),
  hireDate: dateField,
  userId: idField.nullable(),
  availability: availabilityField,
  otherNodeIds: createListField(idField, 200),
  otherPositions: createListField(nameField, 20),
  email: emailField,
  phone: trimmedField.max(40),
  emergencyContact: nameField,
});

export const employeePatchSchema = createPatchSchema(employeeSchema.omit(["id"]));

export const ownEmployeePatchSchema = yup.object({ availability: availabilityField.required() });

export const employeeQuerySchema = pageQuerySchema.shape({ status: yup.string().oneOf(["active", "terminated"]) });

export const payRateSchema = yup.object({
  rate: payRateField.required(),
  effectiveDate: dateField.required(),
  nodeId: idField.nullable(),
});

export const pinSchema = yup.object({
  pin: yup
    .string()
    .required()
    .matches(new RegExp(`^\\d{${PIN_LENGTH}}$`), "invalid_pin"),
});

export const invitationSchema = yup.object({
  email: emailField.required(),
  roleId: idField.required(),
  language: yup.string().oneOf(LANGUAGES),
});

export const terminationSchema = yup.object({ terminationDate: dateField, reason: textField });

export const rehireSchema = yup.object({ hireDate: dateField });
