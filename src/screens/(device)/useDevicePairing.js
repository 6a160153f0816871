import { useCallback, useEffect, useState } from "react";
import { STORAGE_PROBLEM } from "#src/services/interfaces.js";
import { useServices } from "#src/services/ServicesContext.js";
import { createTokenStorage } from "#src/services/tokenStorage.js";

/**
 * The token of this device's `kind` ("display" or "kiosk"), which is independent of any user's session.
 * `token` is undefined while it is being read, and null when the device is not paired.
 */
export const useDevicePairing = (kind) => {
  const { dataAccess } = useServices();
  const [token, setToken] = useState(undefined);

  useEffect(() => {
    createTokenStorage(kind)
      .readToken()
      .then(
        (storedToken) => setToken(storedToken ?? null),
        () => setToken(null),
      );
  }, [kind]);

  /** Rejects with a Problem. */
  const pairDevice = async (code) => {
    const { data, problem } = await dataAccess.sendRequest({ method: "POST", url: `/${kind}/pair`, body: { code } });
    if (problem) throw problem;
    await createTokenStorage(kind)
      .writeToken(data.token)
      .catch(() => Promise.reject(STORAGE_PROBLEM));
    setToken(data.token);
  };

  const removeToken = useCallback(async () => {
    setToken(null);
    await createTokenStorage(kind).removeToken();
  }, [kind]);

  return { token, pairDevice, removeToken };
};
