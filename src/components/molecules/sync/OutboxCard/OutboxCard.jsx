import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import InlineMessage from "#molecules/InlineMessage";
import RecordCard from "#molecules/RecordCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeFailure } from "#src/utils/problems.js";

const OutboxCard = ({
  entry: { summary, status, problem, createdAt, fixPath },
  onRetry,
  onFix,
  onDiscard,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const tone = status === "refused" ? "danger" : "warning";
  return (
    <RecordCard
      title={t(summary.key, summary.params)}
      subtitle={formatDateTime(createdAt)}
      tone={tone}
      tags={[{ label: t(`sync.statuses.${status}`), tone }]}
    >
      {problem && <InlineMessage tone={tone} text={describeFailure(problem)} />}
      <Row wrap justify="flex-end">
        {status === "superseded" ? (
          <Button variant="secondary" label={t("sync.dismiss")} onPress={onDismiss} />
        ) : (
          <Button variant="plain" label={t("discard")} onPress={onDiscard} />
        )}
        {status === "refused" && <Button variant="secondary" label={t("retry")} onPress={onRetry} />}
        {status !== "waiting" && Boolean(fixPath) && <Button label={t("sync.fix")} onPress={onFix} />}
      </Row>
    </RecordCard>
  );
};

export default OutboxCard;
