import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { Platform } from "react-native";
import { useLayout } from "#src/theme/sizes.js";

const MIN_ROW_HEIGHT = 50;

/**
 * A FlashList for a screen that stays mounted. A browser hides an inactive screen with display: none, where every row
 * measures 0 and the list would render all rows and fetch all pages. A hidden list therefore gets only the rows up to
 * its scroll position.
 */
const ScreenList = ({ data, onEndReached, ...listProps }) => {
  const isHidden = !useIsFocused() && Platform.OS === "web";
  const { height } = useLayout();
  const scrollOffsetRef = useRef(0);
  if (isHidden) {
    const rowCount = Math.ceil((scrollOffsetRef.current + height) / MIN_ROW_HEIGHT);
    return <FlashList data={data.slice(0, rowCount)} {...listProps} />;
  }

  const onScroll = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };
  return <FlashList data={data} onEndReached={onEndReached} onScroll={onScroll} {...listProps} />;
};

export default ScreenList;
