import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeNotice } from "#src/utils/notices.js";

const NOTICE_ICONS = {
  transferPending: "cube-outline",
  transferSettled: "cube-outline",
  punchHeld: "hand-left-outline",
  punchEdited: "time-outline",
  schedulePublished: "calendar-number-outline",
  scheduleRequest: "swap-horizontal-outline",
  scheduleDecision: "calendar-number-outline",
  formAssigned: "clipboard-outline",
  formFailed: "alert-circle-outline",
  reviewShared: "lock-closed-outline",
  ticketReported: "construct-outline",
  ticketApproval: "cash-outline",
  ticketUpdated: "construct-outline",
  pointsAwarded: "trophy-outline",
};

/** A notice is a whole sentence, so its text is never truncated. */
const NoticeCard = ({ notice, nodeName, onPress }) => {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  return (
    <SectionCard>
      <ListRow
        icon={NOTICE_ICONS[notice.kind] ?? "notifications-outline"}
        tone={notice.readAt ? "neutral" : "warning"}
        title={describeNotice(notice)}
        onPress={onPress}
      >
        <Row wrap gap={6}>
          {!notice.readAt && <Tag label={t("inbox.new")} tone="warning" />}
          <Text variant="caption">{[nodeName, formatRelativeTime(notice.createdAt)].filter(Boolean).join(" · ")}</Text>
        </Row>
      </ListRow>
    </SectionCard>
  );
};

export default NoticeCard;
