import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import NoticeCard from "#src/components/molecules/inbox/NoticeCard/NoticeCard.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useSelectNode, useSession } from "#src/store/session.js";
import { useMarkNoticesRead, useNotices } from "./api.js";

/** A notice with no screen of its own, such as an award, links to the inbox. */
const hasTarget = ({ link }) => link !== "/inbox";

const InboxScreen = () => {
  const { t } = useTranslation();
  const { nodes } = useSession().scope;
  const selectNode = useSelectNode();
  const query = useNotices();
  const [markRead] = useAction(useMarkNoticesRead());
  const markAllAction = query.firstPage?.unreadCount > 0 && {
    icon: "checkmark-done-outline",
    label: t("inbox.markAllRead"),
    onPress: markRead,
  };

  const openNotice = (notice) => {
    if (!notice.readAt) markRead(notice.id);
    if (!hasTarget(notice)) return;
    if (nodes.some((node) => node.id === notice.nodeId)) selectNode(notice.nodeId);
    router.push(notice.link);
  };
  const renderNotice = (notice) => {
    const nodeName = nodes.length > 1 && nodes.find((node) => node.id === notice.nodeId)?.name;
    const isPressable = hasTarget(notice) || !notice.readAt;
    return (
      <NoticeCard notice={notice} nodeName={nodeName} onPress={isPressable ? () => openNotice(notice) : undefined} />
    );
  };

  return (
    <Screen title={t("navigation.inbox")} back width="form" scroll={false} actions={[markAllAction]}>
      <RecordList
        query={query}
        empty={{ icon: "notifications-outline", text: t("inbox.empty") }}
        renderCard={renderNotice}
      />
    </Screen>
  );
};

export default InboxScreen;
