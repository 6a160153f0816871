import { useState } from "react";
import ReasonDialog from "#molecules/ReasonDialog";
import Screen from "#shell/Screen";
import CardList from "#src/components/molecules/inventory/CardList/CardList.jsx";
import SupplierDialog from "#src/components/molecules/inventory/SupplierDialog/SupplierDialog.jsx";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";
import { useSaveSupplier, useSuppliers, useVoidSupplier } from "./api.js";

const SuppliersScreen = () => {
  const restaurant = useRestaurant();
  const { t, formatWeekday } = useStockFormat(restaurant);
  const saveSupplier = useSaveSupplier();
  const voidSupplier = useVoidSupplier();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const editSupplier = (supplier) => setDialog({ name: "edit", supplier });
  const addAction = {
    icon: "add",
    label: t("inventory.suppliers.add"),
    onPress: () => editSupplier({ nodeId: restaurant.id }),
  };

  const describeSupplier = ({ name, email, phone, deliveryWeekdays, leadDays }) => {
    const dayLabels = [...new Set(deliveryWeekdays)].sort().map((weekday) => formatWeekday(weekday, "ddd"));
    return {
      title: name,
      subtitle: joinParts([email, phone]),
      tags: (dayLabels.length > 0 ? dayLabels : [t("inventory.suppliers.everyDay")]).map((label) => ({
        label,
        tone: "action",
      })),
      figure: t("period.days", { count: leadDays }),
      figureCaption: t("inventory.suppliers.notice"),
    };
  };
  return (
    <Screen title={t("inventory.suppliers.title")} nodePicker="restaurant" scroll={false} actions={[addAction]}>
      <CardList
        query={useSuppliers(restaurant.id)}
        empty={{ icon: "business-outline", text: t("inventory.suppliers.empty"), action: addAction }}
        titleLabel={t("inventory.suppliers.label")}
        figureLabel={t("inventory.suppliers.leadTime")}
        describeRecord={describeSupplier}
        onPressRecord={editSupplier}
      />
      {dialog?.name === "edit" && (
        <SupplierDialog
          supplier={dialog.supplier}
          onSave={(values) => saveSupplier(dialog.supplier.id, values)}
          onVoid={() => setDialog({ ...dialog, name: "void" })}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === "void" && (
        <ReasonDialog
          title={t("inventory.suppliers.void")}
          message={t("inventory.suppliers.voidExplanation")}
          onConfirm={(reason) => voidSupplier(dialog.supplier.id, reason)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

export default withPermission("inventory.edit", SuppliersScreen);
