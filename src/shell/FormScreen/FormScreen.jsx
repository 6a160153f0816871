import { usePreventRemove } from "@react-navigation/native";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import Screen from "#shell/Screen";

/** A Screen around a useSchemaForm `form`, with a pinned submit button. It asks before discarding typed input. */
const FormScreen = ({ form, submitLabel, children, ...screenProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.isDirty, ({ data: { action } }) =>
    form.hasUnsavedInput() ? setBlockedAction(action) : navigation.dispatch(action),
  );

  const footer = (
    <Column gap={8} grow>
      {Boolean(form.errorText) && <InlineMessage tone="danger" text={form.errorText} />}
      <Button label={submitLabel ?? t("save")} loading={form.isSubmitting} onPress={form.submit} />
    </Column>
  );
  return (
    <Screen width="form" footer={footer} {...screenProps}>
      {children}
      {blockedAction && (
        <ConfirmDialog
          title={t("unsavedChanges")}
          message={t("discardQuestion")}
          confirmLabel={t("discard")}
          cancelLabel={t("keepEditing")}
          destructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
};

export default FormScreen;
