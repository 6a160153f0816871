import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import StatePanel from "#molecules/StatePanel";
import { useFormat } from "#src/hooks/useFormat.js";

const describeState = ({ retiredOn, retireReason, nextService, overdue, daysUntilService }, { t, formatDate }) => {
  if (retiredOn) {
    return {
      tone: "primary",
      icon: "archive-outline",
      title: t("equipment.retired"),
      subtitle: `${formatDate(retiredOn)} · ${retireReason}`,
    };
  }
  if (!nextService) {
    return {
      tone: "primary",
      icon: "calendar-outline",
      title: t("equipment.service.noPlan"),
      subtitle: t("equipment.service.noPlanHint"),
    };
  }
  const params = { date: formatDate(nextService), count: Math.abs(daysUntilService) };
  if (overdue) {
    return {
      tone: "danger",
      icon: "alert-outline",
      title: t("equipment.serviceOverdue"),
      subtitle: t("equipment.service.wasDue", params),
    };
  }
  if (daysUntilService === 0) {
    return { tone: "warning", icon: "today-outline", title: t("equipment.service.dueToday"), subtitle: params.date };
  }
  return {
    tone: "good",
    icon: "checkmark-outline",
    title: t("equipment.service.upToDate"),
    subtitle: t("equipment.service.dueIn", params),
  };
};

/** The asset's maintenance state with its two main actions. A falsy handler hides its button. */
const MaintenancePanel = ({ asset, onLogService, onReportRepair }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <StatePanel {...describeState(asset, { t, formatDate })}>
      {!asset.retiredOn && (
        <Row wrap>
          {onLogService && <Button grow variant="light" label={t("equipment.service.log")} onPress={onLogService} />}
          <Button grow variant="glass" label={t("equipment.reportRepair")} onPress={onReportRepair} />
        </Row>
      )}
    </StatePanel>
  );
};

export default MaintenancePanel;
