import { useTranslation } from "react-i18next";
import Field from "#atoms/Field";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Stepper from "#atoms/Stepper";
import Text from "#atoms/Text";
import ControlRow from "#src/components/molecules/inventory/ControlRow/ControlRow.jsx";
import { styles } from "./styles.js";

/** A card with a quantity stepper, usable as a FormField. */
const StepperLine = ({ label, hint, value, error, onChange, onRemove }) => {
  const { t } = useTranslation();
  const control = (
    <Row gap={4}>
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
  );
  return (
    <Field hideLabel error={error} style={styles.line}>
      <ControlRow control={control}>
        <Text variant="title">{label}</Text>
        <Text variant="caption">{hint}</Text>
      </ControlRow>
    </Field>
  );
};

export default StepperLine;
