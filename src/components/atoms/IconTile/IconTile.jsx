import { View } from "react-native";
import Icon from "#atoms/Icon";
import { getToneColors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const IconTile = ({ icon, tone = "action" }) => (
  <View style={[styles.tile, { backgroundColor: getToneColors(tone).backgroundColor }]}>
    <Icon name={icon} color={tone} />
  </View>
);

export default IconTile;
