import { View } from "react-native";

const Row = ({ gap = 8, align = "center", justify, wrap = false, grow = false, style, ...props }) => (
  <View
    style={[
      { flexDirection: "row", gap, alignItems: align, justifyContent: justify, flexWrap: wrap ? "wrap" : "nowrap" },
      grow && { flex: 1 },
      style,
    ]}
    {...props}
  />
);

export default Row;
