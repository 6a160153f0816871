import { createProblem } from "#server/platform/problems.js";
import { sharedItemService } from "./items/service.js";

export const mediaHolders = {
  sharedItem: async (context, id) => {
    context.requirePermission(["files.view", "files.edit"]);
    const item = await sharedItemService.readRecord(context, id);
    if (item.voidedAt) throw createProblem("not_found");
  },
};
