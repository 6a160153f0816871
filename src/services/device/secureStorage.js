import * as SecureStore from "expo-secure-store";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  // Android rejects when its keystore can no longer decrypt a value. Signing in again replaces that value.
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
