import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "#atoms/Button";
import Card from "#atoms/Card";
import CountBadge from "#atoms/CountBadge";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { addDays } from "#core/common/time.js";
import { getWeekPeriod } from "#core/schedule/localTime.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

/** Steps through weeks. `shortcuts` are `{ icon, label, badgeCount, onPress }` buttons beside it, for wide screens. */
const WeekPicker = ({ selection: { weekStart, today, selectDate }, shortcuts, children }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { from, to } = getWeekPeriod(weekStart);
  const selectWeek = (dayCount) => {
    const period = getWeekPeriod(addDays(weekStart, dayCount));
    selectDate(period.from <= today && today <= period.to ? today : period.from);
  };

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" gap={0}>
        <Row gap={0} grow={!shortcuts}>
          <IconButton icon="chevron-back" label={t("schedule.week.previous")} onPress={() => selectWeek(-7)} />
          <IconButton icon="chevron-forward" label={t("schedule.week.next")} onPress={() => selectWeek(7)} />
          <Text variant="title" grow={!shortcuts} style={styles.title}>
            {formatDate(from, "short")} – {formatDate(to, "short")}
          </Text>
          {(today < from || today > to) && (
            <Button variant="plain" label={t("today")} onPress={() => selectDate(today)} />
          )}
        </Row>
        {shortcuts && (
          <Row gap={0}>
            {shortcuts.map(({ badgeCount, ...button }) => (
              <View key={button.label}>
                <Button variant="plain" {...button} />
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
            ))}
          </Row>
        )}
      </Row>
      {children}
    </Card>
  );
};

export default WeekPicker;
