import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getBusinessDate, MINUTE_MS } from "#core/common/time.js";
import { useFormat } from "#src/hooks/useFormat.js";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvas, useCanvasStyles } from "../DisplayBoard/canvas.js";
import { accents } from "../DisplayBoard/theme.js";
import Medallion from "../Medallion/Medallion.jsx";
import SlideLabel from "../SlideLabel/SlideLabel.jsx";
import { styles as canvasStyles } from "./styles.js";

const COUNTDOWN_MINUTES = 60;
const MEDALLION_SIZE = 88;

/** `describeTime(shift)` returns the row's `{ time, caption }`. */
const ShiftColumn = ({ icon, title, accent, shifts, describeTime }) => {
  const styles = useCanvasStyles(canvasStyles);
  const { heightRatio } = useCanvas();
  const renderShift = (shift) => {
    const { time, caption } = describeTime(shift);
    return (
      <View key={shift.id} style={[styles.row, { height: styles.row.height * heightRatio }]}>
        <Medallion name={shift.name} size={MEDALLION_SIZE} accent={accent} />
        <View style={styles.person}>
          <BoardText style={styles.primary}>{shift.name}</BoardText>
          {Boolean(shift.position) && <BoardText style={styles.secondary}>{shift.position}</BoardText>}
        </View>
        <View style={styles.schedule}>
          <BoardText style={styles.secondary}>{caption}</BoardText>
          <BoardText style={[styles.primary, { color: accent }]}>{time}</BoardText>
        </View>
      </View>
    );
  };
  return (
    <View style={styles.column}>
      <SlideLabel icon={icon} text={title} accent={accent} />
      {shifts.map(renderShift)}
    </View>
  );
};

const ShiftsSlide = ({ slide: { currentShifts, nextShifts }, restaurant, now }) => {
  const { t } = useTranslation();
  const styles = useCanvasStyles(canvasStyles);
  const { formatDate, formatTime } = useFormat(restaurant);

  const describeStart = ({ start }) => {
    const minuteCount = Math.ceil((Date.parse(start) - now) / MINUTE_MS);
    if (minuteCount <= COUNTDOWN_MINUTES) return t("display.board.startsIn", { minuteCount });
    const isToday = getBusinessDate(start, restaurant) === getBusinessDate(now, restaurant);
    return isToday ? t("today") : formatDate(start, "weekday");
  };

  return (
    <View style={styles.slide}>
      {currentShifts.length > 0 && (
        <ShiftColumn
          icon="flame"
          title={t("display.shifts.current")}
          accent={accents.mint}
          shifts={currentShifts}
          describeTime={(shift) => ({ time: formatTime(shift.end), caption: t("display.board.until") })}
        />
      )}
      {nextShifts.length > 0 && (
        <ShiftColumn
          icon="time"
          title={t("display.shifts.next")}
          accent={accents.gold}
          shifts={nextShifts}
          describeTime={(shift) => ({ time: formatTime(shift.start), caption: describeStart(shift) })}
        />
      )}
    </View>
  );
};

export default ShiftsSlide;
