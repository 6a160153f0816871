import Big from "big.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "#atoms/Icon";
import TextInput from "#atoms/TextInput";
import Touchable from "#atoms/Touchable";
import { normalizeTypedDecimal } from "#core/common/decimal.js";
import { quantityField } from "#core/common/fields.js";
import { colors } from "#src/theme/palette.js";
import { playSelectionHaptic } from "#src/utils/haptics.js";
import { styles } from "./styles.js";

/** A non-negative decimal string, or null when blank. Other props, `ref` included, go to the TextInput. */
const Stepper = ({ label, value, onChange, hasError = false, ...props }) => {
  const { t } = useTranslation();
  const addStep = (step) => {
    const next = new Big(value && quantityField.isValidSync(value) ? value : 0).plus(step);
    playSelectionHaptic();
    onChange(next.lt(0) ? "0" : next.toFixed());
  };
  return (
    <View style={[styles.stepper, hasError && styles.invalid]}>
      <Touchable label={t("decrease", { label })} tabIndex={-1} onPress={() => addStep(-1)} style={styles.end}>
        <Icon name="remove" color="inverse" />
      </Touchable>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ""}
        placeholder="–"
        placeholderTextColor={colors.placeholder}
        keyboardType="decimal-pad"
        selectTextOnFocus
        onChangeText={(text) => onChange(normalizeTypedDecimal(text) || null)}
        style={styles.input}
        {...props}
      />
      <Touchable label={t("increase", { label })} tabIndex={-1} onPress={() => addStep(1)} style={styles.end}>
        <Icon name="add" color="inverse" />
      </Touchable>
    </View>
  );
};

export default Stepper;
