// Every function takes `{ nodeId, from, to }`, checks the scope, and returns the worst rows first, up to `limit`.
import { groupBy, indexBy } from "#core/common/collections.js";
import { LIMITS } from "#core/common/limits.js";
import { calculatePriceRise, sumAmounts } from "#core/inventory/lines.js";
import { WASTE_REASONS } from "#core/inventory/schemas.js";
import { listItemNames } from "../items/queries.js";
import { listUsageMonths, readCachedUsage, refreshUsageCache } from "../usage-cache/service.js";
import {
  listRisenPrices,
  queryTransferLossPage,
  queryVariancePage,
  queryWasteItemPage,
  sumTransferLoss,
  sumVariance,
  sumWasteByReason,
} from "./queries.js";

const OPPORTUNITY_COUNT = 10;

const resolveQuery = ({ scope }, { nodeId, limit = LIMITS.defaultPageSize, ...query }) => ({
  ...query,
  limit,
  nodeIds: scope.listRestaurants(nodeId).map((restaurant) => restaurant.id),
});

const getNodeName = ({ tree }, nodeId) => tree.nodesById.get(nodeId).name;

/** Adds to each row the `name`, `unit`, `catalogEntryId`, `nodeId` and `nodeName` of its `itemId`. */
const addItemNames = async (context, rows) => {
  const itemsById = indexBy(
    await listItemNames(
      context.db,
      rows.map((row) => row.itemId),
    ),
  );
  return rows.map((row) => {
    const { name, unit, catalogEntryId, nodeId } = itemsById.get(row.itemId);
    return { name, unit, catalogEntryId, nodeId, nodeName: getNodeName(context, nodeId), ...row };
  });
};

export const readGainLoss = async (context, query) => {
  const period = resolveQuery(context, query);
  const { data, next } = await queryVariancePage(context.db, period);
  return { ...(await sumVariance(context.db, period)), data: await addItemNames(context, data), next };
};

/** The ten items with the largest net loss. `total` is the sum of those rows. */
export const readOpportunities = async (context, query) => {
  const { data } = await readGainLoss(context, { ...query, limit: OPPORTUNITY_COUNT });
  const losses = data.filter((row) => Number(row.value) < 0);
  return { total: sumAmounts(losses), data: losses };
};

/** The `prepare` step of the routes that call readUnexplainedLoss. */
export const prepareUnexplainedLoss = ({ runAsCaller, query }) =>
  refreshUsageCache(runAsCaller, (context) =>
    listUsageMonths(context, context.scope.listRestaurants(query.nodeId), query),
  );

/** `total` nets all `rowCount` items, also those beyond `limit`. `lossTotal` omits the gains. */
export const readUnexplainedLoss = async (context, query) => {
  const { data, ...totals } = await readCachedUsage(context, resolveQuery(context, query));
  return { ...totals, data: data.map((row) => ({ nodeName: getNodeName(context, row.nodeId), ...row })) };
};

const summarizeWaste = (rows) => ({
  total: sumAmounts(rows, "cost"),
  reasons: WASTE_REASONS.map((reason) => {
    const group = rows.filter((row) => row.reason === reason);
    const entryCount = group.reduce((total, row) => total + row.entryCount, 0);
    return { reason, cost: sumAmounts(group, "cost"), entryCount };
  }),
});

/** Waste by reason, in total and in `restaurants`, and in `data` by item and reason. */
export const readWaste = async (context, query) => {
  const period = resolveQuery(context, query);
  const rows = await sumWasteByReason(context.db, period);
  const restaurants = [...groupBy(rows, (row) => row.nodeId)]
    .map(([nodeId, group]) => ({ nodeId, nodeName: getNodeName(context, nodeId), ...summarizeWaste(group) }))
    .sort((left, right) => right.total - left.total);
  const { data, next } = await queryWasteItemPage(context.db, period);
  return { ...summarizeWaste(rows), restaurants, data: await addItemNames(context, data), next };
};

/** The short lines of transfers with either end in scope. `sentTotal` is the part that the scope's senders bear. */
export const readTransferLoss = async (context, query) => {
  const period = resolveQuery(context, query);
  const { data, next } = await queryTransferLossPage(context.db, period);
  const addNodeNames = (row) => ({
    ...row,
    fromNodeName: getNodeName(context, row.fromNodeId),
    toNodeName: getNodeName(context, row.toNodeId),
  });
  return { ...(await sumTransferLoss(context.db, period)), data: data.map(addNodeNames), next };
};

/** Prices that rose in the period and stayed up. `extraCost` is what the deliveries since cost above the old price. */
export const readPriceRises = async (context, query) => {
  const rows = await addItemNames(context, await listRisenPrices(context.db, resolveQuery(context, query)));
  const data = rows.map((row) => ({ ...row, risePct: calculatePriceRise(row.previousCost, row.unitCost) ?? "0.00" }));
  return { total: sumAmounts(data, "extraCost"), data };
};
