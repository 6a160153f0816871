import Card from "#atoms/Card";
import IconTile from "#atoms/IconTile";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** One labelled figure, for a Grid. */
const StatTile = ({ icon, label, value, caption, tone = "action", onPress }) => (
  <Card onPress={onPress} style={styles.tile}>
    <Row>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Text variant="label" grow>
        {label}
      </Text>
    </Row>
    <Text variant="figure" color={tone === "action" ? "title" : tone}>
      {value}
    </Text>
    {Boolean(caption) && <Text variant="caption">{caption}</Text>}
  </Card>
);

export default StatTile;
