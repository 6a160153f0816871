import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import Text from "#atoms/Text";
import RecordCard from "#molecules/RecordCard";
import { useFormat } from "#src/hooks/useFormat.js";
import TagList from "#molecules/TagList";
import { describeAge, describeRemainingLife, listAssetTags } from "../assetText.js";

const hasNextService = ({ nextService, retiredOn }) => Boolean(nextService) && !retiredOn;

/** The RecordList columns that match AssetCard. */
export const buildAssetColumns = ({ t, format }, { showsRestaurant }) =>
  [
    { label: t("name"), flex: 1.3, render: ({ name }) => name },
    showsRestaurant && { label: t("restaurant"), render: ({ nodeName }) => nodeName },
    { label: t("equipment.age"), flex: 0.8, render: (asset) => describeAge(t, asset) },
    { label: t("equipment.remainingLife"), render: (asset) => describeRemainingLife(t, asset) },
    {
      label: t("equipment.nextService"),
      render: (asset) => (hasNextService(asset) ? format.formatDate(asset.nextService) : "–"),
    },
    {
      label: t("status"),
      flex: 1.6,
      render: (asset) => (
        <Column grow>
          <TagList tags={listAssetTags(t, asset)} />
        </Column>
      ),
    },
  ].filter(Boolean);

/** `asset` may also have `nodeName`. */
const AssetCard = ({ asset, onPress }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const details = [
    asset.ageMonths !== null && t("equipment.ageOf", { age: describeAge(t, asset) }),
    asset.remainingDays !== null && t("equipment.lifeLeft", { life: describeRemainingLife(t, asset) }),
  ].filter(Boolean);
  const tags = listAssetTags(t, asset);
  const activeTone = asset.overdue || asset.nearEndOfLife ? "warning" : "action";
  return (
    <RecordCard
      title={asset.name}
      subtitle={asset.nodeName}
      figure={hasNextService(asset) ? formatDate(asset.nextService, "short") : undefined}
      figureCaption={t("equipment.nextService")}
      figureColor={asset.overdue ? "danger" : "action"}
      tone={asset.retiredOn ? "neutral" : activeTone}
      onPress={onPress}
    >
      {details.length > 0 && <Text variant="caption">{details.join("\n")}</Text>}
      {tags.some(Boolean) && <TagList tags={tags} />}
    </RecordCard>
  );
};

export default AssetCard;
