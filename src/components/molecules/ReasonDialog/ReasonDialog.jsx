import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import { voidSchema } from "#core/common/fields.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** Asks for the reason of a void or a rejection, passes it to `onConfirm`, and closes when that resolves. */
const ReasonDialog = ({ title, message, confirmLabel, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: voidSchema,
    defaultValues: { reason: "" },
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      onClose();
    },
  });
  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={confirmLabel ?? t("void")}
      destructive
      canCloseParent
      onClose={onClose}
    >
      <Text>{message ?? t("voidExplanation")}</Text>
      <FormField form={form} name="reason" label={t("reason")} autoFocus onSubmitEditing={form.submit} />
    </FormDialog>
  );
};

export default ReasonDialog;
