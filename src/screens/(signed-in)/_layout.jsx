import { getDrawerStatusFromState } from "@react-navigation/drawer";
import { Drawer } from "expo-router/drawer";
import { Platform } from "react-native";
import DrawerMenu from "#shell/DrawerMenu";
import { useSession } from "#src/store/session.js";
import { DRAWER_WIDTH, useLayout } from "#src/theme/sizes.js";
import { useBadgeCounts, useVisibleModules } from "./useModules.js";
import { useOfflineData } from "./useOfflineData.js";

// A component of its own, so that its queries do not re-render the navigator.
const OfflineDataLoader = () => {
  useOfflineData();
  return null;
};

const DrawerContent = ({ navigation, state }) => {
  const { organization } = useSession();
  const { isDesktop } = useLayout();
  const modules = useVisibleModules();
  const badgeCounts = useBadgeCounts();
  // In a browser a closed drawer is only moved off screen, where its links would stay in the tab order.
  if (Platform.OS === "web" && !isDesktop && getDrawerStatusFromState(state) === "closed") return null;
  return (
    <DrawerMenu
      modules={modules}
      badgeCounts={badgeCounts}
      organizationName={organization.name}
      onNavigate={navigation.closeDrawer}
    />
  );
};

const SignedInLayout = () => {
  const { isDesktop } = useLayout();
  const screenOptions = {
    headerShown: false,
    drawerType: isDesktop ? "permanent" : "front",
    // The edge swipe belongs to the stack's back gesture.
    swipeEdgeWidth: 0,
    drawerStyle: { width: isDesktop ? DRAWER_WIDTH : 290, borderRightWidth: 0, overflow: "hidden" },
  };
  return (
    <>
      <OfflineDataLoader />
      <Drawer screenOptions={screenOptions} drawerContent={(props) => <DrawerContent {...props} />} />
    </>
  );
};

export default SignedInLayout;
