import { router } from "expo-router";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import Column from "#atoms/Column";
import Grid from "#atoms/Grid";
import SyncBadge from "#atoms/SyncBadge";
import Tag from "#atoms/Tag";
import { MINUTE_MS } from "#core/common/time.js";
import ActionTiles from "#molecules/ActionTiles";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import PinDialog from "#src/components/molecules/people/PinDialog/PinDialog.jsx";
import ClockPanel from "#src/components/molecules/time-clock/ClockPanel/ClockPanel.jsx";
import FlagList from "#src/components/molecules/time-clock/FlagList/FlagList.jsx";
import PunchRow from "#src/components/molecules/time-clock/PunchRow/PunchRow.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useLayout } from "#src/theme/sizes.js";
import { useBoard } from "./api.js";
import { openTimesheet } from "./links.js";
import { useClock } from "./useClock.js";
import { useEmployee, useSetPin } from "../people/api.js";

const OwnPunchRow = memo(function OwnPunchRow({ punch, timezone }) {
  return <PunchRow punch={punch} timezone={timezone} trailing={<SyncBadge isPending={punch.isPending} />} />;
});

const OwnClock = ({ restaurant }) => {
  const { t } = useTranslation();
  const clock = useClock(restaurant);
  return (
    <>
      <QueryState query={clock.query}>{() => <ClockPanel clock={clock} restaurant={restaurant} />}</QueryState>
      <SectionCard title={t("timeClock.today")}>
        {clock.punches.map((punch) => (
          <OwnPunchRow key={punch.id} punch={punch} timezone={restaurant.timezone} />
        ))}
        {clock.punches.length === 0 && (
          <ListRow icon="time-outline" title={t("timeClock.empty")} subtitle={t("timeClock.emptyHint")} />
        )}
      </SectionCard>
    </>
  );
};

const OwnRecord = () => {
  const { t } = useTranslation();
  const employee = useEmployee("me").data;
  const setPin = useSetPin();
  const [isSettingPin, setIsSettingPin] = useState(false);
  return (
    <>
      <SectionCard>
        <ListRow
          icon="calendar-outline"
          title={t("timeClock.myHours")}
          subtitle={t("timeClock.myHoursHint")}
          onPress={() => router.push("/time-clock/timesheet")}
        />
        <ListRow
          icon="keypad-outline"
          title={t("people.pin.title")}
          subtitle={t(employee?.hasPin ? "people.pin.isSet" : "people.pin.hint")}
          onPress={() => setIsSettingPin(true)}
        />
      </SectionCard>
      {isSettingPin && <PinDialog onSave={(values) => setPin("me", values)} onClose={() => setIsSettingPin(false)} />}
    </>
  );
};

const TeamBoard = ({ restaurant }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat(restaurant);
  const query = useBoard(restaurant.id, { pollingInterval: 5 * MINUTE_MS });
  const renderBoard = ({ flags, onClock }) => (
    <>
      <FlagList
        title={t("timeClock.needsReview")}
        flags={flags}
        getTimezone={() => restaurant.timezone}
        getPressHandler={(flag) => () => openTimesheet(flag)}
      />
      <SectionCard title={t("timeClock.inNow")} total={onClock.length}>
        {onClock.map((row) => (
          <ListRow
            key={row.employeeId}
            leading={<Avatar name={row.employee} />}
            title={row.employee}
            subtitle={t("timeClock.since", { time: formatTime(row.at) })}
            trailing={row.kind === "onBreak" && <Tag tone="warning" label={t("timeClock.states.onBreak")} />}
            onPress={() => openTimesheet(row)}
          />
        ))}
        {onClock.length === 0 && <ListRow icon="people-outline" title={t("timeClock.nobodyIn")} />}
      </SectionCard>
    </>
  );
  return <QueryState query={query}>{renderBoard}</QueryState>;
};

const TimeClockScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const { isTablet } = useLayout();
  const canPunch = usePermission("time.punch");
  const canEdit = usePermission("time.edit");
  const canSeeLabor = usePermission("reports.view");
  const buildAction = (icon, label, path) => ({ icon, label, onPress: () => router.push(`/time-clock/${path}`) });
  const managerActions = [
    buildAction("list-outline", t("timeClock.timesheets"), "timesheets"),
    buildAction("add-circle-outline", t("timeClock.addWorkedTime"), "worked-time"),
    canSeeLabor && buildAction("speedometer-outline", t("payroll.labor.title"), "labor"),
    buildAction("keypad-outline", t("timeClock.kiosks"), "kiosks"),
  ];

  return (
    <Screen title={t("navigation.time-clock")} nodePicker="restaurant" width={canEdit ? "content" : "form"}>
      {canEdit && <ActionTiles actions={managerActions} />}
      <Grid columns={canPunch && canEdit ? [1, 2, 2] : 1}>
        {canPunch && (
          <Column>
            <OwnClock restaurant={restaurant} />
            {isTablet && <OwnRecord />}
          </Column>
        )}
        {canEdit && (
          <Column>
            <TeamBoard restaurant={restaurant} />
          </Column>
        )}
      </Grid>
      {canPunch && !isTablet && <OwnRecord />}
    </Screen>
  );
};

export default TimeClockScreen;
