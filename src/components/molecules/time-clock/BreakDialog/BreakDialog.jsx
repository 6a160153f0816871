import { useTranslation } from "react-i18next";
import Grid from "#atoms/Grid";
import TimeField from "#atoms/TimeField";
import { breakFormSchema, getLocalParts, resolveTimeAfter } from "#core/time-clock/entryForms.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** Adds a break to `span`. `onSave` receives `{ start, end, editReason }` with ISO instants. */
const BreakDialog = ({ span, onSave, onClose }) => {
  const { t } = useTranslation();
  const resolveTime = (time) => resolveTimeAfter(getLocalParts(span.punches[0].at, span.timezone), time, span.timezone);
  const form = useSchemaForm({
    schema: breakFormSchema,
    defaultValues: { start: null, end: null, editReason: "" },
    onSubmit: async ({ start, end, editReason }) => {
      await onSave({ start: resolveTime(start), end: resolveTime(end), editReason });
      onClose();
    },
  });
  return (
    <FormDialog title={t("timeClock.addBreak")} form={form} onClose={onClose}>
      <Grid columns={2}>
        <FormField form={form} name="start" as={TimeField} label={t("timeClock.breakFrom")} />
        <FormField form={form} name="end" as={TimeField} label={t("timeClock.breakUntil")} />
      </Grid>
      <FormField form={form} name="editReason" label={t("reason")} hint={t("timeClock.reasonHint")} />
    </FormDialog>
  );
};

export default BreakDialog;
