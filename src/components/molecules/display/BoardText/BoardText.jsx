import { Text } from "react-native";
import { styles } from "./styles.js";

/** One line of white text. The canvas sets its size, so the system's font scale does not apply. */
const BoardText = ({ style, ...props }) => (
  <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, style]} {...props} />
);

export default BoardText;
