import { indexBy } from "#core/common/collections.js";
import { getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import { findPriceRises, findRisingWaste } from "#core/reports/insights/purchasing.js";
import { rankInsights } from "#core/reports/insights/ranking.js";
import { findRepeatedFailures, findRepeatedRepairs } from "#core/reports/insights/repeats.js";
import { INSIGHT_DAY_COUNT, REPAIR_DAY_COUNT, WASTE_DAY_COUNT } from "#core/reports/insights/settings.js";
import { findFasterUse, findUnexplainedLosses } from "#core/reports/insights/usage.js";
import { getPreviousPeriod } from "#core/reports/periods.js";
import { listAssetRepairs } from "#server/modules/equipment/tickets/service.js";
import { listFailedChecks } from "#server/modules/forms/results/service.js";
import { loadPeriodFlows } from "#server/modules/inventory/food-cost/service.js";
import { readPriceRises } from "#server/modules/inventory/reports/service.js";
import { describeWaste } from "../trends/sources.js";
import { checkLabor } from "./labor.js";
import { findAvailableData, sumLinkedWaste } from "./queries.js";
import { listOpenRestaurants, loadUsageSummaries } from "./usageSummaries.js";

const MAX_PRICE_RISE_ROW_COUNT = 10000;

/** Sister restaurants are those in the caller's scope, so a manager learns nothing of restaurants beside theirs. */
const checkUsage = async (context, { isSelected, period }) => {
  const allSummaries = await loadUsageSummaries(context);
  const summaries = allSummaries.filter(isSelected);
  return {
    unexplainedLoss: { ...findUnexplainedLosses(summaries), period },
    fasterUse: { ...findFasterUse(summaries, allSummaries), period },
  };
};

const checkPrices = async (context, { nodeId, isSelected, period, available }) => {
  const { data } = await readPriceRises(context, { nodeId, ...period, limit: MAX_PRICE_RISE_ROW_COUNT });
  return { hasData: available.hasDeliveries, insights: findPriceRises(data.filter(isSelected), nodeId), period };
};

const checkWaste = async (context, { nodeId, isSelected, today }) => {
  const period = getRecentPeriod(today, WASTE_DAY_COUNT);
  const loadFlows = (dates) => loadPeriodFlows(context, { nodeId, ...dates }, { withClosingValue: false });
  const [recentRows, earlierRows] = await Promise.all([period, getPreviousPeriod(period)].map(loadFlows));
  const earlierRowsByNodeId = indexBy(earlierRows, (row) => row.nodeId);
  const restaurants = recentRows.filter(isSelected).map((row) => ({
    nodeId: row.nodeId,
    recent: describeWaste([row]),
    earlier: describeWaste([earlierRowsByNodeId.get(row.nodeId)]),
  }));
  return { ...findRisingWaste(restaurants), period };
};

const checkForms = async (context, { nodeId, nodeIds, isSelected, period, available }) => {
  const getFieldKey = (row) => [row.nodeId, row.templateId, row.fieldKey].join();
  const wasteByField = indexBy(await sumLinkedWaste(context.db, { nodeIds, ...period }), getFieldKey);
  const checks = (await listFailedChecks(context, { nodeId, ...period }))
    .filter(isSelected)
    .map((check) => ({ ...check, wasteCost: wasteByField.get(getFieldKey(check))?.wasteCost }));
  return { hasData: available.hasForms, insights: findRepeatedFailures(checks), period };
};

const checkRepairs = async (context, { nodeId, isSelected, today, available }) => {
  const period = getRecentPeriod(today, REPAIR_DAY_COUNT);
  const assets = await listAssetRepairs(context, { nodeId, ...period });
  return { hasData: available.hasAssets, insights: findRepeatedRepairs(assets.filter(isSelected)), period };
};

/** Returns `{ data, checks }`: the insights of the open restaurants under `nodeId`, by money at stake. */
export const listInsights = async (context, query) => {
  const { db, scope, tree, now } = context;
  const node = scope.requireNode(query.nodeId);
  const nodeIds = listOpenRestaurants(context, node.id).map((restaurant) => restaurant.id);
  const today = getBusinessDate(now, node);
  const period = getRecentPeriod(today, INSIGHT_DAY_COUNT);
  const available = await findAvailableData(db, { nodeIds, now, ...period });
  const selection = {
    nodeId: node.id,
    nodeIds,
    today,
    period,
    available,
    isSelected: (row) => nodeIds.includes(row.nodeId),
  };

  const [labor, usage, priceRise, risingWaste, failedChecks, repeatedRepairs] = await Promise.all(
    [checkLabor, checkUsage, checkPrices, checkWaste, checkForms, checkRepairs].map((runCheck) =>
      runCheck(context, selection),
    ),
  );
  const { data, checks } = rankInsights({ ...usage, ...labor, priceRise, risingWaste, failedChecks, repeatedRepairs });
  return { data: data.map((insight) => ({ ...insight, nodeName: tree.nodesById.get(insight.nodeId).name })), checks };
};
