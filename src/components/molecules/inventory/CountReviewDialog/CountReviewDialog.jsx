import Text from "#atoms/Text";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import FigureStrip from "#src/components/molecules/inventory/FigureStrip/FigureStrip.jsx";
import { getGainLossColor, joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

const MAX_OUTLIER_COUNT = 50;

/** The second look before a count is locked. `review` comes from reviewCount. */
const CountReviewDialog = ({ review: { lines, total }, itemCount, onRecount, onSubmit, onClose }) => {
  const { t, formatUnits, formatSignedMoney } = useStockFormat();
  const outliers = lines
    .filter((line) => line.isOutlier)
    .sort((left, right) => Math.abs(right.value) - Math.abs(left.value));
  const uncountedCount = itemCount - lines.length;
  return (
    <ConfirmDialog
      title={t("inventory.count.review")}
      confirmLabel={t("inventory.count.submit")}
      cancelLabel={t("inventory.count.keepCounting")}
      onConfirm={onSubmit}
      onClose={onClose}
    >
      <FigureStrip
        figures={[
          { label: t("inventory.count.counted"), value: String(lines.length) },
          { label: t("inventory.count.uncounted"), value: String(uncountedCount) },
          { label: t("inventory.gainLoss"), value: formatSignedMoney(total), color: getGainLossColor(total) },
        ]}
      />
      <Text>
        {joinParts(
          [uncountedCount > 0 && t("inventory.count.blankExplanation"), t("inventory.count.lockExplanation")],
          " ",
        )}
      </Text>
      {outliers.length > 0 && (
        <>
          <InlineMessage tone="warning" text={t("inventory.count.outliers", { count: outliers.length })} />
          <SectionCard>
            {outliers.slice(0, MAX_OUTLIER_COUNT).map((line) => (
              <ListRow
                key={line.itemId}
                title={line.name}
                subtitle={t("inventory.count.comparison", {
                  counted: formatUnits(line.counted, line),
                  expected: formatUnits(line.expected, line),
                })}
                value={formatSignedMoney(line.value)}
                valueColor={getGainLossColor(line.value)}
                onPress={() => onRecount(line.itemId)}
              />
            ))}
          </SectionCard>
        </>
      )}
    </ConfirmDialog>
  );
};

export default CountReviewDialog;
