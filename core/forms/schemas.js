import Big from "big.js";
import * as yup from "yup";
import {
  createDecimalField,
  createListField,
  createPatchSchema,
  dateField,
  idField,
  instantField,
  nameField,
  pageQuerySchema,
  periodQuerySchema,
  textField,
  timeField,
  trimmedField,
} from "../common/fields.js";
import { FORM_LIMITS } from "./limits.js";

export const FIELD_TYPES = ["yesNo", "number", "text", "photo", "signature", "rating"];

export const FREQUENCIES = ["daily", "weekly", "monthly"];

export const FORM_PERMISSIONS = ["forms.fill", "forms.assign", "forms.edit"];

/** A number answer or one of its limits. */
export const readingField = createDecimalField({ scale: 4, min: "-999999999", max: "999999999" });

// Keys index plain objects, so the names of Object.prototype are excluded.
export const fieldKeyField = trimmedField
  .max(64)
  .test({ name: "key", message: "invalid", skipAbsent: true, test: (key) => !(key in Object.prototype) });

const ratingLimitField = createDecimalField({ scale: 0, min: "0", max: String(FORM_LIMITS.maxRating) });

const isOrderedRange = (min, max) =>
  ![min, max].every((limit) => limit && readingField.isValidSync(limit)) || new Big(min).lte(max);

export const formFieldSchema = yup.object({
  key: fieldKeyField.required(),
  type: yup.string().oneOf(FIELD_TYPES).required(),
  label: nameField.required(),
  required: yup.boolean().default(false),
  min: yup.string().when("type", ([type]) => (type === "rating" ? ratingLimitField : readingField).nullable()),
  max: readingField.nullable().test("range", "max_below_min", (max, { parent }) => isOrderedRange(parent.min, max)),
  unit: trimmedField.max(20),
  // For yesNo. Omitted means that "yes" passes, and null that either answer does.
  expected: yup.boolean().nullable(),
});

export const templateSchema = yup.object({
  id: idField,
  nodeId: idField,
  title: nameField.required(),
  confidential: yup.boolean().default(false),
  fields: createListField(formFieldSchema, FORM_LIMITS.fieldCount)
    .min(1)
    .required()
    .test({
      name: "keys",
      message: "duplicate_field_key",
      skipAbsent: true,
      test: (fields) => new Set(fields.map((field) => field?.key)).size === fields.length,
    }),
});

export const templatePatchSchema = createPatchSchema(templateSchema.pick(["title", "fields"])).shape({
  // The version that the editor loaded. A newer one on the server makes the request a conflict.
  version: yup.number().integer().min(1),
});

export const assignmentSchema = yup.object({
  id: idField,
  templateId: idField.required(),
  nodeId: idField.required(),
  assigneeId: idField.nullable(),
  subjectId: idField.nullable(),
  due: instantField.required(),
});

export const assignmentPatchSchema = createPatchSchema(assignmentSchema.pick(["assigneeId", "due"]));

const audienceSchema = assignmentSchema.pick(["templateId", "nodeId"]).shape({
  assigneeIds: createListField(idField, FORM_LIMITS.assigneeCount).default([]),
});

/** `date` and `time` are local to each restaurant at or beneath `nodeId`. */
export const assignmentBatchSchema = audienceSchema.shape({
  subjectId: idField.nullable(),
  date: dateField.required(),
  time: timeField.required(),
});

export const repeatSchema = audienceSchema.shape({
  id: idField,
  frequency: yup.string().oneOf(FREQUENCIES).required(),
  weekdays: createListField(yup.number().integer().min(0).max(6), 7)
    .default([])
    .when("frequency", { is: "weekly", then: (field) => field.min(1) }),
  monthDay: yup
    .number()
    .integer()
    .min(1)
    .max(31)
    .nullable()
    .when("frequency", { is: "monthly", then: (field) => field.required() }),
  times: createListField(timeField, FORM_LIMITS.timesPerDay).min(1).required(),
});

export const repeatPatchSchema = createPatchSchema(repeatSchema.omit(["id", "templateId", "nodeId"]));

// The values depend on the template's version, so answers.js validates them.
const fieldMapField = yup
  .mixed((value) => typeof value === "object" && !Array.isArray(value))
  .test({
    name: "size",
    message: { code: "too_many", max: FORM_LIMITS.fieldCount },
    skipAbsent: true,
    test: (value) => Object.keys(value).length <= FORM_LIMITS.fieldCount,
  });

export const submissionSchema = yup.object({
  answers: fieldMapField.required(),
  correctiveActions: fieldMapField,
  at: instantField,
});

export const selfStartedSubmissionSchema = submissionSchema.shape({
  id: idField,
  nodeId: idField.required(),
  templateVersion: yup.number().integer().min(1).max(1_000_000),
  subjectId: idField.nullable(),
});

export const followUpSchema = yup.object({ note: textField.required() });

export const wasteLinkSchema = yup.object({ fieldKey: fieldKeyField.required(), wasteEntryId: idField.required() });

export const assignmentQuerySchema = pageQuerySchema.shape({
  status: yup.string().oneOf(["open", "assigned", "overdue", "submitted", "needsAction"]),
  templateId: idField,
  from: dateField,
  to: dateField,
});

export const logQuerySchema = periodQuerySchema.shape({ templateId: idField });
