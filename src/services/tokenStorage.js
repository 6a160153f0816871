import { secureStorage } from "./device/secureStorage";

/** Stores one token of `kind` ("user", "display" or "kiosk"), apart from the other kinds. */
export const createTokenStorage = (kind) => {
  const key = `token.${kind}`;
  return {
    readToken: () => secureStorage.getItem(key),
    writeToken: (token) => secureStorage.setItem(key, token),
    removeToken: () => secureStorage.removeItem(key),
  };
};
