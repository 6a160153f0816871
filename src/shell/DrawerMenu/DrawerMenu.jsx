import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Column from "#atoms/Column";
import CountBadge from "#atoms/CountBadge";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Logo from "#atoms/Logo";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { groupBy } from "#core/common/collections.js";
import { useLayout } from "#src/theme/sizes.js";
import { getModulePath } from "../navigation.js";
import { styles } from "./styles.js";

const DrawerMenu = ({ modules, badgeCounts, organizationName, onNavigate }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isDesktop } = useLayout();
  const activeName = usePathname().split("/")[1] || "index";
  const groups = groupBy(
    modules.filter((module) => module.group),
    (module) => module.group,
  );

  const renderLink = ({ name, icon }) => {
    const color = name === activeName ? "action" : "title";
    const openModule = () => {
      onNavigate();
      router.navigate(getModulePath(name));
    };
    return (
      <Touchable
        key={name}
        label={t(`navigation.${name}`)}
        aria-current={name === activeName && "page"}
        onPress={openModule}
        style={[styles.link, name === activeName && styles.activeLink]}
      >
        <Icon name={icon} color={color} />
        <Text variant="title" color={color} grow>
          {t(`navigation.${name}`)}
        </Text>
        <CountBadge count={badgeCounts[name]} />
      </Touchable>
    );
  };

  return (
    <View role="navigation" aria-label={t("menu")} style={styles.menu}>
      <Gradient name={isDesktop ? "sidebar" : "primary"} style={{ paddingTop: insets.top, paddingLeft: insets.left }}>
        <Row gap={10} style={styles.brand}>
          <Logo size={34} />
          <Column gap={0} grow>
            <Text variant="heading" color="inverse" maxFontSizeMultiplier={1.4}>
              Trivet
            </Text>
            <Text variant="caption" color="inverse" numberOfLines={1}>
              {organizationName}
            </Text>
          </Column>
        </Row>
      </Gradient>
      <ScrollView
        style={styles.list}
        contentContainerStyle={{ paddingBottom: insets.bottom, paddingLeft: insets.left }}
      >
        {[...groups].map(([group, groupModules]) => (
          <View key={group} style={styles.group}>
            {groupModules.map(renderLink)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

export default DrawerMenu;
