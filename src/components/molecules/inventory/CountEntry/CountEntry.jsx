import { useState } from "react";
import Row from "#atoms/Row";
import { previewCountLine } from "#core/inventory/countReview.js";
import { isQuantity, joinPacks, splitPacks } from "#core/inventory/quantities.js";
import InlineMessage from "#molecules/InlineMessage";
import FigureStrip from "#src/components/molecules/inventory/FigureStrip/FigureStrip.jsx";
import LargeQuantityField from "#src/components/molecules/inventory/LargeQuantityField/LargeQuantityField.jsx";
import QuantityKeys from "#src/components/molecules/inventory/QuantityKeys/QuantityKeys.jsx";
import { getGainLossColor, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

const splitCounted = (counted, { packSize }) =>
  packSize && isQuantity(counted) ? splitPacks(counted, packSize) : { packs: null, units: counted };

/** The keypad entry of one item's count, in packs and loose units. Key it by item. `onSubmit` is the return key. */
const CountEntry = ({ item, counted, onChange, onSubmit }) => {
  const { t, formatUnits, formatSignedUnits, formatPackSize } = useStockFormat();
  const [parts, setParts] = useState(() => splitCounted(counted, item));
  const line = isQuantity(counted) ? previewCountLine(item, counted) : undefined;
  const changeParts = (nextParts) => {
    setParts(nextParts);
    onChange(joinPacks(nextParts, item.packSize));
  };
  const keypadProps = { grow: true, enterKeyHint: "next", onSubmitEditing: onSubmit };
  return (
    <>
      <FigureStrip
        figures={[
          { label: t("inventory.count.expected"), value: formatUnits(item.onHand, item) },
          { label: t("inventory.count.counted"), value: line && formatUnits(counted, item) },
          {
            label: t("inventory.variance"),
            value: line && formatSignedUnits(line.variance, item),
            color: line && getGainLossColor(line.variance),
          },
        ]}
      />
      <Row align="flex-end">
        {Boolean(item.packSize) && (
          <LargeQuantityField
            label={t("inventory.count.fullPacks", { pack: formatPackSize(item) })}
            value={parts.packs}
            autoFocus
            onChange={(packs) => changeParts({ ...parts, packs })}
            {...keypadProps}
          />
        )}
        <LargeQuantityField
          label={t(item.packSize ? "inventory.count.looseUnits" : "inventory.quantity")}
          suffix={item.unit}
          value={parts.units}
          autoFocus={!item.packSize}
          onChange={(units) => changeParts({ ...parts, units })}
          {...keypadProps}
        />
      </Row>
      {counted !== null && !line && <InlineMessage tone="danger" text={t("inventory.invalidQuantity")} />}
      <QuantityKeys value={counted} onChange={(value) => changeParts(splitCounted(value, item))} />
    </>
  );
};

export default CountEntry;
