import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import ActionTiles from "#molecules/ActionTiles";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import Screen from "#shell/Screen";
import AutoScheduleDialog from "#src/components/molecules/schedule/AutoScheduleDialog/AutoScheduleDialog.jsx";
import DaySchedule from "#src/components/molecules/schedule/DaySchedule/DaySchedule.jsx";
import DayStrip from "#src/components/molecules/schedule/DayStrip/DayStrip.jsx";
import MoveShiftDialog from "#src/components/molecules/schedule/MoveShiftDialog/MoveShiftDialog.jsx";
import PublishDialog from "#src/components/molecules/schedule/PublishDialog/PublishDialog.jsx";
import WeekBanner from "#src/components/molecules/schedule/WeekBanner/WeekBanner.jsx";
import WeekGrid from "#src/components/molecules/schedule/WeekGrid/WeekGrid.jsx";
import WeekPicker from "#src/components/molecules/schedule/WeekPicker/WeekPicker.jsx";
import ShiftDialog from "#src/shell/schedule/ShiftDialog/ShiftDialog.jsx";
import { usePermission } from "#src/store/session.js";
import { useLayout } from "#src/theme/sizes.js";
import { useSelectedWeek } from "./useSelectedWeek.js";
import { useShiftEditing } from "./useShiftEditing.js";
import { useWeekActions } from "./useWeekActions.js";

const MIN_GRID_WIDTH = 760;

/** What a scheduler should know first: that the last fill can be undone, or what auto-schedule still lacks. */
const WeekMessages = ({ week, onUndo }) => {
  const { t } = useTranslation();
  const peopleAction = usePermission("people.edit") && {
    label: t("schedule.week.addPeople"),
    onPress: () => router.navigate("/people"),
  };
  const salesAction = usePermission("sales.edit") && {
    label: t("schedule.week.addSales"),
    onPress: () => router.navigate("/sales"),
  };
  if (!week.days) return week.shifts.length === 0 && <InlineMessage text={t("schedule.week.notPublished")} />;
  return (
    <>
      {Boolean(week.undoableKind) && (
        <InlineMessage
          text={t(`schedule.week.undoable.${week.undoableKind}`)}
          action={{ label: t("schedule.week.undo"), onPress: onUndo }}
        />
      )}
      {week.employees.length === 0 && (
        <InlineMessage icon="people-outline" text={t("schedule.week.noStaff")} action={peopleAction} />
      )}
      {week.days.every((day) => day.sales === null) && (
        <InlineMessage icon="cash-outline" text={t("schedule.week.noSales")} action={salesAction} />
      )}
    </>
  );
};

const WeekScreen = () => {
  const { t } = useTranslation();
  const selection = useSelectedWeek();
  const actions = useWeekActions(selection);
  const editing = useShiftEditing(selection);
  const canEdit = usePermission("schedule.edit");
  const showsGrid = useLayout().width >= MIN_GRID_WIDTH;
  const [isPublishing, setIsPublishing] = useState(false);
  const { restaurant, date, today } = selection;
  const { week, editor } = editing;
  const drafts = week?.shifts.filter((shift) => !shift.published) ?? [];
  const handlers = canEdit
    ? { onAddShift: editing.addShift, onPressShift: editing.editShift, onDropShift: editing.dropShift }
    : {};

  const shortcuts = canEdit && [
    {
      icon: "trending-up-outline",
      label: t("schedule.forecast.title"),
      onPress: () => router.push(`/schedule/forecast?date=${date}`),
    },
    { icon: "copy-outline", label: t("schedule.week.copy"), onPress: actions.copyLastWeek },
    {
      icon: "swap-horizontal-outline",
      label: t("schedule.requests.title"),
      badgeCount: week?.requestCount,
      onPress: () => router.push("/schedule/requests"),
    },
    { icon: "person-outline", label: t("schedule.myShifts"), onPress: () => router.push("/schedule/mine") },
  ];
  const footer = canEdit && (
    <>
      <Button
        variant={drafts.length > 0 ? "secondary" : "primary"}
        icon="sparkles-outline"
        label={t("schedule.auto.title")}
        grow={!showsGrid}
        disabled={!week}
        loading={actions.isSolving}
        onPress={actions.runAutoSchedule}
      />
      <Button
        variant={drafts.length > 0 ? "primary" : "secondary"}
        icon="paper-plane-outline"
        label={
          drafts.length > 0 ? t("schedule.week.publishCount", { total: drafts.length }) : t("schedule.week.publish")
        }
        grow={!showsGrid}
        disabled={drafts.length === 0}
        onPress={() => setIsPublishing(true)}
      />
    </>
  );
  const messages = (
    <QueryState query={selection.query}>{() => <WeekMessages week={week} onUndo={actions.undoBatch} />}</QueryState>
  );
  const banner = week?.totals && <WeekBanner week={week} restaurant={restaurant} />;

  return (
    <Screen
      title={canEdit ? t("navigation.schedule") : t("schedule.teamSchedule")}
      nodePicker="restaurant"
      width="full"
      scroll={!showsGrid}
      footer={footer}
      actions={[
        canEdit && week && { icon: "add", label: t("schedule.shift.add"), onPress: () => editing.addShift({ date }) },
      ]}
    >
      {showsGrid ? (
        <WeekGrid
          week={week}
          restaurant={restaurant}
          today={today}
          {...handlers}
          onPressDay={canEdit && ((day) => router.push(`/schedule/forecast?date=${day}`))}
        >
          <WeekPicker selection={selection} shortcuts={shortcuts} />
          {banner}
          {messages}
        </WeekGrid>
      ) : (
        <>
          {shortcuts && <ActionTiles actions={shortcuts} />}
          <WeekPicker selection={selection}>
            <DayStrip selection={selection} days={week?.days} />
          </WeekPicker>
          {messages}
          {week && <DaySchedule week={week} date={date} today={today} restaurant={restaurant} {...handlers} />}
          {banner}
        </>
      )}
      {editor && week && (
        <ShiftDialog
          key={editor.shift?.id ?? "new"}
          {...editor}
          restaurant={restaurant}
          employees={week.employees}
          onSave={editing.saveShift}
          onCopy={editing.copyShift}
          onRemove={editing.removeShift}
          onClose={editing.closeEditor}
        />
      )}
      {editing.unconfirmedMove && (
        <MoveShiftDialog move={editing.unconfirmedMove} onConfirm={editing.confirmMove} onClose={editing.closeMove} />
      )}
      {isPublishing && (
        <PublishDialog drafts={drafts} onConfirm={actions.publishWeek} onClose={() => setIsPublishing(false)} />
      )}
      {actions.autoRun && !editor && !editing.unconfirmedMove && !isPublishing && (
        <AutoScheduleDialog
          neededHours={week?.totals?.neededHours ?? 0}
          result={actions.autoRun.result}
          today={today}
          onRedoWithoutOvertime={() => actions.runAutoSchedule({ allowOvertime: false })}
          onUndo={actions.undoBatch}
          onClose={actions.closeAutoRun}
        />
      )}
    </Screen>
  );
};

export default WeekScreen;
