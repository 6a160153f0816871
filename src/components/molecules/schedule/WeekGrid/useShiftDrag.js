import { useEffect, useRef, useState } from "react";
import { Animated } from "react-native";
import { playSelectionHaptic } from "#src/utils/haptics.js";
import { createDragGesture } from "./createDragGesture.js";

const measureView = (view, onMeasure) =>
  view.measure((_x, _y, width, height, left, top) => onMeasure({ left, top, width, height }));

/** Tracks the shift being dragged and the cell under the pointer. Rows are measured once, when a shift is pressed. */
export const useShiftDrag = ({ rows, onDropShift }) => {
  const containerRef = useRef(null);
  const rowViewsRef = useRef(new Map());
  const framesRef = useRef({ container: { left: 0, top: 0 }, rows: new Map() });
  const [pointer] = useState(() => new Animated.ValueXY());
  const [draggedShift, setDraggedShift] = useState(null);
  const [target, setTarget] = useState(null);

  /** Returns the cell at the page coordinates, or an empty object when there is none. */
  const findCell = ({ moveX, moveY }) => {
    for (const { employeeId, employee, cells } of rows) {
      const frame = framesRef.current.rows.get(employeeId);
      if (!frame || moveY < frame.top || moveY >= frame.top + frame.height) continue;
      const cell = cells[Math.floor(((moveX - frame.left) / frame.width) * cells.length)];
      if (cell) return { employeeId, employee, date: cell.date };
    }
    return {};
  };

  const measureRows = () => {
    const frames = { ...framesRef.current, rows: new Map() };
    framesRef.current = frames;
    measureView(containerRef.current, (frame) => (frames.container = frame));
    rowViewsRef.current.forEach((view, employeeId) => measureView(view, (frame) => frames.rows.set(employeeId, frame)));
  };

  const startDrag = (shift) => {
    playSelectionHaptic();
    setDraggedShift(shift);
  };

  const moveDrag = (gesture) => {
    const { left, top } = framesRef.current.container;
    const cell = findCell(gesture);
    pointer.setValue({ x: gesture.moveX - left, y: gesture.moveY - top });
    if (!target || cell.employeeId !== target.employeeId || cell.date !== target.date) setTarget(cell);
  };

  const cancelDrag = () => {
    setDraggedShift(null);
    setTarget(null);
  };

  const endDrag = (shift, gesture) => {
    const { employeeId, employee, date } = findCell(gesture);
    cancelDrag();
    if (date && (date !== shift.date || employeeId !== shift.employeeId)) onDropShift({ shift, employee, date });
  };

  const registerRow = (employeeId, view) => {
    if (view) rowViewsRef.current.set(employeeId, view);
    else rowViewsRef.current.delete(employeeId);
  };

  const callbacksRef = useRef(null);
  useEffect(() => {
    callbacksRef.current = { measureRows, startDrag, moveDrag, endDrag, cancelDrag };
  });
  const [handlers] = useState(() => createDragGesture(() => callbacksRef.current));

  return { ...handlers, containerRef, draggedShift, target, pointer, registerRow };
};
