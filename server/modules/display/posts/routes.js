import { postBatchSchema, postPatchSchema, postQuerySchema, postSchema } from "#core/display/posts.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { createPostBatch, postService } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/display-posts",
    noun: "display post",
    service: postService,
    readPermission: "display.edit",
    writePermission: "display.edit",
    schemas: { query: postQuerySchema, create: postSchema, update: postPatchSchema },
  }),
  {
    method: "POST",
    url: "/display-posts/batch",
    summary: "Create one display post in each restaurant at or beneath nodeIds",
    permission: "display.edit",
    body: postBatchSchema,
    status: 201,
    handler: (context, { body }) => createPostBatch(context, body),
  },
];
