import { addDays } from "../../common/time.js";
import { normalizeLabel } from "./text.js";
import { parseTime, parseZonedTime } from "./times.js";

const MAX_TEXT_LENGTH = 80;
const SPREADSHEET_EPOCH = "1899-12-30";
const SERIAL_PATTERN = /^([2-6]\d{4})([.,]\d+)?$/;
const SECONDS_PATTERN = /(?<=^\d\d?:\d\d):[0-5]\d(?:[.,]\d+)?(?![\d:])/;
const TIME_START_PATTERN = /[ T]\d{1,2}(?:[:h]\d\d| ?[ap]\.? ?m\b)/i;

// English, then Spanish. Any prefix of three or more letters matches.
const MONTH_NAMES = [
  ["january", "enero"],
  ["february", "febrero"],
  ["march", "marzo"],
  ["april", "abril"],
  ["may", "mayo"],
  ["june", "junio"],
  ["july", "julio"],
  ["august", "agosto"],
  ["september", "septiembre", "setiembre"],
  ["october", "octubre"],
  ["november", "noviembre"],
  ["december", "diciembre"],
];
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom)[a-z]*$/;

const findMonth = (word) =>
  word.length < 3 ? 0 : MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;

const buildDate = (yearText, month, day) => {
  if (!/^(19|20)?\d\d$/.test(yearText) || !/^\d\d?$/.test(month) || !/^\d\d?$/.test(day)) return undefined;
  const year = yearText.padStart(4, yearText < "70" ? "20" : "19");
  const date = new Date(Date.UTC(year, month - 1, day));
  // Date.UTC rolls February 30 over into March.
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : undefined;
};

const splitDate = (text) => {
  // A spreadsheet takes 20260914 for a number, and may save it as 20,260,914 or 20260914.0.
  const ungroupedText = text.normalize("NFKC").replace(/^(\d\d)[,. ](\d{3})[,. ](\d{3})/, "$1$2$3");
  const compactMatch = /^(\d{4})(\d\d)(\d\d)(?:[.,]0+)?$/.exec(ungroupedText);
  if (compactMatch) return compactMatch.slice(1);
  const parts = normalizeLabel(text)
    .replace(/(\d)(st|nd|rd|th)\b/, "$1")
    .replace(/ (at|a las)$/, "")
    .split(" ");
  if (parts.length === 4 && WEEKDAY_PATTERN.test(parts[0])) return parts.slice(1);
  if (parts.length === 4 && WEEKDAY_PATTERN.test(parts[3])) return parts.slice(0, 3);
  return parts;
};

/** Returns "YYYY-MM-DD" or undefined. `dateOrder` ("monthFirst" or "dayFirst") applies to forms like 03/04/2026. */
const parseDate = (text, dateOrder) => {
  const parts = splitDate(text);
  if (parts.length !== 3 || text.includes(":")) return undefined;
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return buildDate(first, findMonth(second) || second, third);
  if (findMonth(first)) return buildDate(third, findMonth(first), second);
  if (findMonth(second)) return buildDate(third, findMonth(second), first);
  return dateOrder === "dayFirst" ? buildDate(third, second, first) : buildDate(third, first, second);
};

/** Returns a timestamp's text up to its time. */
export const getDatePart = (text) => {
  const timeIndex = text.search(TIME_START_PATTERN);
  return timeIndex < 0 ? text : text.slice(0, timeIndex);
};

const memoizeParser = (parseText) => {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, parseText(text));
    return results.get(text);
  };
};

/**
 * Returns a function from text to `{ date, minutes?, offsetMinutes? }`, or to undefined for text that is no date.
 * It caches dates and minutes, which repeat far more often than whole timestamps.
 */
export const createTimestampParser = (dateOrder) => {
  const parseDatePart = memoizeParser((text) => parseDate(text, dateOrder));
  const parseTimePart = memoizeParser(parseZonedTime);
  return (text) => {
    if (text.length > MAX_TEXT_LENGTH) return undefined;
    const [, serial, fraction] = SERIAL_PATTERN.exec(text) ?? [];
    if (serial)
      return { date: addDays(SPREADSHEET_EPOCH, Number(serial)), minutes: fraction && parseTime(`0${fraction}`) };

    const datePart = getDatePart(text);
    const date = parseDatePart(datePart);
    const time = datePart === text ? {} : parseTimePart(text.slice(datePart.length + 1).replace(SECONDS_PATTERN, ""));
    return date && time && { date, minutes: time.minutes, offsetMinutes: time.offsetMinutes };
  };
};
