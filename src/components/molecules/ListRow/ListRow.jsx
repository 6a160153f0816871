import { View } from "react-native";
import Column from "#atoms/Column";
import Icon from "#atoms/Icon";
import IconTile from "#atoms/IconTile";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

/**
 * A row of a SectionCard. It starts with an `icon` tile, a `leading` element or a `barTone` colour bar.
 * Do not put a button in `trailing` of a row that has `onPress`.
 */
const ListRow = ({
  title,
  subtitle,
  value,
  valueCaption,
  valueColor = "body",
  icon,
  tone,
  barTone,
  leading,
  trailing,
  onPress,
  children,
}) => (
  <Touchable onPress={onPress} style={styles.row}>
    {barTone && <View style={[styles.bar, { backgroundColor: colors[barTone] }]} />}
    {icon && <IconTile icon={icon} tone={tone} />}
    {leading}
    <Column gap={2} grow>
      <Text variant="title">{title}</Text>
      {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      {children}
    </Column>
    {value !== undefined && (
      <Column gap={0} align="flex-end" style={styles.value}>
        <Text variant="strong" color={valueColor} align="right">
          {value}
        </Text>
        {Boolean(valueCaption) && (
          <Text variant="caption" align="right">
            {valueCaption}
          </Text>
        )}
      </Column>
    )}
    {trailing}
    {onPress && <Icon name="chevron-forward" size={16} color="placeholder" />}
  </Touchable>
);

export default ListRow;
