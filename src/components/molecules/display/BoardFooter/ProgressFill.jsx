import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { styles } from "./styles.js";

/** Grows from nothing to its parent's width in `durationMs`. */
const ProgressFill = ({ durationMs }) => {
  const [scaleX] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX, durationMs]);
  return <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />;
};

export default ProgressFill;
