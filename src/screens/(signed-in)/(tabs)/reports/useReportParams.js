import { useLocalSearchParams } from "expo-router";
import { periodQuerySchema } from "#core/common/fields.js";
import { getRecentPeriod } from "#core/common/time.js";
import { LIVE_DAY_COUNT } from "#core/inventory/foodCost.js";
import { METRIC_NAMES } from "#core/reports/metrics.js";
import { useToday } from "#src/hooks/useNow.js";
import { useNode, useSelectedNode } from "#src/store/session.js";

/** Reads the report from the route. `params` are those of useTrend; a route without `nodeId` follows the picker. */
export const useReportParams = () => {
  const { metric, nodeId, from, to } = useLocalSearchParams();
  const selectedNode = useSelectedNode();
  const node = useNode(nodeId) ?? selectedNode;
  const today = useToday(node);
  const period = periodQuerySchema.isValidSync({ from, to }) ? { from, to } : getRecentPeriod(today, LIVE_DAY_COUNT);
  return {
    node,
    today,
    params: { metric: METRIC_NAMES.includes(metric) ? metric : "sales", nodeId: nodeId ?? node.id, ...period },
  };
};
