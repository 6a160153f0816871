import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import { useFormat } from "#src/hooks/useFormat.js";
import { useRestaurants, useSession } from "#src/store/session.js";

/** States the organization's workweek and break rules, by which the hours on screen were worked out. */
const PayRulesNote = () => {
  const { t } = useTranslation();
  const { formatTimeOfDay, formatWeekday } = useFormat();
  const { workweekStartDay, workweekStartTime, paidBreakMinutes } = useSession().organization;
  const hasDailyOvertime = useRestaurants().some((restaurant) => restaurant.dailyOvertime);
  const sentences = [
    t("payroll.rules.weekly", { day: formatWeekday(workweekStartDay), time: formatTimeOfDay(workweekStartTime) }),
    hasDailyOvertime && t("payroll.rules.daily"),
    t("payroll.rules.breaks", { minutes: paidBreakMinutes }),
  ];
  return <Text variant="caption">{sentences.filter(Boolean).join(" ")}</Text>;
};

export default PayRulesNote;
