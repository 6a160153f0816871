import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import DateField from "#atoms/DateField";
import Grid from "#atoms/Grid";
import TimeField from "#atoms/TimeField";
import { resolveLocalTime } from "#core/common/time.js";
import { getLocalParts, punchFormSchema } from "#core/time-clock/entryForms.js";
import { PUNCH_TYPES } from "#core/time-clock/punchOrder.js";
import ChoiceField from "#molecules/ChoiceField";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import SelectField from "#molecules/SelectField";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/**
 * Edits `punch`, or adds one when it has no id. `onSave` receives the API body.
 * @param {object[]} [props.restaurants] The choices for a new punch. Without them the times are in `timezone`.
 * @param {object} [props.voidAction] Button props.
 */
const PunchDialog = ({ punch, timezone, restaurants = [], voidAction, onSave, onClose }) => {
  const { t } = useTranslation();
  const initial = punch.at ? getLocalParts(punch.at, timezone) : { date: punch.date, time: null };
  const form = useSchemaForm({
    schema: punchFormSchema,
    defaultValues: { nodeId: punch.nodeId, type: punch.type, date: initial.date, at: initial.time, editReason: "" },
    onSubmit: async ({ date, at: time, ...values }) => {
      const zone = restaurants.find(({ id }) => id === values.nodeId)?.timezone ?? timezone;
      // An untouched time keeps its seconds.
      const isUnchanged = date === initial.date && time === initial.time;
      await onSave({ ...values, at: isUnchanged ? undefined : resolveLocalTime(date, time, zone).toISOString() });
      onClose();
    },
  });
  const typeOptions = PUNCH_TYPES.map((type) => ({ value: type, label: t(`timeClock.types.${type}`) }));
  const restaurantOptions = restaurants.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormDialog title={t(punch.id ? "timeClock.editPunch" : "timeClock.addPunch")} form={form} onClose={onClose}>
      {restaurants.length > 1 && (
        <FormField form={form} name="nodeId" as={SelectField} label={t("restaurant")} options={restaurantOptions} />
      )}
      <FormField form={form} name="type" as={ChoiceField} label={t("timeClock.punchType")} options={typeOptions} />
      <Grid>
        <FormField form={form} name="date" as={DateField} label={t("date")} />
        <FormField form={form} name="at" as={TimeField} label={t("timeClock.time")} />
      </Grid>
      <FormField form={form} name="editReason" label={t("reason")} hint={t("timeClock.reasonHint")} />
      {voidAction && <Button variant="danger" icon="trash-outline" {...voidAction} />}
    </FormDialog>
  );
};

export default PunchDialog;
