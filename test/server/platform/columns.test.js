import assert from "node:assert/strict";
import { after, test } from "node:test";
import Big from "big.js";
import fc from "fast-check";
import { createRowSelector } from "#server/platform/columns.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);

const selectValues = async (type, values) => {
  const rows = values.map((value) => ({ value }));
  return (await server.pool.query(createRowSelector({ value: type })(rows))).rows.map((row) => row.value);
};

for (const [type, arbitrary] of Object.entries({
  text: fc.oneof(fc.string(), fc.constantFrom("NULL", 'a,"b"', "{}", "\\")),
  uuid: fc.uuid(),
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

test("a numeric column keeps every digit of a string or a Big", async () => {
  const values = ["-12345678901234.123456", new Big("0.0000001"), undefined];

  assert.deepEqual(await selectValues("numeric", values), ["-12345678901234.123456", "0.0000001", null]);
});
