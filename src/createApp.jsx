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
  const loadSession = () => store.dispatch(restoreSession()).finally(SplashScreen.hideAsync);

  const App = () => (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor} onBeforeLift={loadSession}>
          <ExpoRoot context={routes} location={location} />
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
  return App;
};
