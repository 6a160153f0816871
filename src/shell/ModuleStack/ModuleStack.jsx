import { Stack } from "expo-router";
import { useRef } from "react";
import ScreenBoundary from "#shell/ScreenBoundary";

export const renderScreenLayout = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

/**
 * The layout of every module directory. The menu, or a link from another module, pushes a screen over those left
 * here earlier. They are then dropped, so that Back returns to where the link was.
 */
const ModuleStack = () => {
  // The key of the top route while another module has the focus, and otherwise null.
  const exitKeyRef = useRef(null);
  const buildListeners = ({ route, navigation }) => ({
    blur: () => {
      if (navigation.getState().routes.at(-1).key === route.key) exitKeyRef.current = route.key;
    },
    focus: () => {
      const isLinked = exitKeyRef.current !== null && exitKeyRef.current !== route.key;
      exitKeyRef.current = null;
      if ((isLinked || route.name === "index") && navigation.getState().index > 0)
        navigation.reset({ routes: [route] });
    },
  });
  return (
    <Stack screenOptions={{ headerShown: false }} screenListeners={buildListeners} screenLayout={renderScreenLayout} />
  );
};

export default ModuleStack;
