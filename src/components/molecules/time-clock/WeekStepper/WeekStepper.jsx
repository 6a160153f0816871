import { useTranslation } from "react-i18next";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { addDays } from "#core/common/time.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

/** Steps `value` (a week's first date) by a week, up to `max`. The label covers `dayCount` days. */
const WeekStepper = ({ value, max, dayCount = 7, onChange }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t("timeClock.previousWeek")}
        onPress={() => onChange(addDays(value, -7))}
      />
      <Text variant="title" align="center" aria-live="polite" grow>
        {`${formatDate(value, "short")} – ${formatDate(addDays(value, dayCount - 1))}`}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t("timeClock.nextWeek")}
        disabled={value >= max}
        onPress={() => onChange(addDays(value, 7))}
      />
    </Row>
  );
};

export default WeekStepper;
