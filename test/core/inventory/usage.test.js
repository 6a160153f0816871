import assert from "node:assert/strict";
import { test } from "node:test";
import { createPositionResolver, getDayNumber } from "#core/inventory/usage/dayPosition.js";
import { estimateUse } from "#core/inventory/usage/estimates.js";
import { buildLevels } from "#core/inventory/usage/intervals.js";
import { createSalesForecast } from "#core/inventory/usage/salesSeries.js";

const DATE = "2027-01-08";
const TODAY = 700;

const getProgress = (hours, instant) =>
  createPositionResolver({ timezone: "UTC", ...hours })(Date.parse(instant), DATE) - getDayNumber(DATE);

/** Builds the sales of the `dayCount` days before TODAY, leaving out those with none. */
const buildSales = (dayCount, getSales) =>
  new Map(
    Array.from({ length: dayCount }, (_, index) => TODAY - 1 - index)
      .map((day) => [day, getSales(day)])
      .filter(([, sales]) => sales > 0),
  );

test("count movements in any order net to their unvoided levels in time order", () => {
  const levels = buildLevels([
    { id: 5, entrySequence: 1, timestamp: 20, qty: "1.5", unitCost: "3" },
    { id: 4, entrySequence: 2, timestamp: 20, qty: "6", isReversal: true },
    { id: 3, entrySequence: 3, timestamp: 10, qty: "-1", unitCost: "2" },
    { id: 2, entrySequence: 2, timestamp: 20, qty: "-6" },
    { id: 1, entrySequence: 1, timestamp: 20, qty: "-4", unitCost: "2" },
  ]);
  assert.deepEqual(
    levels.map(({ entrySequence, qty, unitCost }) => [entrySequence, qty, unitCost]),
    [
      [3, "-1", "2"],
      [1, "-2.5", "3"],
    ],
  );
});

test("a day's progress follows its opening hours", () => {
  const hours = { dayStart: "00:00", opensAt: "10:00", closesAt: "22:00" };
  assert.deepEqual(
    ["08", "13", "23"].map((hour) => getProgress(hours, `${DATE}T${hour}:00Z`)),
    [0, 0.25, 1],
  );
});

test("opening hours can run past midnight within one business day", () => {
  assert.equal(getProgress({ dayStart: "05:00", opensAt: "19:00", closesAt: "03:00" }, "2027-01-09T01:00Z"), 0.75);
});

test("a future day is forecast from its own weekday", () => {
  const forecastSales = createSalesForecast(
    buildSales(28, (day) => (day % 7 === 1 ? 3000 : 1000)),
    TODAY,
  );
  assert.equal(forecastSales(TODAY + 0.5, TODAY + 2), 3500);
});

test("a weekday that never has sales is a closing day", () => {
  const forecastSales = createSalesForecast(
    buildSales(28, (day) => (day % 7 === 1 ? 0 : 1000)),
    TODAY,
  );
  assert.equal(forecastSales(TODAY + 1, TODAY + 2), 0);
});

test("a new restaurant's unseen weekday is forecast at its daily average", () => {
  assert.equal(
    createSalesForecast(
      buildSales(3, () => 1000),
      TODAY,
    )(TODAY + 1, TODAY + 2),
    1000,
  );
});

test("counts older than eight weeks give way to the typed daily use", () => {
  const oldInterval = { lastDay: TODAY - 57, dayCount: 7, use: 70, sales: null };
  const span = { recipeUse: null, sales: null, dayCount: 2, lastDay: TODAY };
  assert.deepEqual(estimateUse(span, [oldInterval], "3"), { method: "typed", qty: "6.0000" });
});
