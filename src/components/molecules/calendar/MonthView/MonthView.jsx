import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getMonthStart } from "#core/common/months.js";
import EmptyState from "#molecules/EmptyState";
import MonthGrid from "#molecules/MonthGrid";
import QueryState from "#molecules/QueryState";
import { useFormat } from "#src/hooks/useFormat.js";
import { useLayout } from "#src/theme/sizes.js";
import DayCard from "../DayCard/DayCard.jsx";
import DayMarkers from "../DayMarkers/DayMarkers.jsx";
import { styles } from "./styles.js";

const SIDE_BY_SIDE_WIDTH = 1200;
const CELL_HEIGHTS = { dots: 46, titles: 108 };

/** The month of `selectedDate`, with that day's items below it or, in a wide window, beside it. */
const MonthView = ({ agenda, nodeId, today, header, addActions, firstWeekday, selectedDate, onSelectDate }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { width, isTablet } = useLayout();
  const isSideBySide = width >= SIDE_BY_SIDE_WIDTH;
  const listItems = (date) => agenda.itemsByDate.get(date) ?? [];
  const selectedItems = listItems(selectedDate);

  return (
    <>
      {header}
      <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
        <View style={isSideBySide && styles.grid}>
          <MonthGrid
            month={selectedDate}
            onChangeMonth={(month) => onSelectDate(month === getMonthStart(today) ? today : month)}
            today={today}
            selectedDate={selectedDate}
            onSelectDate={onSelectDate}
            firstWeekday={firstWeekday}
            cellHeight={isTablet ? CELL_HEIGHTS.titles : CELL_HEIGHTS.dots}
            describeDay={(date) => ({ label: t("calendar.itemCount", { count: listItems(date).length }) })}
            renderDay={(date) => <DayMarkers items={listItems(date)} showsTitles={isTablet} />}
          />
        </View>
        <View style={isSideBySide && styles.day}>
          <DayCard
            key={selectedDate}
            title={formatDate(selectedDate, "long")}
            items={selectedItems}
            agenda={agenda}
            nodeId={nodeId}
          >
            {selectedItems.length === 0 && (
              <QueryState query={agenda.query}>
                {() => <EmptyState icon="sunny-outline" text={t("calendar.emptyDay")} {...addActions} />}
              </QueryState>
            )}
          </DayCard>
        </View>
      </View>
    </>
  );
};

export default MonthView;
