import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { buildTimelineRows, takeContiguousMessages } from "#core/messages/timeline.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useMarkRead } from "#src/store/messages/channels.js";
import { useMessageHistory } from "#src/store/messages/history.js";
import { useOutboxEntries } from "#src/store/outbox/hooks.js";
import { useSession } from "#src/store/session.js";

const subscribeToAppState = (listener) => {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
};

const useIsInForeground = () => useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");

/** Marks the held messages as read while the conversation is on screen. */
const useReadMark = (channel, messages = []) => {
  const { user } = useSession();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const newMessages = takeContiguousMessages(messages).filter((message) => message.seq > channel.readSeq);
  const hasUnseenMessages = channel.unreadCount > 0 || newMessages.some((message) => message.from !== user.id);
  const readSeq = isFocused && isInForeground && hasUnseenMessages ? newMessages.at(-1)?.seq : undefined;
  useEffect(() => {
    if (readSeq) markRead(channel.id, readSeq);
  }, [channel.id, readSeq, markRead]);
};

/** Shapes an outbox entry like a message. It has an `entry` and no `seq`. */
const presentEntry = (entry, user) => ({ ...entry.request, id: entry.id, from: user.id, at: entry.createdAt, entry });

/** Returns the channel's timeline `rows`, newest first and with the unsent messages, and the state of its history. */
export const useConversation = (channel) => {
  const { user } = useSession();
  const { timezone } = useFormat();
  const { messages, ...history } = useMessageHistory(channel.id);
  const unsentEntries = useOutboxEntries(
    ({ kind, status, request }) => kind === "message" && status !== "sent" && request.channelId === channel.id,
  );
  // The divider stays where the unread messages began when the conversation was opened.
  const [unreadAfterSeq] = useState(channel.unreadCount > 0 ? channel.lastSeq - channel.unreadCount : undefined);
  useReadMark(channel, messages);

  const rows = useMemo(() => {
    const storedClientIds = new Set(messages?.map((message) => message.clientId));
    const unsentMessages = unsentEntries
      .filter(({ id }) => !storedClientIds.has(id))
      .map((entry) => presentEntry(entry, user));
    const options = { timezone, unreadAfterSeq, userId: user.id };
    return buildTimelineRows([...(messages ?? []), ...unsentMessages], options).reverse();
  }, [messages, unsentEntries, timezone, unreadAfterSeq, user]);

  return { ...history, messages, rows };
};
