import { useTranslation } from "react-i18next";
import SummaryBanner from "#molecules/SummaryBanner";
import { useScheduleFormat } from "../useScheduleFormat.js";

const NextShiftBanner = ({ shift, now }) => {
  const { t } = useTranslation();
  const { formatDate, formatShiftTimes } = useScheduleFormat();
  const figure = {
    label: Date.parse(shift.start) <= now ? t("schedule.mine.now") : t("schedule.mine.next"),
    value: formatDate(shift.start, "weekday", shift.timezone),
    caption: `${formatShiftTimes(shift)} · ${shift.nodeName}`,
  };
  return <SummaryBanner icon="alarm-outline" figures={[figure]} />;
};

export default NextShiftBanner;
