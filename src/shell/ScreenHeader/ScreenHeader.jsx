import { DrawerActions, useRoute } from "@react-navigation/native";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "#atoms/IconButton";
import HeaderBar from "#molecules/HeaderBar";
import NodePicker from "#shell/NodePicker";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useInboxSummary } from "#src/store/inbox.js";
import { useRestaurant, useSelectedNode, useSession } from "#src/store/session.js";
import { useLayout } from "#src/theme/sizes.js";

/** A module's index shows the menu and the inbox. Any other screen, or one with `back`, shows the back button. */
const ScreenHeader = ({ title, subtitle, nodePicker, actions, back = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isTopLevel = useRoute().name === "index" && !back;
  const { isDesktop } = useLayout();
  const hasChoice = useSession().scope.nodes.length > 1;
  const node = { restaurant: useRestaurant(), any: useSelectedNode() }[nodePicker];
  const unreadCount = useInboxSummary().data?.unreadCount ?? 0;
  const [isPicking, setIsPicking] = useState(false);

  const menuButton = !isDesktop && (
    <IconButton
      icon="menu"
      color="inverse"
      label={t("menu")}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
  const inboxButton = (
    <IconButton
      icon="notifications-outline"
      color="inverse"
      label={t("inbox.open", { count: unreadCount })}
      badgeCount={unreadCount}
      onPress={() => router.navigate("/inbox")}
    />
  );

  return (
    <>
      <HeaderBar
        title={title}
        subtitle={node?.name ?? subtitle}
        onPressSubtitle={node && hasChoice ? () => setIsPicking(true) : undefined}
        leading={
          isTopLevel ? menuButton : <IconButton icon="arrow-back" color="inverse" label={t("back")} onPress={goBack} />
        }
        actions={actions}
        trailing={isTopLevel && inboxButton}
      />
      {isPicking && (
        <NodePicker value={node.id} restaurantsOnly={nodePicker === "restaurant"} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
};

export default ScreenHeader;
