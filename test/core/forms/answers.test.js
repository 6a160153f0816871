import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { normalizeTypedDecimal } from "#core/common/decimal.js";
import { calculateScore, gradeSubmission, isAnswerFailed, parseAnswer } from "#core/forms/answers.js";

const NUMBER_FIELD = { key: "reading", type: "number" };

test("number limits are inclusive", () => {
  const field = { ...NUMBER_FIELD, min: "50", max: "99" };
  const outcomes = ["49.9999", "50", "99", "99.0001"].map((value) => isAnswerFailed(field, value));
  assert.deepEqual(outcomes, [true, false, false, true]);
});

test("a limit of zero applies", () => {
  assert.equal(isAnswerFailed({ ...NUMBER_FIELD, max: "0" }, "0.5"), true);
});

test("a number fails exactly when it is outside its optional limits", () => {
  const limit = fc.option(fc.integer({ min: -50, max: 50 }));
  const property = fc.property(limit, limit, fc.integer({ min: -60, max: 60 }), (min, max, value) => {
    const expected = value < (min ?? -Infinity) || value > (max ?? Infinity);
    return isAnswerFailed({ ...NUMBER_FIELD, min: min?.toString(), max: max?.toString() }, String(value)) === expected;
  });
  fc.assert(property, { seed: 8 });
});

test("a yes/no answer fails when it differs from the expected one, which defaults to yes", () => {
  const gradeBothAnswers = (expected) =>
    [true, false].map((value) => isAnswerFailed({ type: "yesNo", expected }, value));
  assert.deepEqual(gradeBothAnswers(undefined), [false, true]);
  assert.deepEqual(gradeBothAnswers(false), [true, false]);
  assert.deepEqual(gradeBothAnswers(null), [false, false]);
});

test("a rating fails only under its minimum", () => {
  const outcomes = [2, 3].map((value) => isAnswerFailed({ type: "rating", min: "3" }, value));
  assert.deepEqual(outcomes, [true, false]);
});

test("no and 0 satisfy a required field", () => {
  assert.deepEqual(parseAnswer({ type: "yesNo", required: true }, false), { value: false });
  assert.deepEqual(parseAnswer({ type: "number", required: true }, 0), { value: "0" });
});

test("white space does not satisfy a required field", () => {
  assert.deepEqual(parseAnswer({ type: "text", required: true }, " \n"), { error: { code: "required" } });
});

test("a typed decimal comma and a typed minus sign are read as numbers", () => {
  const values = ["3,5", "-5", "−5"].map((text) => parseAnswer(NUMBER_FIELD, normalizeTypedDecimal(text)).value);
  assert.deepEqual(values, ["3.5", "-5", "-5"]);
});

test("an answer of the wrong type is an error", () => {
  const inputs = {
    yesNo: "maybe",
    number: "1e5",
    text: ["a"],
    photo: "https://example.com/a.jpg",
    signature: {},
    rating: 6,
  };
  for (const [type, input] of Object.entries(inputs)) assert.ok(parseAnswer({ type }, input).error, type);
});

test("unanswered optional fields are left out of the total", () => {
  const fields = ["a", "b", "c", "d"].map((key) => ({ key, type: "yesNo" }));
  const { result } = gradeSubmission(fields, { answers: { a: true, b: true, c: false, d: null } });
  assert.equal(calculateScore({ ...result, failedCount: result.failedKeys.length }), 66.67);
});

test("a submission needs at least one answer", () => {
  assert.deepEqual(gradeSubmission([NUMBER_FIELD], { answers: {} }).errors, { answers: { code: "no_answers" } });
});

test("an answer to an unknown field is an error instead of being dropped", () => {
  const { errors } = gradeSubmission([NUMBER_FIELD], { answers: { reading: 1, other: 2 } });
  assert.deepEqual(errors, { "answers.other": { code: "unknown_field" } });
});

test("corrective actions are kept for failed answers only", () => {
  const fields = ["a", "b"].map((key) => ({ key, type: "yesNo" }));
  const submission = { answers: { a: true, b: false }, correctiveActions: { a: "Stale", b: "Restocked" } };
  assert.deepEqual(gradeSubmission(fields, submission).result.correctiveActions, { b: "Restocked" });
});
