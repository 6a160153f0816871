import { useState } from "react";
import { View } from "react-native";
import Field from "#atoms/Field";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import TextInput from "#atoms/TextInput";
import { colors } from "#src/theme/palette.js";
import { styles as fieldStyles } from "../Field/styles.js";
import { styles } from "./styles.js";

/** `suffix` is a unit shown after the text, and `trailing` an element there. Other props go to the TextInput. */
const TextField = ({
  label,
  hideLabel,
  hint,
  error,
  value,
  onChange,
  onBlur,
  onFocus,
  icon,
  suffix,
  trailing,
  disabled,
  style,
  inputStyle,
  ...props
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon name={icon} color="placeholder" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? "")}
          readOnly={disabled}
          placeholderTextColor={colors.placeholder}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {Boolean(suffix) && (
          <Text color="muted" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
};

export default TextField;
