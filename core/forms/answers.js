import Big from "big.js";
import * as yup from "yup";
import { textField } from "../common/fields.js";
import { validateInput } from "../common/validation.js";
import { mediaUrlField } from "../media/schemas.js";
import { FORM_LIMITS } from "./limits.js";
import { readingField } from "./schemas.js";

const ANSWER_SCHEMAS = {
  yesNo: yup.boolean(),
  number: readingField,
  text: textField,
  photo: mediaUrlField,
  signature: mediaUrlField,
  rating: yup.number().integer().min(1).max(FORM_LIMITS.maxRating),
};

/** `false` and 0 are values. Only null, undefined and white space are blank. */
export const isBlank = (value) =>
  value === undefined || value === null || (typeof value === "string" && value.trim() === "");

/** Returns `{ value }`, `{ error }`, or `{}` for a blank answer to an optional field. */
export const parseAnswer = (field, input) => {
  if (isBlank(input)) return field.required ? { error: { code: "required" } } : {};
  const { value, errors } = validateInput(ANSWER_SCHEMAS[field.type], input);
  return errors ? { error: errors.body } : { value };
};

/** `value` must come from parseAnswer. Limits are inclusive. */
export const isAnswerFailed = ({ type, min, max, expected = true }, value) => {
  if (value === undefined) return false;
  if (type === "yesNo") return expected !== null && value !== expected;
  if (type === "rating") return !isBlank(min) && value < Number(min);
  if (type === "number") return (!isBlank(min) && new Big(value).lt(min)) || (!isBlank(max) && new Big(value).gt(max));
  return false;
};

/** Returns passed / answered * 100 as a number with at most 2 decimals, or null when `answeredCount` is 0. */
export const calculateScore = ({ answeredCount, failedCount }) =>
  answeredCount > 0 ? Math.round(((answeredCount - failedCount) * 10000) / answeredCount) / 100 : null;

/**
 * Validates and grades a submission against `fields`.
 * Returns `{ errors }`, keyed by request path, or `{ result: { answers, correctiveActions, failedKeys, answeredCount } }`.
 */
export const gradeSubmission = (fields, submission) => {
  const errors = {};
  const result = { answers: {}, correctiveActions: {}, failedKeys: [], answeredCount: 0 };

  const knownKeys = new Set(fields.map((field) => field.key));
  for (const key of Object.keys(submission.answers)) {
    if (!knownKeys.has(key)) errors[`answers.${key}`] = { code: "unknown_field" };
  }

  for (const field of fields) {
    const { value, error } = parseAnswer(field, submission.answers[field.key]);
    if (error) errors[`answers.${field.key}`] = error;
    if (value === undefined) continue;
    result.answers[field.key] = value;
    result.answeredCount += 1;
    if (!isAnswerFailed(field, value)) continue;

    result.failedKeys.push(field.key);
    const action = parseAnswer({ type: "text" }, submission.correctiveActions?.[field.key]);
    if (action.error) errors[`correctiveActions.${field.key}`] = action.error;
    if (action.value) result.correctiveActions[field.key] = action.value;
  }

  if (Object.keys(errors).length > 0) return { errors };
  return result.answeredCount === 0 ? { errors: { answers: { code: "no_answers" } } } : { result };
};

/** Lists the media URLs among `answers`. */
export const listAnswerMediaUrls = (fields, answers) =>
  fields
    .filter(({ type, key }) => ["photo", "signature"].includes(type) && answers[key])
    .map(({ key }) => answers[key]);

/** These fields block submit until their upload has finished. */
export const listRequiredPhotoFields = (fields) => fields.filter((field) => field.type === "photo" && field.required);
