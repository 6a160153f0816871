import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as yup from "yup";
import { createListField, idField, instantField, positiveQuantityField, rateField } from "#core/common/fields.js";
import { LIMITS } from "#core/common/limits.js";
import { createLineListField } from "#core/common/lineList.js";
import { validateInput } from "#core/common/validation.js";

const ID = "018F3C1E-7b2a-7c3d-9e4f-0a1b2c3d4e5f";
const FIELDS = {
  itemId: idField.required(),
  qty: positiveQuantityField.required(),
  unitCost: rateField.nullable().default(null),
  at: instantField,
};

const validateLines = (field, lines) => validateInput(yup.object({ lines: field }), { lines });

const oddValue = fc.constantFrom(undefined, null, "", " ", "x", 0, -1, "1e3", "1.0000001", true, [], ["1"], {});
const pickMostly = (...values) => fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 8 }, oddValue);
const line = fc.record({
  itemId: pickMostly(ID),
  qty: pickMostly(2, "0.5"),
  unitCost: pickMostly(undefined, 0, "1.25"),
  at: pickMostly(undefined, "2027-01-08T09:00:00Z"),
  unknownKey: oddValue,
});
const lines = fc.array(fc.oneof({ arbitrary: line, weight: 12 }, oddValue), { maxLength: 3 });

test("a line list gives the values and errors of a list of yup objects", () => {
  const [actualField, expectedField] = [createLineListField(FIELDS), createListField(yup.object(FIELDS))];
  fc.assert(
    fc.property(fc.oneof({ arbitrary: lines, weight: 12 }, oddValue), (input) =>
      assert.deepEqual(validateLines(actualField, input), validateLines(expectedField, input)),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test("a line list over its limit is refused and not truncated", () => {
  const input = Array(LIMITS.lineCount + 5).fill({ itemId: ID, qty: 1 });

  assert.equal(validateLines(createLineListField(FIELDS), input).errors.lines.code, "too_many");
});

for (const [name, field] of Object.entries({
  "another test": rateField.test("even", (text) => Number(text) % 2 === 0),
  "a list of allowed values": rateField.oneOf(["1"]),
  "no rule": yup.string(),
})) {
  test(`a line list cannot be built from a field with ${name}`, () => {
    assert.throws(() => createLineListField({ field }), /createRuleField/);
  });
}
