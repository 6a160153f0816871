import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import RecordCard from "#molecules/RecordCard";
import { buildTicketStatusTag } from "#src/components/molecules/equipment/ticketStatus.js";
import { useFormat } from "#src/hooks/useFormat.js";

/** The tickets and waste entries linked to one answer. A falsy handler hides its button. */
const AnswerLinks = ({ tickets, wasteEntries, onOpenTicket, onReportRepair, onLogWaste }) => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  return (
    <>
      {tickets.map((ticket) => (
        <RecordCard
          key={ticket.id}
          title={
            ticket.assetName ? t("forms.result.repairOf", { name: ticket.assetName }) : t("equipment.ticket.title")
          }
          subtitle={ticket.description}
          tags={[buildTicketStatusTag(t, ticket)]}
          isPending={ticket.isPending}
          onPress={onOpenTicket && !ticket.isPending && (() => onOpenTicket(ticket))}
        />
      ))}
      {wasteEntries.map(({ id, itemName, qty, unit }) => (
        <RecordCard
          key={id}
          title={t("forms.result.wasteOf", { name: itemName })}
          figure={`${formatQuantity(qty)} ${unit}`}
        />
      ))}
      {(onReportRepair || onLogWaste) && (
        <Row wrap>
          {onReportRepair && (
            <Button
              variant="secondary"
              icon="construct-outline"
              label={t("equipment.reportRepair")}
              onPress={onReportRepair}
            />
          )}
          {onLogWaste && (
            <Button variant="secondary" icon="trash-outline" label={t("forms.result.logWaste")} onPress={onLogWaste} />
          )}
        </Row>
      )}
    </>
  );
};

export default AnswerLinks;
