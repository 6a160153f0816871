import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionTiles from "#molecules/ActionTiles";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import HourlySalesCard from "#src/components/molecules/sales/HourlySalesCard/HourlySalesCard.jsx";
import ItemsSoldCard from "#src/components/molecules/sales/ItemsSoldCard/ItemsSoldCard.jsx";
import SalesDayDialog from "#src/components/molecules/sales/SalesDayDialog/SalesDayDialog.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNode, usePermission } from "#src/store/session.js";
import { useSalesDay, useSaveItemsSold, useSaveSalesDay, useVoidSalesDay } from "./api.js";

const SalesDayScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const goBack = useGoBack();
  const query = useSalesDay(id);
  const restaurant = useNode(query.data?.nodeId);
  const { formatDate, formatMoney } = useFormat(restaurant);
  const canEdit = usePermission("sales.edit") && Boolean(restaurant) && !query.data.voidedAt;
  const saveSalesDay = useSaveSalesDay();
  const saveItemsSold = useSaveItemsSold();
  const voidSalesDay = useVoidSalesDay();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const actions = [
    { icon: "create-outline", label: t("edit"), onPress: () => setDialog("edit") },
    { icon: "close-circle-outline", label: t("void"), onPress: () => setDialog("void") },
  ];

  const renderDay = (day) => (
    <>
      {Boolean(day.voidedAt) && <InlineMessage tone="warning" text={t("sales.voided", { reason: day.voidReason })} />}
      <SummaryBanner
        icon="cash-outline"
        figures={[{ label: t("sales.net"), value: formatMoney(day.sales), caption: formatDate(day.date, "long") }]}
      />
      {canEdit && <ActionTiles actions={actions} />}
      <HourlySalesCard day={day} restaurant={restaurant} />
      <ItemsSoldCard items={day.items} onSave={canEdit && ((items) => saveItemsSold(id, items))} />
      {dialog === "edit" && (
        <SalesDayDialog day={day} restaurant={restaurant} onSave={saveSalesDay} onClose={closeDialog} />
      )}
      {dialog === "void" && (
        <ReasonDialog
          title={t("sales.void")}
          onConfirm={(reason) => voidSalesDay(id, reason).then(goBack)}
          onClose={closeDialog}
        />
      )}
    </>
  );

  return (
    <Screen title={query.data ? formatDate(query.data.date) : t("navigation.sales")} subtitle={restaurant?.name}>
      <QueryState query={query}>{renderDay}</QueryState>
    </Screen>
  );
};

export default SalesDayScreen;
