import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Column from "#atoms/Column";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { layOutTimeline } from "#core/schedule/grid.js";
import { listPositions } from "#core/schedule/positions.js";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import { getCoverageTone, getPositionColor } from "../scheduleColors.js";
import { useScheduleFormat } from "../useScheduleFormat.js";
import WarningTags from "../WarningTags/WarningTags.jsx";
import { styles } from "./styles.js";

const DayFigures = ({ day, today }) => {
  const { t } = useTranslation();
  const { describeCoverage, describeGap, formatMoney, formatPercent } = useScheduleFormat();
  const figures = [
    { label: t("schedule.figures.scheduled"), value: describeCoverage(day) },
    day.laborCost && { label: t("schedule.figures.cost"), value: formatMoney(day.laborCost) },
    day.laborPct && { label: t("schedule.figures.laborPct"), value: formatPercent(day.laborPct) },
  ];
  return (
    <Column gap={8} style={styles.row}>
      <Row wrap justify="space-between">
        {figures.filter(Boolean).map(({ label, value }) => (
          <Column key={label} gap={0}>
            <Text variant="caption">{label}</Text>
            <Text variant="strong">{value}</Text>
          </Column>
        ))}
      </Row>
      {day.gap && <InlineMessage tone={getCoverageTone(day, today)} text={describeGap(day, today)} />}
    </Column>
  );
};

/** One day's shifts on a shared timeline, for phones. Without the handlers it is read-only. */
const DaySchedule = ({ week, date, today, restaurant, onAddShift, onPressShift }) => {
  const { t } = useTranslation();
  const { formatDate, formatShiftHours, formatShiftTimes } = useScheduleFormat(restaurant);
  const day = week.days?.find((candidate) => candidate.date === date);
  const shifts = week.shifts.filter((shift) => shift.date === date);
  const bars = layOutTimeline(shifts);
  const positions = listPositions(week.employees);
  const addAction = onAddShift && {
    label: t("schedule.shift.add"),
    variant: "secondary",
    onPress: () => onAddShift({ date }),
  };

  const renderShift = (shift, index) => (
    <Touchable key={shift.id} onPress={onPressShift && (() => onPressShift(shift))} style={styles.row}>
      <Row>
        <Text variant="title" color={shift.employeeId ? "title" : "warning"} grow>
          {shift.employeeName ?? t("schedule.openShift")}
        </Text>
        <Text variant="label" color="body">
          {formatShiftTimes(shift)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, bars[index], { backgroundColor: getPositionColor(positions, shift.position) }]} />
      </View>
      <Row>
        <Text variant="caption" grow>
          {[shift.position, t("schedule.hours", { hours: formatShiftHours(shift) }), shift.note]
            .filter(Boolean)
            .join(" · ")}
        </Text>
        {!shift.published && <Tag label={t("schedule.draft")} />}
      </Row>
      <WarningTags warnings={shift.warnings} />
    </Touchable>
  );

  return (
    <>
      <SectionCard title={formatDate(date, "long")}>
        {day && <DayFigures day={day} today={today} />}
        {shifts.map(renderShift)}
        {shifts.length === 0 && (
          <EmptyState icon="calendar-number-outline" text={t("schedule.week.emptyDay")} action={addAction} />
        )}
      </SectionCard>
      {day && <Text variant="caption">{t("schedule.minorRules")}</Text>}
    </>
  );
};

export default DaySchedule;
