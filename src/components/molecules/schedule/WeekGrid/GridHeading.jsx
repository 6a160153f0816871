import { View } from "react-native";
import ProgressBar from "#atoms/ProgressBar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { getCoverageTone } from "../scheduleColors.js";
import { useScheduleFormat } from "../useScheduleFormat.js";
import { styles } from "./styles.js";

/** The dates and, with `days`, each one's hours, cost and projected labor %. */
const GridHeading = ({ dates, days, today, onPressDay }) => {
  const { describeCoverage, describeHours, formatQuantity, formatDate, formatMoney, formatPercent } =
    useScheduleFormat();

  const renderFigures = (day) => (
    <>
      <ProgressBar
        value={Number(day.coveragePct) / 100}
        tone={getCoverageTone(day, today)}
        label={describeCoverage(day)}
      />
      <Text variant="caption" color="body">
        {day.sales !== null && `${formatQuantity(day.scheduledHours)}/`}
        {describeHours(day.sales === null ? day.scheduledHours : day.neededHours)}
      </Text>
      {Boolean(day.laborCost) && (
        <Row wrap gap={0} justify="space-between" style={styles.costs}>
          <Text variant="caption">{formatMoney(day.laborCost)}</Text>
          {Boolean(day.laborPct) && <Text variant="caption">{formatPercent(day.laborPct)}</Text>}
        </Row>
      )}
    </>
  );
  return (
    <View style={[styles.row, styles.heading]}>
      <View style={styles.nameCell} />
      <View style={styles.cells}>
        {dates.map((date, index) => (
          <Touchable
            key={date}
            onPress={onPressDay && (() => onPressDay(date))}
            style={[styles.cell, styles.headingCell, date === today && styles.today]}
          >
            <Text variant="label" color={date === today ? "action" : "title"}>
              {formatDate(date, "weekday")}
            </Text>
            {days && renderFigures(days[index])}
          </Touchable>
        ))}
      </View>
    </View>
  );
};

export default GridHeading;
