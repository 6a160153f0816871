import { useEffect, useRef, useState } from "react";
import { PanResponder, Platform, View } from "react-native";
import ShiftChip from "./ShiftChip.jsx";

const DRAG_THRESHOLD = 6;
const LONG_PRESS_MS = 250;

// On a phone a plain swipe scrolls the grid, so a drag starts with a long press.
const NEEDS_LONG_PRESS = Platform.OS !== "web";

/** Returns the handlers of one shift's gesture. `getProps` gives the latest `{ shift, dragHandlers }`. */
const createGesture = (getProps) => {
  let phase = "idle";

  const holdShift = () => {
    phase = "held";
    getProps().dragHandlers.startDrag(getProps().shift);
  };
  const cancelDrag = () => {
    phase = "idle";
    getProps().dragHandlers.cancelDrag();
  };
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => {
      if (phase === "idle" && !NEEDS_LONG_PRESS && Math.hypot(dx, dy) > DRAG_THRESHOLD) holdShift();
      if (phase === "held") phase = "dragging";
      return phase === "dragging";
    },
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_event, gesture) => getProps().dragHandlers.moveDrag(gesture),
    onPanResponderRelease: (_event, gesture) => {
      phase = "idle";
      getProps().dragHandlers.endDrag(getProps().shift, gesture);
    },
    onPanResponderTerminate: cancelDrag,
  });
  const pressHandlers = {
    delayLongPress: LONG_PRESS_MS,
    onLongPress: holdShift,
    onPressOut: () => phase === "held" && cancelDrag(),
  };
  return { panHandlers, pressHandlers: NEEDS_LONG_PRESS ? pressHandlers : {} };
};

const DraggableShift = ({ dragHandlers, ...chipProps }) => {
  const propsRef = useRef(null);
  useEffect(() => {
    propsRef.current = { shift: chipProps.shift, dragHandlers };
  });
  const [{ panHandlers, pressHandlers }] = useState(() => createGesture(() => propsRef.current));
  return (
    <View {...panHandlers}>
      <ShiftChip {...chipProps} {...pressHandlers} />
    </View>
  );
};

export default DraggableShift;
