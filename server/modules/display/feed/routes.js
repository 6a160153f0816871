import { nodeQuerySchema } from "#core/common/fields.js";
import { readFeed } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/display/feed",
    summary: "Read the posts, points and shifts of the display's own restaurant",
    access: "member",
    callers: ["display"],
    handler: (context) => readFeed(context, context.caller.nodeId),
  },
  {
    method: "GET",
    url: "/display/preview",
    summary: "Read the feed of a restaurant as its displays get it",
    permission: "display.edit",
    query: nodeQuerySchema,
    handler: (context, { query }) => readFeed(context, query.nodeId),
  },
];
