import { StyleSheet, View } from "react-native";
import { styles } from "./styles.js";

// Browsers have no native driver for Animated, and a television's is too slow to run script on every frame.
const animations = StyleSheet.create({
  grow: {
    animationKeyframes: [{ from: { transform: "scaleX(0)" }, to: { transform: "scaleX(1)" } }],
    animationTimingFunction: "linear",
  },
});

const ProgressFill = ({ durationMs }) => (
  <View style={[styles.fill, animations.grow, { animationDuration: `${durationMs}ms` }]} />
);

export default ProgressFill;
