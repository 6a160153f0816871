import Ionicons from "@expo/vector-icons/Ionicons";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { enableScreens } from "react-native-screens";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import "./locales/i18n.js";
import { ServicesContext } from "./services/ServicesContext.js";
import { createStore } from "./store/createStore.js";
import { restoreSession } from "./store/sessionActions.js";

/** Returns the root component. `services` is described in services/interfaces.js. */
export const createApp = ({ routes, services, location }) => {
  SplashScreen.preventAutoHideAsync();
  // On the web this removes inactive screens from the layout and the tab order, as on phones.
  if (process.env.EXPO_OS === "web") enableScreens(true);
  const { store, persistor } = createStore(services);
  // The app is usable without its icon font, so a failure to load it does not stop the start.
  const loadIconFont = () => Ionicons.loadFont().catch(() => {});
  const prepareApp = () =>
    Promise.all([store.dispatch(restoreSession()), loadIconFont()]).finally(SplashScreen.hideAsync);

  const App = () => (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor} onBeforeLift={prepareApp}>
          <ExpoRoot context={routes} location={location} />
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
  return App;
};
