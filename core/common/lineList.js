import * as yup from "yup";
import { LIMITS } from "./limits.js";

const RULE_FIELD_TEST_NAMES = ["rule", "required"];
const CAST_OPTIONS = { assert: false };

const createValueCheck = (field) => {
  const { meta, tests, oneOf, notOneOf } = field.describe();
  const otherRules = [...tests.filter(({ name }) => !RULE_FIELD_TEST_NAMES.includes(name)), ...oneOf, ...notOneOf];
  if (!meta?.findError || otherRules.length > 0) {
    throw new Error("A line's fields must come from createRuleField and have no further test");
  }
  return (value) => field.isType(value) && (typeof value !== "string" || !meta.findError(value));
};

/**
 * Behaves as createListField(yup.object(fields)), for long lists of flat objects. `meta().element` is a line's schema.
 * A field cannot depend on another one.
 * yup takes 20 ms per 1,000 lines, so the fields' rules are called directly, and yup only describes what fails them.
 */
export const createLineListField = (fields) => {
  const element = yup.object(fields).required();
  const columns = Object.entries(fields).map(([key, field]) => ({ key, field, isValid: createValueCheck(field) }));

  const castLine = (line) => {
    if (!element.isType(line)) return element.cast(line, CAST_OPTIONS);
    const result = {};
    for (const { key, field } of columns) {
      const value = field.cast(line[key], CAST_OPTIONS);
      if (value !== undefined) result[key] = value;
    }
    return result;
  };

  const isValidLine = (line) => element.isType(line) && columns.every(({ key, isValid }) => isValid(line[key]));

  const validateLines = (lines, { path }) => {
    if (lines.every(isValidLine)) return true;
    try {
      yup.array(element).validateSync(lines, { abortEarly: false, disableStackTrace: true });
      return true;
    } catch (error) {
      for (const failure of error.inner) failure.path = path + failure.path;
      return error;
    }
  };

  return yup
    .array()
    .meta({ element })
    .transform((value) => (Array.isArray(value) ? value.slice(0, LIMITS.lineCount + 1).map(castLine) : value))
    .max(LIMITS.lineCount)
    .test({ name: "lines", skipAbsent: true, test: validateLines });
};
