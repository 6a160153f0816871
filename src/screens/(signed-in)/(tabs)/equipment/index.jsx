import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import SearchField from "#atoms/SearchField";
import { filterBySearch, indexBy } from "#core/common/collections.js";
import ActionTiles from "#molecules/ActionTiles";
import ChipBar from "#molecules/ChipBar";
import InlineMessage from "#molecules/InlineMessage";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import ApprovalLimitDialog from "#src/components/molecules/equipment/ApprovalLimitDialog/ApprovalLimitDialog.jsx";
import AssetCard, { buildAssetColumns } from "#src/components/molecules/equipment/AssetCard/AssetCard.jsx";
import TicketCard, { buildTicketColumns } from "#src/components/molecules/equipment/TicketCard/TicketCard.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import RepairDialog from "#src/shell/equipment/RepairDialog/RepairDialog.jsx";
import { usePermission, useRestaurant, useSelectedNode, useSession } from "#src/store/session.js";
import {
  useAssetNames,
  useAssets,
  useEnqueueTicket,
  useEquipmentSettings,
  useSaveEquipmentSettings,
  useTickets,
} from "./api.js";
import { openAsset, openAssetEditor, openTicket } from "./navigation.js";
import { useQueuedTickets } from "./useQueuedTickets.js";

// The API's `status` for each value of the route's `filter` parameter.
const ASSET_STATUSES = { all: "active", overdue: "overdue", endOfLife: "active", retired: "retired" };
const TICKET_STATUSES = { repairs: "active", closed: "closed" };
const FILTERS = ["all", "overdue", "repairs", "endOfLife", "closed", "retired"];

const setFilter = (filter) => router.setParams({ filter });

/** Returns the `records` at or beneath `node`, with `nodeName` when `node` covers several restaurants. */
const useRecordsAtNode = (node, records) => {
  const nodesById = indexBy(useSession().scope.nodes);
  if (node.type === "restaurant") return records.filter(({ nodeId }) => nodeId === node.id);
  return records.map((record) => ({ ...record, nodeName: nodesById.get(record.nodeId)?.name }));
};

const AssetList = ({ node, filter, header, addAction, importAction }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [searchText, setSearchText] = useState("");
  const query = useAssets({ nodeId: node.id, status: ASSET_STATUSES[filter] });
  const assets = useRecordsAtNode(node, query.data ?? []).filter(
    (asset) => filter !== "endOfLife" || asset.nearEndOfLife,
  );
  const isFirstUse = filter === "all" && assets.length === 0;
  return (
    <RecordList
      query={query}
      records={filterBySearch(
        assets,
        searchText,
        ({ name, serialNumber, nodeName = "" }) => `${name} ${serialNumber} ${nodeName}`,
      )}
      header={
        <>
          {header}
          {assets.length > 0 && <SearchField value={searchText} onChange={setSearchText} />}
        </>
      }
      empty={{
        icon: "construct-outline",
        text: t(assets.length > 0 ? "noMatches" : `equipment.empty.${filter}`),
        action: isFirstUse && addAction,
        secondaryAction: isFirstUse && importAction,
      }}
      columns={buildAssetColumns({ t, format }, { showsRestaurant: node.type !== "restaurant" })}
      onPressRecord={openAsset}
      renderCard={(asset) => <AssetCard asset={asset} onPress={() => openAsset(asset)} />}
    />
  );
};

const ApprovalLimit = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const canEdit = usePermission("organization.edit");
  const settings = useEquipmentSettings().data;
  const saveSettings = useSaveEquipmentSettings();
  const [isEditing, setIsEditing] = useState(false);
  if (!settings || !(canEdit || settings.approvalLimit)) return null;
  return (
    <>
      <InlineMessage
        tone="neutral"
        icon="shield-checkmark-outline"
        text={
          settings.approvalLimit
            ? t("equipment.approval.above", { limit: formatMoney(settings.approvalLimit) })
            : t("equipment.approval.none")
        }
        action={canEdit && { label: t("equipment.approval.change"), onPress: () => setIsEditing(true) }}
      />
      {isEditing && (
        <ApprovalLimitDialog settings={settings} onSave={saveSettings} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
};

const TicketList = ({ node, filter, header, reportAction }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isActive = filter === "repairs";
  const query = useTickets({ nodeId: node.id, status: TICKET_STATUSES[filter] });
  const queuedTickets = useQueuedTickets(query);
  return (
    <RecordList
      query={query}
      records={useRecordsAtNode(node, [...(isActive ? queuedTickets : []), ...(query.data ?? [])])}
      header={header}
      footer={isActive && <ApprovalLimit />}
      empty={{ icon: "hammer-outline", text: t(`equipment.empty.${filter}`), action: isActive && reportAction }}
      columns={buildTicketColumns({ t, format }, { showsRestaurant: node.type !== "restaurant" })}
      onPressRecord={openTicket}
      renderCard={(ticket) => <TicketCard ticket={ticket} onOpen={openTicket} />}
    />
  );
};

const EquipmentScreen = () => {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const filter = FILTERS.includes(params.filter) ? params.filter : "all";
  const node = useSelectedNode();
  const restaurant = useRestaurant();
  const canEdit = usePermission("equipment.edit");
  const assets = useAssetNames(restaurant.id).data;
  const enqueueTicket = useEnqueueTicket();
  const [isReporting, setIsReporting] = useState(false);

  const actions = {
    addAction: canEdit && { icon: "add", label: t("equipment.add"), onPress: openAssetEditor },
    // Above a restaurant, a repair is reported from its asset's page.
    reportAction: node.type === "restaurant" && {
      icon: "hammer-outline",
      label: t("equipment.reportRepair"),
      onPress: () => setIsReporting(true),
    },
    importAction: canEdit && {
      icon: "cloud-upload-outline",
      label: t("import"),
      onPress: () => router.push("/imports?kind=assets"),
    },
  };
  const header = (
    <>
      <ActionTiles actions={Object.values(actions)} />
      <ChipBar
        label={t("equipment.filters.label")}
        options={FILTERS.map((value) => ({ value, label: t(`equipment.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const List = filter in TICKET_STATUSES ? TicketList : AssetList;

  return (
    <Screen title={t("navigation.equipment")} nodePicker="any" scroll={false}>
      <List node={node} filter={filter} header={header} {...actions} />
      {isReporting && (
        <RepairDialog
          assets={assets}
          defaults={{ nodeId: restaurant.id }}
          onSave={(values, assetName) => enqueueTicket(values, assetName).then(() => setFilter("repairs"))}
          onClose={() => setIsReporting(false)}
        />
      )}
    </Screen>
  );
};

export default EquipmentScreen;
