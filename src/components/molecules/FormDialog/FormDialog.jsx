import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "#atoms/Button";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import { styles } from "./styles.js";

/** A Dialog around a useSchemaForm `form`. It asks before discarding typed input. The caller closes it on success. */
const FormDialog = ({ title, form, submitLabel, destructive = false, canCloseParent, onClose, children }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = () => (form.isDirty ? setIsConfirming(true) : onClose());
  const message = isConfirming ? t("discardQuestion") : form.errorText;

  const footer = (
    <>
      {Boolean(message) && (
        <View style={styles.message}>
          <InlineMessage tone={isConfirming ? "warning" : "danger"} text={message} />
        </View>
      )}
      {isConfirming ? (
        <>
          <Button variant="danger" label={t("discard")} onPress={onClose} />
          <Button label={t("keepEditing")} onPress={() => setIsConfirming(false)} />
        </>
      ) : (
        <>
          <Button variant="plain" label={t("cancel")} onPress={requestClose} />
          <Button
            variant={destructive ? "danger" : "primary"}
            label={submitLabel ?? t("save")}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      )}
    </>
  );
  return (
    <Dialog title={title} canCloseParent={canCloseParent} footer={footer} onClose={requestClose}>
      {children}
    </Dialog>
  );
};

export default FormDialog;
