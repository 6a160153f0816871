import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "display:feed";

// The cache only bridges a restart without a network. Failing to use it must not stop the display.
const ignoreError = () => null;

export const readCachedFeed = () => AsyncStorage.getItem(STORAGE_KEY).then(JSON.parse).catch(ignoreError);

export const writeCachedFeed = (value) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(value)).catch(ignoreError);

export const removeCachedFeed = () => AsyncStorage.removeItem(STORAGE_KEY).catch(ignoreError);
