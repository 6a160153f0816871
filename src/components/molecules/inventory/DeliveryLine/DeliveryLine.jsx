import { useWatch } from "react-hook-form";
import Card from "#atoms/Card";
import Column from "#atoms/Column";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import { calculateLineValue, calculatePriceRise } from "#core/inventory/lines.js";
import {
  convertLineToPacks,
  convertLineToUnits,
  getLineInUnits,
  isQuantity,
  isRate,
} from "#core/inventory/quantities.js";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

/** One line of the receiving form. Its quantity and price are per pack while `isInPacks` is set. */
const DeliveryLine = ({ form, index, item, orderedQty, onRemove }) => {
  const { t, formatUnits, formatPacks, formatPackSize, getPackName, formatMoney, formatPercent } = useStockFormat();
  const path = `lines.${index}`;
  const line = useWatch({ control: form.control, name: path });
  if (!line || !item) return null;
  const { qty, unitCost } = getLineInUnits(line);
  const risePct = isRate(unitCost) && calculatePriceRise(item.purchaseCost, unitCost);
  const unit = line.isInPacks ? getPackName(item) : item.unit;
  const changeUnit = (isInPacks) => {
    const convertLine = isInPacks ? convertLineToPacks : convertLineToUnits;
    if (isInPacks !== line.isInPacks) form.setValue(path, convertLine(line), { shouldDirty: true });
  };
  return (
    <Card>
      <Row>
        <Column gap={2} align="flex-start" grow>
          <Text variant="title">{item.name}</Text>
          {Boolean(orderedQty) && (
            <Text variant="caption">
              {t("inventory.order.orderedQty", { qty: formatPacks(orderedQty, item) ?? formatUnits(orderedQty, item) })}
            </Text>
          )}
          {Boolean(risePct) && (
            <Tag
              tone="warning"
              icon="trending-up"
              label={t("inventory.order.priceUp", { percent: formatPercent(risePct) })}
            />
          )}
        </Column>
        {isQuantity(qty) && isRate(unitCost) && (
          <Text variant="strong" color="action">
            {formatMoney(calculateLineValue(qty, unitCost))}
          </Text>
        )}
        {!orderedQty && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t("inventory.removeLine", { name: item.name })}
            onPress={onRemove}
          />
        )}
      </Row>
      <Grid columns={2}>
        <FormField
          form={form}
          name={`${path}.qty`}
          as={DecimalField}
          label={t("inventory.receive.arrived")}
          aria-label={`${t("inventory.receive.arrived")}: ${item.name}`}
          suffix={unit}
        />
        <FormField
          form={form}
          name={`${path}.unitCost`}
          as={DecimalField}
          label={t("inventory.price")}
          aria-label={`${t("inventory.price")}: ${item.name}`}
          suffix={`/ ${unit}`}
        />
      </Grid>
      {Boolean(line.packSize) && (
        <ChoiceField
          label={t("inventory.item.unit")}
          hideLabel
          options={[
            { value: true, label: formatPackSize(item) },
            { value: false, label: item.unit },
          ]}
          value={line.isInPacks}
          onChange={changeUnit}
        />
      )}
    </Card>
  );
};

export default DeliveryLine;
