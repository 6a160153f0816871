// Hooks over the state of this device.
import { useCallback, useEffect } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { STORAGE_PROBLEM } from "#src/services/interfaces.js";
import { describeProblem } from "#src/utils/problems.js";
import { deviceStateChanged, draftChanged } from "./deviceSlice.js";

const useRuntime = () => useDispatch()((_dispatch, _getState, { runtime }) => runtime);

export const useIsOnline = () => useSelector((state) => state.device.isOnline);

export const useIsSocketOpen = () => useSelector((state) => state.device.isSocketOpen);

/** Returns `showToast(text, { tone, link })`. */
export const useToast = () => {
  const dispatch = useDispatch();
  return useCallback((text, options) => dispatch(deviceStateChanged({ toast: { text, ...options } })), [dispatch]);
};

/** Returns `getCorrectedTime()`: the device clock plus its last measured offset from the server, as an ISO string. */
export const useCorrectedClock = () => {
  const store = useStore();
  return useCallback(() => new Date(Date.now() + store.getState().preferences.clockOffsetMs).toISOString(), [store]);
};

/** Reads the user's local draft `key`, or the part of it that `selectPart` picks. Drafts survive restarts. */
export const useDraft = (key, selectPart = (draft) => draft) =>
  useSelector((state) => selectPart(state.device.drafts[key]));

/**
 * Returns `saveDraft(valueOrUpdater)` for the draft `key`. Undefined removes it.
 * It resolves to false, and shows an error, when the device could not store the draft.
 */
export const useSaveDraft = (key) => {
  const store = useStore();
  const { draftStorage } = useRuntime();
  const showToast = useToast();
  return useCallback(
    async (update) => {
      const value = typeof update === "function" ? update(store.getState().device.drafts[key]) : update;
      store.dispatch(draftChanged({ key, value }));
      try {
        await (value === undefined ? draftStorage.removeValue(key) : draftStorage.writeValue(key, value));
        return true;
      } catch {
        showToast(describeProblem(STORAGE_PROBLEM), { tone: "danger" });
        return false;
      }
    },
    [store, draftStorage, showToast, key],
  );
};

/** Calls `onFrame` with every frame that the server pushes while the component is mounted. */
export const useSocketFrames = (onFrame) => {
  const { frameListeners } = useRuntime();
  useEffect(() => {
    frameListeners.add(onFrame);
    return () => frameListeners.delete(onFrame);
  }, [frameListeners, onFrame]);
};

/** Returns `invalidateTopics(topics)`, for changes that the server announces by a frame other than "changed". */
export const useInvalidateTopics = () => useRuntime().invalidateTopics;
