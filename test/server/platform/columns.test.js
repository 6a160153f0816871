import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import Big from "big.js";
import fc from "fast-check";
import sql from "sql-template-tag";
import { createRowSelector } from "#server/platform/columns.js";
import { formatInstant } from "#server/platform/rows.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const selectValues = async (type, values) => {
  const rows = values.map((value) => ({ value }));
  return (await server.pool.query(createRowSelector({ value: type })(rows))).rows.map((row) => row.value);
};

for (const [type, arbitrary] of Object.entries({
  text: fc.oneof(fc.string(), fc.constantFrom("NULL", 'a,"b"', "{}", "\\")),
  integer: fc.integer(),
  boolean: fc.boolean(),
  timestamptz: fc.date({ min: new Date("1900-01-01"), max: new Date("2200-01-01"), noInvalidDate: true }),
})) {
  test(`a ${type} column reads back as given, with its nulls`, () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.option(arbitrary), { size: "large" }), async (values) =>
        assert.deepEqual(await selectValues(type, values), values),
      ),
      { seed: 1, numRuns: 20 },
    ));
}

test("a uuid column reads back as given, also when empty", () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.uuid(), { size: "large" }), async (ids) =>
      assert.deepEqual(await selectValues("uuid", ids), ids),
    ),
    { seed: 1, numRuns: 20, examples: [[[]]] },
  ));

test("a uuid column with a malformed id is refused", () =>
  assert.rejects(selectValues("uuid", [randomUUID(), "not-an-id"]), { code: "22P03" }));

test("formatInstant equals toISOString, with or without a fraction", async () => {
  const formatValue = async (value) =>
    (await server.pool.query(sql`SELECT ${formatInstant(sql`${value}::timestamptz`)} AS text`)).rows[0].text;

  assert.equal(await formatValue("2027-01-08 09:30:00+02"), "2027-01-08T07:30:00.000Z");
  assert.equal(await formatValue("2027-01-08 09:30:00.5Z"), "2027-01-08T09:30:00.500Z");
  assert.equal(await formatValue("2027-01-08 09:30:00.123999Z"), "2027-01-08T09:30:00.123Z");
  assert.equal(await formatValue(null), null);
});

test("a numeric column keeps every digit of a string or a Big", async () => {
  const values = ["-12345678901234.123456", new Big("0.0000001"), undefined];

  assert.deepEqual(await selectValues("numeric", values), ["-12345678901234.123456", "0.0000001", null]);
});
