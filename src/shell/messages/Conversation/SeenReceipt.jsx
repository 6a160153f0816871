import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import { useReaderCounts } from "./api.js";
import { styles } from "./styles.js";

// Polled by the sender, because pushing every read mark to every member would be quadratic.
const POLLING_INTERVAL_MS = 10000;

const SeenReceipt = ({ messageId, isDirect }) => {
  const { t } = useTranslation();
  const { data } = useReaderCounts(messageId, { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 });
  const { seenCount = 0, recipientCount } = data ?? {};
  const seenText = isDirect ? t("messages.seen") : t("messages.seenBy", { seenCount, recipientCount });
  return (
    <Text variant="caption" align="right" style={styles.receipt}>
      {seenCount > 0 ? seenText : t("messages.sent")}
    </Text>
  );
};

export default SeenReceipt;
