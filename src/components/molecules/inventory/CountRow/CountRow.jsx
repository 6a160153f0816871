import { memo } from "react";
import Column from "#atoms/Column";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Stepper from "#atoms/Stepper";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { isQuantity } from "#core/inventory/quantities.js";
import ControlRow from "#src/components/molecules/inventory/ControlRow/ControlRow.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { styles } from "./styles.js";

/** One item of a count. `heading` is the storage area that starts at this row. The callbacks must be stable. */
const CountRow = ({ item, heading, counted, onChange, onOpen }) => {
  const { t, formatUnits, formatPacks } = useStockFormat();
  const isValid = isQuantity(counted);
  const hasError = counted !== null && !isValid;
  const packText = isValid && formatPacks(counted, item);
  const stepper = (
    <Stepper
      label={item.name}
      placeholder=""
      value={counted}
      hasError={hasError}
      onChange={(value) => onChange(item.id, value)}
    />
  );
  return (
    <Column gap={6}>
      {Boolean(heading) && (
        <Text variant="label" role="heading" aria-level={2} style={styles.heading}>
          {heading}
        </Text>
      )}
      <Row gap={10} style={styles.row}>
        <Gradient name={isValid ? "good" : "neutral"} vertical style={styles.strip} />
        <ControlRow grow gap={4} control={stepper} style={styles.body}>
          <Touchable onPress={() => onOpen(item.id)} style={styles.item}>
            <Text variant="title">{item.name}</Text>
            <Row gap={4}>
              <Icon name="keypad-outline" size={13} color="action" />
              <Text variant="caption">
                {packText || t("inventory.count.expectedQty", { qty: formatUnits(item.onHand, item) })}
              </Text>
            </Row>
            {hasError && (
              <Text variant="caption" color="danger" role="alert">
                {t("inventory.invalidQuantity")}
              </Text>
            )}
          </Touchable>
        </ControlRow>
      </Row>
    </Column>
  );
};

export default memo(CountRow);
