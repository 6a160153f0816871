import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import ListRow from "#molecules/ListRow";
import { useFormat } from "#src/hooks/useFormat.js";

/** A costed line with its working, such as "6 oz = 0.375 lb × $1.15". */
const LineRow = ({ line: { name, qty, unit, stockQty, stockUnit, unitCost, cost, issue }, onPress }) => {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatRate } = useFormat();
  const terms = [
    `${formatQuantity(qty)} ${unit}`,
    stockQty && unit !== stockUnit && `= ${formatQuantity(stockQty)} ${stockUnit}`,
    cost && `× ${formatRate(unitCost)}`,
  ];
  return (
    <ListRow
      title={name}
      subtitle={terms.filter(Boolean).join(" ")}
      value={cost === null ? "–" : formatMoney(cost)}
      onPress={onPress}
    >
      {issue !== null && (
        <Row>
          <Tag tone="warning" label={t(`recipes.issues.${issue}`)} />
        </Row>
      )}
    </ListRow>
  );
};

export default LineRow;
