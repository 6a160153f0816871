import Button from "#atoms/Button";
import Card from "#atoms/Card";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Stepper from "#atoms/Stepper";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { roundAmount } from "#core/common/decimal.js";
import ControlRow from "#src/components/molecules/inventory/ControlRow/ControlRow.jsx";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import { styles } from "./styles.js";

/** One line of a smart order. `amount` is the typed number of packs, or of stock units when `isInPacks` is false. */
const SuggestionCard = ({
  line: { suggestion, amount, isInPacks, qty, value },
  onChange,
  onSubtractOnOrder,
  onExplain,
}) => {
  const { t, formatUnits, formatQuantity, formatPackSize, formatMoney } = useStockFormat();
  const { name, parLevel, forecastUsage, onHand, onOrder } = suggestion;
  const terms = {
    par: formatQuantity(parLevel),
    use: formatQuantity(roundAmount(forecastUsage)),
    onHand: formatQuantity(Math.max(onHand, 0)),
    qty: formatUnits(suggestion.qty, suggestion),
  };
  return (
    <Card style={styles.card}>
      <ControlRow control={<Stepper label={name} value={amount} hasError={qty === null} onChange={onChange} />}>
        <Text variant="title">{name}</Text>
        <Text variant="caption">
          {joinParts([isInPacks ? formatPackSize(suggestion) : suggestion.unit, Number(qty) > 0 && formatMoney(value)])}
        </Text>
      </ControlRow>
      {qty === null && (
        <Text variant="caption" color="danger" role="alert">
          {t("inventory.invalidQuantity")}
        </Text>
      )}
      <Touchable onPress={onExplain} style={styles.working}>
        <Icon name="information-circle-outline" size={16} color="action" />
        <Text variant="caption" color="action" grow>
          {t("inventory.order.shortWorking", terms)}
        </Text>
      </Touchable>
      {Number(onOrder) > 0 && (
        <Row wrap justify="space-between" style={styles.onOrder}>
          <Tag
            tone="warning"
            icon="time-outline"
            label={t("inventory.order.onOrder", { qty: formatUnits(onOrder, suggestion) })}
          />
          {onSubtractOnOrder && (
            <Button variant="plain" label={t("inventory.order.subtract")} onPress={onSubtractOnOrder} />
          )}
        </Row>
      )}
    </Card>
  );
};

export default SuggestionCard;
