import { View } from "react-native";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

/** `role` is "radio" for one choice of several, or "checkbox" for an independent one. */
const Chip = ({ ref, label, icon, selected = false, role = "radio", onPress }) => (
  <Touchable ref={ref} role={role} label={label} aria-checked={selected} onPress={onPress} style={styles.target}>
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={selected ? "inverse" : "title"} />}
      <Text variant="label" color={selected ? "inverse" : "title"}>
        {label}
      </Text>
    </View>
  </Touchable>
);

export default Chip;
