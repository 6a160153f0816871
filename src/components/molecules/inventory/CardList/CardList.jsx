import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import Row from "#atoms/Row";
import SyncBadge from "#atoms/SyncBadge";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";

const renderTags = ({ tags = [], isPending }) => (
  <Row gap={6} wrap>
    {tags.filter(Boolean).map((tag) => (
      <Tag key={tag.label} {...tag} />
    ))}
    {isPending !== undefined && <SyncBadge isPending={isPending} />}
  </Row>
);

const renderFigure = ({ figure, figureCaption, figureColor = "action" }) => (
  <Column gap={0} align="flex-end">
    <Text variant="strong" color={figureColor}>
      {figure}
    </Text>
    {Boolean(figureCaption) && <Text variant="caption">{figureCaption}</Text>}
  </Column>
);

/**
 * A RecordList whose cards and table rows both come from `describeRecord(record)`, which returns RecordCard props.
 * `titleLabel` and `figureLabel` head the table's first and last columns.
 */
const CardList = ({ describeRecord, titleLabel, figureLabel, onPressRecord, ...listProps }) => {
  const { t } = useTranslation();
  const renderDetails = (record) => {
    const card = describeRecord(record);
    return (
      <Row wrap>
        <Text color="muted">{card.subtitle}</Text>
        {renderTags(card)}
      </Row>
    );
  };
  return (
    <RecordList
      columns={[
        { label: titleLabel, flex: 2, render: (record) => describeRecord(record).title },
        { label: t("inventory.details"), flex: 4, render: renderDetails },
        { label: figureLabel, flex: 1.3, align: "right", render: (record) => renderFigure(describeRecord(record)) },
      ]}
      onPressRecord={onPressRecord}
      renderCard={(record) => (
        <RecordCard {...describeRecord(record)} onPress={onPressRecord && (() => onPressRecord(record))} />
      )}
      {...listProps}
    />
  );
};

export default CardList;
