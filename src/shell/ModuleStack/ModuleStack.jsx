import { Stack } from "expo-router";
import ScreenBoundary from "#shell/ScreenBoundary";

// Opening a module from the menu pushes its index over the screens left there, which are then dropped.
const buildListeners = ({ route, navigation }) => ({
  focus: () => {
    if (route.name === "index" && navigation.getState().index > 0) navigation.reset({ routes: [route] });
  },
});

export const renderScreenLayout = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

/** The layout of every module directory. */
const ModuleStack = () => (
  <Stack screenOptions={{ headerShown: false }} screenListeners={buildListeners} screenLayout={renderScreenLayout} />
);

export default ModuleStack;
