import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { NOTICE_KINDS } from "#core/inbox/noticeKinds.js";
import { importModuleFiles } from "#server/platform/modules.js";
import { PROBLEM_CATALOGUE } from "#server/platform/problems.js";

const readFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => readFileSync(`${directory}/${file}`, "utf8"));

const flattenBundle = (value, path = []) =>
  typeof value === "string"
    ? [[path.join("."), value]]
    : Object.entries(value).flatMap(([key, child]) => flattenBundle(child, [...path, key]));

const listEntries = (language) =>
  readFiles(`src/locales/${language}`, /\.json$/).flatMap((json) => flattenBundle(JSON.parse(json)));

const listMatches = (directory, pattern) =>
  readFiles(directory, /\.jsx?$/).flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));

const english = new Map(listEntries("en"));
const spanish = new Map(listEntries("es"));
// A key can exist only with a plural or context suffix.
const baseKeys = new Set([...english.keys()].flatMap((key) => [key, key.replace(/_[a-zA-Z]+$/, "")]));

const listMissingKeys = (keys) => [...new Set(keys)].filter((key) => !baseKeys.has(key));

test("English and Spanish have the same keys", () => {
  assert.deepEqual([...spanish.keys()].sort(), [...english.keys()].sort());
});

test("each Spanish text uses the parameters of its English text", () => {
  const listParameters = (text) =>
    [...new Set(text.match(/(?<=\{\{)\w+/g))]
      .filter((name) => name !== "count")
      .sort()
      .join();

  assert.deepEqual(
    [...english.keys()].filter((key) => listParameters(english.get(key)) !== listParameters(spanish.get(key))),
    [],
  );
});

test("no key is defined by two modules", () => {
  const keys = listEntries("en")
    .map(([key]) => key)
    .sort();

  assert.deepEqual(
    keys.filter((key, index) => key === keys[index - 1]),
    [],
  );
});

test("every key that the app names exists", () => {
  assert.deepEqual(listMissingKeys(listMatches("src", /\bt\(\s*"([^"]+)"/g)), []);
});

test("every problem code has a text", async () => {
  await importModuleFiles("routes.js");

  assert.deepEqual(listMissingKeys([...PROBLEM_CATALOGUE.keys()].map((code) => `errors.${code}`)), []);
});

test("every field error code has a text", () => {
  const codes = listMatches("server", /createFieldProblem\([^,]+,\s*"(\w+)"/g);

  assert.deepEqual(listMissingKeys(codes.map((code) => `fieldErrors.${code}`)), []);
});

test("every notice kind has a label and a text", () => {
  assert.deepEqual(
    listMissingKeys(Object.keys(NOTICE_KINDS).flatMap((kind) => [`notices.${kind}.label`, `notices.${kind}.text`])),
    [],
  );
});
