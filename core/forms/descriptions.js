// Text for screens, the printed log and the CSV. `helpers` is `{ t, format }`: the translator and the formatters.
import { isBlank } from "./answers.js";
import { FORM_LIMITS } from "./limits.js";

const describeReading = ({ unit }, value, { format }) => [format.formatQuantity(value), unit].filter(Boolean).join(" ");

/** Describes what passes `field`, or returns "" when every answer does. */
export const describeRule = (field, helpers) => {
  const { t } = helpers;
  const { type, min, max, expected = true } = field;
  if (type === "yesNo" && expected !== null) return t("forms.rule.expected", { answer: t(expected ? "yes" : "no") });
  if (type === "rating" && !isBlank(min)) return t("forms.rule.rating", { count: Number(min) });
  if (type !== "number" || (isBlank(min) && isBlank(max))) return "";
  if (isBlank(max)) return t("forms.rule.min", { min: describeReading(field, min, helpers) });
  if (isBlank(min)) return t("forms.rule.max", { max: describeReading(field, max, helpers) });
  return t("forms.rule.range", { min: helpers.format.formatQuantity(min), max: describeReading(field, max, helpers) });
};

const ANSWER_DESCRIBERS = {
  yesNo: (_field, value, { t }) => t(value ? "yes" : "no"),
  number: describeReading,
  text: (_field, value) => value,
  photo: (_field, _value, { t }) => t("forms.answer.photo"),
  signature: (_field, _value, { t }) => t("forms.answer.signature"),
  rating: (_field, value, { t }) => t("forms.answer.rating", { value, max: FORM_LIMITS.maxRating }),
};

export const describeAnswer = (field, value, helpers) =>
  isBlank(value) ? helpers.t("forms.answer.none") : ANSWER_DESCRIBERS[field.type](field, value, helpers);
