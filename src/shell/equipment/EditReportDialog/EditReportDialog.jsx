import { useTranslation } from "react-i18next";
import { ticketSchema } from "#core/equipment/schemas.js";
import FormDialog from "#molecules/FormDialog";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import RepairFields from "../RepairFields/RepairFields.jsx";

const schema = ticketSchema.pick(["description", "photoUrls"]);

const EditReportDialog = ({ ticket: { description, photoUrls }, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaultValues: { description, photoUrls },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("equipment.report.edit")} form={form} onClose={onClose}>
      <RepairFields form={form} />
    </FormDialog>
  );
};

export default EditReportDialog;
