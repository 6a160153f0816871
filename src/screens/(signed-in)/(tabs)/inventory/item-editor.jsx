import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { trimDecimal, trimRate } from "#core/inventory/quantities.js";
import { itemSchema } from "#core/inventory/schemas.js";
import FormScreen from "#shell/FormScreen";
import ItemFields from "#src/components/molecules/inventory/ItemFields/ItemFields.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useNode, useRestaurant } from "#src/store/session.js";
import { useItem, useItems, useSaveItem, useSuppliers } from "./api.js";

const buildFormValues = (item = {}) => ({
  name: item.name ?? "",
  unit: item.unit ?? "",
  unitCost: item.unitCost ? trimRate(item.unitCost) : null,
  parLevel: trimDecimal(item.parLevel ?? "0"),
  onHand: null,
  storageArea: item.storageArea ?? "",
  category: item.category ?? null,
  supplierId: item.supplierId ?? null,
  productCode: item.productCode ?? null,
  packName: item.packName ?? null,
  packSize: trimDecimal(item.packSize),
  dailyUse: trimDecimal(item.dailyUse),
});

const ItemForm = ({ item, nodeId, title }) => {
  const { t } = useTranslation();
  const saveItem = useSaveItem();
  const showToast = useToast();
  const goBack = useGoBack();
  const [defaultValues] = useState(() => ({ ...buildFormValues(item), nodeId }));
  const form = useSchemaForm({
    schema: itemSchema,
    defaultValues,
    onSubmit: async (values) => {
      // An untouched unit cost is not sent: a delivery may have moved it since, and it would be revalued.
      const changes = Object.entries(values).filter(([key, value]) => value !== defaultValues[key]);
      await saveItem(item?.id, item ? Object.fromEntries(changes) : values);
      showToast(t("saved"));
      goBack();
    },
  });
  return (
    <FormScreen title={title} subtitle={useNode(nodeId)?.name} form={form}>
      <ItemFields
        form={form}
        item={item}
        items={useItems(nodeId).data ?? []}
        suppliers={useSuppliers(nodeId).data ?? []}
      />
    </FormScreen>
  );
};

const ItemEditorScreen = () => {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams();
  const [nodeId] = useState(useRestaurant().id);
  const query = useItem(itemId, { skip: !itemId });
  if (!itemId) return <ItemForm nodeId={nodeId} title={t("inventory.item.new")} />;
  return (
    <QueryScreen title={t("inventory.item.edit")} query={query}>
      {(item) => <ItemForm key={item.id} item={item} nodeId={item.nodeId} title={t("inventory.item.edit")} />}
    </QueryScreen>
  );
};

export default withPermission("inventory.edit", ItemEditorScreen);
