import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import IconButton from "#atoms/IconButton";
import EmptyState from "#molecules/EmptyState";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { TICKET_STATUS_STYLES } from "../ticketStatus.js";

const HistorySection = ({ query, recordCount, empty, renderRow, ...cardProps }) => {
  const { t } = useTranslation();
  const records = query.data ?? [];
  return (
    <SectionCard {...cardProps}>
      {records.map(renderRow)}
      {records.length === 0 && <QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>}
      {records.length > 0 && records.length < recordCount && (
        <Button
          variant="plain"
          label={t("equipment.showMore")}
          loading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </SectionCard>
  );
};

/** `services` and `repairs` are paged queries of the asset's service records and closed tickets. */
const AssetHistory = ({ asset, services, repairs, onVoidService, onOpenTicket }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const describeCost = ({ cost }) => (cost ? formatMoney(cost) : undefined);

  const renderService = (service) => (
    <ListRow
      key={service.id}
      barTone="good"
      title={formatDate(service.date)}
      subtitle={[service.loggedByName, service.note].filter(Boolean).join(" · ")}
      value={describeCost(service)}
      trailing={
        onVoidService && (
          <IconButton
            icon="close-circle-outline"
            color="muted"
            label={t("equipment.service.void", { date: formatDate(service.date) })}
            onPress={() => onVoidService(service)}
          />
        )
      }
    />
  );
  const renderRepair = (ticket) => (
    <ListRow
      key={ticket.id}
      barTone={TICKET_STATUS_STYLES[ticket.status].tone}
      title={formatDate(ticket.date)}
      subtitle={`${t(`equipment.statuses.${ticket.status}`)} · ${ticket.description}`}
      value={describeCost(ticket)}
      onPress={() => onOpenTicket(ticket)}
    />
  );
  return (
    <Grid>
      <HistorySection
        title={t("equipment.service.history")}
        total={formatMoney(asset.serviceSpend)}
        query={services}
        recordCount={asset.serviceCount}
        empty={{ icon: "calendar-outline", text: t("equipment.service.empty") }}
        renderRow={renderService}
      />
      <HistorySection
        title={t("equipment.filters.closed")}
        total={formatMoney(asset.repairSpend)}
        query={repairs}
        recordCount={asset.ticketCount - asset.openTicketCount}
        empty={{ icon: "construct-outline", text: t("equipment.empty.closed") }}
        renderRow={renderRepair}
      />
    </Grid>
  );
};

export default AssetHistory;
