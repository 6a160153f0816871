import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import { describeFailure } from "#src/utils/problems.js";

/** Asks before `onConfirm`. It closes when that resolves, and shows the problem when it rejects. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [{ isRunning, problem }, setState] = useState({});
  const handleConfirm = async () => {
    setState({ isRunning: true });
    try {
      await onConfirm();
      onClose();
    } catch (failure) {
      setState({ problem: failure });
    }
  };
  const footer = (
    <>
      <Button variant="plain" label={cancelLabel ?? t("cancel")} onPress={onClose} />
      <Button
        variant={destructive ? "danger" : "primary"}
        label={confirmLabel}
        loading={isRunning}
        onPress={handleConfirm}
      />
    </>
  );
  return (
    <Dialog title={title} canCloseParent footer={footer} onClose={onClose}>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
      {problem && <InlineMessage tone="danger" text={describeFailure(problem)} />}
    </Dialog>
  );
};

export default ConfirmDialog;
