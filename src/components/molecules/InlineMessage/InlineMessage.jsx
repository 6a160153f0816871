import Button from "#atoms/Button";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { getToneColors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const ICONS = {
  action: "information-circle-outline",
  neutral: "information-circle-outline",
  good: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

/** A tinted banner. `action` is an optional `{ label, onPress }`. */
const InlineMessage = ({ text, tone = "action", icon, action }) => {
  const { color, backgroundColor } = getToneColors(tone);
  return (
    <Row wrap justify="flex-end" style={[styles.message, { backgroundColor, borderColor: `${color}33` }]}>
      <Row style={styles.content}>
        <Icon name={icon ?? ICONS[tone]} color={tone} />
        <Text color={tone} role={tone === "danger" ? "alert" : undefined} grow>
          {text}
        </Text>
      </Row>
      {action && <Button variant="plain" {...action} />}
    </Row>
  );
};

export default InlineMessage;
