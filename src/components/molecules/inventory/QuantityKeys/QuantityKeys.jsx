import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { stepQuantity } from "#core/inventory/quantities.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { playSelectionHaptic } from "#src/utils/haptics.js";
import { styles } from "./styles.js";

const STEPS = [-10, -5, -1, 1, 5, 10];

/** The keys that step the typed quantity `value`. */
const QuantityKeys = ({ value, onChange }) => {
  const { formatSignedQuantity } = useFormat();
  const addStep = (step) => {
    playSelectionHaptic();
    onChange(stepQuantity(value, step));
  };
  return (
    <Row gap={5}>
      {STEPS.map((step) => (
        <Touchable
          key={step}
          label={formatSignedQuantity(step)}
          onPress={() => addStep(step)}
          style={[styles.key, step < 0 ? styles.decrease : styles.increase]}
        >
          <Text variant="strong" color={step < 0 ? "danger" : "good"} maxFontSizeMultiplier={1.3}>
            {formatSignedQuantity(step)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

export default QuantityKeys;
