import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useCanvas } from "./canvas.js";
import { styles } from "./styles.js";

const ANIMATION = {
  toValue: 1,
  duration: 450,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== "web",
};
const START_OFFSET = 60;

/** Slides its children in when it mounts. They start partly visible, so a stalled animation cannot blank the board. */
const SlideEntrance = ({ children }) => {
  const { scale } = useCanvas();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, ANIMATION);
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] });
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [START_OFFSET * scale, 0] });
  return (
    <Animated.View role="article" style={[styles.fill, { opacity, transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
};

export default SlideEntrance;
