import InlineMessage from "#molecules/InlineMessage";
import { useStockFormat } from "#src/components/molecules/inventory/useStockFormat.js";

const MAX_OFFERED_DRAFT_COUNT = 2;

/** What to know before counting: that lines are not dated now, and which `otherDrafts` can be joined. */
const CountNotices = ({ isCorrection, staleLineAt, otherDrafts, onJoin }) => {
  const { t, formatDateTime } = useStockFormat();
  if (isCorrection) return <InlineMessage text={t("inventory.count.correctionExplanation")} />;
  return (
    <>
      {Boolean(staleLineAt) && (
        <InlineMessage
          tone="warning"
          text={t("inventory.count.staleExplanation", { time: formatDateTime(staleLineAt) })}
        />
      )}
      {otherDrafts.slice(0, MAX_OFFERED_DRAFT_COUNT).map((draft) => (
        <InlineMessage
          key={draft.id}
          icon="people-outline"
          text={t("inventory.count.otherDraft", {
            name: draft.createdByName,
            time: formatDateTime(draft.createdAt),
            count: draft.lineCount,
          })}
          action={{ label: t("inventory.count.join"), onPress: () => onJoin(draft) }}
        />
      ))}
    </>
  );
};

export default CountNotices;
