import { DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSelector } from "react-redux";
import { renderScreenLayout } from "#shell/ModuleStack";
import ToastHost from "#shell/ToastHost";
import i18n, { getDeviceLanguage } from "#src/locales/i18n.js";
import { colors } from "#src/theme/palette.js";
import { usePairedDeviceMode } from "./usePairedDeviceMode.js";
import { usePendingLink } from "./usePendingLink.js";

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page, border: colors.divider },
};

const RootLayout = () => {
  const status = useSelector((state) => state.session.status);
  const language = useSelector((state) => state.session.user?.language ?? state.preferences.language);
  useEffect(() => {
    i18n.changeLanguage(language ?? getDeviceLanguage());
  }, [language]);
  usePendingLink(status === "member");
  usePairedDeviceMode(status === "member");

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={THEME}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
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
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};

export default RootLayout;
