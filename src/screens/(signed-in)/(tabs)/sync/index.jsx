import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import OutboxCard from "#src/components/molecules/sync/OutboxCard/OutboxCard.jsx";
import { useOutboxActions, useOutboxEntries } from "#src/store/outbox/hooks.js";
import { useDiscardSharedFile } from "../files/useDiscardSharedFile.js";

const SyncScreen = () => {
  const { t } = useTranslation();
  const entries = useOutboxEntries((entry) => entry.status !== "sent");
  const { retryEntry, discardEntry, sendWaitingEntries } = useOutboxActions();
  const [discardedEntry, setDiscardedEntry] = useState(null);
  const isWaiting = entries.some((entry) => entry.status === "waiting");
  const { findSharedFile, discardSharedFile } = useDiscardSharedFile();

  const confirmDiscard = () => {
    const sharedFile = findSharedFile(discardedEntry.id);
    return sharedFile ? discardSharedFile(sharedFile) : discardEntry(discardedEntry.id);
  };
  const renderEntry = (entry) => (
    <OutboxCard
      entry={entry}
      onRetry={() => retryEntry(entry.id)}
      onFix={() => router.push({ pathname: entry.fixPath, params: { fixEntryId: entry.id } })}
      onDiscard={() => setDiscardedEntry(entry)}
      onDismiss={() => discardEntry(entry.id)}
    />
  );
  return (
    <Screen title={t("navigation.sync")} back width="form" scroll={false}>
      <RecordList
        query={{ data: entries }}
        header={
          isWaiting && (
            <InlineMessage
              text={t("sync.explanation")}
              action={{ label: t("sync.sendNow"), onPress: sendWaitingEntries }}
            />
          )
        }
        empty={{ icon: "cloud-done-outline", text: t("sync.empty") }}
        renderCard={renderEntry}
      />
      {discardedEntry && (
        <ConfirmDialog
          title={t(discardedEntry.summary.key, discardedEntry.summary.params)}
          message={t("sync.discardQuestion")}
          confirmLabel={t("discard")}
          destructive
          onConfirm={confirmDiscard}
          onClose={() => setDiscardedEntry(null)}
        />
      )}
    </Screen>
  );
};

export default SyncScreen;
