import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FormScrollView from "#atoms/FormScrollView";
import Gradient from "#atoms/Gradient";
import IconButton from "#atoms/IconButton";
import KeyboardAvoider from "#atoms/KeyboardAvoider";
import ModalLayer from "#atoms/ModalLayer";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/**
 * A centred modal. Mount it to open it. `footer` holds its buttons; `scroll={false}` suits a child list.
 * `canCloseParent` is described in ModalLayer.
 */
const Dialog = ({ title, onClose, footer, scroll = true, canCloseParent, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} canCloseParent={canCloseParent} onClose={onClose}>
      <KeyboardAvoider style={styles.scrim}>
        <View style={[styles.dialog, { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 }]}>
          <Gradient style={styles.heading}>
            <Text variant="heading" color="inverse" role="heading" aria-level={2} numberOfLines={2} grow>
              {title}
            </Text>
            <IconButton icon="close" color="inverse" label={t("close")} onPress={onClose} />
          </Gradient>
          {scroll ? (
            <FormScrollView tabIndex={0} contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            children
          )}
          {footer && (
            <Row justify="flex-end" wrap style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoider>
    </ModalLayer>
  );
};

export default Dialog;
