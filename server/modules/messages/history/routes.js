import { historyQuerySchema, messageSchema, searchQuerySchema } from "#core/messages/schemas.js";
import { deleteMessage, listMessages, searchMessages, sendMessage } from "./service.js";

const permission = "messages.use";

export const routes = [
  {
    method: "GET",
    url: "/channels/:id/messages",
    summary: "List a channel's messages, oldest first",
    permission,
    query: historyQuerySchema,
    handler: (context, { params, query }) => listMessages(context, params.id, query),
  },
  {
    method: "POST",
    url: "/channels/:id/messages",
    summary: "Send a message without a WebSocket",
    permission,
    body: messageSchema,
    status: 201,
    handler: async (context, { params, body }) =>
      (await sendMessage(context, { ...body, channelId: params.id })).message,
  },
  {
    method: "GET",
    url: "/messages",
    summary: "Search the caller's channels, newest first",
    permission,
    query: searchQuerySchema,
    handler: (context, { query }) => searchMessages(context, query),
  },
  {
    method: "DELETE",
    url: "/messages/:id",
    summary: "Erase a message for everyone",
    permission,
    handler: (context, { params }) => deleteMessage(context, params.id),
  },
];
