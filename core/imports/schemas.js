import * as yup from "yup";
import { createListField, idField, nameField, textField } from "../common/fields.js";
import { IMPORT_KINDS } from "./kinds.js";
import { IMPORT_LIMITS } from "./limits.js";
import { QUESTION_OPTIONS } from "./mapping.js";

const createAnswerField = (setting) => yup.string().oneOf(QUESTION_OPTIONS[setting]);

const columnSchema = yup.object({
  header: textField.required(),
  field: nameField.nullable(),
  dateOrder: createAnswerField("dateOrder"),
  decimalMark: createAnswerField("decimalMark"),
});

const mappingSchema = yup.object({
  columns: createListField(columnSchema),
  locations: createListField(yup.object({ name: textField.defined(), nodeId: idField.nullable().defined() })),
  hasHeader: yup.boolean(),
  tips: createAnswerField("tips"),
  overlap: createAnswerField("overlap"),
});

/** The fields of the multipart body. */
export const importSchema = yup.object({
  kind: yup.string().oneOf(IMPORT_KINDS).required(),
  nodeId: idField,
  mapping: mappingSchema.default(undefined),
});

export const commitSchema = yup.object({ skipProblemRows: yup.boolean().default(false) });

export const pastedCellsSchema = yup.object({ text: yup.string().required().max(IMPORT_LIMITS.pastedLength) });
