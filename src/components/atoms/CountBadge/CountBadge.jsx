import { View } from "react-native";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** Renders nothing unless `count` is positive. */
const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <Text variant="caption" color="inverse" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );

export default CountBadge;
