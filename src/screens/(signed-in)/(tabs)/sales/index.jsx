import { useState } from "react";
import { useTranslation } from "react-i18next";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import SalesDayDialog from "#src/components/molecules/sales/SalesDayDialog/SalesDayDialog.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useSalesDays, useSaveSalesDay } from "./api.js";

const SalesScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const today = useToday(restaurant);
  const { formatDate, formatMoney } = useFormat(restaurant);
  const canEdit = usePermission("sales.edit");
  const query = useSalesDays({ nodeId: restaurant.id });
  const saveSalesDay = useSaveSalesDay();
  const [editedDay, setEditedDay] = useState(null);
  const addAction = canEdit && {
    icon: "add",
    label: t("sales.enter"),
    onPress: () => setEditedDay({ nodeId: restaurant.id, date: today, sales: null }),
  };

  return (
    <Screen title={t("navigation.sales")} nodePicker="restaurant" scroll={false} actions={[addAction]}>
      <RecordList
        query={query}
        empty={{ icon: "cash-outline", text: t("sales.empty"), action: addAction }}
        columns={[
          { label: t("date"), render: (day) => formatDate(day.date, "long") },
          { label: t("sales.net"), align: "right", render: (day) => formatMoney(day.sales) },
        ]}
        onPressRecord={canEdit && setEditedDay}
        renderCard={(day) => (
          <RecordCard
            title={formatDate(day.date, "long")}
            figure={formatMoney(day.sales)}
            onPress={canEdit && (() => setEditedDay(day))}
          />
        )}
      />
      {editedDay && <SalesDayDialog day={editedDay} onSave={saveSalesDay} onClose={() => setEditedDay(null)} />}
    </Screen>
  );
};

export default SalesScreen;
