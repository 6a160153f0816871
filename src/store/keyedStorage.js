/**
 * Stores JSON values under `${prefix}:${key}`, one storage key each. Unlike redux-persist, a failed or slow read
 * can never lead to stored values being overwritten. `storage` has AsyncStorage's interface.
 */
export const createKeyedStorage = (storage, prefix) => {
  const listStorageKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(`${prefix}:`));
  return {
    readAll: async () => {
      const pairs = await storage.multiGet(await listStorageKeys());
      return Object.fromEntries(
        pairs.filter(([, json]) => json).map(([key, json]) => [key.slice(prefix.length + 1), JSON.parse(json)]),
      );
    },
    writeValue: (key, value) => storage.setItem(`${prefix}:${key}`, JSON.stringify(value)),
    removeValue: (key) => storage.removeItem(`${prefix}:${key}`),
    removeAll: async () => {
      const storageKeys = await listStorageKeys();
      if (storageKeys.length > 0) await storage.multiRemove(storageKeys);
    },
  };
};
