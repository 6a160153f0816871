// Reusable yup fields. All are optional until `.required()` is called. A message is a code, or { code, ...params }.
import Big from "big.js";
import * as yup from "yup";
import { LIMITS } from "./limits.js";
import { addDays, countDaysBetween, isTimezone } from "./time.js";

const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DECIMAL_PATTERN = /^-?(\d{1,30}(\.\d{0,30})?|\.\d{1,30})$/;
const DATE_PATTERN = /^(19|20|21)\d\d-\d\d-\d\d$/;
const INSTANT_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// The round trip rejects dates such as 02-30, which Date.parse rolls over.
const isDate = (text) => DATE_PATTERN.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

const isInstant = (text) => INSTANT_PATTERN.test(text) && isDate(text.slice(0, 10));

/** A string field with one rule: `findError(text)` returns a message, or undefined when the text is valid. */
const createRuleField = (findError) =>
  yup
    .string()
    .meta({ findError })
    .test({
      name: "rule",
      skipAbsent: true,
      test: (text, { createError }) => {
        const message = findError(text);
        return !message || createError({ message });
      },
    });

const createStringField = (code, isValid) => createRuleField((text) => (isValid(text) ? undefined : code));

/** Whether `text` is a UUID in lower case. */
export const isId = (text) => ID_PATTERN.test(text);

export const idField = createStringField("invalid", isId).transform((value) =>
  typeof value === "string" ? value.toLowerCase() : value,
);

// yup's own trim() and lowercase() throw on an array or object, where these leave it to fail the type check.
const applyToString = (convert) => (value) => (typeof value === "string" ? convert(value) : value);

export const trimmedField = yup.string().transform(applyToString((text) => text.trim()));

export const nameField = trimmedField.max(LIMITS.nameLength);

export const textField = trimmedField.max(LIMITS.textLength);

export const emailField = trimmedField
  .transform(applyToString((text) => text.toLowerCase()))
  .max(254)
  .email();

/** "YYYY-MM-DD". */
export const dateField = createStringField("invalid_date", isDate);

/** "HH:mm". */
export const timeField = createStringField("invalid_time", (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text));

/** An ISO 8601 string with an offset. It stays a string. */
export const instantField = createStringField("invalid_instant", isInstant);

export const timezoneField = createStringField("invalid_timezone", isTimezone);

/** A decimal string (numbers are accepted) within the inclusive bounds and with at most `scale` decimals. */
export const createDecimalField = ({ scale, min = "0", max = "9999999", isPositive = false }) => {
  const [minValue, maxValue] = [new Big(min), new Big(max)];
  return createRuleField((text) => {
    if (!DECIMAL_PATTERN.test(text)) return "invalid_number";
    const value = new Big(text);
    if (value.lt(minValue)) return { code: "too_small", min };
    if (value.gt(maxValue)) return { code: "too_large", max };
    if (!value.round(scale).eq(value)) return { code: "too_many_decimals", scale };
    return isPositive && Number(text) === 0 ? "must_be_positive" : undefined;
  });
};

export const amountField = createDecimalField({ scale: 2, max: "999999999" });

export const signedAmountField = createDecimalField({ scale: 2, min: "-999999999", max: "999999999" });

export const quantityField = createDecimalField({ scale: 4 });

export const positiveQuantityField = createDecimalField({ scale: 4, isPositive: true });

export const rateField = createDecimalField({ scale: 6 });

/** An array that is rejected on length before any of its elements is cast or validated. */
export const createListField = (element, max = LIMITS.lineCount) =>
  yup
    .array(element.required())
    .transform((value) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .max(max);

/** Derives a PATCH schema: each field keeps its rules, may be omitted, and has no default. */
export const createPatchSchema = (schema) =>
  yup.object(
    Object.fromEntries(
      Object.entries(schema.fields).map(([key, field]) => {
        const isRequiredText = field.type === "string" && !field.describe().optional;
        const optionalField = field.optional().default(undefined);
        return [key, isRequiredText ? optionalField.test("filled", "required", (text) => text !== "") : optionalField];
      }),
    ),
  );

export const voidSchema = yup.object({ reason: textField.required() });

export const nodeQuerySchema = yup.object({ nodeId: idField });

export const pageQuerySchema = nodeQuerySchema.shape({
  limit: yup.number().integer().min(1).max(LIMITS.pageSize).default(LIMITS.defaultPageSize),
  after: yup.string().max(2000),
});

/** `nodeId` with an inclusive, bounded range of business dates. */
export const periodQuerySchema = nodeQuerySchema.shape({
  from: dateField.required(),
  to: dateField.required().test("range", (to, { parent, createError }) => {
    if (typeof parent.from !== "string") return true;
    const dayCount = countDaysBetween(parent.from, to) + 1;
    if (dayCount < 1) return createError({ message: "range_reversed" });
    if (dayCount > LIMITS.dateRangeDays) {
      return createError({ message: { code: "range_too_long", max: LIMITS.dateRangeDays } });
    }
    return true;
  }),
});
