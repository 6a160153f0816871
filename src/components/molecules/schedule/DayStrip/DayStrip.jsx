import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Gradient from "#atoms/Gradient";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { listWeekDates } from "#core/schedule/localTime.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { colors } from "#src/theme/palette.js";
import { getCoverageTone } from "../scheduleColors.js";
import { styles } from "./styles.js";

/** Picks a day of the selected week. With `days`, a dot shows whether each is covered. */
const DayStrip = ({ selection: { weekStart, date: selectedDate, today, selectDate }, days }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  const renderDay = (date, index) => {
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        label={formatDate(date, "long")}
        onPress={() => selectDate(date)}
        style={[styles.day, date === today && styles.today]}
      >
        {isSelected && <Gradient style={StyleSheet.absoluteFill} />}
        <Text variant="caption" color={isSelected ? "inverse" : "muted"} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatDate(date, "day")}
        </Text>
        <Text variant="heading" color={isSelected ? "inverse" : "title"} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Text>
        {days && <View style={[styles.dot, { backgroundColor: colors[getCoverageTone(days[index], today)] }]} />}
      </Touchable>
    );
  };
  return (
    <Row gap={0} role="radiogroup" aria-label={t("schedule.week.day")}>
      {listWeekDates(weekStart).map(renderDay)}
    </Row>
  );
};

export default DayStrip;
