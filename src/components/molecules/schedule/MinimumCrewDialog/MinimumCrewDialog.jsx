import { useState } from "react";
import { useTranslation } from "react-i18next";
import Field from "#atoms/Field";
import Row from "#atoms/Row";
import Stepper from "#atoms/Stepper";
import Text from "#atoms/Text";
import { isSamePosition, listPositions } from "#core/schedule/positions.js";
import { minimumCrewSchema } from "#core/schedule/schemas.js";
import FormDialog from "#molecules/FormDialog";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** Lists every position of the staff, and any other that has a minimum, with its count as text. */
const listCrewRows = ({ employees, minimumCrew }) =>
  listPositions([...minimumCrew, ...employees.filter((employee) => employee.isActive)]).map((position) => ({
    position,
    count: String(minimumCrew.find((crew) => isSamePosition(crew.position, position))?.count ?? 0),
  }));

const CountField = ({ label, error, ...props }) => (
  <Field label={label} hideLabel error={error}>
    <Row>
      <Text variant="title" grow>
        {label}
      </Text>
      <Stepper label={label} hasError={Boolean(error)} keyboardType="number-pad" {...props} />
    </Row>
  </Field>
);

const MinimumCrewDialog = ({ week, onSave, onClose }) => {
  const { t } = useTranslation();
  const [rows] = useState(() => listCrewRows(week));
  const form = useSchemaForm({
    schema: minimumCrewSchema,
    defaultValues: { nodeId: week.nodeId, minimumCrew: rows },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <FormDialog title={t("schedule.crew.title")} form={form} onClose={onClose}>
      <Text color="muted">{t("schedule.crew.explanation")}</Text>
      {rows.map(({ position }, index) => (
        <FormField key={position} form={form} name={`minimumCrew.${index}.count`} as={CountField} label={position} />
      ))}
      {rows.length === 0 && <InlineMessage text={t("schedule.crew.noPositions")} />}
    </FormDialog>
  );
};

export default MinimumCrewDialog;
