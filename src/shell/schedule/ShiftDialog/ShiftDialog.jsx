import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import DateField from "#atoms/DateField";
import Row from "#atoms/Row";
import TimeField from "#atoms/TimeField";
import { resolveShiftTimes } from "#core/schedule/localTime.js";
import { listPositions } from "#core/schedule/positions.js";
import { shiftFormSchema } from "#core/schedule/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import ConfirmDialog from "#molecules/ConfirmDialog";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import ReasonDialog from "#molecules/ReasonDialog";
import SelectField from "#molecules/SelectField";
import WarningTags from "#src/components/molecules/schedule/WarningTags/WarningTags.jsx";
import { useScheduleFormat } from "#src/components/molecules/schedule/useScheduleFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { useCandidates } from "./useCandidates.js";

const TIME_KEYS = ["date", "startTime", "endTime"];
const DETAIL_KEYS = ["employeeId", "position", "note"];

const timesSchema = shiftFormSchema.pick(TIME_KEYS);

/** An edit sends only what the user changed, so that it cannot undo someone else's change to another field. */
const buildBody = (values, savedValues, restaurant) => {
  const isChanged = (key) => values[key] !== savedValues?.[key];
  return {
    ...Object.fromEntries(DETAIL_KEYS.filter(isChanged).map((key) => [key, values[key]])),
    ...(TIME_KEYS.some(isChanged) && resolveShiftTimes(values, restaurant)),
  };
};

/** The server's `end` is the form's `endTime`. */
const rejectWithFormPaths = (problem) =>
  Promise.reject(problem.errors?.end ? { ...problem, errors: { endTime: problem.errors.end } } : problem);

const RemoveShiftDialog = ({ shift, onRemove, onClose }) => {
  const { t } = useTranslation();
  const label = shift.published ? t("schedule.shift.void") : t("schedule.shift.delete");
  const props = { title: label, confirmLabel: label, onConfirm: onRemove, onClose };
  return shift.published ? (
    <ReasonDialog {...props} message={t("schedule.shift.voidQuestion")} />
  ) : (
    <ConfirmDialog {...props} message={t("schedule.shift.deleteQuestion")} destructive />
  );
};

/** Adds a shift, or edits `shift`, starting from `values`. It checks the staff against the times as they are typed. */
const ShiftDialog = ({ shift, values: initialValues, restaurant, employees, onSave, onCopy, onRemove, onClose }) => {
  const { t } = useTranslation();
  const { formatShiftHours } = useScheduleFormat(restaurant);
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useSchemaForm({
    schema: shiftFormSchema,
    defaultValues: initialValues,
    onSubmit: (values) => onSave(buildBody(values, shift && initialValues, restaurant)).catch(rejectWithFormPaths),
  });
  const values = useWatch({ control: form.control });
  const times = timesSchema.isValidSync(values) ? resolveShiftTimes(values, restaurant) : null;
  const warningsByEmployeeId = useCandidates(times, {
    nodeId: restaurant.id,
    shiftId: shift?.id,
    position: values.position,
  });

  const describeCandidate = ({ id, position }) => {
    const warningTexts = warningsByEmployeeId.get(id)?.map((warning) => t(`schedule.warnings.${warning}`));
    const status = warningTexts?.length === 0 ? t("schedule.shift.available") : warningTexts?.join(", ");
    return [position, status].filter(Boolean).join(" · ");
  };
  const personOptions = employees
    .filter(({ id, isActive }) => isActive || id === initialValues.employeeId)
    .map((employee) => ({ value: employee.id, label: employee.name, hint: describeCandidate(employee) }));
  const positions = [...new Set([...listPositions(employees), initialValues.position, values.position])].filter(
    Boolean,
  );
  const fillPosition = (employeeId) => {
    if (!values.position) form.setValue("position", employees.find(({ id }) => id === employeeId)?.position ?? "");
  };
  const lengthKey = values.endTime <= values.startTime ? "schedule.shift.overnight" : "schedule.hours";

  return (
    <FormDialog title={shift ? t("schedule.shift.edit") : t("schedule.shift.add")} form={form} onClose={onClose}>
      {Boolean(shift?.published) && <InlineMessage text={t("schedule.shift.publishedNote")} />}
      <FormField
        form={form}
        name="employeeId"
        as={SelectField}
        label={t("schedule.shift.person")}
        options={[{ value: null, label: t("schedule.openShift") }, ...personOptions]}
        onChange={fillPosition}
      />
      <WarningTags warnings={warningsByEmployeeId.get(values.employeeId)} />
      <FormField form={form} name="date" as={DateField} label={t("date")} />
      <Row align="flex-start">
        <Column grow>
          <FormField form={form} name="startTime" as={TimeField} label={t("schedule.shift.start")} />
        </Column>
        <Column grow>
          <FormField
            form={form}
            name="endTime"
            as={TimeField}
            label={t("schedule.shift.end")}
            hint={times ? t(lengthKey, { hours: formatShiftHours(times) }) : undefined}
          />
        </Column>
      </Row>
      {positions.length > 0 && (
        <FormField
          form={form}
          name="position"
          as={ChoiceField}
          label={t("schedule.shift.position")}
          options={[
            { value: "", label: t("schedule.shift.anyPosition") },
            ...positions.map((value) => ({ value, label: value })),
          ]}
        />
      )}
      <FormField form={form} name="note" label={t("note")} />
      {shift && (
        <Row wrap>
          <Button
            grow
            variant="secondary"
            icon="copy-outline"
            label={t("schedule.shift.copy")}
            onPress={() => onCopy(values)}
          />
          <Button
            grow
            variant="danger"
            icon="trash-outline"
            label={shift.published ? t("schedule.shift.void") : t("schedule.shift.delete")}
            onPress={() => setIsRemoving(true)}
          />
        </Row>
      )}
      {isRemoving && <RemoveShiftDialog shift={shift} onRemove={onRemove} onClose={() => setIsRemoving(false)} />}
    </FormDialog>
  );
};

export default ShiftDialog;
