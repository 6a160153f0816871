import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { MODULES } from "#src/shell/navigation.js";

// Matches "https://host/app/", "exp://host/--/" and "trivet://".
const LINK_PREFIX_PATTERN = /^(trivet:\/\/\/?|\w+:\/\/[^/]+\/(app\/|--\/)?)/;

const readLaunchPath = () => {
  const path = getLinkingURL()?.replace(LINK_PREFIX_PATTERN, "") ?? "";
  return MODULES.some(({ name }) => name === path.split(/[/?]/)[0]) ? `/${path}` : null;
};

/** Opens the link that launched the app, such as an asset's QR tag, once the user has signed in. */
export const usePendingLink = (isSignedIn) => {
  const pathRef = useRef(isSignedIn ? null : readLaunchPath());
  useEffect(() => {
    if (!isSignedIn || !pathRef.current) return;
    router.navigate(pathRef.current);
    pathRef.current = null;
  }, [isSignedIn]);
};
