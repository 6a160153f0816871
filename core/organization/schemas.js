import * as yup from "yup";
import { createDecimalField, emailField, idField, nameField, timezoneField } from "../common/fields.js";

export const LANGUAGES = ["en", "es"];

export const requestCodeSchema = yup.object({
  email: emailField.required(),
  language: yup.string().oneOf(LANGUAGES).default("en"),
});

export const verifyCodeSchema = yup.object({
  email: emailField.required(),
  code: yup.string().trim().max(20).required(),
  deviceName: nameField,
});

export const newOrganizationSchema = yup.object({
  name: nameField.required(),
  timezone: timezoneField.required(),
  restaurantName: nameField.required(),
  displayName: nameField.required(),
});

export const invitationSchema = yup.object({
  id: idField,
  email: emailField.required(),
  displayName: nameField.required(),
  roleId: idField.required(),
  nodeId: idField.required(),
});

export const nodeSchema = yup.object({
  id: idField,
  parentId: idField.required(),
  type: yup.string().oneOf(["area", "restaurant"]).required(),
  name: nameField.required(),
  timezone: timezoneField.nullable(),
  laborTargetPct: createDecimalField({ scale: 2, max: "100" }).nullable(),
  salesPerLaborHour: createDecimalField({ scale: 2, min: "1" }).nullable(),
});
