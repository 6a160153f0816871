import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { roundAmount, sumDecimals } from "#core/common/decimal.js";
import { addDays, HOUR_MS } from "#core/common/time.js";
import { startTestServer } from "../../support/server.js";
import { createWorkplace } from "../../support/timekeeping.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

// The spans start here, shortly before the clock changes in London and New York.
const FIRST_DATE = "2026-10-22";
const WHOLE_RANGE = { from: "2026-10-19", to: "2026-11-30" };
const COLUMNS = ["regularHours", "overtimeHours", "gross"];

const timezoneArbitrary = fc.constantFrom(
  "America/New_York",
  "Europe/London",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

const restaurantArbitrary = fc.record({
  timezone: timezoneArbitrary,
  dayStart: fc.constantFrom("00:00", "04:00"),
  dailyOvertime: fc.boolean(),
  rateCents: fc.integer({ min: 725, max: 4999 }),
});

const spanArbitrary = fc.record({
  restaurantIndex: fc.integer({ min: 0, max: 2 }),
  restMs: fc.integer({ min: 1, max: 16 * HOUR_MS }),
  durationMs: fc.integer({ min: 1000, max: 20 * HOUR_MS }),
});

const scenarioArbitrary = fc.noBias(
  fc.record({
    serverTimezone: timezoneArbitrary,
    restaurants: fc.tuple(restaurantArbitrary, restaurantArbitrary, restaurantArbitrary),
    spans: fc.array(spanArbitrary, { minLength: 18, maxLength: 22 }),
    cutDayIndexes: fc.uniqueArray(fc.integer({ min: 0, max: 14 }), { minLength: 6, maxLength: 6 }),
  }),
);

const enterScenario = async ({ restaurants, spans }) => {
  const { owner, employee, addNode, addSpans } = await createWorkplace(server);
  const spansByRestaurant = restaurants.map(() => []);
  let end = Date.parse(FIRST_DATE);
  for (const { restaurantIndex, restMs, durationMs } of spans) {
    const start = end + restMs;
    end = start + durationMs;
    spansByRestaurant[restaurantIndex].push({ start: new Date(start), end: new Date(end) });
  }

  const nodeIds = [];
  for (const [index, { rateCents, ...settings }] of restaurants.entries()) {
    const { id: nodeId } = await addNode({ name: `Restaurant ${index}`, ...settings });
    await owner.post(`/employees/${employee.id}/pay-rates`, {
      nodeId,
      rate: rateCents / 100,
      effectiveDate: FIRST_DATE,
    });
    if (spansByRestaurant[index].length > 0) await addSpans(spansByRestaurant[index], { nodeId });
    nodeIds.push(nodeId);
  }
  await owner.patch(`/employees/${employee.id}`, { nodeId: nodeIds[0] });
  return { owner, nodeIds };
};

const splitRange = (cutDayIndexes) => {
  const startDates = [WHOLE_RANGE.from, ...cutDayIndexes.map((index) => addDays(FIRST_DATE, index)).sort()];
  return startDates.map((from, index) => ({
    from,
    to: index + 1 < startDates.length ? addDays(startDates[index + 1], -1) : WHOLE_RANGE.to,
  }));
};

test("exports split by restaurant or by date add up to the whole, in any zones", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    process.env.TZ = scenario.serverTimezone;
    const { owner, nodeIds } = await enterScenario(scenario);
    const sumExports = async (queries) => {
      const rows = [];
      for (const query of queries) rows.push(...(await owner.get("/payroll", query)).data);
      return COLUMNS.map((column) => roundAmount(sumDecimals(rows.map((row) => row[column]))));
    };

    const expected = await sumExports([WHOLE_RANGE]);
    assert.ok(expected.every((total) => Number(total) > 0));
    assert.deepEqual(await sumExports(nodeIds.map((nodeId) => ({ ...WHOLE_RANGE, nodeId }))), expected);
    assert.deepEqual(await sumExports(splitRange(scenario.cutDayIndexes)), expected);
  });
  await fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
});
