import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import { getWeekPeriod } from "#core/payroll/periods.js";
import { listDependentPunches } from "#core/time-clock/clock.js";
import EmptyState from "#molecules/EmptyState";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import PayRatesCard from "#src/components/molecules/people/PayRatesCard/PayRatesCard.jsx";
import BreakDialog from "#src/components/molecules/time-clock/BreakDialog/BreakDialog.jsx";
import PunchDialog from "#src/components/molecules/time-clock/PunchDialog/PunchDialog.jsx";
import ReviewCard from "#src/components/molecules/time-clock/ReviewCard/ReviewCard.jsx";
import TimesheetDay from "#src/components/molecules/time-clock/TimesheetDay/TimesheetDay.jsx";
import WeekStepper from "#src/components/molecules/time-clock/WeekStepper/WeekStepper.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import PayRulesNote from "#src/shell/payroll/PayRulesNote/PayRulesNote.jsx";
import { usePermission, useRestaurant, useRestaurants } from "#src/store/session.js";
import { useAddBreak, useAddPunch, useApprovePunches, useEditPunch, useTimesheet, useVoidPunches } from "./api.js";
import { useEmployee } from "../people/api.js";
import { useRestaurantName } from "../people/useRestaurantName.js";
import { useWorkweek } from "./useWorkweek.js";

const VOID_LABEL_KEYS = {
  in: "timeClock.voidShift",
  out: "timeClock.voidPunch",
  breakStart: "timeClock.voidBreak",
  breakEnd: "timeClock.voidBreak",
};

const hasContent = (day) => day.spans.length > 0 || day.uncountedPunches.length > 0 || Number(day.hours) > 0;

const listFlaggedPunches = (days) =>
  days
    .flatMap(({ spans, uncountedPunches }) => [
      ...spans.flatMap(({ punches, timezone }) => punches.map((punch) => ({ ...punch, timezone }))),
      ...uncountedPunches,
    ])
    .filter((punch) => !punch.voidedAt && punch.flags.length > 0);

/** `dialog` is `{ kind: "void", title, punches }`, `{ kind: "break", span }` or `{ kind: "punch", punch, span? }`. */
const TimesheetDialog = ({ employeeId, dialog, setDialog }) => {
  const { t } = useTranslation();
  const restaurants = useRestaurants();
  const addPunch = useAddPunch();
  const addBreak = useAddBreak();
  const editPunch = useEditPunch();
  const voidPunches = useVoidPunches();
  const { kind, punch, span } = dialog;
  const closeDialog = () => setDialog(null);

  if (kind === "void") {
    const ids = dialog.punches.map(({ id }) => id);
    return (
      <ReasonDialog title={dialog.title} onConfirm={(reason) => voidPunches({ ids, reason })} onClose={closeDialog} />
    );
  }
  if (kind === "break") {
    const saveBreak = (values) => addBreak({ ...values, employeeId, nodeId: span.nodeId });
    return <BreakDialog span={span} onSave={saveBreak} onClose={closeDialog} />;
  }
  const dialogProps = { punch, timezone: (span ?? punch).timezone, onClose: closeDialog };
  if (!punch.id) {
    const savePunch = (values) => addPunch({ ...values, employeeId });
    return <PunchDialog {...dialogProps} restaurants={span ? [] : restaurants} onSave={savePunch} />;
  }
  const title = t(span ? VOID_LABEL_KEYS[punch.type] : "timeClock.voidPunch");
  const punches = span ? listDependentPunches(span.punches, punch) : [punch];
  const voidAction = { label: title, onPress: () => setDialog({ kind: "void", title, punches }) };
  return <PunchDialog {...dialogProps} voidAction={voidAction} onSave={(values) => editPunch(punch.id, values)} />;
};

const OwnPayRates = () => {
  const employee = useEmployee("me").data;
  const getRestaurantName = useRestaurantName();
  return employee?.payRates.length > 0 && <PayRatesCard employee={employee} getRestaurantName={getRestaurantName} />;
};

/** One employee's week. Without the `employeeId` parameter it is the user's own. */
const TimesheetScreen = () => {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const restaurant = useRestaurant();
  const canEdit = usePermission("time.edit");
  const { formatHours } = useFormat();
  const { today, currentWeekStart, linkedWeekStart } = useWorkweek();
  const weekStart = linkedWeekStart ?? currentWeekStart;
  const query = useTimesheet({ employeeId: params.employeeId, ...getWeekPeriod(weekStart) });
  const approvePunches = useApprovePunches();
  const [dialog, setDialog] = useState(null);

  const dayActions = {
    editPunch: (punch, span) => setDialog({ kind: "punch", punch, span }),
    addBreak: (span) => setDialog({ kind: "break", span }),
    closeSpan: (span) =>
      setDialog({ kind: "punch", span, punch: { type: "out", nodeId: span.nodeId, date: span.punches[0].date } }),
  };
  const newPunch = { type: "in", nodeId: restaurant.id, date: weekStart === currentWeekStart ? today : weekStart };
  const openWorkedTime = () =>
    router.push({ pathname: "/time-clock/worked-time", params: { ...params, date: weekStart } });
  const footer = canEdit && (
    <>
      <Button
        grow
        variant="secondary"
        label={t("timeClock.addPunch")}
        onPress={() => setDialog({ kind: "punch", punch: newPunch })}
      />
      <Button grow label={t("timeClock.addWorkedTime")} onPress={openWorkedTime} />
    </>
  );

  const renderTimesheet = ({ days, regularHours, overtimeHours }) => {
    const flaggedPunches = listFlaggedPunches(days);
    const figures = [
      { label: t("payroll.regularHours"), value: formatHours(regularHours) },
      { label: t("payroll.overtimeHours"), value: formatHours(overtimeHours) },
    ];
    return (
      <>
        <SummaryBanner icon="time-outline" figures={figures} />
        {canEdit && flaggedPunches.length > 0 && (
          <ReviewCard
            punches={flaggedPunches}
            onApprove={approvePunches}
            onVoid={(punches) => setDialog({ kind: "void", title: t("timeClock.voidSelected"), punches })}
          />
        )}
        {days.filter(hasContent).map((day) => (
          <TimesheetDay key={day.date} day={day} actions={canEdit ? dayActions : undefined} />
        ))}
        {days.some(hasContent) ? <PayRulesNote /> : <EmptyState icon="time-outline" text={t("timeClock.noHours")} />}
      </>
    );
  };

  return (
    <Screen
      title={t(params.employeeId ? "timeClock.timesheet" : "timeClock.myHours")}
      subtitle={query.data?.employee}
      width="form"
      footer={footer}
    >
      <WeekStepper value={weekStart} max={currentWeekStart} onChange={(date) => router.setParams({ date })} />
      <QueryState query={query}>{renderTimesheet}</QueryState>
      {!params.employeeId && <OwnPayRates />}
      {dialog && (
        <TimesheetDialog
          employeeId={query.data?.employeeId ?? params.employeeId}
          dialog={dialog}
          setDialog={setDialog}
        />
      )}
    </Screen>
  );
};

export default TimesheetScreen;
