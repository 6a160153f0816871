import assert from "node:assert/strict";
import { test } from "node:test";
import { findFasterUse, findUnexplainedLosses, summarizeUsage } from "#core/reports/insights/usage.js";

/** One item at a unit cost of 1.00, on sales of 1,000. */
const buildSummary = ({ use, expectedUse = use, method = "sales" }, nodeId) => {
  const unexplained = expectedUse - use;
  const row = {
    catalogEntryId: "oil",
    methods: [method],
    sales: 1000,
    variance: -use,
    value: -use,
    expectedUse,
    unexplained,
    unexplainedValue: unexplained,
  };
  return { nodeId, ...summarizeUsage([row]) };
};

const listFasterUse = (usages) => {
  const summaries = usages.map(buildSummary);
  return findFasterUse(summaries, summaries).insights.map(({ amount, params }) => [amount, params.sisterRate]);
};

test("faster use is measured against the median of the others, so one frugal sister accuses nobody", () => {
  assert.deepEqual(listFasterUse([10, 100, 104, 110, 200].map((use) => ({ use }))), [["98.00", "102.0000"]]);
});

test("faster use that recipes explain is not reported", () => {
  assert.deepEqual(listFasterUse([{ use: 100 }, { use: 200, method: "recipe" }]), []);
});

test("a 5% shortfall is a loss against recipes, and noise against a rate from history", () => {
  const countLosses = (method) =>
    findUnexplainedLosses([buildSummary({ use: 1050, expectedUse: 1000, method })]).insights.length;
  assert.deepEqual([countLosses("recipe"), countLosses("sales")], [1, 0]);
});
