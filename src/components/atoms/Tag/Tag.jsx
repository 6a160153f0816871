import { View } from "react-native";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import { getToneColors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

/** @param {"neutral"|"action"|"good"|"warning"|"danger"} [props.tone] */
const Tag = ({ label, tone = "neutral", icon }) => (
  <View style={[styles.tag, { backgroundColor: getToneColors(tone).backgroundColor }]}>
    {icon && <Icon name={icon} size={13} color={tone} />}
    <Text variant="caption" color={tone} numberOfLines={1} style={styles.label}>
      {label}
    </Text>
  </View>
);

export default Tag;
