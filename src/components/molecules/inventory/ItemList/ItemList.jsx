import Row from "#atoms/Row";
import SyncBadge from "#atoms/SyncBadge";
import Tag from "#atoms/Tag";
import { isBelowPar } from "#core/inventory/quantities.js";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import { joinParts, useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

const listStatusTags = (t, item) => [
  item.needsRecount && { label: t("inventory.home.recount"), tone: "danger" },
  isBelowPar(item) && { label: t("inventory.home.belowPar"), tone: "warning" },
];

/** The stock list: strip cards, amber when an item needs attention, or a table on desktops. */
const ItemList = ({ onPressRecord, ...listProps }) => {
  const { t, formatMoney, formatRate, formatUnits, formatUnitPrice } = useStockFormat();
  const renderStatus = (item) => (
    <Row gap={6} wrap>
      {listStatusTags(t, item)
        .filter(Boolean)
        .map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      {item.isPending && <SyncBadge isPending />}
    </Row>
  );
  const renderCard = (item) => {
    const tags = listStatusTags(t, item);
    return (
      <RecordCard
        title={item.name}
        subtitle={joinParts([item.storageArea, formatUnitPrice(item.unitCost, item)])}
        figure={formatUnits(item.onHand, item)}
        figureCaption={formatMoney(item.value)}
        tags={tags}
        tone={tags.some(Boolean) ? "warning" : "action"}
        isPending={item.isPending || undefined}
        onPress={() => onPressRecord(item)}
      />
    );
  };
  return (
    <RecordList
      columns={[
        { label: t("inventory.item.label"), flex: 2, render: (item) => item.name },
        { label: t("inventory.item.storageArea"), flex: 1.4, render: (item) => item.storageArea },
        { label: t("status"), flex: 1.4, render: renderStatus },
        { label: t("inventory.onHand"), flex: 1.2, align: "right", render: (item) => formatUnits(item.onHand, item) },
        { label: t("inventory.item.unitCost"), align: "right", render: (item) => formatRate(item.unitCost) },
        { label: t("inventory.value"), align: "right", render: (item) => formatMoney(item.value) },
      ]}
      onPressRecord={onPressRecord}
      renderCard={renderCard}
      {...listProps}
    />
  );
};

export default ItemList;
