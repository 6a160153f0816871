import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Gradient from "#atoms/Gradient";
import IconButton from "#atoms/IconButton";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { groupBy } from "#core/common/collections.js";
import { addMonths, getMonthGridPeriod, getMonthStart } from "#core/common/months.js";
import { getWeekStart, listDates } from "#core/common/time.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { getToneColors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const DayCell = ({ date, isToday, isSelected, isInMonth, description = {}, minHeight, onPress, children }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { tone, label, disabled } = description;
  const numberColor = isInMonth ? (tone ?? "body") : "muted";
  return (
    <Touchable
      label={[formatDate(date, "long"), isToday && t("today"), label].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.cell,
        { minHeight },
        !isInMonth && styles.outside,
        tone && { backgroundColor: getToneColors(tone).backgroundColor },
        isSelected && styles.selected,
      ]}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          variant={isInMonth ? "label" : "caption"}
          color={isToday ? "inverse" : numberColor}
          maxFontSizeMultiplier={1.4}
        >
          {String(Number(date.slice(8)))}
        </Text>
      </View>
      {children}
    </Touchable>
  );
};

/**
 * A card with one month in whole weeks. getMonthGridPeriod gives the dates that it shows.
 * @param {string} props.month Any date of the month. `onChangeMonth` receives the first date of another month.
 * @param {(date) => { tone?, label?, disabled? }} [props.describeDay] The cell's tint and its spoken description.
 * @param {(date) => import("react").ReactNode} [props.renderDay] Content below the day number. No buttons.
 */
const MonthGrid = ({
  month,
  onChangeMonth,
  today,
  selectedDate,
  onSelectDate,
  firstWeekday = 1,
  cellHeight = 52,
  describeDay,
  renderDay,
}) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const monthStart = getMonthStart(month);
  const { from, to } = getMonthGridPeriod(month, firstWeekday);
  const weeks = [...groupBy(listDates(from, to), (date) => getWeekStart(date, firstWeekday)).values()];
  const moveMonth = (monthCount) => onChangeMonth(addMonths(monthStart, monthCount));

  return (
    <View style={styles.card}>
      <Gradient style={styles.heading}>
        <IconButton
          icon="chevron-back"
          color="inverse"
          label={t("calendar.previousMonth")}
          onPress={() => moveMonth(-1)}
        />
        <Text variant="heading" color="inverse" role="heading" aria-level={2} align="center" grow>
          {formatDate(monthStart, "month")}
        </Text>
        <IconButton
          icon="chevron-forward"
          color="inverse"
          label={t("calendar.nextMonth")}
          onPress={() => moveMonth(1)}
        />
      </Gradient>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map((date) => (
          <Text key={date} variant="caption" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4} grow>
            {formatDate(date, "day")}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <DayCell
              key={date}
              date={date}
              isToday={date === today}
              isSelected={date === selectedDate}
              isInMonth={getMonthStart(date) === monthStart}
              description={describeDay?.(date)}
              minHeight={cellHeight}
              onPress={onSelectDate && (() => onSelectDate(date))}
            >
              {renderDay?.(date)}
            </DayCell>
          ))}
        </View>
      ))}
    </View>
  );
};

export default MonthGrid;
