import InlineMessage from "#molecules/InlineMessage";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

/** Says when and why `record` was voided, if it was. */
const VoidNotice = ({ record: { voidedAt, voidReason }, node }) => {
  const { t, formatDateTime } = useStockFormat(node);
  if (!voidedAt) return null;
  return (
    <InlineMessage
      tone="neutral"
      icon="ban-outline"
      text={t("inventory.voidedOn", { time: formatDateTime(voidedAt), reason: voidReason })}
    />
  );
};

export default VoidNotice;
