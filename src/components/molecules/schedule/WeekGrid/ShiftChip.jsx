import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Column from "#atoms/Column";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { getPositionColor } from "../scheduleColors.js";
import { useScheduleFormat } from "../useScheduleFormat.js";
import { styles } from "./styles.js";

/** A shift in the grid. Its second line is its gravest warning, or else its position. Other props go to Touchable. */
const ShiftChip = ({ shift, restaurant, positions, ...props }) => {
  const { t } = useTranslation();
  const { formatDate, formatShiftTimes, formatShortShiftTimes } = useScheduleFormat(restaurant);
  const warningTexts = (shift.warnings ?? []).map((warning) => t(`schedule.warnings.${warning}`));
  const hasWarning = warningTexts.length > 0;
  const countText = shift.count > 1 && t("schedule.peopleCount", { total: shift.count });
  const labelParts = [
    shift.employeeName ?? t("schedule.openShift"),
    formatDate(shift.date, "weekday"),
    formatShiftTimes(shift),
    countText,
    shift.position,
    !shift.published && t("schedule.draft"),
    ...warningTexts,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      style={[styles.chip, shift.published ? styles.published : styles.draft, hasWarning && styles.warned]}
      {...props}
    >
      <View style={[styles.chipBar, { backgroundColor: getPositionColor(positions, shift.position) }]} />
      <Column gap={0} grow>
        <Text variant="caption" color="title" style={[styles.chipText, styles.chipTimes]}>
          {formatShortShiftTimes(shift)}
        </Text>
        <Row gap={3}>
          {hasWarning && <Icon name="warning" size={12} color="warning" />}
          <Text variant="caption" color={hasWarning ? "warning" : "muted"} numberOfLines={1} style={styles.chipText}>
            {warningTexts[0] ?? [countText, shift.position, shift.note].filter(Boolean).join(" · ")}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
};

export default ShiftChip;
