import Card from "#atoms/Card";
import CountBadge from "#atoms/CountBadge";
import IconTile from "#atoms/IconTile";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { useLayout } from "#src/theme/sizes.js";
import { styles } from "./styles.js";

/** A line of up to four shortcuts, each `{ icon, label, badgeCount, onPress }`. Falsy entries are skipped. */
const ActionTiles = ({ actions }) => {
  const { isNarrow, isTablet } = useLayout();
  return (
    <Row align="stretch" wrap={isNarrow}>
      {actions.filter(Boolean).map(({ icon, label, badgeCount, onPress }) => (
        <Card
          key={label}
          label={label}
          onPress={onPress}
          style={[styles.tile, isNarrow && styles.narrowTile, isTablet && styles.wideTile]}
        >
          <IconTile icon={icon} />
          <Text variant={isTablet ? "title" : "label"} color="title" align="center">
            {label}
          </Text>
          <CountBadge count={badgeCount} style={styles.badge} />
        </Card>
      ))}
    </Row>
  );
};

export default ActionTiles;
