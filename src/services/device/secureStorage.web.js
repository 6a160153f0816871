import AsyncStorage from "@react-native-async-storage/async-storage";

// Browsers have no keychain. The origin's storage is the closest equivalent.
export const secureStorage = AsyncStorage;
