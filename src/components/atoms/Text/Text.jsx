import { Text as NativeText } from "react-native";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

/**
 * @param {"body"|"strong"|"caption"|"label"|"title"|"heading"|"figure"|"display"} [props.variant]
 * @param {string} [props.color] A key of the palette's `colors`.
 * @param {boolean} [props.grow] Fills the free space of a Row.
 */
const Text = ({ variant = "body", color, align, grow = false, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[
      styles.base,
      styles[variant],
      grow && styles.grow,
      color && { color: colors[color] },
      align && { textAlign: align },
      style,
    ]}
    {...props}
  />
);

export default Text;
