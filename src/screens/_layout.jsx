import { DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSelector } from "react-redux";
import { renderScreenLayout } from "#shell/ModuleStack";
import ToastHost from "#shell/ToastHost";
import i18n, { getDeviceLanguage } from "#src/locales/i18n.js";
import { setDocumentLanguage } from "../services/device/documentLanguage";
import { colors } from "#src/theme/palette.js";
import { usePairedDeviceMode } from "./usePairedDeviceMode.js";
import { usePendingLink } from "./usePendingLink.js";

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page, border: colors.divider },
};

// An edge swipe must not leave the kiosk or the display.
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false };

const RootLayout = () => {
  const status = useSelector((state) => state.session.status);
  const language =
    useSelector((state) => state.session.user?.language ?? state.preferences.language) ?? getDeviceLanguage();
  useEffect(() => {
    i18n.changeLanguage(language);
    setDocumentLanguage(language);
  }, [language]);
  usePendingLink(status === "member");
  usePairedDeviceMode(status === "member");

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={THEME}>
        <StatusBar style="light" />
        <ToastHost>
          <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
            <Stack.Protected guard={status === "member"}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={status === "signedOut"}>
              <Stack.Screen name="(signed-out)/sign-in" />
            </Stack.Protected>
            <Stack.Protected guard={status === "newcomer"}>
              <Stack.Screen name="(signed-out)/new-organization" />
            </Stack.Protected>
          </Stack>
        </ToastHost>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};

export default RootLayout;
