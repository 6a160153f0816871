import { useState } from "react";
import { useTranslation } from "react-i18next";
import SyncBadge from "#atoms/SyncBadge";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import SummaryBanner from "#molecules/SummaryBanner";
import { useFormat } from "#src/hooks/useFormat.js";
import ScoreDialog from "../ScoreDialog/ScoreDialog.jsx";

/** The score, people and times of an assignment at `restaurant`, whether it is submitted or still open. */
const ResultSummary = ({ result, restaurant }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatQuantity } = useFormat(restaurant);
  const [isExplaining, setIsExplaining] = useState(false);
  const { submittedAt, failedCount } = result;
  const scoreFigure = {
    label: t("forms.score"),
    value: `${formatQuantity(result.score)}%`,
    caption: failedCount > 0 ? t("forms.failedCount", { count: failedCount }) : t("forms.result.allPassed"),
    onPress: () => setIsExplaining(true),
  };
  const dueText = !result.selfStarted && t("forms.dueAt", { time: formatDateTime(result.due) });

  return (
    <>
      {Boolean(result.voidedAt) && <InlineMessage tone="neutral" text={`${t("voided")}: ${result.voidReason}`} />}
      {Boolean(submittedAt) && (
        <SummaryBanner icon={failedCount > 0 ? "alert-outline" : "checkmark-done-outline"} figures={[scoreFigure]} />
      )}
      <SectionCard>
        {submittedAt ? (
          <ListRow
            icon="person-outline"
            title={result.submittedByName}
            subtitle={[formatDateTime(submittedAt), dueText].filter(Boolean).join(" · ")}
            trailing={<SyncBadge isPending={Boolean(result.isPending)} />}
          />
        ) : (
          <ListRow
            icon="time-outline"
            title={result.assigneeName ?? t("forms.anyone")}
            subtitle={dueText}
            value={t(`forms.statuses.${result.status}`)}
            valueColor={result.status === "overdue" ? "danger" : "action"}
          />
        )}
        {result.confidential && (
          <ListRow
            icon="lock-closed-outline"
            title={[t("forms.confidential"), result.subjectName].filter(Boolean).join(": ")}
            subtitle={t(result.sharedAt ? "forms.result.shared" : "forms.result.notShared")}
          />
        )}
        {Boolean(result.followedUpAt) && (
          <ListRow
            icon="checkmark-done-outline"
            tone="good"
            title={t("forms.result.followedUpBy", { name: result.followedUpByName })}
            subtitle={`${formatDateTime(result.followedUpAt)} · ${result.followUpNote}`}
          />
        )}
      </SectionCard>
      {result.clockFlagged && <InlineMessage tone="warning" text={t("forms.result.clockFlagged")} />}
      {isExplaining && <ScoreDialog figures={result} onClose={() => setIsExplaining(false)} />}
    </>
  );
};

export default ResultSummary;
