import assert from "node:assert/strict";
import { test } from "node:test";
import { createTimestampParser } from "#core/imports/cells/dates.js";
import { parseMeasure, parseNumber } from "#core/imports/cells/numbers.js";
import { parseTime } from "#core/imports/cells/times.js";
import { parseColumn } from "#core/imports/cells/types.js";

const parseTimestamp = createTimestampParser("monthFirst");

const assertParsesTo = (parseText, texts, expected) => {
  for (const text of texts) assert.equal(parseText(text), expected, text);
};

const parsePointNumber = (text) => parseNumber(text, "point");

test("reads a decimal point with currency marks and grouping", () => {
  const texts = ["1200.5", "$1,200.50", "1 200.50 USD", "1'200.50", "1.2005E+3", "１２００.５"];
  assertParsesTo(parsePointNumber, texts, "1200.5");
});

test("reads a decimal comma with currency marks and grouping", () => {
  assertParsesTo((text) => parseNumber(text, "comma"), ["1200,5", "1.200,50 €", "1\u202f200,50"], "1200.5");
});

test("reads every notation of a negative number", () => {
  assertParsesTo(parsePointNumber, ["-$33.60", "$-33.60", "($33.60)", "$ (33.60)", "33.60-", "−33.6"], "-33.6");
});

test("rejects text that only resembles a number", () => {
  assertParsesTo(
    parsePointNumber,
    ["1,23", "1.2.3", "12 approx", "10%", "NaN", "#DIV/0!", "$", "--5", "1$2"],
    undefined,
  );
});

test("reads a recipe quantity with a fraction and a unit", () => {
  assert.deepEqual(parseMeasure("1½ cups", "point"), { qty: "1.5", unit: "cups" });
  assert.deepEqual(parseMeasure("3/4", "point"), { qty: "0.75", unit: undefined });
});

test("reads numeric, named and serial dates", () => {
  const texts = [
    ...["2026-09-14", "2026/9/14", "20260914", "20,260,914", "9/14/26", "46279", "14-Sep-2026", "Sept. 14th, 2026"],
    ...["Monday, September 14, 2026", "lunes, 14 de septiembre de 2026", "9/14/2026 Mon"],
  ];
  assertParsesTo((text) => parseTimestamp(text)?.date, texts, "2026-09-14");
});

test("rejects a date that is incomplete or does not exist", () => {
  assertParsesTo(
    parseTimestamp,
    ["9/14", "2026-02-30", "2026-13-01", "9/0/2026", "9/14/2026 25:00", "2026"],
    undefined,
  );
});

test("reads the UTC offset of a timestamp", () => {
  const expected = { date: "2026-09-14", minutes: 1290, offsetMinutes: -240 };
  assert.deepEqual(parseTimestamp("2026-09-14T21:30:05.120-04:00"), expected);
});

test("reads clock times, hour ranges and day fractions", () => {
  assertParsesTo(parseTime, ["18", "18:00:59", "6 PM", "6:00 p. m.", "18h00", "6-7 PM", "18:00 - 19:00", "0.75"], 1080);
});

test("a range that ends at noon starts in the morning", () => {
  assert.equal(parseTime("11-12 PM"), 660);
});

test("one unambiguous date sets the order of its whole column", () => {
  const { values, ambiguity } = parseColumn({ type: "date" }, ["01/10/2026", "14/09/2026"]);
  assert.deepEqual([values[0].date, ambiguity], ["2026-10-01", undefined]);
});

test("a column with evidence for both date orders is ambiguous", () => {
  const { ambiguity } = parseColumn({ type: "date" }, ["9/14/2026", "15/9/2026", "1/10/2026"]);
  assert.deepEqual(ambiguity.readings, ["2026-01-10", "2026-10-01"]);
});

test("a column that fits both decimal marks is ambiguous", () => {
  const { ambiguity } = parseColumn({ type: "number" }, ["950", "1.250"]);
  assert.deepEqual(ambiguity.readings, ["1.25", "1250"]);
});
