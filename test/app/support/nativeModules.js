// Replaces the native modules that the jest-expo presets leave without behaviour.
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 60000 });

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The whole app runs, with real timers and replies that arrive between act() scopes. Tests wait with findBy.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock.js"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// The drawer's slide is the only user of Reanimated and Gesture Handler, whose own mocks load both libraries in full.
jest.mock("react-native-gesture-handler", () => ({ GestureHandlerRootView: require("react-native").View }));
jest.mock("react-native-drawer-layout", () => ({
  Drawer: ({ open, renderDrawerContent, children }) =>
    require("react").createElement("Drawer", null, children, open && renderDrawerContent()),
}));
jest.mock("@react-native-community/datetimepicker", () =>
  require("react-native").Platform.OS === "android"
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual("@react-native-community/datetimepicker"),
);
jest.mock("expo-crypto", () => ({
  getRandomBytes: (count) => Uint8Array.from(require("node:crypto").randomBytes(count)),
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `trivet://${path}`,
  getLinkingURL: () => null,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "US" }],
  getCalendars: () => [{ timeZone: "America/New_York" }],
}));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});
// FlashList renders no rows until it has measured a layout, and there is none here.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
}));
