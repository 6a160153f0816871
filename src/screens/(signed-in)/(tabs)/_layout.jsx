import { BottomTabBar } from "@react-navigation/bottom-tabs";
import { router, Tabs } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "#atoms/Icon";
import { renderScreenLayout } from "#shell/ModuleStack";
import { getModulePath, MAX_TAB_COUNT, MODULES, TAB_PRIORITY } from "#src/shell/navigation.js";
import { colors } from "#src/theme/palette.js";
import { useLayout } from "#src/theme/sizes.js";
import { useBadgeCounts, useVisibleModules } from "../useModules.js";

const TAB_BAR_HEIGHT = 58;

// A link from another module can leave a tab's stack without its index, which the tab must then open.
const buildListeners = ({ navigation, route }) => ({
  tabPress: (event) => {
    const { state, params } = navigation.getState().routes.find(({ key }) => key === route.key);
    if ((state?.routes[0].name ?? params?.screen ?? "index") === "index") return;
    event.preventDefault();
    router.navigate(getModulePath(route.name));
  },
});

/** Every module is a tab route, so the bar stays in reach everywhere. Only the daily ones have a button. */
const TabsLayout = () => {
  const { t } = useTranslation();
  const { isDesktop, isNarrow } = useLayout();
  const insets = useSafeAreaInsets();
  const badgeCounts = useBadgeCounts();
  const visibleNames = useVisibleModules().map((module) => module.name);
  const tabNames = TAB_PRIORITY.filter((name) => visibleNames.includes(name)).slice(0, MAX_TAB_COUNT);

  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarLabelStyle: { fontFamily: "System", fontSize: isNarrow ? 10 : 12, lineHeight: 16, fontWeight: "600" },
    tabBarBadgeStyle: { backgroundColor: colors.danger },
  };
  const buildTabOptions = ({ name, icon }) => ({
    title: t(`tabs.${name}`),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarBadge: badgeCounts[name] || undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon.replace("-outline", "") : icon} size={24} color={focused ? "action" : "muted"} />
    ),
  });

  return (
    <Tabs
      backBehavior="history"
      screenOptions={screenOptions}
      screenListeners={buildListeners}
      screenLayout={renderScreenLayout}
      tabBar={(props) => !isDesktop && <BottomTabBar {...props} />}
    >
      {MODULES.map((module) => (
        <Tabs.Protected key={module.name} guard={visibleNames.includes(module.name)}>
          <Tabs.Screen
            name={module.name}
            options={tabNames.includes(module.name) ? buildTabOptions(module) : { href: null }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
};

export default TabsLayout;
