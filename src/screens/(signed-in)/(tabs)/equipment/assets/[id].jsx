import { useLocalSearchParams } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { isUploadedManual } from "#core/equipment/schemas.js";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import Screen from "#shell/Screen";
import AssetDetails from "#src/components/molecules/equipment/AssetDetails/AssetDetails.jsx";
import AssetFigures from "#src/components/molecules/equipment/AssetFigures/AssetFigures.jsx";
import AssetHistory from "#src/components/molecules/equipment/AssetHistory/AssetHistory.jsx";
import AssetTagDialog from "#src/components/molecules/equipment/AssetTagDialog/AssetTagDialog.jsx";
import MaintenancePanel from "#src/components/molecules/equipment/MaintenancePanel/MaintenancePanel.jsx";
import ServiceDialog from "#src/components/molecules/equipment/ServiceDialog/ServiceDialog.jsx";
import TicketCard from "#src/components/molecules/equipment/TicketCard/TicketCard.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import { printHtml } from "#src/services/files.js";
import RepairDialog from "#src/shell/equipment/RepairDialog/RepairDialog.jsx";
import { useOpenMedia } from "#src/store/media.js";
import { useNode, usePermission, useSelectedNode } from "#src/store/session.js";
import {
  useAsset,
  useAssetAction,
  useEnqueueTicket,
  useLogService,
  useServiceRecords,
  useTickets,
  useVoidService,
} from "../api.js";
import { openAssetEditor, openTicket } from "../navigation.js";
import { useQueuedTickets } from "../useQueuedTickets.js";

const HISTORY_PAGE_SIZE = 10;

const CurrentState = ({ asset, restaurant, canEdit }) => {
  const selectedNode = useSelectedNode();
  const today = useToday(restaurant ?? selectedNode);
  const logService = useLogService();
  const enqueueTicket = useEnqueueTicket();
  const [dialog, setDialog] = useState(null);
  const query = useTickets({ assetId: asset.id, status: "active" });
  const openTickets = [...useQueuedTickets(query).filter(({ assetId }) => assetId === asset.id), ...(query.data ?? [])];
  const closeDialog = () => setDialog(null);
  return (
    <>
      <MaintenancePanel
        asset={asset}
        onLogService={canEdit && (() => setDialog("service"))}
        onReportRepair={() => setDialog("repair")}
      />
      {openTickets.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} onOpen={openTicket} />
      ))}
      {dialog === "service" && <ServiceDialog asset={asset} today={today} onSave={logService} onClose={closeDialog} />}
      {dialog === "repair" && (
        <RepairDialog
          defaults={{ assetId: asset.id, nodeId: asset.nodeId }}
          openTickets={openTickets}
          onOpenTicket={openTicket}
          onSave={enqueueTicket}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

const History = ({ asset, canEdit }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const voidService = useVoidService();
  const [voidedService, setVoidedService] = useState(null);
  const params = { assetId: asset.id, limit: HISTORY_PAGE_SIZE };
  const services = useServiceRecords(params);
  const repairs = useTickets({ ...params, status: "closed" });
  return (
    <>
      <AssetHistory
        asset={asset}
        services={services}
        repairs={repairs}
        onVoidService={canEdit && setVoidedService}
        onOpenTicket={openTicket}
      />
      {voidedService && (
        <ReasonDialog
          title={t("equipment.service.void", { date: formatDate(voidedService.date) })}
          onConfirm={(reason) => voidService(voidedService.id, reason)}
          onClose={() => setVoidedService(null)}
        />
      )}
    </>
  );
};

const LifecycleActions = ({ asset: { id, name, retiredOn, ticketCount } }) => {
  const { t } = useTranslation();
  const runAction = useAssetAction();
  const [restoreAsset, isRestoring] = useAction(() => runAction(id, "restore"));
  const [action, setAction] = useState(null);
  const retireTexts = { message: t("equipment.retireHint"), confirmLabel: t("equipment.retire") };
  return (
    <Row wrap>
      {retiredOn ? (
        <Button variant="secondary" label={t("equipment.restore")} loading={isRestoring} onPress={restoreAsset} />
      ) : (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t("equipment.retire")}
          onPress={() => setAction("retire")}
        />
      )}
      {ticketCount === 0 && <Button variant="danger" label={t("void")} onPress={() => setAction("void")} />}
      {action !== null && (
        <ReasonDialog
          title={name}
          {...(action === "retire" && retireTexts)}
          onConfirm={(reason) => runAction(id, action, { reason })}
          onClose={() => setAction(null)}
        />
      )}
    </Row>
  );
};

const AssetDetail = ({ asset, restaurant, canEdit }) => {
  const { t } = useTranslation();
  const openMedia = useOpenMedia();
  const { manualUrl } = asset;
  const [openManual] = useAction(() =>
    isUploadedManual(manualUrl) ? openMedia(manualUrl) : openBrowserAsync(manualUrl),
  );
  const [printTag] = useAction(printHtml);
  const [isTagOpen, setIsTagOpen] = useState(false);
  if (asset.voidedAt) return <InlineMessage tone="neutral" text={`${t("voided")}: ${asset.voidReason}`} />;
  return (
    <>
      <CurrentState asset={asset} restaurant={restaurant} canEdit={canEdit} />
      <AssetFigures asset={asset} />
      <AssetDetails asset={asset} onOpenManual={openManual} onOpenTag={() => setIsTagOpen(true)} />
      <History asset={asset} canEdit={canEdit} />
      {canEdit && <LifecycleActions asset={asset} />}
      {isTagOpen && (
        <AssetTagDialog
          asset={asset}
          restaurantName={restaurant?.name}
          onPrint={printTag}
          onClose={() => setIsTagOpen(false)}
        />
      )}
    </>
  );
};

const AssetScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useAsset(id);
  const restaurant = useNode(query.data?.nodeId);
  const canEdit = usePermission("equipment.edit") && Boolean(query.data) && !query.data.voidedAt;
  const editAction = canEdit && { icon: "create-outline", label: t("edit"), onPress: () => openAssetEditor({ id }) };
  return (
    <Screen title={query.data?.name ?? t("navigation.equipment")} subtitle={restaurant?.name} actions={[editAction]}>
      <QueryState query={query}>
        {(asset) => <AssetDetail key={id} asset={asset} restaurant={restaurant} canEdit={canEdit} />}
      </QueryState>
    </Screen>
  );
};

export default AssetScreen;
