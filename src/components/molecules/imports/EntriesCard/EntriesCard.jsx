import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import ExpandingCard from "#molecules/ExpandingCard";
import ListRow from "#molecules/ListRow";
import { useFormat } from "#src/hooks/useFormat.js";
import { ENTRY_DESCRIBERS } from "./describeEntry.js";

/** The records that an import will write. An entry names its restaurant if that is among `restaurantOptions`. */
const EntriesCard = ({ kind, title, count, entries, restaurantOptions }) => {
  const { t } = useTranslation();
  const formatters = useFormat();
  if (count === 0) return null;

  const renderEntry = (entry, index) => {
    const { details, previousValue, ...rowProps } = ENTRY_DESCRIBERS[kind](entry, t, formatters);
    const restaurantName = restaurantOptions.find((option) => option.value === entry.nodeId)?.label;
    return (
      <ListRow key={index} {...rowProps} subtitle={[restaurantName, ...details].filter(Boolean).join(" · ")}>
        {entry.isReplacement && (
          <Row>
            <Tag
              tone="warning"
              label={
                previousValue ? t("imports.entry.replaces", { amount: previousValue }) : t("imports.entry.updates")
              }
            />
          </Row>
        )}
      </ListRow>
    );
  };

  return (
    <ExpandingCard title={title} total={formatters.formatQuantity(count)} records={entries} renderRow={renderEntry} />
  );
};

export default EntriesCard;
