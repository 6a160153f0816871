import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "#src/services/ServicesContext.js";
import { createKeyedStorage } from "#src/store/keyedStorage.js";

const REFRESH_INTERVAL_MS = 30000;

const rosterStorage = createKeyedStorage(AsyncStorage, "kiosk");

// The stored roster is a cache: the kiosk works without it while online.
const ignoreError = () => {};

/** Polls the roster and keeps the last one for a start with no network. `roster.requestedAt` is epoch ms. */
export const useKioskRoster = (token, onRevoked) => {
  const { dataAccess } = useServices();
  const [roster, setRoster] = useState();
  const [problem, setProblem] = useState();

  const refetch = useCallback(async () => {
    const requestedAt = Date.now();
    const result = await dataAccess.sendRequest({ url: "/kiosk/roster", token });
    setProblem(result.problem);
    if (result.problem?.status === 401) {
      await rosterStorage.removeAll().catch(ignoreError);
      await onRevoked();
    } else if (result.data) {
      const nextRoster = { ...result.data, requestedAt };
      setRoster(nextRoster);
      await rosterStorage.writeValue("roster", nextRoster).catch(ignoreError);
    }
  }, [dataAccess, token, onRevoked]);

  useEffect(() => {
    rosterStorage.readAll().then((stored) => setRoster((current) => current ?? stored.roster), ignoreError);
    refetch();
    const timer = setInterval(refetch, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refetch]);

  return { data: roster, problem, refetch };
};
