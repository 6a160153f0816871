import { View } from "react-native";
import Avatar from "#atoms/Avatar";
import Icon from "#atoms/Icon";
import { styles } from "./styles.js";

const ICON_PROPS = { org: { name: "megaphone", color: "night" }, group: { name: "people", color: "action" } };

const ChannelAvatar = ({ channel: { type, title }, size = 48 }) =>
  type === "direct" ? (
    <Avatar name={title} size={size} />
  ) : (
    <View style={[styles.circle, styles[type], { width: size, height: size, borderRadius: size / 2 }]}>
      <Icon {...ICON_PROPS[type]} size={size / 2} />
    </View>
  );

export default ChannelAvatar;
