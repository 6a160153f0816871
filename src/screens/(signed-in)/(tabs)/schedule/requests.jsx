import { useState } from "react";
import { useTranslation } from "react-i18next";
import Grid from "#atoms/Grid";
import EmptyState from "#molecules/EmptyState";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import DecisionButtons from "#src/components/molecules/schedule/DecisionButtons/DecisionButtons.jsx";
import ShiftRow from "#src/components/molecules/schedule/ShiftRow/ShiftRow.jsx";
import TimeOffDialog from "#src/components/molecules/schedule/TimeOffDialog/TimeOffDialog.jsx";
import TimeOffList from "#src/components/molecules/schedule/TimeOffList/TimeOffList.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useCreateTimeOff, useOfferedShifts, useShiftAction, useTimeOffAction, useTimeOffRequests } from "./api.js";
import { useSelectedWeek } from "./useSelectedWeek.js";

const RequestsScreen = () => {
  const { t } = useTranslation();
  const { restaurant, today, query: weekQuery } = useSelectedWeek();
  const offersQuery = useOfferedShifts(restaurant.id);
  const timeOffQuery = useTimeOffRequests({ nodeId: restaurant.id, from: today });
  const sendShiftAction = useShiftAction();
  const sendTimeOffAction = useTimeOffAction();
  const createTimeOff = useCreateTimeOff();
  const [decideClaim] = useAction(({ id, claimedBy }, decision) =>
    sendShiftAction(id, `${decision}-claim`, { claimedBy }),
  );
  const [decideTimeOff] = useAction((request, decision) => sendTimeOffAction(request.id, decision));
  const [isAddingTimeOff, setIsAddingTimeOff] = useState(false);
  const employees = weekQuery.data?.employees.filter((employee) => employee.isActive);
  const addAction = employees && {
    icon: "add",
    label: t("schedule.timeOff.add"),
    onPress: () => setIsAddingTimeOff(true),
  };

  const describeOffer = ({ employeeName, claimedByName }) => {
    if (!claimedByName) return t("schedule.offers.offeredBy", { name: employeeName });
    if (!employeeName) return t("schedule.requests.takesOpen", { name: claimedByName });
    return t("schedule.requests.takesOver", { name: claimedByName, owner: employeeName });
  };

  return (
    <Screen title={t("schedule.requests.title")} nodePicker="restaurant" actions={[addAction]}>
      <Grid>
        <SectionCard title={t("schedule.requests.pickups")}>
          {offersQuery.data?.data.map((shift) => (
            <ShiftRow key={shift.id} shift={shift} caption={describeOffer(shift)}>
              {Boolean(shift.claimedBy) && (
                <DecisionButtons name={shift.claimedByName} onDecide={(decision) => decideClaim(shift, decision)} />
              )}
            </ShiftRow>
          ))}
          {!offersQuery.data?.data.length && (
            <QueryState query={offersQuery}>
              {() => <EmptyState icon="swap-horizontal-outline" text={t("schedule.requests.noPickups")} />}
            </QueryState>
          )}
        </SectionCard>
        <TimeOffList
          query={timeOffQuery}
          addAction={addAction}
          onDecide={decideTimeOff}
          onVoid={(request, reason) => sendTimeOffAction(request.id, "void", { reason })}
        />
      </Grid>
      {isAddingTimeOff && (
        <TimeOffDialog
          today={today}
          employees={employees ?? []}
          onSave={createTimeOff}
          onClose={() => setIsAddingTimeOff(false)}
        />
      )}
    </Screen>
  );
};

export default withPermission("schedule.edit", RequestsScreen);
