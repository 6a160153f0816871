import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Gradient from "#atoms/Gradient";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

const ORIENTATIONS = ["portrait", "landscape"];

/** A centred modal. Mount it to open it. `footer` holds its buttons; `scroll={false}` suits a child list. */
const Dialog = ({ title, onClose, footer, scroll = true, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 }]}>
          <Gradient style={styles.heading}>
            <Text variant="heading" color="inverse" role="heading" aria-level={2} numberOfLines={2} grow>
              {title}
            </Text>
            <IconButton icon="close" color="inverse" label={t("close")} onPress={onClose} />
          </Gradient>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && (
            <Row justify="flex-end" wrap style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default Dialog;
