import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import RecordCard from "#molecules/RecordCard";
import TagList from "#molecules/TagList";
import { useFormat } from "#src/hooks/useFormat.js";
import { buildTicketStatusTag, TICKET_STATUS_STYLES } from "../ticketStatus.js";

const listTicketTags = (t, ticket) => [
  buildTicketStatusTag(t, ticket),
  ticket.needsApproval && { label: t("equipment.ticket.needsApproval"), tone: "danger" },
];

const describeCost = (format, { cost }) => (cost ? format.formatMoney(cost) : undefined);

/** The RecordList columns that match TicketCard. */
export const buildTicketColumns = ({ t, format }, { showsRestaurant }) =>
  [
    { label: t("equipment.report.problem"), flex: 2, render: ({ description }) => description },
    { label: t("navigation.equipment"), render: ({ assetName }) => assetName ?? "–" },
    showsRestaurant && { label: t("restaurant"), render: ({ nodeName }) => nodeName },
    { label: t("date"), flex: 0.9, render: ({ date }) => format.formatDate(date) },
    {
      label: t("status"),
      flex: 1.4,
      render: (ticket) => (
        <Column grow>
          <TagList
            tags={[...listTicketTags(t, ticket), ticket.isPending && { label: t("sync.pending"), tone: "warning" }]}
          />
        </Column>
      ),
    },
    { label: t("equipment.cost"), flex: 0.7, align: "right", render: (ticket) => describeCost(format, ticket) ?? "–" },
  ].filter(Boolean);

/** `ticket` may also have `nodeName`. A queued one has `isPending`, and cannot be opened while that is true. */
const TicketCard = ({ ticket, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RecordCard
      title={ticket.description}
      subtitle={[ticket.nodeName, ticket.assetName, format.formatDate(ticket.date)].filter(Boolean).join(" · ")}
      figure={describeCost(format, ticket)}
      tags={listTicketTags(t, ticket)}
      tone={TICKET_STATUS_STYLES[ticket.status].tone}
      isPending={ticket.isPending}
      onPress={onOpen && !ticket.isPending && (() => onOpen(ticket))}
    />
  );
};

export default TicketCard;
