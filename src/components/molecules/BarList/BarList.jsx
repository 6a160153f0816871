import { View } from "react-native";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

/** A ranking as horizontal bars. `rows` are `{ key, label, value, valueText, caption, isAlert, onPress }`. */
const BarList = ({ rows }) => {
  const maxValue = Math.max(...rows.map((row) => Math.abs(row.value))) || 1;
  return (
    <View>
      {rows.map(({ key, label, value, valueText, caption, isAlert, onPress }) => (
        <Touchable key={key ?? label} onPress={onPress} style={styles.row}>
          <Row>
            <Text variant="title" numberOfLines={2} grow>
              {label}
            </Text>
            <Text variant="strong" color={isAlert ? "warning" : "body"}>
              {valueText}
            </Text>
            {onPress && <Icon name="chevron-forward" size={16} color="placeholder" />}
          </Row>
          <View style={styles.track}>
            <Gradient
              name={isAlert ? "attention" : "decorative"}
              style={[styles.bar, { width: `${(Math.abs(value) / maxValue) * 100}%` }]}
            />
          </View>
          {Boolean(caption) && <Text variant="caption">{caption}</Text>}
        </Touchable>
      ))}
    </View>
  );
};

export default BarList;
