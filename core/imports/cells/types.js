import { QUESTION_OPTIONS } from "../mapping.js";
import { createTimestampParser } from "./dates.js";
import { parseMeasure, parseNumber } from "./numbers.js";
import { listLabels, normalizeLabel } from "./text.js";
import { parseTime } from "./times.js";

// Accounting formats show zero as a dash.
const BLANK_PATTERN = /^\p{Sc}? ?[-–—]* ?\p{Sc}?$/u;
const TRUE_WORDS = listLabels("true, yes, y, x, 1, 1.0, void, voided, sí, verdadero, anulado, anulada");
const FALSE_WORDS = listLabels("false, no, n, 0, 0.0, falso");

const parseFlag = (text) => {
  const word = normalizeLabel(text);
  if (TRUE_WORDS.includes(word)) return true;
  return FALSE_WORDS.includes(word) ? false : undefined;
};

const createTimeParser = () => {
  const timestampParsers = QUESTION_OPTIONS.dateOrder.map(createTimestampParser);
  return (text) => {
    const timestamp = timestampParsers[0](text) ?? timestampParsers[1](text);
    return timestamp && timestamp.offsetMinutes === undefined ? timestamp.minutes : parseTime(text);
  };
};

/**
 * `createParser(option)` returns a function from text to a value, or to undefined for invalid text.
 * `setting` names the question whose options give different readings, and `getKey` compares two readings.
 */
export const CELL_TYPES = {
  // U+FFFD is what the decoder leaves for a byte that is invalid in the file's encoding.
  text: { errorCode: "unreadable_text", createParser: () => (text) => (text.includes("\ufffd") ? undefined : text) },
  flag: { errorCode: "invalid_flag", createParser: () => parseFlag },
  time: { errorCode: "invalid_time", createParser: createTimeParser },
  date: {
    errorCode: "invalid_date",
    setting: "dateOrder",
    createParser: createTimestampParser,
    getKey: (timestamp) => timestamp.date,
  },
  number: {
    errorCode: "invalid_number",
    setting: "decimalMark",
    createParser: (decimalMark) => (text) => parseNumber(text, decimalMark),
    getKey: (number) => number,
  },
  measure: {
    errorCode: "invalid_number",
    setting: "decimalMark",
    createParser: (decimalMark) => (text) => parseMeasure(text, decimalMark),
    getKey: (measure) => measure.qty,
  },
};

/** Returns one array per option of the field's setting. A value is null when blank and undefined when invalid. */
const listReadings = ({ type, unitSuffix }, texts) => {
  const { setting, createParser } = CELL_TYPES[type];
  const bareTexts = unitSuffix ? texts.map((text) => text.replace(unitSuffix, "")) : texts;
  return (QUESTION_OPTIONS[setting] ?? [undefined]).map((option) => {
    const parseText = createParser(option);
    return bareTexts.map((text) => (BLANK_PATTERN.test(text) ? null : parseText(text)));
  });
};

/** Returns the share of the filled `texts` that are valid for `field` under its best reading, or 1 when none is filled. */
export const measureFit = (field, texts) =>
  Math.max(
    ...listReadings(field, texts).map((values) => {
      const filledValues = values.filter((value) => value !== null);
      return filledValues.length === 0
        ? 1
        : filledValues.filter((value) => value !== undefined).length / filledValues.length;
    }),
  );

/**
 * Parses the distinct `texts` of one column under the reading that fits most of them. Returns `{ values, ambiguity }`.
 * `ambiguity` is set when some text has two meanings and the others do not settle it. Then `answers` decides.
 */
export const parseColumn = (field, texts, answers = {}) => {
  const { setting, getKey } = CELL_TYPES[field.type];
  const [first, second] = listReadings(field, texts);
  if (!setting) return { values: first };

  const firstOnlyCount = first.filter((value, index) => value && !second[index]).length;
  const secondOnlyCount = second.filter((value, index) => value && !first[index]).length;
  const likelyValues = secondOnlyCount > firstOnlyCount ? second : first;
  const textIndex = first.findIndex(
    (value, index) => value && second[index] && getKey(value) !== getKey(second[index]),
  );
  const isSettled = Boolean(firstOnlyCount) !== Boolean(secondOnlyCount);
  if (textIndex < 0 || isSettled) return { values: likelyValues };

  const answer = answers[setting];
  const readings = [first, second].map((values) => getKey(values[textIndex]));
  const values = answer ? [first, second][QUESTION_OPTIONS[setting].indexOf(answer)] : likelyValues;
  return { values, ambiguity: { setting, textIndex, readings, answer } };
};
