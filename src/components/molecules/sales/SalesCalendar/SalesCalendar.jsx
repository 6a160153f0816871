import { useTranslation } from "react-i18next";
import Icon from "#atoms/Icon";
import { indexBy } from "#core/common/collections.js";
import MonthGrid from "#molecules/MonthGrid";
import { useFormat } from "#src/hooks/useFormat.js";

/** A month in which recorded days are ticked and missing ones marked. `days` is undefined while they load. */
const SalesCalendar = ({ days, missingDates = [], today, onOpenDay, onEnterDay, ...gridProps }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const daysByDate = indexBy(days ?? [], (day) => day.date);

  const describeDay = (date) => {
    if (daysByDate.has(date)) return { tone: "good", label: formatMoney(daysByDate.get(date).sales) };
    const disabled = !days || !onEnterDay || date > today;
    return missingDates.includes(date) ? { tone: "warning", label: t("sales.missing"), disabled } : { disabled };
  };

  const renderDay = (date) => {
    if (daysByDate.has(date)) return <Icon name="checkmark" size={16} color="good" />;
    return missingDates.includes(date) && <Icon name="alert-circle-outline" size={16} color="warning" />;
  };

  return (
    <MonthGrid
      {...gridProps}
      today={today}
      describeDay={describeDay}
      renderDay={renderDay}
      onSelectDate={(date) => (daysByDate.has(date) ? onOpenDay(daysByDate.get(date)) : onEnterDay(date))}
    />
  );
};

export default SalesCalendar;
