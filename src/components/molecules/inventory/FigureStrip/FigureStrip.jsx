import Column from "#atoms/Column";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** A line of `figures`, each `{ label, value, color }`. */
const FigureStrip = ({ figures }) => (
  <Row align="flex-start" style={styles.strip}>
    {figures.map(({ label, value, color = "title" }) => (
      <Column key={label} gap={0} align="center" grow>
        <Text variant="caption" align="center">
          {label}
        </Text>
        <Text variant="strong" color={color} align="center">
          {value || "–"}
        </Text>
      </Column>
    ))}
  </Row>
);

export default FigureStrip;
