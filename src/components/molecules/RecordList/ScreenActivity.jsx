import { useIsFocused } from "@react-navigation/native";
import { Activity, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

/**
 * Suspends the list in `children` while a browser hides its screen with display: none. Every row measures 0 there,
 * so a running list would render all rows and fetch all pages.
 */
const ScreenActivity = ({ children }) => {
  const isVisible = useIsFocused() || Platform.OS !== "web";
  const [areEffectsMounted, setAreEffectsMounted] = useState(isVisible);
  useEffect(() => setAreEffectsMounted(isVisible), [isVisible]);

  // FlashList throws when its data shrinks while its effects are unmounted, so it keeps its last props until then.
  const activeChildrenRef = useRef(children);
  if (isVisible && areEffectsMounted) activeChildrenRef.current = children;
  return <Activity mode={isVisible ? "visible" : "hidden"}>{activeChildrenRef.current}</Activity>;
};

export default ScreenActivity;
