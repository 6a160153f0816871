import { useTranslation } from "react-i18next";
import { convertToHours } from "#core/schedule/scheduledHours.js";
import { useFormat } from "#src/hooks/useFormat.js";

/** Shortens "9:00 AM" to "9a" and "5:30 PM" to "5:30p". A 24-hour time stays as it is. */
const shortenTime = (time) => time.replace(/(?::00)? ([AP])M$/, (_, letter) => letter.toLowerCase());

/** Adds the schedule's own texts to useFormat. A shift's `timezone`, where it has one, overrides that of `node`. */
export const useScheduleFormat = (node) => {
  const { t } = useTranslation();
  const format = useFormat(node);
  const { formatDate, formatTime, formatQuantity } = format;
  const listTimes = ({ start, end, timezone }) => [formatTime(start, timezone), formatTime(end, timezone)];
  const formatRangeDate = (date) =>
    formatDate(date, date.startsWith(String(new Date().getFullYear())) ? "weekday" : "medium");

  return {
    ...format,
    formatShiftTimes: (shift) => listTimes(shift).join(" – "),
    formatShortShiftTimes: (shift) => listTimes(shift).map(shortenTime).join("–"),
    formatShiftHours: ({ start, end }) => formatQuantity(convertToHours(Date.parse(end) - Date.parse(start))),
    formatDateRange: ({ from, to }) => [...new Set([from, to])].map(formatRangeDate).join(" – "),
    describeHours: (hours) => t("schedule.hours", { hours: formatQuantity(hours) }),
    describeCoverage: ({ scheduledHours, neededHours, sales }) =>
      sales === null
        ? t("schedule.hours", { hours: formatQuantity(scheduledHours) })
        : t("schedule.hoursOfNeeded", {
            scheduled: formatQuantity(scheduledHours),
            needed: formatQuantity(neededHours),
          }),
    describeGap: ({ date, gap, openHours }, today) => {
      if (!gap) return "";
      if (gap.reason === "understaffed" && date < today) return t("schedule.gaps.passed");
      const obstacles = gap.obstacles?.map(({ code, count }) => t(`schedule.obstacles.${code}`, { count })).join(", ");
      return t(`schedule.gaps.${gap.reason}`, { open: formatQuantity(openHours), obstacles });
    },
  };
};
