import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Text from "#atoms/Text";
import ChoiceField from "#molecules/ChoiceField";
import ConfirmDialog from "#molecules/ConfirmDialog";
import Dialog from "#molecules/Dialog";
import QueryState from "#molecules/QueryState";
import ContactRow from "#src/components/molecules/messages/ContactRow/ContactRow.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { usePermission, useSession } from "#src/store/session.js";
import { useDeleteMessage, useReaders } from "./api.js";
import { styles } from "./styles.js";

/** Shows a message's text for copying and who has seen it, and lets its sender or a moderator delete it. */
const MessageDialog = ({ message, channel, onClose }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOwn = useSession().user.id === message.from;
  const isModerator = usePermission("organization.edit") && channel.type === "org";
  const deleteMessage = useDeleteMessage();
  const [seen, setSeen] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const readers = useReaders({ messageId: message.id, seen }, { refetchOnMountOrArgChange: true });

  const { seenCount, recipientCount } = readers.firstPage ?? {};
  const addCount = (label, count) => (readers.firstPage ? `${label} · ${count}` : label);
  const options = [
    { value: true, label: addCount(t("messages.seen"), seenCount) },
    { value: false, label: addCount(t("messages.notSeen"), recipientCount - seenCount) },
  ];
  const header = (
    <Column gap={6} style={styles.padded}>
      <Text variant="label">{`${message.fromName} · ${formatDateTime(message.at)}`}</Text>
      <Text selectable>{message.text || t("messages.photo")}</Text>
      <ChoiceField
        label={t("messages.readers")}
        hideLabel
        hint={!isOwn && t("messages.readersInScope")}
        options={options}
        value={seen}
        onChange={setSeen}
      />
    </Column>
  );
  const renderEmptyText = () => (
    <Text color="muted" align="center" style={styles.padded}>
      {t("messages.nobody")}
    </Text>
  );
  const deleteButton = (
    <Button variant="danger" icon="trash-outline" label={t("messages.delete")} onPress={() => setIsConfirming(true)} />
  );

  return (
    <Dialog
      title={t("messages.message")}
      scroll={false}
      footer={(isOwn || isModerator) && deleteButton}
      onClose={onClose}
    >
      <FlatList
        data={readers.data}
        renderItem={({ item }) => <ContactRow contact={item} />}
        onEndReached={readers.fetchNextPage}
        ListHeaderComponent={header}
        ListEmptyComponent={<QueryState query={readers}>{renderEmptyText}</QueryState>}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("messages.delete")}
          message={t("messages.deleteQuestion")}
          confirmLabel={t("delete")}
          destructive
          onConfirm={() => deleteMessage(message.id).then(onClose)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Dialog>
  );
};

export default MessageDialog;
