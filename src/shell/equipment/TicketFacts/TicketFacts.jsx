import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import MediaImage from "#shell/MediaImage";
import { useFormat } from "#src/hooks/useFormat.js";

/** The ticket's description, photos, links and assignment. */
const TicketFacts = ({ ticket, onOpenAsset, onOpenForm }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { assetId, formAssignmentId, assigneeName, vendorName, estimate, photoUrls } = ticket;
  const rows = [
    assetId && { icon: "construct-outline", title: ticket.assetName, onPress: onOpenAsset },
    formAssignmentId && {
      icon: "clipboard-outline",
      title: t("equipment.ticket.fromForm"),
      onPress: onOpenForm,
    },
    assigneeName && { icon: "person-outline", title: assigneeName, subtitle: t("equipment.ticket.assignee") },
    vendorName && { icon: "business-outline", title: vendorName, subtitle: t("equipment.ticket.vendor") },
    estimate && {
      icon: "cash-outline",
      title: t("equipment.ticket.estimate"),
      value: formatMoney(estimate),
      valueCaption: ticket.approvedAt && t("equipment.ticket.approved"),
    },
  ].filter(Boolean);
  return (
    <>
      <SectionCard title={t("equipment.report.problem")} padded>
        <Text selectable>{ticket.description}</Text>
        {photoUrls.length > 0 && (
          <Row wrap>
            {photoUrls.map((url, index) => (
              <MediaImage key={index} url={url} label={t("equipment.ticket.photo", { number: index + 1 })} />
            ))}
          </Row>
        )}
      </SectionCard>
      {rows.length > 0 && (
        <SectionCard>
          {rows.map((row) => (
            <ListRow key={row.icon} {...row} />
          ))}
        </SectionCard>
      )}
    </>
  );
};

export default TicketFacts;
