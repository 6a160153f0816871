import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateAssetFigures } from "#core/equipment/assetLife.js";
import { matchAssetRows } from "#core/equipment/assetMatching.js";

test("an asset is flagged with less than six months left, and not with exactly six", () => {
  const asset = { installDate: "2017-07-08", lifeYears: 10 };
  const flags = ["2027-01-08", "2027-01-09"].map((today) => calculateAssetFigures(asset, today).nearEndOfLife);
  assert.deepEqual(flags, [false, true]);
});

test("remaining life is negative after the end of life", () => {
  const figures = calculateAssetFigures({ installDate: "2020-01-01", lifeYears: 7 }, "2027-01-08");
  assert.deepEqual([figures.remainingDays, figures.ageMonths, figures.nearEndOfLife], [-7, 84, true]);
});

test("the life of an asset installed on a leap day ends on February 28", () => {
  assert.equal(
    calculateAssetFigures({ installDate: "2024-02-29", lifeYears: 5 }, "2027-01-08").endOfLife,
    "2029-02-28",
  );
});

test("an asset with no dates has unknown figures and no flags", () => {
  const { ageMonths, remainingDays, nearEndOfLife, overdue } = calculateAssetFigures({ lifeYears: 5 }, "2027-01-08");
  assert.deepEqual([ageMonths, remainingDays, nearEndOfLife, overdue], [null, null, false, false]);
});

test("import rows pair with equal serial numbers before blank ones", () => {
  const assets = [{ name: "Fryer", serialNumber: "A1" }];
  const rows = [{ name: "fryer" }, { name: "FRYER", serialNumber: "a1" }];
  assert.deepEqual(matchAssetRows(rows, assets), [undefined, assets[0]]);
});

test("an import row with another serial number is a new asset", () => {
  const matches = matchAssetRows([{ name: "Fryer", serialNumber: "B2" }], [{ name: "Fryer", serialNumber: "A1" }]);
  assert.deepEqual(matches, [undefined]);
});
