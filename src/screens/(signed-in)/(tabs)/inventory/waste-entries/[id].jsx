import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import VoidNotice from "#src/components/molecules/inventory/VoidNotice/VoidNotice.jsx";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { useOutboxEntries } from "#src/store/outbox/hooks.js";
import { useNode, usePermission } from "#src/store/session.js";
import { useVoidWaste, useWasteEntry } from "../api.js";
import { buildQueuedRecord } from "../outbox.js";

const WasteDetails = ({ entry }) => {
  const node = useNode(entry.nodeId);
  const format = useStockFormat(node);
  const { t } = format;
  const canVoid = usePermission("inventory.void") && !entry.voidedAt && !entry.isPending;
  const voidWaste = useVoidWaste();
  const [isVoiding, setIsVoiding] = useState(false);
  return (
    <Screen
      title={t("inventory.waste.title")}
      subtitle={node?.name}
      width="form"
      actions={[
        canVoid && { icon: "ban-outline", label: t("inventory.waste.void"), onPress: () => setIsVoiding(true) },
      ]}
    >
      <VoidNotice record={entry} node={node} />
      <SummaryBanner
        icon="trash-outline"
        figures={[
          { label: t("inventory.quantity"), value: format.formatUnits(entry.qty, entry) },
          { label: t("inventory.cost"), value: format.formatMoney(entry.cost) },
        ]}
      />
      {entry.isPending && (
        <InlineMessage tone="warning" icon="cloud-upload-outline" text={t("inventory.queuedExplanation")} />
      )}
      <SectionCard>
        <ListRow
          icon="cube-outline"
          title={entry.name}
          onPress={() => router.push(`/inventory/items/${entry.itemId}`)}
        />
        <ListRow
          icon="help-circle-outline"
          title={t(`inventory.waste.reasons.${entry.reason}`)}
          subtitle={entry.note}
        />
        <ListRow
          icon="time-outline"
          title={format.formatDateTime(entry.at)}
          subtitle={joinParts([entry.byName, entry.clockFlagged && t("inventory.clockFlagged")])}
        />
      </SectionCard>
      {isVoiding && (
        <ReasonDialog
          title={t("inventory.waste.void")}
          onConfirm={(reason) => voidWaste(entry.id, reason)}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
};

const WasteEntryScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useWasteEntry(id);
  const queuedEntry = useOutboxEntries(({ status, request }) => status === "waiting" && request.body?.id === id)[0];
  return (
    <QueryScreen
      title={t("inventory.waste.title")}
      query={queuedEntry ? { data: buildQueuedRecord(queuedEntry) } : query}
    >
      {(entry) => <WasteDetails entry={entry} />}
    </QueryScreen>
  );
};

export default WasteEntryScreen;
