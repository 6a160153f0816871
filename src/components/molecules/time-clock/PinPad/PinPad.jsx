import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Column from "#atoms/Column";
import Gradient from "#atoms/Gradient";
import Grid from "#atoms/Grid";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { PIN_LENGTH } from "#core/people/schemas.js";
import { playSelectionHaptic } from "#src/utils/haptics.js";
import { styles } from "./styles.js";

const DIGITS = ["1", "2", "3", "4", "5", "6", "7", "8", "9"];

/** A keypad that calls `onComplete(pin)` on the last digit and then clears itself. */
const PinPad = ({ errorText, isChecking, onComplete }) => {
  const { t } = useTranslation();
  const [pin, setPin] = useState("");
  const filledCount = isChecking ? PIN_LENGTH : pin.length;

  const appendDigit = (digit) => {
    const nextPin = pin + digit;
    playSelectionHaptic();
    setPin(nextPin.length < PIN_LENGTH ? nextPin : "");
    if (nextPin.length === PIN_LENGTH) onComplete(nextPin);
  };
  const renderKey = (digit) => (
    <Touchable key={digit} label={digit} disabled={isChecking} onPress={() => appendDigit(digit)} style={styles.key}>
      <Text variant="figure">{digit}</Text>
    </Touchable>
  );

  return (
    <Column align="center">
      <Gradient style={styles.badge}>
        <Icon name="lock-closed-outline" size={28} color="inverse" />
      </Gradient>
      <Text variant="heading">{t("timeClock.kiosk.enterPin")}</Text>
      <Row
        gap={14}
        accessible
        role="status"
        aria-label={t("timeClock.kiosk.digitCount", { filledCount, length: PIN_LENGTH })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
        ))}
      </Row>
      <Text color="danger" align="center" role="alert" style={styles.error}>
        {errorText}
      </Text>
      <View style={styles.keypad}>
        <Grid columns={3} gap={10}>
          {DIGITS.map(renderKey)}
          <View />
          {renderKey("0")}
          <Touchable
            label={t("delete")}
            disabled={pin === ""}
            onPress={() => setPin(pin.slice(0, -1))}
            style={styles.key}
          >
            <Icon name="backspace-outline" size={26} />
          </Touchable>
        </Grid>
      </View>
    </Column>
  );
};

export default PinPad;
