import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import { useAction } from "#src/hooks/useAction.js";
import { useOutboxActions } from "#src/store/outbox/hooks.js";
import { describeFailure } from "#src/utils/problems.js";

/** Explains why the message in the outbox `entry` has not been sent, and retries or discards it. */
const UnsentMessageDialog = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const { retryEntry, discardEntry } = useOutboxActions();
  const [retryMessage] = useAction(() => retryEntry(entry.id).then(onClose));
  const [discardMessage] = useAction(() => discardEntry(entry.id).then(onClose));
  const footer = (
    <>
      <Button variant="danger" label={t("discard")} onPress={discardMessage} />
      <Button label={t("retry")} onPress={retryMessage} />
    </>
  );
  return (
    <Dialog title={t("messages.unsent.title")} footer={footer} onClose={onClose}>
      <Text selectable>{entry.request.text || t("messages.photo")}</Text>
      {entry.problem ? (
        <InlineMessage tone="danger" text={describeFailure(entry.problem)} />
      ) : (
        <InlineMessage text={t("messages.unsent.explanation")} />
      )}
    </Dialog>
  );
};

export default UnsentMessageDialog;
