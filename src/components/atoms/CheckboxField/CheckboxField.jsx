import { Checkbox } from "expo-checkbox";
import { Platform, View } from "react-native";
import Field from "#atoms/Field";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const CheckboxField = ({ label, hint, error, value, onChange, disabled }) => {
  const content = (
    <>
      <Checkbox
        value={Boolean(value)}
        disabled={disabled}
        color={value ? colors.action : colors.fieldBorder}
        onValueChange={onChange}
        style={styles.checkbox}
      />
      <Text grow>{label}</Text>
    </>
  );
  return (
    <Field hideLabel hint={hint} error={error}>
      {Platform.OS === "web" ? (
        // expo-checkbox passes no name to its <input>, so a <label> element supplies it.
        <View role="label" style={styles.row}>
          {content}
        </View>
      ) : (
        <Touchable
          role="checkbox"
          label={label}
          aria-checked={Boolean(value)}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={styles.row}
        >
          {content}
        </Touchable>
      )}
    </Field>
  );
};

export default CheckboxField;
