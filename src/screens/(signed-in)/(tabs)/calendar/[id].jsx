import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { chooseDisplayNode } from "#core/calendar/agenda.js";
import ListRow from "#molecules/ListRow";
import OptionDialog from "#molecules/OptionDialog";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import EntrySummary from "#src/components/molecules/calendar/EntrySummary/EntrySummary.jsx";
import TaskProgress from "#src/components/molecules/calendar/TaskProgress/TaskProgress.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNode, usePermission, useSelectedNode } from "#src/store/session.js";
import { useCalendarEntry, useSkipOccurrence, useVoidEntry } from "./api.js";
import { useTaskMarks } from "./useTaskMarks.js";

const SHOWN_SKIPPED_COUNT = 10;

const EntryScreen = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { id, date } = useLocalSearchParams();
  const goBack = useGoBack();
  const query = useCalendarEntry({ id, date });
  const { isDone, markTask } = useTaskMarks(query);
  const [skipOccurrence, isSkipping] = useAction(useSkipOccurrence());
  const voidEntry = useVoidEntry();
  const [isVoiding, setIsVoiding] = useState(false);
  const [isChoosingExtent, setIsChoosingExtent] = useState(false);
  const entry = query.data;
  const displayNode = chooseDisplayNode(useSelectedNode(), useNode(entry?.nodeId));
  const canEdit = usePermission("calendar.edit") && Boolean(entry) && !entry.isInherited && !entry.voidedAt;
  const occurrenceDate = entry?.occurrence?.startDate;
  const getMarkTarget = ({ nodeId }) => ({ entryId: id, date: occurrenceDate, nodeId });
  const applyMark = (restaurant) => ({ ...restaurant, done: isDone(getMarkTarget(restaurant), restaurant.done) });

  const extents = occurrenceDate === entry?.startDate ? ["single", "all"] : ["single", "following", "all"];
  const openEditor = (extent) =>
    router.push({
      pathname: "/calendar/edit",
      params: { entryId: id, ...(extent !== "all" && { extent, date: occurrenceDate }) },
    });

  return (
    <Screen
      title={entry ? t(`calendar.types.${entry.type}`) : t("navigation.calendar")}
      width="form"
      actions={[
        canEdit && {
          icon: "create-outline",
          label: t("edit"),
          onPress: () => (entry.repeat && occurrenceDate ? setIsChoosingExtent(true) : openEditor("all")),
        },
      ]}
    >
      <QueryState query={query}>{() => <EntrySummary entry={entry} displayNode={displayNode} />}</QueryState>
      {Boolean(occurrenceDate) && !entry.voidedAt && entry.restaurants.length > 0 && (
        <TaskProgress
          restaurants={entry.restaurants.map(applyMark)}
          onToggle={(restaurant) => markTask(getMarkTarget(restaurant), !restaurant.done, entry.title)}
        />
      )}
      {canEdit && entry.repeat && entry.skippedDates.length > 0 && (
        <SectionCard title={t("calendar.skippedDates")}>
          {entry.skippedDates.slice(-SHOWN_SKIPPED_COUNT).map((skippedDate) => (
            <ListRow
              key={skippedDate}
              title={formatDate(skippedDate)}
              trailing={
                <Button
                  variant="plain"
                  label={t("calendar.restore")}
                  onPress={() => skipOccurrence(id, { date: skippedDate, skipped: false })}
                />
              }
            />
          ))}
        </SectionCard>
      )}
      {canEdit && entry.repeat && Boolean(occurrenceDate) && (
        <Button
          variant="secondary"
          label={t("calendar.skip", { date: formatDate(occurrenceDate, "short") })}
          loading={isSkipping}
          onPress={() => skipOccurrence(id, { date: occurrenceDate })}
        />
      )}
      {canEdit && (
        <Row>
          <Button
            variant="danger"
            label={entry.repeat ? t("calendar.removeSeries") : t("remove")}
            onPress={() => setIsVoiding(true)}
          />
        </Row>
      )}
      {isChoosingExtent && (
        <OptionDialog
          title={t("calendar.extentQuestion")}
          options={extents.map((value) => ({ value, label: t(`calendar.extents.${value}`) }))}
          onSelect={openEditor}
          onClose={() => setIsChoosingExtent(false)}
        />
      )}
      {isVoiding && (
        <ReasonDialog
          title={t("calendar.removeNamed", { title: entry?.title })}
          message={t("calendar.removeExplanation")}
          confirmLabel={t("remove")}
          onConfirm={(reason) => voidEntry(id, reason).then(goBack)}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
};

export default EntryScreen;
