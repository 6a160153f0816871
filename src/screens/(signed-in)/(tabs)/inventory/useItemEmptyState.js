import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { usePermission } from "#src/store/session.js";

/** EmptyState props for a list of items: how to add the first, or that none of `items` matches the filter. */
export const useItemEmptyState = (items) => {
  const { t } = useTranslation();
  const canEdit = usePermission("inventory.edit");
  if (items?.length > 0) return { icon: "search-outline", text: t("noMatches") };
  return {
    icon: "cube-outline",
    text: t("inventory.home.empty"),
    action: canEdit && {
      icon: "add",
      label: t("inventory.item.addFirst"),
      onPress: () => router.push("/inventory/item-editor"),
    },
    secondaryAction: canEdit && {
      label: t("inventory.home.import"),
      onPress: () => router.push("/imports?kind=items"),
    },
  };
};
