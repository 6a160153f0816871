import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import moment from "moment";
import Papa from "papaparse";
import { dateField } from "#core/common/fields.js";
import { addDays } from "#core/common/time.js";
import { analyzeTables } from "#core/imports/analyzeTables.js";
import { createTimestampParser } from "#core/imports/cells/dates.js";
import { parseNumber } from "#core/imports/cells/numbers.js";
import { parseTime } from "#core/imports/cells/times.js";
import { IMPORT_DEFINITIONS } from "#core/imports/definitions.js";
import { createTableBuilder } from "#core/imports/table/buildTable.js";

const SEED = 20260914;
const RESTAURANT = {
  id: "main",
  name: "Main",
  timezone: "UTC",
  dayStart: "04:00",
  today: "2027-01-08",
  isInScope: true,
};

const checkProperty = (numRuns, ...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns });

const fragment = fc.constantFrom(..."0129.,-/:$( )eTZ+½\0", "12", "2026", "000", "Sep", " PM", "\ud800", "2026-09-14 ");
const anyText = fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: "binary" }));
const plausibleCell = fc.constantFrom(
  "",
  "1",
  "12.50",
  "-3",
  "1e99",
  "9/14/2026 1:05",
  "2026-09-14T01:00Z",
  "Total",
  "true",
  "Fries",
  "lb",
);

test("any text gives a plain decimal or no number", () => {
  checkProperty(3000, anyText, fc.constantFrom("point", "comma"), (text, decimalMark) => {
    assert.match(parseNumber(text, decimalMark) ?? "0", /^-?\d+(\.\d+)?$/);
  });
});

test("any text gives a real date or none", () => {
  checkProperty(3000, anyText, (text) => {
    assert.ok(dateField.isValidSync(createTimestampParser("dayFirst")(text)?.date));
  });
});

test("any text gives a minute of the day or no time", () => {
  checkProperty(3000, anyText, (text) => {
    const minutes = parseTime(text) ?? 0;
    assert.ok(Number.isInteger(minutes) && minutes >= 0 && minutes < 1440);
  });
});

test("an amount formatted for a locale reads back exactly", () => {
  const formats = Object.entries({ "en-US": "point", "es-MX": "point", "de-DE": "comma", "fr-FR": "comma" }).map(
    ([locale, decimalMark]) => [
      new Intl.NumberFormat(locale, { style: "currency", currency: "EUR", currencySign: "accounting" }),
      decimalMark,
    ],
  );
  checkProperty(1000, fc.integer(), fc.constantFrom(...formats), (cents, [format, decimalMark]) => {
    assert.equal(parseNumber(format.format(cents / 100), decimalMark), String(cents / 100));
  });
});

test("a formatted date reads back exactly", () => {
  const pattern = fc.constantFrom(
    "YYYY-MM-DD",
    "YYYYMMDD",
    "D/M/YY",
    "DD.MM.YYYY h:mm A",
    "D-MMM-YY",
    "dddd, MMMM Do YYYY",
  );
  checkProperty(1000, fc.nat(20000), pattern, (dayCount, format) => {
    const date = addDays("1990-01-01", dayCount);
    assert.equal(createTimestampParser("dayFirst")(moment.utc(date).format(format)).date, date);
  });
});

test("a cell of a million characters is rejected", () => {
  const text = "1,".repeat(500000);
  assert.deepEqual(
    [parseNumber(text, "point"), createTimestampParser()(text), parseTime(text)],
    Array(3).fill(undefined),
  );
});

for (const [kind, definition] of Object.entries(IMPORT_DEFINITIONS)) {
  const listHeaders = (field) => definition.fields[field].headers.split(",").map((header) => header.trim());
  const requiredHeaders = fc.tuple(
    ...definition.requiredFields.map((group) => fc.constantFrom(...group.flatMap(listHeaders))),
  );
  const otherHeaders = fc.array(
    fc.oneof(fc.constantFrom(...Object.keys(definition.fields).flatMap(listHeaders)), anyText),
    { maxLength: 4 },
  );
  const rows = fc.array(fc.array(fc.oneof(plausibleCell, plausibleCell, anyText), { minLength: 3 }));

  test(`every row of an arbitrary ${kind} table is accounted for`, () => {
    checkProperty(120, requiredHeaders, otherHeaders, rows, (required, others, dataRows) => {
      const headers = [...required, ...others];
      const allRows = [headers, ...dataRows.map((cells) => cells.slice(0, headers.length))];
      const headText = Papa.unparse(allRows, { newline: "\n" });
      const { table, addRow } = createTableBuilder({ headText, definition, findRememberedMapping: () => undefined });
      for (const cells of allRows) addRow(cells);

      const { report } = analyzeTables(definition, [table], {
        restaurants: [RESTAURANT],
        defaultNodeId: "main",
        corrections: [],
      });

      const countedRows = Object.values(report.rowCounts).reduce((total, count) => total + count);
      assert.equal(countedRows, table.lines.length + table.summaryRowCount);
    });
  });
}
