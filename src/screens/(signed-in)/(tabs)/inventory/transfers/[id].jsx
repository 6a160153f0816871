import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import { trimDecimal } from "#core/inventory/quantities.js";
import { createValidationFormSchema } from "#core/inventory/schemas.js";
import FormField from "#molecules/FormField";
import ListRow from "#molecules/ListRow";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import StatePanel from "#molecules/StatePanel";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import FormLineList from "#src/components/molecules/inventory/FormLineList/FormLineList.jsx";
import StepperLine from "#src/components/molecules/inventory/StepperLine/StepperLine.jsx";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import VoidNotice from "#src/components/molecules/inventory/VoidNotice/VoidNotice.jsx";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { useNode, usePermission, useRestaurant, useSelectNode } from "#src/store/session.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { useRejectTransfer, useTransfer, useValidateTransfer, useVoidTransfer } from "../api.js";
import { describeStatus, describeTransferQuantities } from "../cards.js";

const STATUS_ICONS = {
  pending: "time-outline",
  completed: "checkmark-circle-outline",
  rejected: "close-circle-outline",
};

const TransferHeading = ({ transfer, children }) => {
  const format = useStockFormat();
  const { t, formatDateTime } = format;
  const { label, tone } = describeStatus(format, "transfer", transfer);
  return (
    <>
      <StatePanel
        tone={transfer.voidedAt ? "primary" : tone}
        icon={transfer.voidedAt ? "ban-outline" : STATUS_ICONS[transfer.status]}
        title={label}
        subtitle={`${transfer.fromNodeName} → ${transfer.toNodeName}`}
      >
        {children}
      </StatePanel>
      <VoidNotice record={transfer} />
      <SectionCard>
        <ListRow
          icon="arrow-up-outline"
          title={t("inventory.transfer.sentBy", { name: transfer.createdByName })}
          subtitle={joinParts([formatDateTime(transfer.createdAt), transfer.note])}
        />
        {Boolean(transfer.settledAt) && (
          <ListRow
            icon="arrow-down-outline"
            title={t(`inventory.transfer.settledBy.${transfer.status}`, { name: transfer.validatedByName })}
            subtitle={joinParts([formatDateTime(transfer.settledAt), transfer.rejectReason])}
          />
        )}
      </SectionCard>
    </>
  );
};

const TransferValidation = ({ transfer }) => {
  const { id, toNodeId: nodeId, lines } = transfer;
  const format = useStockFormat();
  const { t } = format;
  const validateTransfer = useValidateTransfer();
  const rejectTransfer = useRejectTransfer();
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useSchemaForm({
    schema: createValidationFormSchema(lines),
    defaultValues: {
      nodeId,
      lines: lines.map(({ itemId, sentQty }) => ({ itemId, receivedQty: trimDecimal(sentQty) })),
    },
    onSubmit: (values) => validateTransfer(id, values).then(playSuccessHaptic),
  });

  const header = (
    <>
      <TransferHeading transfer={transfer} />
      <Text variant="heading" role="heading" aria-level={2}>
        {t("inventory.transfer.whatArrived")}
      </Text>
    </>
  );
  const renderLine = (line, index) => (
    <FormField
      key={line.itemId}
      form={form}
      name={`lines.${index}.receivedQty`}
      as={StepperLine}
      label={line.name}
      hint={describeTransferQuantities(format, line)}
      onChange={() => form.trigger(`lines.${index}.receivedQty`)}
    />
  );
  const footer = (
    <>
      <Text variant="caption">{t("inventory.transfer.shortfallExplanation")}</Text>
      <Button variant="danger" label={t("inventory.transfer.reject")} onPress={() => setIsRejecting(true)} />
    </>
  );
  return (
    <FormScreen
      title={t("inventory.transfer.label")}
      subtitle={transfer.toNodeName}
      form={form}
      scroll={false}
      submitLabel={t("inventory.transfer.validate")}
    >
      <FormLineList
        form={form}
        lines={lines}
        getKey={(line) => line.itemId}
        header={header}
        footer={footer}
        renderLine={renderLine}
      />
      {isRejecting && (
        <ReasonDialog
          title={t("inventory.transfer.reject")}
          message={t("inventory.transfer.rejectExplanation", { restaurant: transfer.fromNodeName })}
          confirmLabel={t("inventory.transfer.confirmReject")}
          onConfirm={(reason) => rejectTransfer(id, { nodeId, reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </FormScreen>
  );
};

const TransferDetails = ({ transfer, canSettle }) => {
  const format = useStockFormat();
  const { t, formatMoney, formatUnits } = format;
  const source = useNode(transfer.fromNodeId);
  const destination = useNode(transfer.toNodeId);
  const isVoidable = { pending: source, completed: source && destination }[transfer.status] && !transfer.voidedAt;
  const canVoid = usePermission("inventory.void") && isVoidable;
  const voidTransfer = useVoidTransfer();
  const selectNode = useSelectNode();
  const [isVoiding, setIsVoiding] = useState(false);
  return (
    <Screen
      title={t("inventory.transfer.label")}
      subtitle={useRestaurant().name}
      width="form"
      actions={[
        canVoid && { icon: "ban-outline", label: t("inventory.transfer.void"), onPress: () => setIsVoiding(true) },
      ]}
    >
      <TransferHeading transfer={transfer}>
        {canSettle && destination && (
          <Button
            variant="light"
            label={t("inventory.transfer.switchAndValidate", { restaurant: destination.name })}
            onPress={() => selectNode(destination.id)}
          />
        )}
      </TransferHeading>
      <SectionCard title={t("inventory.transfer.items")} total={formatMoney(transfer.total)}>
        {transfer.lines.map((line) => (
          <ListRow
            key={line.itemId}
            title={line.name}
            subtitle={describeTransferQuantities(format, line)}
            value={formatMoney(line.value)}
          >
            {Number(line.lossQty) > 0 && (
              <Row>
                <Tag
                  tone="danger"
                  label={t("inventory.transfer.lossOf", {
                    loss: joinParts([formatUnits(line.lossQty, line), formatMoney(line.lossValue)]),
                  })}
                />
              </Row>
            )}
          </ListRow>
        ))}
      </SectionCard>
      {isVoiding && (
        <ReasonDialog
          title={t("inventory.transfer.void")}
          onConfirm={(reason) => voidTransfer(transfer.id, reason)}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
};

const TransferScreen = () => {
  const { t } = useTranslation();
  const query = useTransfer(useLocalSearchParams().id);
  const restaurant = useRestaurant();
  const canTransfer = usePermission("inventory.transfer");
  const renderTransfer = (transfer) => {
    const canSettle = canTransfer && transfer.status === "pending" && !transfer.voidedAt;
    if (canSettle && restaurant.id === transfer.toNodeId)
      return <TransferValidation key={transfer.id} transfer={transfer} />;
    return <TransferDetails transfer={transfer} canSettle={canSettle} />;
  };
  return (
    <QueryScreen title={t("inventory.transfer.label")} query={query}>
      {renderTransfer}
    </QueryScreen>
  );
};

export default TransferScreen;
