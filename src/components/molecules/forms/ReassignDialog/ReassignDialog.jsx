import moment from "moment-timezone";
import { useTranslation } from "react-i18next";
import * as yup from "yup";
import DateField from "#atoms/DateField";
import TimeField from "#atoms/TimeField";
import { resolveLocalTime } from "#core/common/time.js";
import { assignmentBatchSchema } from "#core/forms/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

// An empty assigneeId stands for anyone at the restaurant.
const schema = assignmentBatchSchema.pick(["date", "time"]).shape({ assigneeId: yup.string() });

/** Changes the assignee and due time of an open assignment. `assignees` are `{ id, name }`. */
const ReassignDialog = ({ assignment, timezone, assignees, onSave, onClose }) => {
  const { t } = useTranslation();
  const due = moment.tz(assignment.due, timezone);
  const form = useSchemaForm({
    schema,
    defaultValues: {
      assigneeId: assignment.assigneeId ?? "",
      date: due.format("YYYY-MM-DD"),
      time: due.format("HH:mm"),
    },
    onSubmit: ({ assigneeId, date, time }) =>
      onSave({ assigneeId: assigneeId || null, due: resolveLocalTime(date, time, timezone).toISOString() }).then(
        onClose,
      ),
  });
  const options = assignees.map(({ id, name }) => ({ value: id, label: name }));
  if (!assignment.confidential) options.unshift({ value: "", label: t("forms.anyone") });
  return (
    <FormDialog title={t("forms.result.reassign")} form={form} onClose={onClose}>
      <FormField form={form} name="assigneeId" as={SelectField} label={t("forms.assign.people")} options={options} />
      <FormField form={form} name="date" as={DateField} label={t("forms.assign.date")} />
      <FormField form={form} name="time" as={TimeField} label={t("forms.assign.time")} />
    </FormDialog>
  );
};

export default ReassignDialog;
