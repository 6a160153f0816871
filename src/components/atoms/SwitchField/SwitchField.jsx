import { Platform, Switch } from "react-native";
import Column from "#atoms/Column";
import IconTile from "#atoms/IconTile";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const TRACK_COLORS = { true: colors.action, false: colors.placeholder };
const THUMB_PROPS = Platform.select({ web: { activeThumbColor: colors.card }, default: { hitSlop: 12 } });

/** A settings row: optional icon tile, label, hint and switch. `padded` fits it into a SectionCard. */
const SwitchField = ({ label, hint, icon, value, onChange, disabled, padded = false }) => (
  <Row gap={12} style={[styles.row, padded && styles.padded]}>
    {icon && <IconTile icon={icon} />}
    <Column gap={0} grow>
      <Text variant="title">{label}</Text>
      {Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </Column>
    <Switch
      aria-label={label}
      value={Boolean(value)}
      disabled={disabled}
      trackColor={TRACK_COLORS}
      thumbColor={colors.card}
      onValueChange={onChange}
      style={styles.control}
      {...THUMB_PROPS}
    />
  </Row>
);

export default SwitchField;
