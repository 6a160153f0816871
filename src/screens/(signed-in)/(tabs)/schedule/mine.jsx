import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import Grid from "#atoms/Grid";
import ActionTiles from "#molecules/ActionTiles";
import EmptyState from "#molecules/EmptyState";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import NextShiftBanner from "#src/components/molecules/schedule/NextShiftBanner/NextShiftBanner.jsx";
import OfferDialog from "#src/components/molecules/schedule/OfferDialog/OfferDialog.jsx";
import ShiftRow from "#src/components/molecules/schedule/ShiftRow/ShiftRow.jsx";
import TimeOffDialog from "#src/components/molecules/schedule/TimeOffDialog/TimeOffDialog.jsx";
import TimeOffList from "#src/components/molecules/schedule/TimeOffList/TimeOffList.jsx";
import { useNow, useToday } from "#src/hooks/useNow.js";
import { useRestaurant } from "#src/store/session.js";
import {
  useAvailableShifts,
  useCreateTimeOff,
  useOwnSchedule,
  useShiftAction,
  useTimeOffAction,
  useTimeOffRequests,
} from "./api.js";

const OwnScheduleScreen = () => {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday(useRestaurant());
  const ownQuery = useOwnSchedule();
  const availableQuery = useAvailableShifts();
  const timeOffQuery = useTimeOffRequests({ own: true, from: today });
  const sendShiftAction = useShiftAction();
  const sendTimeOffAction = useTimeOffAction();
  const createTimeOff = useCreateTimeOff();
  const [offer, setOffer] = useState(null);
  const [isRequestingTimeOff, setIsRequestingTimeOff] = useState(false);
  // Shifts kept for offline use may have ended since.
  const shifts = ownQuery.data?.data.filter((shift) => Date.parse(shift.end) > now) ?? [];

  const renderOwnShift = (shift) => {
    const openOffer = () => setOffer({ shift, action: shift.offerId ? "withdraw" : "offer" });
    return <ShiftRow key={shift.id} shift={shift} onPress={Date.parse(shift.start) > now ? openOffer : undefined} />;
  };
  const renderAvailableShift = (shift) => (
    <ShiftRow
      key={shift.id}
      shift={shift}
      caption={
        shift.employeeId ? t("schedule.offers.offeredBy", { name: shift.employeeName }) : t("schedule.openShift")
      }
      onPress={() => setOffer({ shift, action: shift.claimedBy ? "withdraw" : "claim" })}
    />
  );

  return (
    <Screen title={t("schedule.myShifts")}>
      {shifts.length > 0 && <NextShiftBanner shift={shifts[0]} now={now} />}
      <ActionTiles
        actions={[
          { icon: "people-outline", label: t("schedule.teamSchedule"), onPress: () => router.push("/schedule/week") },
          {
            icon: "time-outline",
            label: t("schedule.mine.availability"),
            onPress: () => router.push("/schedule/availability"),
          },
          {
            icon: "sunny-outline",
            label: t("schedule.timeOff.request"),
            onPress: () => setIsRequestingTimeOff(true),
          },
        ]}
      />
      <Grid>
        <SectionCard title={t("schedule.myShifts")}>
          {shifts.map(renderOwnShift)}
          {shifts.length === 0 && (
            <QueryState query={ownQuery}>
              {() => <EmptyState icon="calendar-number-outline" text={t("schedule.mine.empty")} />}
            </QueryState>
          )}
        </SectionCard>
        <Column>
          <SectionCard title={t("schedule.offers.available")}>
            {availableQuery.data?.data.map(renderAvailableShift)}
            {!availableQuery.data?.data.length && (
              <QueryState query={availableQuery}>
                {() => <EmptyState icon="swap-horizontal-outline" text={t("schedule.offers.noneAvailable")} />}
              </QueryState>
            )}
          </SectionCard>
          <TimeOffList
            query={timeOffQuery}
            onVoid={(request, reason) => sendTimeOffAction(request.id, "void", { reason })}
          />
        </Column>
      </Grid>
      {offer && (
        <OfferDialog
          {...offer}
          onConfirm={() => sendShiftAction(offer.shift.id, offer.action)}
          onClose={() => setOffer(null)}
        />
      )}
      {isRequestingTimeOff && (
        <TimeOffDialog today={today} onSave={createTimeOff} onClose={() => setIsRequestingTimeOff(false)} />
      )}
    </Screen>
  );
};

export default OwnScheduleScreen;
