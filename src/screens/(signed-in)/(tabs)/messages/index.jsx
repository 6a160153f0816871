import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import { filterBySearch, indexBy } from "#core/common/collections.js";
import EmptyState from "#molecules/EmptyState";
import RecordList from "#molecules/RecordList";
import MediaImage from "#shell/MediaImage";
import Screen from "#shell/Screen";
import ChannelAvatar from "#src/components/molecules/messages/ChannelAvatar/ChannelAvatar.jsx";
import ChannelCard from "#src/components/molecules/messages/ChannelCard/ChannelCard.jsx";
import MatchDialog from "#src/components/molecules/messages/MatchDialog/MatchDialog.jsx";
import Conversation from "#src/shell/messages/Conversation/Conversation.jsx";
import { useSession } from "#src/store/session.js";
import { useLayout } from "#src/theme/sizes.js";
import { useChannel, useChannels, useMessageSearch, useNeighboringMessages } from "./api.js";
import { styles } from "./styles.js";
import { useSearchText } from "./useSearchText.js";

// No topic announces new or deleted messages, so these queries are never served from the cache alone.
const ALWAYS_REFETCH = { refetchOnMountOrArgChange: true };

const SearchResultDialog = ({ result: { channel, match }, ...props }) => (
  <MatchDialog
    channel={channel}
    match={match}
    query={useNeighboringMessages(match, ALWAYS_REFETCH)}
    Photo={MediaImage}
    {...props}
  />
);

/** Returns `{ channel, match? }` rows: the conversations, or those that `search` finds followed by its messages. */
const buildRows = ({ channels, matches = [], search, selectedId }) => {
  const channelsById = indexBy(channels);
  const startedChannels = channels.filter(
    ({ id, type, lastSeq }) => type !== "direct" || lastSeq > 0 || id === selectedId,
  );
  return [
    ...filterBySearch(startedChannels, search, (channel) => channel.title).map((channel) => ({ channel })),
    ...matches.map((match) => ({ match, channel: channelsById.get(match.channelId) })).filter((row) => row.channel),
  ];
};

const ChannelList = ({ selectedId, newAction, onOpenChannel }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const { search, fieldProps } = useSearchText();
  const channels = useChannels();
  const matches = useMessageSearch(search, { skip: !search, ...ALWAYS_REFETCH });
  const [openedResult, setOpenedResult] = useState(null);
  const rows = channels.data && buildRows({ channels: channels.data, matches: matches.data, search, selectedId });
  const hasOnlyOrgChannel = !search && rows?.length === 1;

  const openChannel = ({ id }) => {
    setOpenedResult(null);
    onOpenChannel(id);
  };

  return (
    <>
      <RecordList
        query={search ? matches : channels}
        records={rows ?? []}
        getKey={({ channel, match }) => (match ?? channel).id}
        header={<SearchField label={t("messages.search")} {...fieldProps} />}
        footer={
          hasOnlyOrgChannel && (
            <EmptyState icon="chatbubbles-outline" text={t("messages.startHint")} action={newAction} />
          )
        }
        empty={{ icon: "search-outline", text: t("noMatches") }}
        renderCard={(row) => (
          <ChannelCard
            {...row}
            userId={user.id}
            isSelected={!row.match && row.channel.id === selectedId}
            onPress={() => (row.match ? setOpenedResult(row) : openChannel(row.channel))}
          />
        )}
      />
      {openedResult && (
        <SearchResultDialog
          result={openedResult}
          userId={user.id}
          onOpenChannel={() => openChannel(openedResult.channel)}
          onClose={() => setOpenedResult(null)}
        />
      )}
    </>
  );
};

const ConversationPane = ({ channelId }) => {
  const { t } = useTranslation();
  const channel = useChannel(channelId).data;
  if (!channel) {
    return (
      <View style={[styles.conversationPane, styles.centered]}>
        <EmptyState icon="chatbubble-ellipses-outline" text={t("messages.choose")} />
      </View>
    );
  }
  return (
    <View style={styles.conversationPane}>
      <Row gap={12} style={styles.paneHeader}>
        <ChannelAvatar channel={channel} size={40} />
        <View style={styles.fill}>
          <Text variant="heading" role="heading" aria-level={2} numberOfLines={1}>
            {channel.title}
          </Text>
          <Text variant="caption">{t(`messages.types.${channel.type}`)}</Text>
        </View>
        <IconButton
          icon="information-circle-outline"
          label={t("messages.details")}
          onPress={() => router.push(`/messages/details?channelId=${channel.id}`)}
        />
      </Row>
      <Conversation key={channel.id} channel={channel} />
    </View>
  );
};

/** The conversations. A desktop shows the open one beside the list. */
const MessagesScreen = () => {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const { channelId } = useLocalSearchParams();
  const newAction = { icon: "create-outline", label: t("messages.new"), onPress: () => router.push("/messages/new") };
  const openChannel = (id) => (isDesktop ? router.setParams({ channelId: id }) : router.push(`/messages/${id}`));
  return (
    <Screen title={t("navigation.messages")} width="full" scroll={false} actions={[newAction]}>
      <Row align="stretch" gap={0} grow>
        <View style={isDesktop ? styles.listPane : styles.fill}>
          <ChannelList
            selectedId={isDesktop ? channelId : undefined}
            newAction={newAction}
            onOpenChannel={openChannel}
          />
        </View>
        {isDesktop && <ConversationPane channelId={channelId} />}
      </Row>
    </Screen>
  );
};

export default MessagesScreen;
