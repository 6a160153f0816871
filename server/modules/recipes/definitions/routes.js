import { nodeQuerySchema } from "#core/common/fields.js";
import { recipePatchSchema, recipeQuerySchema, recipeSchema } from "#core/recipes/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { recipeService } from "./service.js";

const [listRoute, readRoute, ...writeRoutes] = createCollectionRoutes({
  url: "/recipes",
  noun: "recipe",
  service: recipeService,
  readPermission: ["recipes.edit", "inventory.view"],
  writePermission: "recipes.edit",
  schemas: { query: recipeQuerySchema, create: recipeSchema, update: recipePatchSchema },
});

export const routes = [
  listRoute,
  {
    ...readRoute,
    summary: "Read one recipe, with its costs at nodeId",
    query: nodeQuerySchema,
    handler: (context, { params, query }) => recipeService.readRecord(context, params.id, query.nodeId),
  },
  ...writeRoutes,
];
