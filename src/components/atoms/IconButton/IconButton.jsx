import CountBadge from "#atoms/CountBadge";
import Icon from "#atoms/Icon";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

/** `label` is required: it is the control's only accessible name. */
const IconButton = ({ icon, label, color = "action", badgeCount = 0, disabled, onPress, style }) => (
  <Touchable label={label} disabled={disabled} onPress={onPress} style={[styles.button, style]}>
    <Icon name={icon} size={24} color={color} />
    <CountBadge count={badgeCount} style={styles.badge} />
  </Touchable>
);

export default IconButton;
