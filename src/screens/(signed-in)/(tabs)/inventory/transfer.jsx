import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import Text from "#atoms/Text";
import { indexBy } from "#core/common/collections.js";
import { createTransferFormSchema } from "#core/inventory/schemas.js";
import { findPlacementError } from "#core/organization/placement.js";
import EmptyState from "#molecules/EmptyState";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import AddItemButton from "#src/components/molecules/inventory/AddItemButton/AddItemButton.jsx";
import FormLineList from "#src/components/molecules/inventory/FormLineList/FormLineList.jsx";
import StepperLine from "#src/components/molecules/inventory/StepperLine/StepperLine.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import NodeFormDialog from "#src/components/molecules/organization/NodeFormDialog/NodeFormDialog.jsx";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useIsOnline } from "#src/store/device.js";
import { usePermission, useRestaurant, useSession } from "#src/store/session.js";
import { useSaveNode } from "../hierarchy/api.js";
import { useSendTransfer, useTransferDestinations } from "./api.js";
import { useStock } from "./outbox.js";
import { useItemEmptyState } from "./useItemEmptyState.js";

const TransferForm = ({ restaurant, destinations, items }) => {
  const { t, formatUnits } = useStockFormat(restaurant);
  const sendTransfer = useSendTransfer();
  const isOnline = useIsOnline();
  const emptyState = useItemEmptyState(items);
  const itemsById = useMemo(() => indexBy(items), [items]);
  const form = useSchemaForm({
    schema: createTransferFormSchema(itemsById),
    defaultValues: {
      fromNodeId: restaurant.id,
      toNodeId: destinations.length === 1 ? destinations[0].id : null,
      note: "",
      lines: [],
    },
    onSubmit: async (values) => router.replace(`/inventory/transfers/${(await sendTransfer(values)).id}`),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "lines" });

  const header = (
    <>
      {!isOnline && (
        <InlineMessage tone="warning" icon="cloud-offline-outline" text={t("inventory.transfer.needsConnection")} />
      )}
      <Card>
        <FormField
          form={form}
          name="toNodeId"
          as={SelectField}
          label={t("inventory.transfer.destination")}
          hint={t("inventory.transfer.explanation")}
          options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormField form={form} name="note" label={t("inventory.optionalNote")} />
      </Card>
      <Text variant="heading" role="heading" aria-level={2}>
        {t("inventory.transfer.itemsToSend")}
      </Text>
    </>
  );
  const renderLine = (line, index) => (
    <FormField
      key={line.id}
      form={form}
      name={`lines.${index}.sentQty`}
      as={StepperLine}
      label={line.name}
      hint={t("inventory.onHandQty", { qty: formatUnits(itemsById.get(line.itemId)?.onHand ?? 0, line) })}
      onChange={() => form.trigger(`lines.${index}.sentQty`)}
      onRemove={() => remove(index)}
    />
  );
  const footer =
    items.length === 0 ? (
      <EmptyState {...emptyState} />
    ) : (
      <AddItemButton
        items={items}
        lines={fields}
        error={form.formState.errors.lines?.message}
        onAdd={({ id, name, unit }) => append({ itemId: id, name, unit, sentQty: null })}
      />
    );
  return (
    <FormScreen
      title={t("inventory.transfer.new")}
      subtitle={t("inventory.home.transferFrom", { restaurant: restaurant.name })}
      form={form}
      scroll={false}
      submitLabel={t("inventory.transfer.send")}
      actions={[
        { icon: "time-outline", label: t("history"), onPress: () => router.push("/inventory/history?tab=transfers") },
      ]}
    >
      <FormLineList form={form} lines={fields} header={header} footer={footer} renderLine={renderLine} />
    </FormScreen>
  );
};

const NoDestinationScreen = () => {
  const { t } = useTranslation();
  const { nodes } = useSession().scope;
  const canAddRestaurant = usePermission("hierarchy.edit") && !findPlacementError(nodes[0]);
  const saveNode = useSaveNode();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen title={t("inventory.transfer.new")}>
      <EmptyState
        icon="storefront-outline"
        text={t("inventory.transfer.onlyRestaurant")}
        action={canAddRestaurant && { label: t("addRestaurant"), onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <NodeFormDialog
          node={{ type: "restaurant", parentId: nodes[0].id }}
          nodes={nodes}
          onSave={saveNode}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
};

const NewTransferScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const destinationsQuery = useTransferDestinations();
  const stockQuery = useStock(restaurant.id);
  const destinations = destinationsQuery.data?.filter(({ id }) => id !== restaurant.id);
  if (destinations?.length === 0) return <NoDestinationScreen />;
  return (
    <QueryScreen title={t("inventory.transfer.new")} query={destinations ? stockQuery : destinationsQuery}>
      {(items) => (
        <TransferForm key={restaurant.id} restaurant={restaurant} destinations={destinations} items={items} />
      )}
    </QueryScreen>
  );
};

export default withPermission("inventory.transfer", NewTransferScreen);
