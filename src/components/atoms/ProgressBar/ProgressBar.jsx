import { View } from "react-native";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

/** `value` runs from 0 to 1. */
const ProgressBar = ({ value, label, tone = "action" }) => {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
};

export default ProgressBar;
