import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import { isCounted } from "#core/inventory/lines.js";
import ConfirmDialog from "#molecules/ConfirmDialog";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import ReasonDialog from "#molecules/ReasonDialog";
import RecordCard from "#molecules/RecordCard";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import CardList from "#src/components/molecules/inventory/CardList/CardList.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import VoidNotice from "#src/components/molecules/inventory/VoidNotice/VoidNotice.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { useSaveDraft } from "#src/store/device.js";
import { useOutboxEntries, useQueuedEntries } from "#src/store/outbox/hooks.js";
import { useNode, usePermission, useSelectNode, useSession } from "#src/store/session.js";
import { describeFailure } from "#src/utils/problems.js";
import { useCount, useDeleteCount, useVoidCount } from "../api.js";
import { describeCount, describeCountLine } from "../cards.js";
import { buildQueuedRecord } from "../outbox.js";
import { getCountDraftKey } from "../useCountDraft.js";

const CountDetails = ({ count }) => {
  const node = useNode(count.nodeId);
  const format = useStockFormat(node);
  const { t } = format;
  const { user } = useSession();
  const isActive = !count.voidedAt && !count.isPending;
  const isDraft = count.status === "draft";
  const canCount = usePermission("inventory.count") && isActive;
  const canDelete = canCount && isDraft && count.createdBy === user.id;
  const canVoid = usePermission("inventory.void") && isActive && !canDelete;
  const voidCount = useVoidCount();
  const deleteCount = useDeleteCount();
  const saveLocalDraft = useSaveDraft(getCountDraftKey(count.nodeId));
  const selectNode = useSelectNode();
  const goBack = useGoBack();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const continueDraft = ({ id, isCorrection }) => {
    selectNode(count.nodeId);
    router.replace({ pathname: "/inventory/count", params: isCorrection ? { correctionId: id } : { countId: id } });
  };
  const confirmVoid = async (reason) => {
    const { draftId } = await voidCount(count.id, { reason, copyToDraft: dialog === "copy" });
    if (draftId) continueDraft({ id: draftId, isCorrection: true });
  };
  const confirmDelete = async () => {
    await deleteCount(count.id);
    await saveLocalDraft((draft) => (draft?.countId === count.id ? undefined : draft));
    goBack();
  };

  const lines = count.lines.filter(isCounted).sort((left, right) => (left.value ?? 0) - (right.value ?? 0));
  const header = (
    <>
      <VoidNotice record={count} node={node} />
      {!isDraft && (
        <SummaryBanner
          icon="lock-closed-outline"
          figures={[
            {
              label: t("inventory.gainLoss"),
              value: format.formatSignedMoney(count.total),
              caption: t("inventory.count.includesUse"),
            },
          ]}
        />
      )}
      <RecordCard {...describeCount(format, count)} figure={undefined} />
      {count.isPending && (
        <InlineMessage tone="warning" icon="cloud-upload-outline" text={t("inventory.queuedExplanation")} />
      )}
    </>
  );
  const footer = isDraft ? (
    canCount && <Button grow label={t("inventory.count.continue")} onPress={() => continueDraft(count)} />
  ) : (
    <>
      {canCount && canVoid && (
        <Button grow variant="secondary" label={t("inventory.count.voidAndCopy")} onPress={() => setDialog("copy")} />
      )}
      <Button grow label={t("done")} onPress={goBack} />
    </>
  );
  return (
    <Screen
      title={t("inventory.count.title")}
      subtitle={node?.name}
      scroll={false}
      footer={footer}
      actions={[
        canDelete && { icon: "trash-outline", label: t("inventory.deleteDraft"), onPress: () => setDialog("delete") },
        canVoid && { icon: "ban-outline", label: t("inventory.count.void"), onPress: () => setDialog("void") },
      ]}
    >
      <CardList
        query={{ data: lines }}
        header={header}
        empty={{ icon: "clipboard-outline", text: t("errors.count_empty") }}
        getKey={(line) => line.itemId}
        titleLabel={t("inventory.item.label")}
        figureLabel={t(isDraft ? "inventory.count.counted" : "inventory.gainLoss")}
        describeRecord={(line) => describeCountLine(format, line)}
        onPressRecord={(line) => router.push(`/inventory/items/${line.itemId}`)}
      />
      {dialog === "void" && (
        <ReasonDialog title={t("inventory.count.void")} onConfirm={confirmVoid} onClose={closeDialog} />
      )}
      {dialog === "copy" && (
        <ReasonDialog
          title={t("inventory.count.voidAndCopy")}
          message={t("inventory.count.copyExplanation")}
          onConfirm={confirmVoid}
          onClose={closeDialog}
        />
      )}
      {dialog === "delete" && (
        <ConfirmDialog
          title={t("inventory.deleteDraft")}
          message={t("inventory.deleteDraftQuestion")}
          confirmLabel={t("delete")}
          destructive
          onConfirm={confirmDelete}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

const CountResultScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isSubmission = (entry) => entry.kind === "count" && entry.request.body.id === id;
  const [unsentEntry] = useOutboxEntries((entry) => isSubmission(entry) && entry.status !== "sent");
  const query = useCount(id, { skip: Boolean(unsentEntry) });
  const queuedEntry = useQueuedEntries(["count"], query).find(isSubmission);
  if (unsentEntry?.problem) {
    const fixAction = {
      label: t("sync.fix"),
      onPress: () => router.replace(`/inventory/count?fixEntryId=${unsentEntry.id}`),
    };
    return (
      <Screen title={t("inventory.count.title")}>
        <EmptyState icon="alert-circle-outline" text={describeFailure(unsentEntry.problem)} action={fixAction} />
      </Screen>
    );
  }
  return (
    <QueryScreen
      title={t("inventory.count.title")}
      query={queuedEntry ? { data: buildQueuedRecord(queuedEntry) } : query}
    >
      {(count) => <CountDetails count={count} />}
    </QueryScreen>
  );
};

export default CountResultScreen;
