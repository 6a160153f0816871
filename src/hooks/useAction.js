import { useRef, useState } from "react";
import { useToast } from "#src/store/device.js";
import { describeFailure } from "#src/utils/problems.js";

/**
 * Wraps an async `action` that has no form. Returns `[runAction, isRunning]`.
 * A failure is shown as a toast, and calls made while it is running are ignored.
 */
export const useAction = (action) => {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (problem) {
      showToast(describeFailure(problem), { tone: "danger" });
      if (problem instanceof Error) console.error(problem);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };
  return [runAction, isRunning];
};
