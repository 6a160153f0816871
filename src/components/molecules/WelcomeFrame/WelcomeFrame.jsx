import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Column from "#atoms/Column";
import FormScrollView from "#atoms/FormScrollView";
import Gradient from "#atoms/Gradient";
import KeyboardAvoider from "#atoms/KeyboardAvoider";
import Logo from "#atoms/Logo";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** The branded, centred card of the screens that need no sign-in. */
const WelcomeFrame = ({ title, description, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Gradient name="decorative" style={styles.fill}>
      <KeyboardAvoider style={styles.fill}>
        <FormScrollView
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
        </FormScrollView>
      </KeyboardAvoider>
    </Gradient>
  );
};

export default WelcomeFrame;
