import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Card from "#atoms/Card";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { indexBy } from "#core/common/collections.js";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import ReasonDialog from "#molecules/ReasonDialog";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import CardList from "#src/components/molecules/inventory/CardList/CardList.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import VoidNotice from "#src/components/molecules/inventory/VoidNotice/VoidNotice.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { shareCsv } from "#src/services/files.js";
import QueryScreen from "#src/shell/inventory/QueryScreen/QueryScreen.jsx";
import { useToast } from "#src/store/device.js";
import { useNode, usePermission, useSession } from "#src/store/session.js";
import {
  useDeleteOrder,
  useFetchOrderCsv,
  useMailOrder,
  useOrder,
  useReceiveOrder,
  useSubmitOrder,
  useVoidOrder,
} from "../api.js";
import { describeOrderDate, describeOrderLine, describeStatus } from "../cards.js";

const SupplierActions = ({ order, format }) => {
  const { t, i18n } = useTranslation();
  const showToast = useToast();
  const mailOrder = useMailOrder();
  const fetchOrderCsv = useFetchOrderCsv();
  const sheetOptions = { language: i18n.language };
  const [sendMail, isMailing] = useAction(async () => {
    await mailOrder(order.id, sheetOptions);
    showToast(t("inventory.order.mailQueued", { email: order.supplierEmail }));
  });
  const [shareFile, isSharing] = useAction(async () =>
    shareCsv(`${t("inventory.order.label")} ${order.deliveryDate}.csv`, await fetchOrderCsv(order.id, sheetOptions)),
  );
  const unsentKey = order.supplierEmail ? "inventory.order.notMailed" : "inventory.order.noEmail";
  return (
    <Card>
      <Text color="muted">
        {order.mailedAt
          ? t("inventory.order.mailedOn", { time: format.formatDateTime(order.mailedAt) })
          : t(unsentKey, { email: order.supplierEmail })}
      </Text>
      <Row wrap>
        {Boolean(order.supplierEmail) && (
          <Button
            grow
            variant="secondary"
            icon="mail-outline"
            label={t("inventory.order.mail")}
            loading={isMailing}
            onPress={sendMail}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon="share-outline"
          label={t("inventory.order.share")}
          loading={isSharing}
          onPress={shareFile}
        />
      </Row>
    </Card>
  );
};

const OrderDetails = ({ order }) => {
  const { id, status } = order;
  const node = useNode(order.nodeId);
  const format = useStockFormat(node);
  const { t } = format;
  const canOrder = usePermission("inventory.order") && !order.voidedAt;
  const canDelete = useSession().user.id === order.createdBy && canOrder && status === "draft";
  const canVoid = (usePermission("inventory.void") || status !== "received") && canOrder && !canDelete;
  const voidOrder = useVoidOrder();
  const deleteOrder = useDeleteOrder();
  const goBack = useGoBack();
  const [submitOrder, isSubmitting] = useAction(useSubmitOrder());
  const [receiveOrder, isReceiving] = useAction(useReceiveOrder());
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const priceRises = indexBy(order.priceRises, (rise) => rise.itemId);

  const footersByStatus = {
    draft: (
      <>
        <Button
          grow
          variant="secondary"
          label={t("edit")}
          onPress={() => router.replace(`/inventory/order?orderId=${id}`)}
        />
        <Button grow label={t("inventory.order.submit")} loading={isSubmitting} onPress={() => submitOrder(id)} />
      </>
    ),
    submitted: (
      <>
        <Button
          grow
          variant="secondary"
          label={t("inventory.receive.withChanges")}
          onPress={() => router.push(`/inventory/receive?orderId=${id}`)}
        />
        <Button grow label={t("inventory.receive.asOrdered")} loading={isReceiving} onPress={() => receiveOrder(id)} />
      </>
    ),
  };
  const header = (
    <>
      <VoidNotice record={order} node={node} />
      <SummaryBanner
        icon="cart-outline"
        figures={[
          {
            label: t("status"),
            value: describeStatus(format, "order", order).label,
            caption: describeOrderDate(format, order),
          },
          {
            label: t(status === "received" ? "total" : "inventory.order.estimatedTotal"),
            value: format.formatMoney(order.total),
            caption: t("inventory.itemCount", { count: order.lineCount }),
          },
        ]}
      />
      {canOrder && status === "submitted" && <SupplierActions order={order} format={format} />}
      {priceRises.size > 0 && (
        <InlineMessage
          tone="warning"
          icon="trending-up"
          text={t("inventory.order.priceRises", { count: priceRises.size })}
        />
      )}
      {Boolean(order.note) && <InlineMessage tone="neutral" icon="chatbox-outline" text={order.note} />}
    </>
  );
  return (
    <Screen
      title={order.supplierName ?? t("inventory.order.label")}
      subtitle={node?.name}
      scroll={false}
      footer={canOrder && footersByStatus[status]}
      actions={[
        canDelete && { icon: "trash-outline", label: t("inventory.deleteDraft"), onPress: () => setDialog("delete") },
        canVoid && { icon: "ban-outline", label: t("inventory.order.void"), onPress: () => setDialog("void") },
      ]}
    >
      <CardList
        query={{ data: order.lines }}
        header={header}
        getKey={(line) => line.itemId}
        titleLabel={t("inventory.item.label")}
        figureLabel={t("inventory.quantity")}
        describeRecord={(line) => describeOrderLine(format, line, priceRises.get(line.itemId))}
        onPressRecord={(line) => router.push(`/inventory/items/${line.itemId}`)}
      />
      {dialog === "void" && (
        <ReasonDialog
          title={t("inventory.order.void")}
          message={t(
            status === "received" ? "inventory.order.voidReceiptExplanation" : "inventory.order.voidExplanation",
          )}
          onConfirm={(reason) => voidOrder(id, reason)}
          onClose={closeDialog}
        />
      )}
      {dialog === "delete" && (
        <ConfirmDialog
          title={t("inventory.deleteDraft")}
          message={t("inventory.deleteDraftQuestion")}
          confirmLabel={t("delete")}
          destructive
          onConfirm={() => deleteOrder(id).then(goBack)}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
};

const OrderScreen = () => {
  const { t } = useTranslation();
  const query = useOrder(useLocalSearchParams().id);
  return (
    <QueryScreen title={t("inventory.order.label")} query={query}>
      {(order) => <OrderDetails order={order} />}
    </QueryScreen>
  );
};

export default OrderScreen;
