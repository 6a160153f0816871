import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import DateField from "#atoms/DateField";
import Grid from "#atoms/Grid";
import SwitchField from "#atoms/SwitchField";
import Text from "#atoms/Text";
import TimeField from "#atoms/TimeField";
import { indexBy } from "#core/common/collections.js";
import { resolveLocalTime } from "#core/common/time.js";
import {
  convertLineToPacks,
  countPacks,
  getLineInUnits,
  sumDeliveryLines,
  trimDecimal,
  trimRate,
} from "#core/inventory/quantities.js";
import { deliveryFormSchema } from "#core/inventory/schemas.js";
import FormField from "#molecules/FormField";
import FormScreen from "#shell/FormScreen";
import AddItemButton from "#src/components/molecules/inventory/AddItemButton/AddItemButton.jsx";
import DeliveryLine from "#src/components/molecules/inventory/DeliveryLine/DeliveryLine.jsx";
import FormLineList from "#src/components/molecules/inventory/FormLineList/FormLineList.jsx";
import SupplierField from "#src/components/molecules/inventory/SupplierField/SupplierField.jsx";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useToday } from "#src/hooks/useNow.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useNode, useRestaurant } from "#src/store/session.js";
import { useItems, useOrder, useReceiveDelivery, useReceiveOrder, useSuppliers } from "./api.js";

/** A line starts in packs, as invoices are written, unless its quantity is not an exact number of them. */
const buildFormLine = ({ id, packSize, purchaseCost }, orderLine) => {
  const line = {
    itemId: id,
    packSize,
    isInPacks: false,
    qty: trimDecimal(orderLine?.qty),
    unitCost: trimRate(orderLine?.unitCost ?? purchaseCost),
  };
  return packSize && (!line.qty || countPacks(line.qty, packSize)) ? convertLineToPacks(line) : line;
};

const ReceiveForm = ({ restaurant, order, items }) => {
  const { t, formatMoney } = useStockFormat(restaurant);
  const suppliers = useSuppliers(restaurant.id).data ?? [];
  const receiveOrder = useReceiveOrder();
  const receiveDelivery = useReceiveDelivery();
  const goBack = useGoBack();
  const itemsById = useMemo(() => indexBy(items), [items]);
  const orderLines = indexBy(order?.lines ?? [], (line) => line.itemId);
  const initialLines = [...orderLines.values()]
    .filter((line) => itemsById.has(line.itemId))
    .map((line) => buildFormLine(itemsById.get(line.itemId), line));

  const form = useSchemaForm({
    schema: deliveryFormSchema,
    defaultValues: {
      nodeId: restaurant.id,
      supplierId: null,
      note: "",
      isBackdated: false,
      date: useToday(restaurant),
      at: null,
      lines: initialLines,
    },
    onSubmit: async ({ nodeId, supplierId, note, isBackdated, date, at: time }) => {
      const at = isBackdated ? resolveLocalTime(date, time, restaurant.timezone).toISOString() : undefined;
      const lines = form
        .getValues("lines")
        .map(getLineInUnits)
        .map(({ itemId, qty, unitCost }) => ({ itemId, qty, unitCost }));
      if (order) return receiveOrder(order.id, { at, lines }).then(goBack);
      const { id } = await receiveDelivery({ nodeId, supplierId, note, at, lines });
      return router.replace(`/inventory/orders/${id}`);
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "lines" });
  const [lines, isBackdated] = useWatch({ control: form.control, name: ["lines", "isBackdated"] });

  const header = (
    <Card>
      <Text color="muted">
        {t(order ? "inventory.receive.orderExplanation" : "inventory.receive.deliveryExplanation")}
      </Text>
      {!order && <FormField form={form} name="supplierId" as={SupplierField} suppliers={suppliers} />}
      {!order && <FormField form={form} name="note" label={t("inventory.optionalNote")} />}
      <FormField
        form={form}
        name="isBackdated"
        as={SwitchField}
        label={t("inventory.receive.backdated")}
        hint={t("inventory.receive.backdatedHint")}
      />
      {isBackdated && (
        <Grid>
          <FormField form={form} name="date" as={DateField} label={t("date")} />
          <FormField form={form} name="at" as={TimeField} label={t("inventory.receive.time")} />
        </Grid>
      )}
    </Card>
  );
  const renderLine = ({ id, itemId }, index) => (
    <DeliveryLine
      key={id}
      form={form}
      index={index}
      item={itemsById.get(itemId)}
      orderedQty={orderLines.get(itemId)?.qty}
      onRemove={() => remove(index)}
    />
  );
  const footer = (
    <AddItemButton
      items={items}
      lines={fields}
      error={form.formState.errors.lines?.message}
      onAdd={(item) => append(buildFormLine(item))}
    />
  );
  return (
    <FormScreen
      title={t("inventory.receive.title")}
      subtitle={joinParts([restaurant.name, order?.supplierName])}
      form={form}
      scroll={false}
      submitLabel={t("inventory.receive.submit", { total: formatMoney(sumDeliveryLines(lines)) })}
    >
      <FormLineList form={form} lines={fields} header={header} footer={footer} renderLine={renderLine} />
    </FormScreen>
  );
};

const ReceiveScreen = () => {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams();
  const orderQuery = useOrder(orderId, { skip: !orderId });
  const [initialRestaurant] = useState(useRestaurant());
  const restaurant = useNode(orderQuery.data?.nodeId) ?? initialRestaurant;
  const itemsQuery = useItems(restaurant.id);
  return (
    <QueryScreen title={t("inventory.receive.title")} query={orderId && !orderQuery.data ? orderQuery : itemsQuery}>
      {(items) => <ReceiveForm restaurant={restaurant} order={orderQuery.data} items={items} />}
    </QueryScreen>
  );
};

export default withPermission("inventory.order", ReceiveScreen);
