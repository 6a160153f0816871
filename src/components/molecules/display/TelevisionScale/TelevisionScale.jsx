import { useWindowDimensions, View } from "react-native";
import { styles } from "./styles.js";

const UNSCALED_SHORT_SIDE = 600;

/** Fills the window with a phone-sized layout, enlarged so that it can be read from across a room. */
const TelevisionScale = ({ children }) => {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width, height) / UNSCALED_SHORT_SIDE;
  const scaledStyle = { width: width / scale, height: height / scale, transform: [{ scale }] };
  return (
    <View style={styles.window}>
      <View style={scale > 1 ? scaledStyle : styles.unscaled}>{children}</View>
    </View>
  );
};

export default TelevisionScale;
