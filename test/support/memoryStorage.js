/** AsyncStorage's interface over a Map. While `isFull` is set, writes fail. */
export const createMemoryStorage = () => {
  const values = new Map();
  const storage = {
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => {
      if (storage.isFull) throw new Error("The storage quota is exceeded");
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
  return storage;
};
