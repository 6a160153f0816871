import { router } from "expo-router";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { createTokenStorage } from "#src/services/tokenStorage.js";

const PATHS_BY_KIND = { kiosk: "/kiosk", display: "/tv" };

const openPairedMode = async () => {
  for (const [kind, path] of Object.entries(PATHS_BY_KIND)) {
    if (await createTokenStorage(kind).readToken()) return router.push(path);
  }
  return undefined;
};

/** Returns a paired kiosk or display to its mode after a restart. A browser does that by keeping its URL. */
export const usePairedDeviceMode = (isSignedIn) => {
  const [wasSignedInAtLaunch] = useState(isSignedIn);
  useEffect(() => {
    if (Platform.OS !== "web" && !wasSignedInAtLaunch) openPairedMode();
  }, [wasSignedInAtLaunch]);
};
