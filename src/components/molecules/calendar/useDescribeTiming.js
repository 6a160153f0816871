import { useTranslation } from "react-i18next";
import { DAY_MS } from "#core/common/time.js";
import { useFormat } from "#src/hooks/useFormat.js";

/** Returns `describeTiming(item)`: its hours, with the dates only when it lasts more than a day. */
export const useDescribeTiming = () => {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateTime } = useFormat();
  return ({ allDay, start, end, startDate, endDate, timezone }) => {
    if (allDay) {
      return startDate === endDate
        ? t("calendar.allDay")
        : `${formatDate(startDate, "short")} – ${formatDate(endDate, "short")}`;
    }
    if (start === end) return formatTime(start, timezone);
    const format = Date.parse(end) - Date.parse(start) < DAY_MS ? formatTime : formatDateTime;
    return `${format(start, timezone)} – ${format(end, timezone)}`;
  };
};
