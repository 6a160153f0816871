import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { AppState } from "react-native";
import { persistReducer, persistStore } from "redux-persist";
import { deviceSlice, deviceStateChanged } from "./deviceSlice.js";
import { preferencesChanged, preferencesSlice } from "./preferencesSlice.js";
import { serverApi } from "./serverApi.js";
import { refreshSession } from "./sessionActions.js";
import { sessionSlice } from "./sessionSlice.js";

// Smaller differences are within the error of the measurement.
const CLOCK_OFFSET_STEP_MS = 2000;
const PROBE_INTERVAL_MS = 10000;

// `timeout: 0` waits for a slow read instead of starting empty.
const PERSIST_CONFIG = {
  key: "root",
  version: 1,
  storage: AsyncStorage,
  whitelist: ["session", "preferences"],
  timeout: 0,
};

export const createStore = (services) => {
  const extra = { services, runtime: null };
  const store = configureStore({
    reducer: persistReducer(PERSIST_CONFIG, combineSlices(sessionSlice, preferencesSlice, deviceSlice, serverApi)),
    // Both development checks walk every cached record on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false }).concat(
        serverApi.middleware,
      ),
  });

  const recoverFromOutage = () => {
    const failedQueries = Object.values(store.getState().server.queries).filter((query) => query.error?.status === 0);
    extra.runtime?.invalidateTopics(failedQueries.flatMap((query) => query.originalArgs.topics));
    extra.runtime?.resume();
  };

  let probeTimer;
  services.dataAccess.onStatusChange(({ isOnline, clockOffsetMs }) => {
    const { device, preferences } = store.getState();
    if (isOnline !== device.isOnline) store.dispatch(deviceStateChanged({ isOnline }));
    if (isOnline && !device.isOnline) recoverFromOutage();
    clearTimeout(probeTimer);
    if (!isOnline) probeTimer = setTimeout(() => store.dispatch(refreshSession()), PROBE_INTERVAL_MS);
    if (Math.abs(clockOffsetMs - preferences.clockOffsetMs) > CLOCK_OFFSET_STEP_MS) {
      store.dispatch(preferencesChanged({ clockOffsetMs }));
    }
  });
  services.notifications?.onReceive((toast) => store.dispatch(deviceStateChanged({ toast })));

  const checkConnection = () => {
    if (!extra.runtime) return;
    extra.runtime.resume();
    store.dispatch(refreshSession());
  };
  NetInfo.addEventListener(checkConnection);
  AppState.addEventListener("change", (state) => state === "active" && checkConnection());

  return { store, persistor: persistStore(store) };
};
