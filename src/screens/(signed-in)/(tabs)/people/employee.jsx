import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import Screen from "#shell/Screen";
import AvailabilityCard from "#src/components/molecules/people/AvailabilityCard/AvailabilityCard.jsx";
import EmployeeProfile from "#src/components/molecules/people/EmployeeProfile/EmployeeProfile.jsx";
import InviteDialog from "#src/components/molecules/people/InviteDialog/InviteDialog.jsx";
import PayRateDialog from "#src/components/molecules/people/PayRateDialog/PayRateDialog.jsx";
import PayRatesCard from "#src/components/molecules/people/PayRatesCard/PayRatesCard.jsx";
import PinDialog from "#src/components/molecules/people/PinDialog/PinDialog.jsx";
import RehireDialog from "#src/components/molecules/people/RehireDialog/RehireDialog.jsx";
import TerminationDialog from "#src/components/molecules/people/TerminationDialog/TerminationDialog.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useToday } from "#src/hooks/useNow.js";
import { useNode, usePermission, useRestaurant, useSession } from "#src/store/session.js";
import { useEmployee, useEmployeeAction, useRemovePayRate, useSetPin } from "./api.js";
import { useRestaurantName } from "./useRestaurantName.js";
import { outranksRole } from "#core/organization/roles.js";
import { useRoles } from "../hierarchy/api.js";
import { openTimesheet } from "../time-clock/links.js";

/** `action` is the last segment of the route that the dialog submits to. */
const EmployeeDialog = ({ action, employee, roles, today, onClose }) => {
  const { t, i18n } = useTranslation();
  const goBack = useGoBack();
  const runAction = useEmployeeAction();
  const setPin = useSetPin();
  const restaurantOptions = useNodeOptions({ restaurantsOnly: true });
  const onSave = (values) => runAction(employee.id, action, values);
  const props = { employee, today, onSave, onClose };

  if (action === "pin") return <PinDialog onSave={(values) => setPin(employee.id, values)} onClose={onClose} />;
  if (action === "pay-rates") return <PayRateDialog {...props} restaurantOptions={restaurantOptions} />;
  if (action === "terminate") return <TerminationDialog {...props} />;
  if (action === "rehire") return <RehireDialog {...props} />;
  if (action === "invite") {
    return (
      <InviteDialog {...props} roles={roles} onSave={(values) => onSave({ ...values, language: i18n.language })} />
    );
  }
  const voidRecord = (reason) => onSave({ reason }).then(goBack);
  return (
    <ReasonDialog
      title={t("people.void")}
      message={t("people.voidExplanation")}
      onConfirm={voidRecord}
      onClose={onClose}
    />
  );
};

const EmployeeDetails = ({ employee, canEdit }) => {
  const { t } = useTranslation();
  const { role: ownRole } = useSession();
  const selectedRestaurant = useRestaurant();
  const today = useToday(useNode(employee.nodeId) ?? selectedRestaurant);
  const getRestaurantName = useRestaurantName();
  const removeRate = useRemovePayRate();
  const isActive = employee.status === "active";
  const canEditTime = usePermission("time.edit");
  const canSetPay = usePermission("people.pay") && canEdit;
  const canInvite = usePermission("users.edit") && canSetPay && isActive && !employee.userId;
  const roles = useRoles(undefined, { skip: !canInvite }).data?.filter((role) => !outranksRole(role, ownRole));
  const [action, setAction] = useState(null);

  return (
    <>
      {Boolean(employee.voidedAt) && <InlineMessage tone="warning" text={`${t("voided")}: ${employee.voidReason}`} />}
      <Grid>
        <Column>
          <EmployeeProfile employee={employee} getRestaurantName={getRestaurantName} />
          {employee.payRates && (
            <PayRatesCard
              employee={employee}
              getRestaurantName={getRestaurantName}
              onAdd={canSetPay && (() => setAction("pay-rates"))}
              onRemove={canSetPay && ((rateId) => removeRate(employee.id, rateId))}
            />
          )}
        </Column>
        <Column>
          <SectionCard title={t("people.timeAndAccess")}>
            {canEditTime && (
              <ListRow
                icon="time-outline"
                title={t("timeClock.timesheet")}
                onPress={() => openTimesheet({ employeeId: employee.id, date: today })}
              />
            )}
            <ListRow
              icon="phone-portrait-outline"
              title={t(canInvite ? "people.invite" : "people.account")}
              subtitle={t(`people.accountStatuses.${employee.accountStatus ?? "none"}`)}
              onPress={canInvite && roles && (() => setAction("invite"))}
            />
            <ListRow
              icon="keypad-outline"
              title={t("people.pin.title")}
              subtitle={t(employee.hasPin ? "people.pin.isSet" : "people.pin.isNotSet")}
              onPress={canEdit && (() => setAction("pin"))}
            />
          </SectionCard>
          <AvailabilityCard availability={employee.availability} />
          {canEdit && (
            <Row wrap justify="flex-end">
              <Button variant="plain" label={t("people.void")} onPress={() => setAction("void")} />
              {isActive ? (
                <Button
                  variant="danger"
                  icon="exit-outline"
                  label={t("people.terminate")}
                  onPress={() => setAction("terminate")}
                />
              ) : (
                <Button icon="person-add-outline" label={t("people.rehire")} onPress={() => setAction("rehire")} />
              )}
            </Row>
          )}
        </Column>
      </Grid>
      {action !== null && (
        <EmployeeDialog
          action={action}
          employee={employee}
          roles={roles ?? []}
          today={today}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
};

const EmployeeScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useEmployee(id);
  const isHomeInScope = query.data?.isHomeInScope ?? false;
  const canEdit = usePermission("people.edit") && isHomeInScope && !query.data.voidedAt;
  const editAction = canEdit && {
    icon: "create-outline",
    label: t("edit"),
    onPress: () => router.push({ pathname: "/people/edit", params: { id } }),
  };
  return (
    <Screen title={t("payroll.employee")} actions={[editAction]}>
      <QueryState query={query}>{(employee) => <EmployeeDetails employee={employee} canEdit={canEdit} />}</QueryState>
    </Screen>
  );
};

export default EmployeeScreen;
