import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import Field from "#atoms/Field";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Stepper from "#atoms/Stepper";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** A SectionCard row with a quantity stepper, usable as a FormField. */
const StepperLine = ({ label, hint, value, error, onChange, onRemove }) => {
  const { t } = useTranslation();
  return (
    <Field hideLabel error={error} style={styles.line}>
      <Row gap={4}>
        <Column gap={2} grow>
          <Text variant="title">{label}</Text>
          <Text variant="caption">{hint}</Text>
        </Column>
        <Stepper label={label} placeholder="" value={value} hasError={Boolean(error)} onChange={onChange} />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t("inventory.removeLine", { name: label })}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </Row>
    </Field>
  );
};

export default StepperLine;
