import { useTranslation } from "react-i18next";
import { Animated, FlatList, Platform, View } from "react-native";
import Column from "#atoms/Column";
import { renderListScrollView } from "#atoms/ListScrollView";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { buildGridRows } from "#core/schedule/grid.js";
import { listWeekDates } from "#core/schedule/localTime.js";
import { listPositions } from "#core/schedule/positions.js";
import GridHeading from "./GridHeading.jsx";
import GridRow from "./GridRow.jsx";
import ShiftChip from "./ShiftChip.jsx";
import { styles } from "./styles.js";
import { useShiftDrag } from "./useShiftDrag.js";

const HEADING_ITEM = { employeeId: "heading" };

// Index 0 is the list's header component.
const STICKY_INDICES = [1];

const Legend = () => {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.legend}>
      <View style={[styles.swatch, styles.published]} />
      <Text variant="caption">{t("schedule.published")}</Text>
      <View style={[styles.swatch, styles.draft]} />
      <Text variant="caption">{t("schedule.draft")}</Text>
      <Text variant="caption" align="right" grow>
        {Platform.OS === "web" ? t("schedule.week.dragHint") : t("schedule.week.holdHint")} {t("schedule.minorRules")}
      </Text>
    </Row>
  );
};

/** People by days, below `children`, which scroll with it. `week` is undefined while it loads. Without the handlers it is read-only. */
const WeekGrid = ({ week, restaurant, today, onAddShift, onPressShift, onDropShift, onPressDay, children }) => {
  const dates = week ? listWeekDates(week.weekStart) : [];
  const rows = week ? buildGridRows(week, dates, { includeOpenRow: Boolean(onAddShift) }) : [];
  const positions = listPositions(week?.employees ?? []);
  const { containerRef, draggedShift, target, pointer, panHandlers, getShiftHandlers, registerRow } = useShiftDrag({
    rows,
    onDropShift,
  });

  const renderItem = ({ item }) =>
    item === HEADING_ITEM ? (
      <GridHeading dates={dates} days={week.days} today={today} onPressDay={onPressDay} />
    ) : (
      <GridRow
        row={item}
        isLast={item === rows.at(-1)}
        cellsRef={(view) => registerRow(item.employeeId, view)}
        targetDate={target?.employeeId === item.employeeId ? target.date : undefined}
        restaurant={restaurant}
        positions={positions}
        getShiftHandlers={getShiftHandlers}
        onAddShift={onAddShift}
        onPressShift={onPressShift}
      />
    );

  return (
    <View ref={containerRef} collapsable={false} style={styles.container} {...panHandlers}>
      <FlatList
        data={rows.length > 0 ? [HEADING_ITEM, ...rows] : []}
        keyExtractor={(item) => String(item.employeeId)}
        renderItem={renderItem}
        renderScrollComponent={renderListScrollView}
        initialNumToRender={16}
        windowSize={5}
        stickyHeaderIndices={rows.length > 0 ? STICKY_INDICES : undefined}
        scrollEnabled={!draggedShift}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<Column style={styles.header}>{children}</Column>}
        ListFooterComponent={week && onAddShift ? Legend : null}
      />
      {draggedShift && target && (
        <Animated.View style={[styles.ghost, { transform: pointer.getTranslateTransform() }]}>
          <ShiftChip shift={draggedShift} restaurant={restaurant} positions={positions} />
        </Animated.View>
      )}
    </View>
  );
};

export default WeekGrid;
