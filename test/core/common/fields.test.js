import assert from "node:assert/strict";
import { test } from "node:test";
import * as yup from "yup";
import * as fields from "#core/common/fields.js";
import { validateInput } from "#core/common/validation.js";

const readErrorCode = (field, value) => validateInput(yup.object({ field }), { field: value }).errors?.field.code;

for (const [fieldName, value, expectedCode] of [
  ["amountField", 12.5, undefined],
  ["amountField", "1.005", "too_many_decimals"],
  ["amountField", "1e9", "invalid_number"],
  ["quantityField", "-1", "too_small"],
  ["positiveQuantityField", "0.0", "must_be_positive"],
  ["dateField", "2027-02-30", "invalid_date"],
  ["instantField", "2027-01-08T09:00:00", "invalid_instant"],
  ["instantField", "2027-01-08T09:00:00-05:00", undefined],
  ["idField", "018f3c1e-7b2a-7c3d-9e4f-0a1b2c3d4e5f", undefined],
]) {
  test(`${fieldName} gives ${expectedCode ?? "no error"} for ${JSON.stringify(value)}`, () => {
    assert.equal(readErrorCode(fields[fieldName], value), expectedCode);
  });
}

test("a patch may omit a required name but not blank it", () => {
  const schema = fields.createPatchSchema(yup.object({ name: fields.nameField.required() }));
  assert.deepEqual(validateInput(schema, {}), { value: {} });
  assert.deepEqual(validateInput(schema, { name: " " }), { errors: { name: { code: "required" } } });
});

test("a list over its limit is refused and not truncated", () => {
  assert.equal(readErrorCode(fields.createListField(fields.nameField, 2), ["a", "b", "c", "d"]), "too_many");
});
