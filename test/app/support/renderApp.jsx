import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderAsync } from "@testing-library/react-native";
import { usePathname } from "expo-router";
import { readdirSync } from "node:fs";
import path from "node:path";
import { Dimensions, Text } from "react-native";
import { createApp } from "#src/createApp.jsx";
import RootLayout from "#src/screens/_layout.jsx";
import { createTokenStorage } from "#src/services/tokenStorage.js";
import { createInProcessChat } from "../../support/inProcessChat.js";

const SCREENS_DIRECTORY = path.resolve("src/screens");
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const RootLayoutWithPathname = () => (
  <>
    <RootLayout />
    <Pathname />
  </>
);

const Pathname = () => <Text testID="pathname">{usePathname()}</Text>;

const loadRoute = (file) =>
  file === "./_layout.jsx" ? { default: RootLayoutWithPathname } : require(path.join(SCREENS_DIRECTORY, file));

// The equivalent of the bundler's require.context in src/routes.js. Each app gets its own, because on Android the
// router restores the last location of a context that it has seen.
const createRoutes = () =>
  Object.assign((file) => loadRoute(file), {
    keys: () =>
      readdirSync(SCREENS_DIRECTORY, { recursive: true })
        .filter((file) => file.endsWith(".jsx"))
        .map((file) => `./${file}`),
  });

/** Renders the whole app at `location` on a phone-sized window, signed in when `session` is given. */
export const renderApp = async ({ dataAccess, session, location = "/" }) => {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  await AsyncStorage.clear();
  if (session) {
    const { token, ...state } = session;
    const persisted = { session: JSON.stringify({ ...state, status: "member" }), _persist: '{"version":1}' };
    await AsyncStorage.setItem("persist:root", JSON.stringify(persisted));
    await createTokenStorage("user").writeToken(token);
  }
  const services = { dataAccess, chat: createInProcessChat(), mediaStorage: { resolveUrl: (url) => url } };
  const App = createApp({ routes: createRoutes(), services, location });
  return renderAsync(<App />);
};
