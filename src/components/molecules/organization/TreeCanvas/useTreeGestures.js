import { useCallback, useEffect, useRef, useState } from "react";
import { Animated } from "react-native";
import { listMoveTargets } from "#core/organization/placement.js";
import { findCardAt } from "#core/organization/treeLayout.js";
import { TOUCH_SIZE } from "#src/theme/sizes.js";
import { playSelectionHaptic } from "#src/utils/haptics.js";

const MIN_DRAG_DISTANCE = 6;
const LONG_PRESS_MS = 250;
const PRESS_SUPPRESSION_MS = 150;
const EDGE_SIZE = 28;
const EDGE_PAN_STEP = 10;
const EDGE_PAN_INTERVAL_MS = 16;

const getEdgePanStep = (offset, frameLength) => {
  if (offset < EDGE_SIZE) return EDGE_PAN_STEP;
  return offset > frameLength - EDGE_SIZE ? -EDGE_PAN_STEP : 0;
};

/** Returns the page position midway between the first two pointers, and their distance, which is 0 for one pointer. */
const readPointers = ({ nativeEvent }) => {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    pageX: (first.pageX + second.pageX) / 2,
    pageY: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    count: nativeEvent.touches.length,
  };
};

/**
 * Recognizes panning, pinching and dragging a card, with one set of responder `handlers` for the whole frame.
 * While a card is lifted, `drag` is `{ card, targetIds, targetId }`. Without `onMove`, no card lifts.
 */
export const useTreeGestures = ({ nodes, cards, viewport, frameRef, frameSize, onMove }) => {
  const [drag, setDrag] = useState(null);
  const [liftedPosition] = useState(() => new Animated.ValueXY());
  // Several responder events can arrive between two renders, so the handlers keep their state in a ref.
  const state = useRef({ drag: null, frameX: 0, frameY: 0, suppressPressUntil: 0 }).current;

  const convertToFramePoint = ({ pageX, pageY }) => ({ x: pageX - state.frameX, y: pageY - state.frameY });
  const convertToChartPoint = (pointers) => viewport.convertToChartPoint(convertToFramePoint(pointers));

  // A browser reports the measurement after a timer, which it delays during a touch, so it is also taken in advance.
  const measureFrame = useCallback(() => {
    frameRef.current.measure((_x, _y, _width, _height, frameX, frameY) => Object.assign(state, { frameX, frameY }));
  }, [frameRef, state]);
  useEffect(measureFrame, [measureFrame, frameSize]);

  const updateDrag = (value) => {
    state.drag = value;
    setDrag(value);
  };

  const moveLiftedCard = () => {
    liftedPosition.setValue(convertToFramePoint(state.pointers));
    const nodeId = findCardAt(cards, convertToChartPoint(state.pointers))?.node.id;
    const targetId = state.drag.targetIds.has(nodeId) ? nodeId : undefined;
    if (targetId !== state.drag.targetId) updateDrag({ ...state.drag, targetId });
  };

  /** On a chart that overflows, a finger pans unless it was held first or is on the card's handle. */
  const liftPressedCard = () => {
    const pressPoint = convertToChartPoint(state.press);
    const card = onMove && state.press.count === 1 && findCardAt(cards, pressPoint);
    if (!card || card === cards[0]) return;
    const isOnHandle = pressPoint.x > card.x + card.width - TOUCH_SIZE;
    const isHeld = Date.now() - state.press.at >= LONG_PRESS_MS;
    if (!(state.press.isMouse || isOnHandle || isHeld || viewport.isChartWithinFrame())) return;
    playSelectionHaptic();
    updateDrag({ card, targetIds: new Set(listMoveTargets(nodes, card.node).map((node) => node.id)) });
  };

  const recordPress = (event) => {
    state.pointers = readPointers(event);
    state.press = { ...state.pointers, at: Date.now(), isMouse: event.nativeEvent.type === "mousedown" };
    measureFrame();
  };

  const hasLeftPressPoint = (event) => {
    const { pageX, pageY, count } = readPointers(event);
    return (
      Boolean(state.press) &&
      (count > 1 || Math.hypot(pageX - state.press.pageX, pageY - state.press.pageY) > MIN_DRAG_DISTANCE)
    );
  };

  const handleMove = (event) => {
    const [previous, current] = [state.pointers, readPointers(event)];
    state.pointers = current;
    if (state.drag) {
      moveLiftedCard();
    } else if (current.count === previous.count) {
      viewport.panBy(current.pageX - previous.pageX, current.pageY - previous.pageY);
      if (previous.spread > 0) viewport.zoomBy(current.spread / previous.spread, convertToFramePoint(current));
    }
  };

  const endGesture = () => {
    state.press = null;
    state.suppressPressUntil = Date.now() + PRESS_SUPPRESSION_MS;
    updateDrag(null);
  };

  useEffect(() => {
    if (!drag || viewport.isChartWithinFrame()) return undefined;
    const timer = setInterval(() => {
      if (!state.drag) return;
      const { x, y } = convertToFramePoint(state.pointers);
      viewport.panBy(getEdgePanStep(x, frameSize.width), getEdgePanStep(y, frameSize.height));
      moveLiftedCard();
    }, EDGE_PAN_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  const handlers = {
    // A press is left to the card under it until the pointer moves.
    onStartShouldSetResponderCapture: (event) => {
      recordPress(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponderCapture: hasLeftPressPoint,
    onResponderGrant: liftPressedCard,
    onResponderMove: handleMove,
    onResponderRelease: () => {
      if (state.drag?.targetId) onMove(state.drag.card.node.id, state.drag.targetId);
      endGesture();
    },
    onResponderTerminate: endGesture,
    onResponderTerminationRequest: () => false,
  };

  return {
    handlers,
    drag,
    liftedStyle: { transform: liftedPosition.getTranslateTransform() },
    /** A browser sends a click to the card on which a drag began and ended. */
    isPressSuppressed: () => Date.now() < state.suppressPressUntil,
  };
};
