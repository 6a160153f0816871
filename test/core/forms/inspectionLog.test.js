import assert from "node:assert/strict";
import { test } from "node:test";
import Papa from "papaparse";
import { buildLogCsv, buildLogHtml } from "#core/forms/inspectionLog.js";

const helpers = { t: (key) => key, format: { formatQuantity: String, formatDate: String, formatTime: String } };

/** Builds a one-result log in which every user-entered text is `text`. */
const buildFixture = (text) => {
  const fields = [
    { key: "freezer", type: "number", label: text, unit: text, max: "-18" },
    { key: "notes", type: "text", label: text },
    { key: "unanswered", type: "yesNo", label: text },
  ];
  const result = {
    templateId: "template",
    templateVersion: 1,
    title: text,
    submittedAt: "2027-01-08T03:30:00Z",
    submittedByName: text,
    answers: { freezer: "-5", notes: text },
    failedKeys: ["freezer"],
    correctiveActions: { freezer: text },
    followUpNote: text,
    followedUpByName: text,
  };
  return {
    log: { data: [result], versions: [{ templateId: "template", version: 1, fields }] },
    restaurant: { name: text, timezone: "America/New_York" },
  };
};

const buildCsvRows = (text) => {
  const { log, restaurant } = buildFixture(text);
  return Papa.parse(buildLogCsv(log, restaurant, helpers), { skipEmptyLines: true }).data.slice(1);
};

test("the printed log escapes every user-entered text", () => {
  const { log, restaurant } = buildFixture("<img src=x>");
  const html = buildLogHtml(log, { restaurant, period: { from: "2027-01-07", to: "2027-01-07" } }, helpers);
  assert.doesNotMatch(html, /<img/);
  assert.match(html, /&lt;img src=x&gt;/);
});

test("the CSV has one row per answer, in restaurant time, with plain numbers", () => {
  const expected = [
    ["2027-01-07 22:30", "-5", "forms.failed"],
    ["2027-01-07 22:30", "Text", "forms.passed"],
  ];
  assert.deepEqual(
    buildCsvRows("Text").map((row) => [row[1], row[5], row[8]]),
    expected,
  );
});

test("no CSV cell is a spreadsheet formula", () => {
  assert.deepEqual(
    buildCsvRows("=1+1")
      .flat()
      .filter((cell) => cell.startsWith("=")),
    [],
  );
});
