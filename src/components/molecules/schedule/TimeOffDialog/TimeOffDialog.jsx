import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import { dateField, idField } from "#core/common/fields.js";
import { timeOffSchema } from "#core/schedule/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

const managerSchema = timeOffSchema.shape({ employeeId: idField.required() });

/** Requests one's own time off or, with `employees`, records it for one of them. */
const TimeOffDialog = ({ today, employees, onSave, onClose }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: employees ? managerSchema : timeOffSchema,
    defaultValues: { from: today, to: today, note: "" },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  const advanceLastDay = (from) => {
    if (dateField.required().isValidSync(from) && form.getValues("to") < from) form.setValue("to", from);
  };

  return (
    <FormDialog
      title={employees ? t("schedule.timeOff.add") : t("schedule.timeOff.request")}
      submitLabel={employees ? undefined : t("schedule.timeOff.send")}
      form={form}
      onClose={onClose}
    >
      {employees && (
        <FormField
          form={form}
          name="employeeId"
          as={SelectField}
          label={t("schedule.shift.person")}
          options={employees.map(({ id, name, position }) => ({ value: id, label: name, hint: position }))}
        />
      )}
      <FormField form={form} name="from" as={DateField} label={t("schedule.timeOff.from")} onChange={advanceLastDay} />
      <FormField form={form} name="to" as={DateField} label={t("schedule.timeOff.to")} />
      <FormField form={form} name="note" label={t("note")} />
    </FormDialog>
  );
};

export default TimeOffDialog;
