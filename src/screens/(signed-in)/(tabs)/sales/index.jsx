import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { dateField } from "#core/common/fields.js";
import { getMonthGridPeriod } from "#core/common/months.js";
import { summarizeMonth } from "#core/sales/month.js";
import ActionTiles from "#molecules/ActionTiles";
import Grid from "#atoms/Grid";
import QueryState from "#molecules/QueryState";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import SalesCalendar from "#src/components/molecules/sales/SalesCalendar/SalesCalendar.jsx";
import SalesDayDialog from "#src/components/molecules/sales/SalesDayDialog/SalesDayDialog.jsx";
import SalesDayList from "#src/components/molecules/sales/SalesDayList/SalesDayList.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import { usePermission, useRestaurant, useSession } from "#src/store/session.js";
import { useSalesDays, useSaveSalesDay } from "./api.js";

const isDate = (value) => dateField.required().isValidSync(value);

const showMonth = (month) => router.setParams({ month });

const openDay = (day) => router.push(`/sales/${day.id}`);

const SalesScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const today = useToday(restaurant);
  const firstWeekday = useSession().organization.workweekStartDay;
  const { formatDate, formatMoney } = useFormat(restaurant);
  const canEdit = usePermission("sales.edit");
  const saveSalesDay = useSaveSalesDay();
  const params = useLocalSearchParams();
  // `{ date }` while the entry dialog is open.
  const [entry, setEntry] = useState(null);

  const nodeId = restaurant.id;
  const month = isDate(params.month) ? params.month : today;
  const query = useSalesDays({ nodeId, ...getMonthGridPeriod(month, firstWeekday) });
  const summary = query.data && summarizeMonth(query.data, { month, today });
  const replacedDays = useSalesDays({ nodeId, from: entry?.date, to: entry?.date }, { skip: !isDate(entry?.date) });

  const saveEntry = async (values) => {
    await saveSalesDay(values);
    showMonth(values.date);
  };

  const enterAction = canEdit && { icon: "add", label: t("sales.enter"), onPress: () => setEntry({ date: today }) };
  const importAction = canEdit && {
    icon: "cloud-upload-outline",
    label: t("import"),
    onPress: () => router.navigate("/imports?kind=sales"),
  };
  const keysAction = {
    icon: "key-outline",
    label: t("sales.keys.title"),
    onPress: () => router.navigate("/settings/api-keys"),
  };

  return (
    <Screen title={t("navigation.sales")} nodePicker="restaurant">
      <SummaryBanner
        icon="cash-outline"
        figures={[
          { label: formatDate(month, "month"), value: summary?.days.length > 0 ? formatMoney(summary.total) : "–" },
          { label: t("sales.missingDays"), value: String(summary?.missingDates.length ?? "–") },
        ]}
      />
      {canEdit && <ActionTiles actions={[enterAction, importAction, keysAction]} />}
      <Grid columns={[1, 1, 2]}>
        <SalesCalendar
          month={month}
          today={today}
          firstWeekday={firstWeekday}
          days={query.data}
          missingDates={summary?.missingDates}
          onChangeMonth={showMonth}
          onOpenDay={openDay}
          onEnterDay={canEdit && ((date) => setEntry({ date }))}
        />
        <QueryState query={query}>
          {() => (
            <SalesDayList days={summary.days} action={enterAction} secondaryAction={importAction} onOpenDay={openDay} />
          )}
        </QueryState>
      </Grid>
      {entry && (
        <SalesDayDialog
          day={{ nodeId, date: entry.date }}
          replacedDay={replacedDays.data?.[0]}
          onChangeDate={(date) => setEntry({ date })}
          onSave={saveEntry}
          onClose={() => setEntry(null)}
          restaurant={restaurant}
        />
      )}
    </Screen>
  );
};

export default SalesScreen;
