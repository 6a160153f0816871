import { useTranslation } from "react-i18next";
import DecimalField from "#atoms/DecimalField";
import { amountField } from "#core/common/fields.js";
import { ticketPatchSchema } from "#core/equipment/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const schema = ticketPatchSchema.pick(["status", "note"]).shape({ cost: amountField.required() });

const ResolveTicketDialog = ({ onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaultValues: { status: "resolved", cost: null, note: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog
      title={t("equipment.ticket.resolveTitle")}
      form={form}
      submitLabel={t("equipment.ticket.resolve")}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="cost"
        as={DecimalField}
        label={t("equipment.cost")}
        hint={t("equipment.ticket.costHint")}
        autoFocus
      />
      <FormField form={form} name="note" label={t("equipment.workDone")} multiline />
    </FormDialog>
  );
};

export default ResolveTicketDialog;
