// Keeps a channel list current from socket frames, so that a message costs its recipients no request.

/** The fields that replace a message's content when it is deleted. */
export const DELETED_CONTENT = { deleted: true, text: "", imageUrl: null };

const applyMessage = (channel, message, userId) => {
  if (message.seq <= channel.lastSeq) return channel;
  const isUnread = message.from !== userId && message.seq > channel.readSeq;
  return {
    ...channel,
    lastSeq: message.seq,
    lastMessage: message,
    unreadCount: channel.unreadCount + Number(isUnread),
  };
};

const applyReadMark = (channel, { readSeq, lastSeq, unreadCount }) => {
  if (readSeq <= channel.readSeq) return channel;
  // The mark's own count holds only if no message has arrived since it was made.
  const remainingCount = lastSeq === channel.lastSeq ? unreadCount : Math.max(channel.lastSeq - readSeq, 0);
  return { ...channel, readSeq, unreadCount: Math.min(channel.unreadCount, remainingCount) };
};

const applyDeletion = (channel, { seq }) =>
  seq === channel.lastSeq ? { ...channel, lastMessage: { ...channel.lastMessage, ...DELETED_CONTENT } } : channel;

const FRAME_REDUCERS = { message: applyMessage, read: applyReadMark, messageDeleted: applyDeletion };

export const isChatFrame = (frame) => frame.type in FRAME_REDUCERS;

/** Returns the `channels` of the user `userId` after a chat frame. A frame that they already reflect changes nothing. */
export const applyChatFrame = (channels, frame, userId) =>
  channels.map((channel) =>
    channel.id === frame.channelId ? FRAME_REDUCERS[frame.type](channel, frame, userId) : channel,
  );

export const sumUnreadCounts = (channels) =>
  channels.reduce((total, channel) => total + (channel.muted ? 0 : channel.unreadCount), 0);

const getActivityTime = (channel) => Date.parse(channel.lastMessage?.at ?? channel.createdAt);

/** Puts the organization channel first and the others by latest activity. */
export const sortChannels = (channels) =>
  [...channels].sort(
    (left, right) =>
      Number(right.type === "org") - Number(left.type === "org") || getActivityTime(right) - getActivityTime(left),
  );
