import { View } from "react-native";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { useLayout } from "#src/theme/sizes.js";
import { styles } from "./styles.js";

/** `figures` are `{ label, value, caption, onPress }`; falsy ones are skipped. `onPress` opens the working. */
const SummaryBanner = ({ icon, figures }) => {
  const { isTablet } = useLayout();
  const shownFigures = figures.filter(Boolean);
  const hasRoom = isTablet || shownFigures.length === 1;
  return (
    <Gradient style={styles.banner}>
      <Row grow wrap gap={14} align="flex-start">
        {shownFigures.map(({ label, value, caption, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.figure}>
            <Row gap={4}>
              <Text variant="label" color="inverse">
                {label}
              </Text>
              {onPress && <Icon name="information-circle-outline" size={15} color="inverse" />}
            </Row>
            <Text variant={hasRoom ? "display" : "figure"} color="inverse">
              {value}
            </Text>
            {Boolean(caption) && (
              <Text variant="caption" color="inverse">
                {caption}
              </Text>
            )}
          </Touchable>
        ))}
      </Row>
      {hasRoom && (
        <View style={styles.icon}>
          <Icon name={icon} size={28} color="inverse" />
        </View>
      )}
    </Gradient>
  );
};

export default SummaryBanner;
