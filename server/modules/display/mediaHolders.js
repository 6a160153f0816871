import { postService } from "./posts/service.js";

export const mediaHolders = {
  displayPost: (context, postId) => {
    context.requirePermission("display.edit");
    return postService.readRecord(context, postId);
  },
};
