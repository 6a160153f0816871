import { MAX_INSIGHTS_PER_KIND } from "./settings.js";

/** Largest `amount` first. Insights without one keep their order at the end. */
const sortByAmount = (insights) =>
  insights
    .map((insight) => ({ insight, amount: Number(insight.amount) }))
    .sort((left, right) => right.amount - left.amount)
    .map(({ insight }) => insight);

export const selectLargest = (insights) => sortByAmount(insights).slice(0, MAX_INSIGHTS_PER_KIND);

/**
 * Merges `{ [kind]: { hasData, insights, period, count? } }` into one ranked list.
 * An insight is `{ nodeId, subjectId?, amount, params }`.
 * `checks` tells for each kind whether there was enough data, and how many insights it had before the list was cut.
 */
export const rankInsights = (resultsByKind) => {
  const results = Object.entries(resultsByKind);
  const insights = results.flatMap(([kind, result]) =>
    selectLargest(result.insights).map(({ subjectId, ...insight }) => ({
      id: [kind, insight.nodeId, subjectId].filter(Boolean).join("_"),
      kind,
      ...result.period,
      ...insight,
    })),
  );
  return {
    data: sortByAmount(insights),
    checks: results.map(([kind, { hasData, insights, count = insights.length }]) => ({ kind, hasData, count })),
  };
};
