import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import Grid from "#atoms/Grid";
import { MINUTE_MS } from "#core/common/time.js";
import { isAssignedTo } from "#core/forms/assignments.js";
import ActionTiles from "#molecules/ActionTiles";
import QueryState from "#molecules/QueryState";
import StatTile from "#molecules/StatTile";
import Screen from "#shell/Screen";
import DueFormsCard from "#src/components/molecules/dashboard/DueFormsCard/DueFormsCard.jsx";
import FirstStepsCard from "#src/components/molecules/dashboard/FirstStepsCard/FirstStepsCard.jsx";
import NextShiftsCard from "#src/components/molecules/dashboard/NextShiftsCard/NextShiftsCard.jsx";
import ReminderCard from "#src/components/molecules/inventory/ReminderCard/ReminderCard.jsx";
import TopInsights from "#src/components/molecules/reports/TopInsights/TopInsights.jsx";
import ClockPanel from "#src/components/molecules/time-clock/ClockPanel/ClockPanel.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { usePermission, useRestaurant, useSelectedNode, useSession } from "#src/store/session.js";
import { useDashboard } from "./api.js";
import { buildTiles } from "./dashboardTiles.js";
import { openFillScreen } from "./forms/navigation.js";
import { useFormList } from "./forms/useFormList.js";
import { useStockTasks, useTransferReminders } from "./inventory/useHomeActions.js";
import { useUnreadMessageCount } from "./messages/api.js";
import { useInsights } from "./reports/api.js";
import { useInsightDialog } from "./reports/useInsightDialog.js";
import { useClock } from "./time-clock/useClock.js";
import { useFirstSteps } from "./useFirstSteps.js";

// Labor, overdue counts and next shifts also change as time passes.
const POLLING_INTERVAL_MS = 5 * MINUTE_MS;

const OwnClock = ({ restaurant }) => {
  const clock = useClock(restaurant);
  return <QueryState query={clock.query}>{() => <ClockPanel clock={clock} restaurant={restaurant} />}</QueryState>;
};

const OwnForms = ({ restaurant }) => {
  const { user } = useSession();
  const forms = useFormList(restaurant, "open").records.filter((form) => form.hasDraft || isAssignedTo(form, user.id));
  return forms.length > 0 && <DueFormsCard forms={forms} onPressForm={openFillScreen} />;
};

const Insights = ({ nodeId }) => (
  <TopInsights query={useInsights(nodeId)} {...useInsightDialog()} onOpenAll={() => router.push("/reports/insights")} />
);

const Tiles = ({ dashboard, columns }) => {
  const { t } = useTranslation();
  // The count follows chat frames, so a message does not refetch the dashboard.
  const tiles = buildTiles(dashboard, { t, format: useFormat(), unreadCount: useUnreadMessageCount() });
  return (
    <Grid columns={columns} gap={10}>
      {tiles.map(({ path, ...tile }) => (
        <StatTile key={tile.label} {...tile} onPress={() => router.push(path)} />
      ))}
    </Grid>
  );
};

const DashboardScreen = () => {
  const { t } = useTranslation();
  const node = useSelectedNode();
  const restaurant = useRestaurant();
  const query = useDashboard(node.id, { pollingInterval: POLLING_INTERVAL_MS });
  const firstSteps = useFirstSteps();
  const stockTasks = useStockTasks();
  const transferReminders = useTransferReminders(node);
  const seesReports = usePermission("reports.view");
  // With an area selected, it would be unclear at which restaurant these act.
  const isAtRestaurant = node.type === "restaurant";
  const canPunch = usePermission("time.punch") && isAtRestaurant;
  const canFillForms = usePermission("forms.fill") && isAtRestaurant;
  const nextShifts = query.data?.nextShifts ?? [];

  const clock = canPunch && <OwnClock restaurant={restaurant} />;
  const forms = canFillForms && <OwnForms restaurant={restaurant} />;
  const tasks = (
    <>
      {isAtRestaurant && stockTasks.length > 0 && <ActionTiles actions={stockTasks} />}
      <ReminderCard reminders={transferReminders} />
    </>
  );
  const shifts = nextShifts.length > 0 && (
    <NextShiftsCard
      shifts={nextShifts}
      showsNode={nextShifts.some((shift) => shift.nodeId !== node.id)}
      onPress={() => router.push("/schedule")}
    />
  );
  const tiles = (
    <QueryState query={query}>{(dashboard) => <Tiles dashboard={dashboard} columns={[2, 3, 3]} />}</QueryState>
  );

  // Those who read reports lead with the figures. Everyone else leads with their own day.
  return seesReports ? (
    <Screen title={t("navigation.index")} nodePicker="any">
      {tiles}
      {tasks}
      {firstSteps && <FirstStepsCard {...firstSteps} />}
      <Insights nodeId={node.id} />
      <Grid columns={isAtRestaurant && shifts ? [1, 2, 2] : 1}>
        {isAtRestaurant && (
          <Column>
            {clock}
            {forms}
          </Column>
        )}
        {shifts}
      </Grid>
    </Screen>
  ) : (
    <Screen title={t("navigation.index")} nodePicker="any" width="form">
      {clock}
      {tasks}
      {forms}
      {shifts}
      {tiles}
    </Screen>
  );
};

export default DashboardScreen;
