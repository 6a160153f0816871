import { View } from "react-native";
import { spacing } from "#src/theme/sizes.js";

const Column = ({ gap = spacing.formGap, align, grow = false, style, ...props }) => (
  <View style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} {...props} />
);

export default Column;
