import { ActivityIndicator, StyleSheet } from "react-native";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const CONTENT_COLORS = {
  primary: "inverse",
  secondary: "action",
  plain: "action",
  danger: "danger",
  light: "title",
  glass: "inverse",
};

/**
 * @param {"primary"|"secondary"|"plain"|"danger"|"light"|"glass"} [props.variant] The last two sit on a gradient.
 * @param {boolean} [props.grow] Shares the width of a Row.
 */
const Button = ({
  label,
  icon,
  variant = "primary",
  large,
  grow,
  loading,
  disabled,
  accessibleLabel,
  onPress,
  style,
}) => {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibleLabel ?? label}
      disabled={Boolean(disabled || loading)}
      onPress={onPress}
      style={[styles.button, styles[variant], large && styles.large, grow && styles.grow, style]}
    >
      {variant === "primary" && <Gradient style={StyleSheet.absoluteFill} />}
      {loading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={large ? 24 : 18} />
      )}
      <Text variant={large ? "heading" : "title"} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;
