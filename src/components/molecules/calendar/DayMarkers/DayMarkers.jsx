import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { colors, getToneColors } from "#src/theme/palette.js";
import { getItemTone } from "../itemTypes.js";
import { styles } from "./styles.js";

const MAX_TITLE_COUNT = 3;

/** A day's items inside its grid cell: their titles where there is room, or else one dot per colour. */
const DayMarkers = ({ items, showsTitles }) => {
  const { t } = useTranslation();
  if (!showsTitles) {
    return (
      <Row gap={2}>
        {[...new Set(items.map(getItemTone))].map((tone) => (
          <View key={tone} style={[styles.dot, { backgroundColor: tone === "neutral" ? colors.pale : colors[tone] }]} />
        ))}
      </Row>
    );
  }
  const shownItems = [...items].sort((left, right) => left.done - right.done).slice(0, MAX_TITLE_COUNT);
  return (
    <View style={styles.titles}>
      {shownItems.map((item) => (
        <Text
          key={item.key}
          variant="caption"
          numberOfLines={1}
          style={[styles.title, getToneColors(getItemTone(item)), item.done && styles.done]}
        >
          {t(`calendar.itemTitles.${item.type}`, { title: item.title })}
        </Text>
      ))}
      {items.length > shownItems.length && (
        <Text variant="caption" style={styles.title}>
          {t("calendar.more", { count: items.length - shownItems.length })}
        </Text>
      )}
    </View>
  );
};

export default DayMarkers;
