import Card from "#atoms/Card";
import Text from "#atoms/Text";
import Chart from "#molecules/Chart";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import SummaryBanner from "#molecules/SummaryBanner";
import FigureStrip from "#src/components/molecules/inventory/FigureStrip/FigureStrip.jsx";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";
import VoidNotice from "#src/components/molecules/inventory/VoidNotice/VoidNotice.jsx";

/** The head of an item's page: its figures, `children` (the actions) and the chart of its delivery `prices`. */
const ItemSummary = ({ item, prices, children }) => {
  const { t, formatUnits, formatPacks, formatMoney, formatRate, formatUnitPrice, formatDate, formatRelativeTime } =
    useStockFormat();
  return (
    <>
      <VoidNotice record={item} />
      <SummaryBanner
        icon="cube-outline"
        figures={[
          {
            label: t("inventory.onHand"),
            value: formatUnits(item.onHand, item),
            caption: formatPacks(item.onHand, item),
          },
          {
            label: t("inventory.value"),
            value: formatMoney(item.value),
            caption: formatUnitPrice(item.unitCost, item),
          },
        ]}
      />
      {item.isPending && (
        <InlineMessage tone="warning" icon="cloud-upload-outline" text={t("inventory.queuedExplanation")} />
      )}
      {item.needsRecount && <InlineMessage tone="warning" text={t("inventory.item.recountExplanation")} />}
      <Card>
        <FigureStrip
          figures={[
            { label: t("inventory.item.parLevel"), value: formatUnits(item.parLevel, item) },
            { label: t("inventory.item.storageArea"), value: item.storageArea },
            { label: t("inventory.item.lastCount"), value: item.lastCountAt && formatRelativeTime(item.lastCountAt) },
          ]}
        />
        {children}
      </Card>
      {prices.length > 0 && (
        <SectionCard title={t("inventory.item.prices")} total={formatUnitPrice(prices.at(-1).unitCost, item)} padded>
          <Chart
            label={t("inventory.item.prices")}
            height={150}
            categories={prices.map((price) => formatDate(price.date, "short"))}
            series={[
              { label: t("inventory.price"), type: "line", values: prices.map((price) => Number(price.unitCost)) },
            ]}
            formatValue={formatRate}
          />
        </SectionCard>
      )}
      <Text variant="heading" role="heading" aria-level={2}>
        {t("inventory.movements.title")}
      </Text>
    </>
  );
};

export default ItemSummary;
