import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import Grid from "#atoms/Grid";
import SwitchField from "#atoms/SwitchField";
import TimeField from "#atoms/TimeField";
import { indexBy } from "#core/common/collections.js";
import { addDays, listDates } from "#core/common/time.js";
import { getWeekPeriod } from "#core/payroll/periods.js";
import {
  buildWorkedSpans,
  sumWorkedHours,
  workedDaysSchema,
  createWorkedTimeFormSchema,
} from "#core/time-clock/entryForms.js";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import WeekStepper from "#src/components/molecules/time-clock/WeekStepper/WeekStepper.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useRestaurant, useSession } from "#src/store/session.js";
import { useAddWorkedTime, useTimesheet, useTimesheets } from "./api.js";
import { useWorkweek } from "./useWorkweek.js";

// The option for a user who has no employee record at this restaurant.
const OWN_OPTION = "me";

/** Two weeks of past days as chips. Stepping to another week drops the selected days that are no longer shown. */
const DaysField = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { today, currentWeekStart, linkedWeekStart } = useWorkweek();
  const lastWeekStart = addDays(currentWeekStart, -7);
  const [firstDate, setFirstDate] = useState(linkedWeekStart < lastWeekStart ? linkedWeekStart : lastWeekStart);

  const changeWeek = (date) => {
    setFirstDate(date);
    onChange(value.filter((selected) => selected >= date && selected < addDays(date, 14)));
  };
  const renderWeek = (weekStart, weekError) => {
    const labels = {
      [lastWeekStart]: t("payroll.periods.lastWeek"),
      [currentWeekStart]: t("payroll.periods.thisWeek"),
    };
    const pastDates = listDates(weekStart, addDays(weekStart, 6)).filter((date) => date <= today);
    return (
      <ChoiceField
        multiple
        label={labels[weekStart] ?? t("payroll.weekOf", { date: formatDate(weekStart, "short") })}
        options={pastDates.map((date) => ({ value: date, label: formatDate(date, "weekday") }))}
        value={value}
        error={weekError}
        onChange={onChange}
      />
    );
  };
  return (
    <>
      <WeekStepper value={firstDate} max={lastWeekStart} dayCount={14} onChange={changeWeek} />
      {renderWeek(firstDate)}
      {renderWeek(addDays(firstDate, 7), error)}
    </>
  );
};

const WorkedTimeForm = ({ restaurant, employeeOptions, initialEmployeeId }) => {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const { paidBreakMinutes } = useSession().organization;
  const addWorkedTime = useAddWorkedTime();
  const showToast = useToast();

  const saveWorkedTime = async ({ employeeId, editReason, ...days }) => {
    const { data } = await addWorkedTime({
      nodeId: restaurant.id,
      employeeId: employeeId === OWN_OPTION ? undefined : employeeId,
      spans: buildWorkedSpans(days, restaurant.timezone),
      editReason,
    }).catch((problem) => {
      // The server names a span, such as `spans[4].end`. The form has one end time for all of them.
      throw problem.errors ? { ...problem, errors: { endTime: Object.values(problem.errors)[0] } } : problem;
    });
    showToast(t("timeClock.workedTimeAdded"));
    router.dismissTo({
      pathname: "/time-clock/timesheet",
      params: { employeeId: data[0].employeeId, date: data[0].date },
    });
  };
  const form = useSchemaForm({
    // After a change of restaurant, the chosen employee may no longer be among the options.
    schema: createWorkedTimeFormSchema(employeeOptions.map((option) => option.value)),
    defaultValues: {
      employeeId: initialEmployeeId,
      dates: [],
      startTime: "09:00",
      endTime: "17:00",
      hasBreak: false,
      breakStart: null,
      breakEnd: null,
      editReason: "",
    },
    onSubmit: saveWorkedTime,
  });
  const values = useWatch({ control: form.control });
  const hours =
    workedDaysSchema.isValidSync(values) &&
    sumWorkedHours(buildWorkedSpans(values, restaurant.timezone), paidBreakMinutes);

  return (
    <FormScreen
      title={t("timeClock.addWorkedTime")}
      nodePicker="restaurant"
      form={form}
      submitLabel={hours ? t("timeClock.saveHours", { hours: formatHours(hours) }) : t("save")}
    >
      <Card>
        <FormField
          form={form}
          name="employeeId"
          as={SelectField}
          label={t("payroll.employee")}
          options={employeeOptions}
        />
        <Grid columns={2}>
          <FormField form={form} name="startTime" as={TimeField} label={t("timeClock.timeIn")} />
          <FormField
            form={form}
            name="endTime"
            as={TimeField}
            label={t("timeClock.timeOut")}
            hint={values.endTime < values.startTime && t("timeClock.nextDay")}
          />
        </Grid>
        <FormField
          form={form}
          name="hasBreak"
          as={SwitchField}
          label={t("timeClock.withBreak")}
          hint={t("payroll.rules.breaks", { minutes: paidBreakMinutes })}
        />
        {values.hasBreak && (
          <Grid columns={2}>
            <FormField form={form} name="breakStart" as={TimeField} label={t("timeClock.breakFrom")} />
            <FormField form={form} name="breakEnd" as={TimeField} label={t("timeClock.breakUntil")} />
          </Grid>
        )}
        <FormField form={form} name="editReason" label={t("reason")} hint={t("timeClock.reasonHint")} />
      </Card>
      <SectionCard title={t("timeClock.daysWorked")} total={values.dates.length} padded>
        <FormField form={form} name="dates" as={DaysField} />
      </SectionCard>
    </FormScreen>
  );
};

const WorkedTimeScreen = () => {
  const { t } = useTranslation();
  const { employeeId } = useLocalSearchParams();
  const restaurant = useRestaurant();
  const { user } = useSession();
  const { currentWeekStart } = useWorkweek();
  // The range also brings in people who have left since last week.
  const recentPeriod = { from: addDays(currentWeekStart, -7), to: addDays(currentWeekStart, 6) };
  const query = useTimesheets({ nodeId: restaurant.id, ...recentPeriod });
  const linkedTimesheet = useTimesheet({ employeeId, ...getWeekPeriod(currentWeekStart) }, { skip: !employeeId }).data;
  // Once shown, the form stays mounted while another restaurant's employees load, so its input is kept.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (query.data && !hasLoaded) setHasLoaded(true);

  if (!hasLoaded) {
    return (
      <Screen title={t("timeClock.addWorkedTime")} nodePicker="restaurant">
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const rows = [linkedTimesheet, ...(query.data?.data ?? [])].filter(Boolean);
  const options = [...indexBy(rows, (row) => row.employeeId).values()].map((row) => ({
    value: row.employeeId,
    label: row.employee,
  }));
  if (!rows.some((row) => row.isOwn)) options.push({ value: OWN_OPTION, label: user.displayName });
  const initialEmployeeId = employeeId ?? (options.length === 1 ? options[0].value : null);
  return <WorkedTimeForm restaurant={restaurant} employeeOptions={options} initialEmployeeId={initialEmployeeId} />;
};

export default withPermission("time.edit", WorkedTimeScreen);
