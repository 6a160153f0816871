import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Column from "#atoms/Column";
import Gradient from "#atoms/Gradient";
import Logo from "#atoms/Logo";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** The branded, centred card of the screens that need no sign-in. */
const WelcomeFrame = ({ title, description, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Gradient name="decorative" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }]}
        >
          <View role="main" style={styles.card}>
            <Gradient style={styles.brand}>
              <Logo size={64} />
              <Text variant="display" color="inverse">
                Trivet
              </Text>
              <Text color="inverse" align="center">
                {t("tagline")}
              </Text>
            </Gradient>
            <Column gap={14} style={styles.body}>
              <Column gap={4}>
                <Text variant="heading" role="heading" aria-level={1}>
                  {title}
                </Text>
                {Boolean(description) && <Text color="muted">{description}</Text>}
              </Column>
              {children}
            </Column>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
};

export default WelcomeFrame;
