import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateForecast } from "#core/schedule/forecast.js";

const restaurant = { dayStart: "00:00", opensAt: "10:00", closesAt: "14:00", salesPerLaborHour: "60.00" };
const FRIDAY = "2027-01-08";

const buildSalesDay = (date, salesByHour) => {
  const hourly = Array.from({ length: 24 }, (_, hour) => salesByHour[hour] ?? 0);
  return { date, hourly, sales: hourly.reduce((total, amount) => total + amount).toFixed(2) };
};

const forecastDate = (date, salesByDate, override) => {
  const salesDaysByDate = new Map(Object.entries(salesByDate).map(([key, hours]) => [key, buildSalesDay(key, hours)]));
  return calculateForecast(date, { restaurant, today: FRIDAY, salesDaysByDate, override });
};

test("the forecast is the average of the last four same weekdays over the target, not rounded up", () => {
  const { hoursNeeded, sampleCount } = forecastDate("2027-01-11", {
    "2027-01-05": { 12: 9000 },
    "2027-01-04": { 12: 60 },
    "2026-12-28": { 12: 70 },
    "2026-12-21": { 12: 80 },
    "2026-12-14": { 12: 90 },
    "2026-12-07": { 12: 9000 },
  });
  assert.deepEqual([hoursNeeded[12], sampleCount], [1.25, 4]);
});

test("a missing day does not count as zero", () => {
  const { sales, sampleCount } = forecastDate("2027-01-11", { "2027-01-04": { 12: 100 }, "2026-12-14": { 12: 200 } });
  assert.deepEqual([sales, sampleCount], ["150.00", 2]);
});

test("a date months ahead uses the latest four weeks", () => {
  assert.equal(forecastDate("2027-04-05", { "2026-12-14": { 12: 120 } }).totalHours, "2.00");
});

test("today's unfinished sales are left out", () => {
  assert.equal(
    forecastDate("2027-01-15", { [FRIDAY]: { 12: 100 }, "2027-01-01": { 12: 100, 19: 200 } }).sales,
    "300.00",
  );
});

test("today's sales count once they run as late as usual", () => {
  assert.equal(
    forecastDate("2027-01-15", { [FRIDAY]: { 19: 100 }, "2027-01-01": { 12: 100, 19: 200 } }).sales,
    "200.00",
  );
});

test("an hour of net refunds needs nobody", () => {
  const { hoursNeeded, totalHours } = forecastDate("2027-01-11", { "2027-01-04": { 12: 180, 13: -60 } });
  assert.deepEqual([hoursNeeded[12], hoursNeeded[13], totalHours], [2, 0, "2.00"]);
});

test("with no sales the forecast is unknown", () => {
  const { sales, hoursNeeded } = forecastDate("2027-01-11", {});
  assert.deepEqual([sales, hoursNeeded], [null, Array(24).fill(0)]);
});

test("an override with no history is spread over the opening hours", () => {
  assert.deepEqual(forecastDate("2027-01-11", {}, { sales: "480.00" }).hoursNeeded.slice(9, 15), [0, 2, 2, 2, 2, 0]);
});
