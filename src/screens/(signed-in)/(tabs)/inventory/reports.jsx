import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { indexBy } from "#core/common/collections.js";
import { periodQuerySchema } from "#core/common/fields.js";
import { LIMITS } from "#core/common/limits.js";
import { getRecentPeriod } from "#core/common/time.js";
import { LIVE_DAY_COUNT } from "#core/inventory/foodCost.js";
import ChipBar from "#molecules/ChipBar";
import InlineMessage from "#molecules/InlineMessage";
import PeriodPicker from "#molecules/PeriodPicker";
import Screen from "#shell/Screen";
import CardList from "#src/components/molecules/inventory/CardList/CardList.jsx";
import FoodCostDialog from "#src/components/molecules/inventory/FoodCostDialog/FoodCostDialog.jsx";
import ReportSummary from "#src/components/molecules/inventory/ReportSummary/ReportSummary.jsx";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import VarianceDialog from "#src/components/molecules/inventory/VarianceDialog/VarianceDialog.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useToday } from "#src/hooks/useNow.js";
import { shareCsv } from "#src/services/files.js";
import { useRestaurants, useSelectedNode } from "#src/store/session.js";
import { useFetchReportCsv, useStockReport } from "./api.js";
import { REPORT_VIEWS } from "./reportViews.js";
import { useStockTask } from "./useHomeActions.js";

// Expected use takes time in proportion to the number of items. Above this size it loads for the row that is opened.
const MAX_USAGE_RESTAURANT_COUNT = 10;

const getRowKey = (row) => joinParts([row.nodeId, row.itemId, row.reason, row.transferId]);

const InventoryReportsScreen = () => {
  const node = useSelectedNode();
  const format = useStockFormat(node);
  const { t } = format;
  const today = useToday(node);
  const { view: viewParam, from, to } = useLocalSearchParams();
  const viewName = Object.keys(REPORT_VIEWS).includes(viewParam) ? viewParam : "gainLoss";
  const period = periodQuerySchema.isValidSync({ from, to }) ? { from, to } : getRecentPeriod(today, LIVE_DAY_COUNT);
  const { name, buildView, showsUsage, task } = REPORT_VIEWS[viewName];
  const emptyAction = useStockTask(task);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const scope = { nodeId: node.id, ...period };
  const query = useStockReport({ name, ...scope, limit: LIMITS.pageSize });
  const isChain = useRestaurants().filter(({ path }) => path.includes(node.id)).length > MAX_USAGE_RESTAURANT_COUNT;
  const usageNodeId = isChain && viewName !== "unexplained" ? dialog?.variance?.nodeId : node.id;
  const usageRows = useStockReport(
    { name: "unexplained-loss", ...scope, nodeId: usageNodeId, limit: LIMITS.pageSize },
    { skip: !showsUsage || !usageNodeId },
  ).data?.data;
  const weeks = useStockReport({ name: "stock-trend", ...scope }).data?.data;
  const fetchReportCsv = useFetchReportCsv();
  const [exportCsv] = useAction(async () =>
    shareCsv(`${name}-${period.from}-${period.to}.csv`, await fetchReportCsv({ name, ...scope })),
  );

  const usageByItemId = useMemo(() => indexBy(usageRows ?? [], (row) => row.itemId), [usageRows]);
  const getItemLabel = (row) => joinParts([row.name, (node.type !== "restaurant" || !row.name) && row.nodeName]);
  const showFoodCostWorking = (foodCost) => setDialog({ foodCost });
  const report = query.data;
  const view = report && buildView({ format, report, usageByItemId, getItemLabel, showFoodCostWorking });
  const rows = report?.data ?? report?.restaurants;

  const openItem = ({ itemId }) => {
    closeDialog();
    router.push(`/inventory/items/${itemId}`);
  };
  const openRow = (row) => {
    if (showsUsage) setDialog({ variance: row });
    else if (row.transferId) router.push(`/inventory/transfers/${row.transferId}`);
    else if (row.itemId) openItem(row);
    else showFoodCostWorking(row);
  };

  const viewOptions = Object.keys(REPORT_VIEWS).map((value) => ({
    value,
    label: t(`inventory.reports.views.${value}.tab`),
  }));
  const header = (
    <>
      <ChipBar
        label={t("inventory.reports.action")}
        options={viewOptions}
        value={viewName}
        onChange={(value) => router.setParams({ view: value })}
      />
      <PeriodPicker value={period} today={today} onChange={(value) => router.setParams(value)} />
      {view && (
        <ReportSummary
          view={{ ...view, explanation: t(`inventory.reports.views.${viewName}.explanation`) }}
          weeks={weeks}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t("inventory.reports.title")}
      nodePicker="any"
      scroll={false}
      actions={[{ icon: "download-outline", label: t("exportCsv"), onPress: exportCsv }]}
    >
      <CardList
        query={query}
        records={rows}
        header={header}
        footer={
          rows?.length === LIMITS.pageSize && (
            <InlineMessage text={t("inventory.reports.truncated", { count: rows.length })} />
          )
        }
        empty={{
          icon: view?.icon,
          text: t(`inventory.reports.views.${viewName}.empty`),
          action: node.type === "restaurant" && emptyAction,
        }}
        getKey={getRowKey}
        titleLabel={t(viewName === "foodCost" ? "restaurant" : "inventory.item.label")}
        figureLabel={t(viewName === "foodCost" ? "inventory.foodCost.label" : "inventory.value")}
        describeRecord={(row) => ({ title: getItemLabel(row), ...view.describeRow(row) })}
        onPressRecord={openRow}
      />
      {dialog?.foodCost && <FoodCostDialog report={dialog.foodCost} onClose={closeDialog} />}
      {dialog?.variance && (
        <VarianceDialog
          row={dialog.variance}
          usage={usageByItemId.get(dialog.variance.itemId)}
          onOpenItem={() => openItem(dialog.variance)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

export default InventoryReportsScreen;
