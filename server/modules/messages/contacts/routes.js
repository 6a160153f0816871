import { contactQuerySchema, memberQuerySchema, readerQuerySchema } from "#core/messages/schemas.js";
import { listContacts, listMembers, listReaders } from "./service.js";

const permission = "messages.use";

export const routes = [
  {
    method: "GET",
    url: "/contacts",
    summary: "List or search the people whom the caller can message",
    permission,
    query: contactQuerySchema,
    handler: (context, { query }) => listContacts(context, query),
  },
  {
    method: "GET",
    url: "/channels/:id/members",
    summary: "List a channel's members",
    permission,
    query: memberQuerySchema,
    handler: (context, { params, query }) => listMembers(context, params.id, query),
  },
  {
    method: "GET",
    url: "/messages/:id/readers",
    summary: "List who has seen a message, or with seen=false who has not",
    permission,
    query: readerQuerySchema,
    handler: (context, { params, query }) => listReaders(context, params.id, query),
  },
];
