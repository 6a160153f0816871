import Gradient from "#atoms/Gradient";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

const getInitials = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();

const Avatar = ({ name, size = 40 }) => (
  <Gradient aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius: size / 2 }]}>
    <Text
      variant="strong"
      color="inverse"
      allowFontScaling={false}
      style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
    >
      {getInitials(name)}
    </Text>
  </Gradient>
);

export default Avatar;
