import { PanResponder, Platform } from "react-native";

const DRAG_THRESHOLD = 6;
const LONG_PRESS_MS = 250;

// On a touch screen a plain swipe scrolls the grid, so a drag starts with a long press.
const NEEDS_LONG_PRESS = Platform.OS !== "web";

/**
 * Returns the grid's `panHandlers`, and `getShiftHandlers(shift)` for each shift's Touchable. The grid is the
 * responder, because a quick first move has already left the shift.
 * @param {() => { measureRows, startDrag, moveDrag, endDrag, cancelDrag }} getCallbacks Gives those of the latest render.
 */
export const createDragGesture = (getCallbacks) => {
  let pressedShift = null;
  let phase = "idle";

  const holdShift = () => {
    phase = "held";
    getCallbacks().startDrag(pressedShift);
  };
  const cancelDrag = () => {
    phase = "idle";
    getCallbacks().cancelDrag();
  };
  /** Notes which shift, if any, a press began on, without claiming the responder. */
  const notePress = (shift) => {
    if (phase !== "idle") return false;
    pressedShift = shift;
    if (shift) getCallbacks().measureRows();
    return false;
  };

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponderCapture: () => notePress(null),
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => {
      if (pressedShift && phase === "idle" && !NEEDS_LONG_PRESS && Math.hypot(dx, dy) > DRAG_THRESHOLD) holdShift();
      if (phase === "held") phase = "dragging";
      return phase === "dragging";
    },
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove: (_event, gesture) => getCallbacks().moveDrag(gesture),
    onPanResponderRelease: (_event, gesture) => {
      phase = "idle";
      getCallbacks().endDrag(pressedShift, gesture);
    },
    onPanResponderTerminate: cancelDrag,
  });

  const longPressHandlers = {
    delayLongPress: LONG_PRESS_MS,
    onLongPress: holdShift,
    onPressOut: () => phase === "held" && cancelDrag(),
  };
  const getShiftHandlers = (shift) => ({
    onStartShouldSetResponderCapture: () => notePress(shift),
    ...(NEEDS_LONG_PRESS && longPressHandlers),
  });
  return { panHandlers, getShiftHandlers };
};
