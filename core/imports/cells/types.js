import { QUESTION_OPTIONS } from "../mapping.js";
import { createTimestampParser, getDatePart } from "./dates.js";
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
    const minutes = parseTime(text);
    if (minutes !== undefined) return minutes;
    const timestamp = timestampParsers[0](text) ?? timestampParsers[1](text);
    return timestamp?.offsetMinutes === undefined ? timestamp?.minutes : undefined;
  };
};

/**
 * `createParser(option)` returns a function from text to a value, or to undefined for invalid text.
 * `setting` names the question whose options give different readings, and `getKey` compares two readings.
 * `getEvidence` cuts a text down to the part that the setting affects.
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
    getEvidence: getDatePart,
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

/** A value is null when its text is blank and undefined when it is invalid. */
const parseTexts = ({ type, unitSuffix }, texts, option) => {
  const parseText = CELL_TYPES[type].createParser(option);
  return texts.map((text) =>
    BLANK_PATTERN.test(text) ? null : parseText(unitSuffix ? text.replace(unitSuffix, "") : text),
  );
};

/** Returns one array of values per option of the field's setting. */
const listReadings = (field, texts) =>
  (QUESTION_OPTIONS[CELL_TYPES[field.type].setting] ?? [undefined]).map((option) => parseTexts(field, texts, option));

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
 * Parses the `texts` of one column under the reading that fits most of them. Returns `{ values, ambiguity }`.
 * `ambiguity` is set when some text has two meanings and the others do not settle it. Then `answers` decides.
 */
export const parseColumn = (field, texts, answers = {}) => {
  const { setting, getKey, getEvidence = (text) => text } = CELL_TYPES[field.type];
  if (!setting) return { values: parseTexts(field, texts) };

  const evidence = [...texts.reduce((parts, text) => parts.add(getEvidence(text)), new Set())];
  const [first, second] = listReadings(field, evidence);
  const firstOnlyCount = first.filter((value, index) => value && !second[index]).length;
  const secondOnlyCount = second.filter((value, index) => value && !first[index]).length;
  const likelyOption = QUESTION_OPTIONS[setting][secondOnlyCount > firstOnlyCount ? 1 : 0];
  const ambiguousIndex = first.findIndex(
    (value, index) => value && second[index] && getKey(value) !== getKey(second[index]),
  );
  const isSettled = Boolean(firstOnlyCount) !== Boolean(secondOnlyCount);
  if (ambiguousIndex < 0 || isSettled) return { values: parseTexts(field, texts, likelyOption) };

  const answer = answers[setting];
  const textIndex = texts.findIndex((text) => getEvidence(text) === evidence[ambiguousIndex]);
  const readings = [first, second].map((values) => getKey(values[ambiguousIndex]));
  return {
    values: parseTexts(field, texts, answer ?? likelyOption),
    ambiguity: { setting, textIndex, readings, answer },
  };
};
