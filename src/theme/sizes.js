import { useWindowDimensions } from "react-native";
import { colors } from "./palette.js";

export const TOUCH_SIZE = 44;
export const CONTENT_WIDTH = 960;
export const DIALOG_WIDTH = 560;
export const DRAWER_WIDTH = 256;

export const spacing = { listPadding: 14, listGap: 10, formPadding: 16, formGap: 12 };

export const radii = { field: 8, button: 12, card: 14, pill: 20 };

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radii.card,
  boxShadow: "0 2px 6px rgba(0, 0, 0, 0.08)",
};

export const centeredContent = { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" };

/** Follows the window: `isNarrow` below 360 wide, `isTablet` from 600 (desktops included) and `isDesktop` from 1024. */
export const useLayout = () => {
  const { width, height } = useWindowDimensions();
  return { width, height, isNarrow: width < 360, isTablet: width >= 600, isDesktop: width >= 1024 };
};
