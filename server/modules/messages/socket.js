import { hasPermission } from "#core/organization/permissions.js";
import { sendFrameSchema } from "#core/messages/schemas.js";
import { loadMessageWithAudience, presentMessage, sendMessage } from "./history/service.js";

/** Loads the event's message once, and splits this process's sockets into the sender's and the other members'. */
const loadDelivery = async ({ event, connections, runAsSystem }) => {
  const { memberIds, ...message } = await runAsSystem((context) => loadMessageWithAudience(context, event.messageId));
  const memberIdSet = memberIds && new Set(memberIds);
  const isRecipient = ({ userId, permissions }) =>
    userId !== message.from && hasPermission(permissions, "messages.use") && (!memberIdSet || memberIdSet.has(userId));
  return {
    message,
    senderConnections: connections.filter(({ caller }) => caller.userId === message.from),
    recipientConnections: connections.filter(({ caller }) => isRecipient(caller)),
  };
};

export const frameHandlers = {
  send: {
    permission: "messages.use",
    schema: sendFrameSchema,
    // A new message reaches its sender through the event, in sequence order. A replay publishes no event.
    handler: async (context, frame) => {
      const { message, isReplay } = await sendMessage(context, frame);
      return isReplay ? { type: "message", ...message } : undefined;
    },
  },
};

export const eventHandlers = {
  messageSent: async ({ sendFrame, ...delivery }) => {
    const { message, senderConnections, recipientConnections } = await loadDelivery(delivery);
    sendFrame(senderConnections, { type: "message", ...presentMessage(message, message.from) });
    sendFrame(recipientConnections, { type: "message", ...presentMessage(message) });
  },
  messageDeleted: async ({ sendFrame, ...delivery }) => {
    const { message, senderConnections, recipientConnections } = await loadDelivery(delivery);
    const { id, channelId, seq } = message;
    sendFrame([...senderConnections, ...recipientConnections], { type: "messageDeleted", id, channelId, seq });
  },
  channelRead: ({ event, connections, sendFrame }) => sendFrame(connections, { type: "read", ...event.readMark }),
};
