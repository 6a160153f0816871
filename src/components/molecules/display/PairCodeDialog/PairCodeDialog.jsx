import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "#atoms/Button";
import ProgressBar from "#atoms/ProgressBar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { getCountdown } from "#core/display/pairing.js";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import { useNow } from "#src/hooks/useNow.js";
import { styles } from "./styles.js";

/** Shows `pairCode` until `expiresAt`, a timestamp on this device's clock. `address` is the page that takes it. */
const PairCodeDialog = ({ kind, pairCode, expiresAt, address, isRenewing, onRenew, onClose }) => {
  const { t } = useTranslation();
  const countdown = getCountdown(expiresAt, useNow(1000));
  const countdownText = t("display.pairing.expiresIn", { time: countdown.text });
  return (
    <Dialog title={t(`display.pairing.${kind}.add`)} onClose={onClose}>
      <Text selectable>{t(`display.pairing.${kind}.instructions`, { address })}</Text>
      {countdown.remainingMs > 0 ? (
        <>
          <Row accessible role="img" aria-label={t("display.pairing.codeLabel", { pairCode })} justify="center" gap={6}>
            {Array.from(pairCode, (character, index) => (
              <View key={index} style={styles.character}>
                <Text variant="display" allowFontScaling={false}>
                  {character}
                </Text>
              </View>
            ))}
          </Row>
          <ProgressBar value={countdown.fraction} label={countdownText} />
          <Text variant="label" align="center">
            {countdownText}
          </Text>
        </>
      ) : (
        <>
          <InlineMessage tone="warning" text={t("display.pairing.expired")} />
          <Button icon="refresh" label={t("display.pairing.renew")} loading={isRenewing} onPress={onRenew} />
        </>
      )}
    </Dialog>
  );
};

export default PairCodeDialog;
