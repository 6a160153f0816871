import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

const MAX_ROW_COUNT = 4;

const NextShiftsCard = ({ shifts, showsNode, onPress }) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();

  const renderShift = ({ id, isOwn, employeeName, position, nodeName, start, end, timezone }) => {
    const day = formatDate(start, "weekday", timezone);
    const hours = `${formatTime(start, timezone)} – ${formatTime(end, timezone)}`;
    const showsPerson = !isOwn && Boolean(employeeName);
    return (
      <ListRow
        key={id}
        icon={showsPerson ? undefined : "calendar-number-outline"}
        leading={showsPerson && <Avatar name={employeeName} size={36} />}
        title={isOwn ? day : (employeeName ?? t("dashboard.openShift"))}
        subtitle={[!isOwn && day, hours, position, showsNode && nodeName].filter(Boolean).join(" · ")}
        onPress={onPress}
      />
    );
  };
  return <SectionCard title={t("dashboard.comingUp")}>{shifts.slice(0, MAX_ROW_COUNT).map(renderShift)}</SectionCard>;
};

export default NextShiftsCard;
