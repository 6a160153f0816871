import AsyncStorage from "@react-native-async-storage/async-storage";
import { snapshotChanged } from "./deviceSlice.js";
import { createKeyedStorage } from "./keyedStorage.js";

// Android's AsyncStorage holds 6 MB, and 2 MB a key. The rest is left for the outbox and drafts.
const MAX_TOTAL_LENGTH = 1_900_000;

// A snapshot is a cache. Failing to write one loses no work.
const ignoreError = () => {};

/** Keeps the last result of each offline query on the device, evicting the oldest past the size limit. */
export const createSnapshotStore = ({ dispatch, getState }, userId) => {
  const storage = createKeyedStorage(AsyncStorage, `snapshot:${userId}`);

  const evictOldSnapshots = () => {
    const snapshots = Object.entries(getState().device.snapshots);
    let totalLength = 0;
    for (const [key, { length }] of snapshots.sort(([, left], [, right]) => right.requestedAt - left.requestedAt)) {
      totalLength += length;
      if (totalLength <= MAX_TOTAL_LENGTH) continue;
      dispatch(snapshotChanged({ key, value: undefined }));
      storage.removeValue(key).catch(ignoreError);
    }
  };

  const saveSnapshot = (key, result) => {
    const value = { ...result, length: JSON.stringify(result).length };
    if (value.length > MAX_TOTAL_LENGTH) return;
    dispatch(snapshotChanged({ key, value }));
    evictOldSnapshots();
    storage.writeValue(key, value).catch(ignoreError);
  };

  return { saveSnapshot, readSnapshots: () => storage.readAll().catch(() => ({})) };
};

export const removeAllSnapshots = () => createKeyedStorage(AsyncStorage, "snapshot").removeAll();
