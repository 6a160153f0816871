import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { TICKET_STATUS_STYLES } from "../ticketStatus.js";

const EVENT_STYLES = {
  ...TICKET_STATUS_STYLES,
  approved: { tone: "good", icon: "shield-checkmark-outline" },
  comment: { tone: "neutral", icon: "chatbubble-outline" },
};

const TicketTimeline = ({ ticket, restaurant }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat(restaurant);
  const reportEvent = { id: ticket.id, type: "open", userName: ticket.reportedByName, at: ticket.reportedAt };
  return (
    <SectionCard title={t("history")}>
      {[reportEvent, ...ticket.events].map(({ id, type, userName, at, text }) => (
        <ListRow
          key={id}
          {...EVENT_STYLES[type]}
          title={t(`equipment.events.${type}`, { name: userName })}
          subtitle={formatDateTime(at)}
        >
          {Boolean(text) && <Text>{text}</Text>}
        </ListRow>
      ))}
    </SectionCard>
  );
};

export default TicketTimeline;
