import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import QueryState from "#molecules/QueryState";
import Screen from "#shell/Screen";
import Conversation from "#src/shell/messages/Conversation/Conversation.jsx";
import { useChannel } from "./api.js";

const ConversationScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useChannel(id);
  const channel = query.data;
  const detailsAction = channel && {
    icon: "information-circle-outline",
    label: t("messages.details"),
    onPress: () => router.push(`/messages/details?channelId=${id}`),
  };
  return (
    <Screen
      title={channel?.title ?? t("navigation.messages")}
      subtitle={channel && t(`messages.types.${channel.type}`)}
      scroll={false}
      actions={[detailsAction]}
    >
      <QueryState query={query}>{() => <Conversation key={id} channel={channel} />}</QueryState>
    </Screen>
  );
};

export default ConversationScreen;
