import { useIsFocused } from "@react-navigation/native";
import { Activity } from "react";
import { Platform } from "react-native";

/**
 * Suspends the effects of `children` while a browser hides their screen with display: none. Every row measures 0
 * there, so a running list would render all rows and fetch all pages.
 */
const ScreenActivity = ({ children }) => {
  const isHidden = !useIsFocused() && Platform.OS === "web";
  return <Activity mode={isHidden ? "hidden" : "visible"}>{children}</Activity>;
};

export default ScreenActivity;
