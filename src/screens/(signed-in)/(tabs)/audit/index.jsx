import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import Grid from "#atoms/Grid";
import { getRecentPeriod } from "#core/common/time.js";
import PeriodPicker from "#molecules/PeriodPicker";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import SelectField from "#molecules/SelectField";
import Screen from "#shell/Screen";
import AuditEntryDialog from "#src/components/molecules/organization/AuditEntryDialog/AuditEntryDialog.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useToday } from "#src/hooks/useNow.js";
import { useInvalidateTopics } from "#src/store/device.js";
import { useNode, useSession } from "#src/store/session.js";
import { useAuditActors, useAuditEntries, useAuditEntry } from "./api.js";
import { describeEntry, describeKind, listKindOptions } from "./describeEntry.js";

const DEFAULT_DAY_COUNT = 28;

const AuditScreen = () => {
  const { t } = useTranslation();
  const { nodes } = useSession().scope;
  const nodeOptions = useNodeOptions();
  const [filters, setFilters] = useState({});
  const [openedEntry, setOpenedEntry] = useState(null);
  const node = useNode(filters.nodeId) ?? nodes[0];
  const today = useToday(node);
  const { formatDate, formatDateTime } = useFormat(node);
  const { actorId, kind, period = getRecentPeriod(today, DEFAULT_DAY_COUNT) } = filters;
  const query = useAuditEntries({ nodeId: node.id, actorId, kind, ...period });
  const entryQuery = useAuditEntry(openedEntry?.id, { skip: !openedEntry });
  const actors = useAuditActors({ nodeId: node.id }).data ?? [];
  const invalidateTopics = useInvalidateTopics();
  useFocusEffect(useCallback(() => void invalidateTopics(["auditEntry"]), [invalidateTopics]));

  const findNode = (entry) => nodes.find(({ id }) => id === entry.nodeId);
  const buildCaption = (entry) =>
    [formatDateTime(entry.at, findNode(entry)?.timezone), findNode(entry)?.name].filter(Boolean).join(" · ");
  const renderFilter = (name, label, options) => (
    <SelectField
      label={label}
      options={[{ value: "", label: t("all") }, ...options]}
      value={filters[name] ?? ""}
      onChange={(value) => setFilters({ ...filters, [name]: value || undefined })}
    />
  );
  const actorOptions = actors.map(({ id, displayName }) => ({ value: id, label: displayName }));

  const header = (
    <>
      <SelectField
        label={t("auditTrail.node")}
        options={nodeOptions}
        value={node.id}
        onChange={(nodeId) => setFilters({ ...filters, nodeId, actorId: undefined })}
      />
      <Grid columns={2}>
        {renderFilter("actorId", t("auditTrail.person"), actorOptions)}
        {renderFilter("kind", t("auditTrail.kind"), listKindOptions())}
      </Grid>
      <PeriodPicker value={period} today={today} onChange={(value) => setFilters({ ...filters, period: value })} />
    </>
  );
  return (
    <Screen title={t("navigation.audit")} scroll={false}>
      <RecordList
        query={query}
        header={header}
        empty={{ icon: "receipt-outline", text: t("auditTrail.empty") }}
        columns={[
          { label: t("auditTrail.event"), flex: 7, render: (entry) => describeEntry(entry, formatDate) },
          { label: t("reason"), flex: 2, render: (entry) => entry.reason ?? "" },
          { label: t("auditTrail.node"), flex: 3, render: (entry) => findNode(entry)?.name ?? "" },
          {
            label: t("date"),
            flex: 2.5,
            align: "right",
            render: (entry) => formatDateTime(entry.at, findNode(entry)?.timezone),
          },
        ]}
        onPressRecord={setOpenedEntry}
        renderCard={(entry) => (
          <RecordCard
            title={describeEntry(entry, formatDate)}
            subtitle={buildCaption(entry)}
            tone={entry.reason ? "warning" : "action"}
            tags={[entry.reason && { label: entry.reason, tone: "warning" }]}
            onPress={() => setOpenedEntry(entry)}
          />
        )}
      />
      {openedEntry && (
        <AuditEntryDialog
          title={describeKind(openedEntry.kind)}
          sentence={describeEntry(openedEntry, formatDate)}
          caption={buildCaption(openedEntry)}
          reason={openedEntry.reason}
          node={findNode(openedEntry) ?? node}
          query={entryQuery}
          onClose={() => setOpenedEntry(null)}
        />
      )}
    </Screen>
  );
};

export default AuditScreen;
