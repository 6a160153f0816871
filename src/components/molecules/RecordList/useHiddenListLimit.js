import { useIsFocused } from "@react-navigation/native";
import { useRef } from "react";
import { Platform } from "react-native";
import { useLayout } from "#src/theme/sizes.js";

const MIN_ROW_HEIGHT = 50;

/**
 * Returns FlashList's `data`, `onEndReached` and `onScroll`. A browser hides an inactive screen with display: none,
 * where every row measures 0 and the list would render all rows and fetch all pages. A hidden list therefore gets
 * only the rows up to its scroll position.
 */
export const useHiddenListLimit = (records, onEndReached) => {
  const isHidden = !useIsFocused() && Platform.OS === "web";
  const { height } = useLayout();
  const scrollOffsetRef = useRef(0);
  if (isHidden) return { data: records.slice(0, Math.ceil((scrollOffsetRef.current + height) / MIN_ROW_HEIGHT)) };

  const onScroll = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };
  return { data: records, onEndReached, onScroll };
};
