import { useTranslation } from "react-i18next";
import Field from "#atoms/Field";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

/** `value` is true, false or null. Pressing the selected answer clears it. */
const YesNoField = ({ value, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label}>
        {[true, false].map((option) => (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={value === option}
            onPress={() => onChange(value === option ? null : option)}
            style={[styles.option, value === option && styles.selected]}
          >
            <Text variant="title" color={value === option ? "inverse" : "title"}>
              {t(option ? "yes" : "no")}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
};

export default YesNoField;
