import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, View } from "react-native";
import IconButton from "#atoms/IconButton";
import { renderListScrollView } from "#atoms/ListScrollView";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import MediaImage from "#shell/MediaImage";
import MessageRow from "#src/components/molecules/messages/MessageRow/MessageRow.jsx";
import { useSession } from "#src/store/session.js";
import { colors } from "#src/theme/palette.js";
import { describeProblem } from "#src/utils/problems.js";
import { selectAnchoredRows } from "./anchoredRows";
import DraftComposer from "./DraftComposer.jsx";
import MessageDialog from "./MessageDialog.jsx";
import SeenReceipt from "./SeenReceipt.jsx";
import { styles } from "./styles.js";
import UnsentMessageDialog from "./UnsentMessageDialog.jsx";
import { useConversation } from "./useConversation.js";

const SCROLLED_BACK_OFFSET = 120;
// The list is inverted: offset 0 is the newest message, and a reader who has scrolled back stays in place.
const POSITION_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLLED_BACK_OFFSET };

// A sent message keeps the key that it had as an outbox entry.
const getRowKey = ({ message }) => message.clientId ?? message.id;

/** The messages of `channel` and its composer. Key it by the channel's id. */
const Conversation = ({ channel }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const { rows, messages, problem, isLoadingOlder, catchUp, loadOlderMessages } = useConversation(channel);
  const listRef = useRef(null);
  // The key of the newest row at the time the reader scrolled back, or null while they are at the end.
  const [anchorKey, setAnchorKey] = useState(null);
  const arrivedCount = anchorKey === null ? 0 : Math.max(rows.map(getRowKey).indexOf(anchorKey), 0);
  const listedRows = selectAnchoredRows(rows, arrivedCount);
  const [selectedId, setSelectedId] = useState(null);
  const selectedMessage = rows.find(({ message }) => message.id === selectedId && !message.deleted)?.message;
  const lastMessage = listedRows[0]?.message;
  const showsReceipt = lastMessage?.from === user.id && !lastMessage.entry && !lastMessage.deleted;

  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  const updateAnchor = ({ nativeEvent: { contentOffset } }) =>
    setAnchorKey(contentOffset.y > SCROLLED_BACK_OFFSET ? (anchorKey ?? getRowKey(rows[0])) : null);
  const closeDialog = () => setSelectedId(null);
  const renderRow = ({ item: row }) => (
    <MessageRow
      {...row}
      isOwn={row.message.from === user.id}
      showsSender={channel.type !== "direct"}
      Photo={MediaImage}
      onSelect={setSelectedId}
    />
  );

  return (
    <View style={styles.fill}>
      {problem?.status > 0 && rows.length > 0 && (
        <InlineMessage tone="danger" text={describeProblem(problem)} action={{ label: t("retry"), onPress: catchUp }} />
      )}
      <View role="log" aria-label={channel.title} style={styles.fill}>
        {rows.length === 0 ? (
          <QueryState query={{ data: messages, problem, refetch: catchUp }}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                text={t(`messages.empty.${channel.type}`, { name: channel.title })}
              />
            )}
          </QueryState>
        ) : (
          <FlatList
            ref={listRef}
            inverted
            data={listedRows}
            keyExtractor={getRowKey}
            renderItem={renderRow}
            renderScrollComponent={renderListScrollView}
            initialNumToRender={20}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={POSITION_ANCHOR}
            tabIndex={0}
            scrollEventThrottle={100}
            onScroll={updateAnchor}
            onEndReached={loadOlderMessages}
            onEndReachedThreshold={1}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <View>
                {showsReceipt && <SeenReceipt messageId={lastMessage.id} isDirect={channel.type === "direct"} />}
              </View>
            }
            ListFooterComponent={
              isLoadingOlder ? <ActivityIndicator aria-label={t("loading")} color={colors.action} /> : null
            }
          />
        )}
        {anchorKey !== null && (
          <IconButton
            icon="arrow-down"
            label={t("messages.jumpToNewest")}
            badgeCount={arrivedCount}
            onPress={scrollToNewest}
            style={styles.jump}
          />
        )}
      </View>
      <DraftComposer channel={channel} onSent={scrollToNewest} />
      {selectedMessage?.entry && <UnsentMessageDialog entry={selectedMessage.entry} onClose={closeDialog} />}
      {selectedMessage && !selectedMessage.entry && (
        <MessageDialog message={selectedMessage} channel={channel} onClose={closeDialog} />
      )}
    </View>
  );
};

export default Conversation;
