import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Row from "#atoms/Row";
import { getAgendaPeriod } from "#core/calendar/agenda.js";
import { getMonthGridPeriod } from "#core/common/months.js";
import { getBusinessDate } from "#core/common/time.js";
import ChipBar from "#molecules/ChipBar";
import InlineMessage from "#molecules/InlineMessage";
import Screen from "#shell/Screen";
import AgendaView from "#src/components/molecules/calendar/AgendaView/AgendaView.jsx";
import MonthView from "#src/components/molecules/calendar/MonthView/MonthView.jsx";
import { useNow } from "#src/hooks/useNow.js";
import { usePermission, useSelectedNode, useSession } from "#src/store/session.js";
import { useAgenda } from "./useAgenda.js";

const CalendarScreen = () => {
  const { t } = useTranslation();
  const { id: nodeId, timezone } = useSelectedNode();
  const firstWeekday = useSession().organization.workweekStartDay;
  const canEdit = usePermission("calendar.edit");
  const now = useNow();
  const today = getBusinessDate(now, { timezone });
  const [view, setView] = useState("month");
  const [chosenDate, setChosenDate] = useState(null);
  const isMonthView = view === "month";
  const selectedDate = (isMonthView && chosenDate) || today;
  const period = isMonthView ? getMonthGridPeriod(selectedDate, firstWeekday) : getAgendaPeriod(today);
  const agenda = useAgenda(nodeId, period, { now, today });

  const buildAddAction = (type, icon, label) =>
    canEdit && { icon, label, onPress: () => router.push(`/calendar/edit?type=${type}&date=${selectedDate}`) };
  const addActions = {
    action: buildAddAction("event", "calendar-outline", t("calendar.addEvent")),
    secondaryAction: buildAddAction("task", "checkbox-outline", t("calendar.addTask")),
  };
  const viewOptions = [
    { value: "month", label: t("calendar.month"), icon: "calendar-outline" },
    { value: "agenda", label: t("calendar.agenda"), icon: "list-outline" },
  ];
  const header = (
    <>
      <Row>
        <Column grow>
          <ChipBar label={t("calendar.view")} options={viewOptions} value={view} onChange={setView} />
        </Column>
        {selectedDate !== today && <Button variant="plain" label={t("today")} onPress={() => setChosenDate(null)} />}
      </Row>
      {agenda.query.data?.isTruncated && <InlineMessage tone="warning" text={t("calendar.truncated")} />}
    </>
  );
  const viewProps = { agenda, nodeId, today, header, addActions };

  return (
    <Screen
      title={t("navigation.calendar")}
      nodePicker="any"
      scroll={isMonthView}
      width={isMonthView ? "full" : "content"}
      actions={[buildAddAction("event", "add", t("add"))]}
    >
      {isMonthView ? (
        <MonthView
          {...viewProps}
          firstWeekday={firstWeekday}
          selectedDate={selectedDate}
          onSelectDate={setChosenDate}
        />
      ) : (
        <AgendaView {...viewProps} />
      )}
    </Screen>
  );
};

export default CalendarScreen;
