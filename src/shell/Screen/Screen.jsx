import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FormScrollView from "#atoms/FormScrollView";
import KeyboardAvoider from "#atoms/KeyboardAvoider";
import Row from "#atoms/Row";
import EmptyState from "#molecules/EmptyState";
import ScreenHeader from "#shell/ScreenHeader";
import SyncFooter from "#shell/SyncFooter";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useLayout } from "#src/theme/sizes.js";
import { styles } from "./styles.js";

/**
 * The frame of every signed-in screen. Other props go to ScreenHeader.
 * @param {"restaurant"|"any"} [props.nodePicker] Shows the picker for useRestaurant or useSelectedNode.
 * @param {boolean} [props.scroll] False when the child scrolls by itself, as RecordList does.
 * @param {"form"|"content"|"full"} [props.width]
 * @param {import("react").ReactNode} [props.footer] Buttons pinned below the content and above the keyboard.
 */
const Screen = ({ nodePicker, scroll = true, width = "content", footer, children, ...headerProps }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isDesktop } = useLayout();
  const canAddRestaurant = usePermission("hierarchy.edit");
  const lacksRestaurant = useRestaurant().type !== "restaurant" && nodePicker === "restaurant";
  const addAction = canAddRestaurant && {
    label: t("addRestaurant"),
    onPress: () => router.navigate("/hierarchy?add=restaurant"),
  };
  const content = lacksRestaurant ? (
    <EmptyState icon="storefront-outline" text={t("noRestaurant")} action={addAction} />
  ) : (
    children
  );

  return (
    <KeyboardAvoider style={styles.screen}>
      <ScreenHeader nodePicker={nodePicker} {...headerProps} />
      <View role="main" style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {scroll ? (
          <FormScrollView tabIndex={0} contentContainerStyle={[styles[width], styles.padded]}>
            {content}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, styles[width]]}>{content}</View>
        )}
      </View>
      {footer && !lacksRestaurant && (
        <View style={styles.footer}>
          <Row wrap justify="flex-end" style={[styles[width], styles.footerContent]}>
            {footer}
          </Row>
        </View>
      )}
      <SyncFooter />
      {/* A wide tablet has no tab bar to keep the content above the home indicator. */}
      {isDesktop && <View style={[styles.bottomInset, { height: insets.bottom }]} />}
    </KeyboardAvoider>
  );
};

export default Screen;
