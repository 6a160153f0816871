import { createProblem } from "#server/platform/problems.js";
import { requireReadableMessage } from "./history/service.js";

export const mediaHolders = {
  message: async (context, messageId) => {
    context.requirePermission("messages.use");
    const { message } = await requireReadableMessage(context, messageId);
    if (message.deleted) throw createProblem("not_found");
  },
};
