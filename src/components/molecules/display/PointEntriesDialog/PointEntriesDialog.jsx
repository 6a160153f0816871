import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "#atoms/IconButton";
import Dialog from "#molecules/Dialog";
import EmptyState from "#molecules/EmptyState";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

/** The ledger entries that add up to `leader`'s score. `onVoid(entryId, reason)` reverses one. */
const PointEntriesDialog = ({ leader, query, restaurant, onVoid, onClose }) => {
  const { t } = useTranslation();
  const { formatDate, formatQuantity, formatSignedQuantity } = useFormat(restaurant);
  const [voidedEntry, setVoidedEntry] = useState(null);
  const describeEntry = ({ source, reason }) => t(`display.points.sources.${source}`, { reason });

  const renderEntry = (entry) => (
    <ListRow
      key={entry.id}
      title={describeEntry(entry)}
      subtitle={formatDate(entry.at, "weekday")}
      value={formatSignedQuantity(entry.points)}
      valueColor="good"
      trailing={
        <IconButton
          icon="close-circle-outline"
          color="muted"
          label={t("display.points.voidEntry", { name: describeEntry(entry) })}
          onPress={() => setVoidedEntry(entry)}
        />
      }
    />
  );

  return (
    <Dialog title={leader.name} onClose={onClose}>
      <QueryState query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon="trophy-outline" text={t("display.points.noEntries")} />
          ) : (
            <SectionCard title={formatDate(`${leader.period}-01`, "month")} total={formatQuantity(leader.score)}>
              {entries.map(renderEntry)}
            </SectionCard>
          )
        }
      </QueryState>
      {voidedEntry && (
        <ReasonDialog
          title={t("display.points.voidEntry", { name: describeEntry(voidedEntry) })}
          onConfirm={(reason) => onVoid(voidedEntry.id, reason)}
          onClose={() => setVoidedEntry(null)}
        />
      )}
    </Dialog>
  );
};

export default PointEntriesDialog;
