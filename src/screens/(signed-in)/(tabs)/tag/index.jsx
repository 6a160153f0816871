import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import EmptyState from "#molecules/EmptyState";
import QueryState from "#molecules/QueryState";
import StatePanel from "#molecules/StatePanel";
import Screen from "#shell/Screen";
import RepairDialog from "#src/shell/equipment/RepairDialog/RepairDialog.jsx";
import { useToast } from "#src/store/device.js";
import { useQueuedEntries } from "#src/store/outbox/hooks.js";
import { usePermission, useSession } from "#src/store/session.js";
import { useAssetNames, useEnqueueTicket } from "../equipment/api.js";
import AssetScreen from "../equipment/assets/[id].jsx";

const ReportPanel = ({ asset, query }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueTicket = useEnqueueTicket();
  const [isReporting, setIsReporting] = useState(false);
  const queuedEntries = useQueuedEntries(["repairTicket"], query);
  const openCount =
    asset.openTicketCount + queuedEntries.filter(({ request }) => request.body.assetId === asset.id).length;
  const reportRepair = async (values) => {
    await enqueueTicket(values, asset.name);
    showToast(t("equipment.tag.reported"));
  };
  return (
    <StatePanel
      tone={openCount > 0 ? "warning" : "primary"}
      icon="construct-outline"
      title={asset.name}
      subtitle={openCount > 0 ? t("equipment.report.alreadyOpen", { count: openCount }) : t("equipment.tag.noRepairs")}
    >
      <Button variant="light" label={t("equipment.reportRepair")} onPress={() => setIsReporting(true)} />
      {isReporting && (
        <RepairDialog defaults={{ assetId: asset.id }} onSave={reportRepair} onClose={() => setIsReporting(false)} />
      )}
    </StatePanel>
  );
};

const ReportScreen = ({ assetId }) => {
  const { t } = useTranslation();
  const query = useAssetNames(useSession().scope.nodeId);
  const renderAsset = (assets) => {
    const asset = assets.find(({ id }) => id === assetId);
    if (!asset) return <EmptyState icon="qr-code-outline" text={t("equipment.tag.unknown")} />;
    return <ReportPanel key={assetId} asset={asset} query={query} />;
  };
  return (
    <Screen title={t("navigation.equipment")} back width="form">
      <QueryState query={query}>{renderAsset}</QueryState>
    </Screen>
  );
};

/** The target of an asset's QR tag. A user who may not open the asset's page can still report a repair. */
const AssetTagScreen = () => {
  const { id } = useLocalSearchParams();
  return usePermission("equipment.view") && id ? <AssetScreen /> : <ReportScreen assetId={id} />;
};

export default AssetTagScreen;
