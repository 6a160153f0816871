import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

const WAKE_LOCK_TAG = "display";

// Browsers offer no wake lock on plain HTTP. The display works without one.
const ignoreError = () => {};

const acquireWakeLock = () => activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreError);

export const useScreenAwake = (isEnabled) =>
  useEffect(() => {
    if (!isEnabled) return;
    acquireWakeLock();
    // A browser releases the lock whenever its page is hidden.
    const subscription = AppState.addEventListener("change", (state) => state === "active" && acquireWakeLock());
    return () => {
      subscription.remove();
      deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreError);
    };
  }, [isEnabled]);
