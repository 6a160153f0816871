import { defineQuery } from "./requests.js";

/** `{ unreadCount, data: [latest notice] }`. */
export const useInboxSummary = defineQuery({
  request: () => ({ url: "/notices", params: { limit: 1 } }),
  topics: ["notice"],
});
