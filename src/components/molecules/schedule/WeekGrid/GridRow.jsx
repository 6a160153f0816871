import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { useScheduleFormat } from "../useScheduleFormat.js";
import ShiftChip from "./ShiftChip.jsx";
import { styles } from "./styles.js";

const EmployeeCell = ({ employee: { name, position, hours, hoursElsewhere, overtimeHours } }) => {
  const { t } = useTranslation();
  const { describeHours, formatQuantity } = useScheduleFormat();
  const details = [
    hours && describeHours(hours),
    Number(hoursElsewhere) > 0 && t("schedule.hoursElsewhere", { hours: formatQuantity(hoursElsewhere) }),
    position,
  ];
  return (
    <>
      <Text variant="label" color="title" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {details.filter(Boolean).join(" · ")}
      </Text>
      {Number(overtimeHours) > 0 && (
        <Text variant="caption" color="warning">
          {t("schedule.overtimeHours", { hours: formatQuantity(overtimeHours) })}
        </Text>
      )}
    </>
  );
};

/** One employee's week, or the open shifts. `targetDate` is the cell that a dragged shift is over. */
const GridRow = ({
  row: { employee, cells },
  isLast,
  cellsRef,
  targetDate,
  getShiftHandlers,
  onAddShift,
  onPressShift,
  ...chipProps
}) => {
  const { t } = useTranslation();
  const { formatDate } = useScheduleFormat();
  const canAdd = Boolean(onAddShift) && (employee?.isActive ?? true);

  const renderShift = (shift) => {
    const handlers = onPressShift && { ...getShiftHandlers(shift), onPress: () => onPressShift(shift) };
    return <ShiftChip key={shift.id} shift={shift} {...chipProps} {...handlers} />;
  };
  const renderAddButton = ({ date, absence }) => (
    <Touchable
      label={t("schedule.shift.addFor", {
        name: employee?.name ?? t("schedule.openShift"),
        date: formatDate(date, "weekday"),
      })}
      onPress={() => onAddShift({ employee, date })}
      style={[styles.addButton, absence && styles.absent]}
    >
      {absence ? (
        <Text variant="caption" numberOfLines={1}>
          {t(`schedule.warnings.${absence}`)}
        </Text>
      ) : (
        <Icon name="add" size={16} color="pale" />
      )}
    </Touchable>
  );

  return (
    <View style={[styles.row, !employee && styles.openRow, isLast && styles.lastRow]}>
      <View style={styles.nameCell}>
        {employee ? (
          <EmployeeCell employee={employee} />
        ) : (
          <Text variant="label" color="title">
            {t("schedule.openShifts")}
          </Text>
        )}
      </View>
      <View ref={cellsRef} collapsable={false} style={styles.cells}>
        {cells.map((cell) => (
          <View key={cell.date} style={[styles.cell, cell.date === targetDate && styles.target]}>
            {cell.shifts.map(renderShift)}
            {cell.shifts.length === 0 && canAdd && renderAddButton(cell)}
          </View>
        ))}
      </View>
    </View>
  );
};

export default GridRow;
