import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "#atoms/Icon";

const SyncBadge = ({ isPending }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(isPending ? "sync.pending" : "sync.synced")}>
      <Icon name={isPending ? "cloud-upload-outline" : "cloud-done-outline"} color={isPending ? "warning" : "action"} />
    </View>
  );
};

export default SyncBadge;
