import { Children } from "react";
import { View } from "react-native";
import { spacing, useLayout } from "#src/theme/sizes.js";

/** Equal-width cells. `columns` is one count, or `[phone, tablet, desktop]` counts. */
const Grid = ({ columns = [1, 2, 2], gap = spacing.formGap, children }) => {
  const { isTablet, isDesktop } = useLayout();
  const columnCount = Array.isArray(columns) ? columns[Number(isTablet) + Number(isDesktop)] : columns;
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", margin: -gap / 2 }}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={{ width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
};

export default Grid;
