import { countUnreadMessages } from "./channels/service.js";

export const dashboardTile = {
  permission: "messages.use",
  readTile: async (context) => ({ unreadMessages: await countUnreadMessages(context) }),
};
