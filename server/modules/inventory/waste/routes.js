import { restaurantQuerySchema, wasteSchema } from "#core/inventory/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { restrictVoidRoute } from "../documents.js";
import { listFrequentlyWastedItems, wasteService } from "./service.js";

export const routes = [
  ...restrictVoidRoute(
    createCollectionRoutes({
      url: "/waste-entries",
      noun: "waste entry",
      service: wasteService,
      readPermission: ["inventory.view", "inventory.waste"],
      writePermission: "inventory.waste",
      schemas: { create: wasteSchema },
    }),
  ),
  {
    method: "GET",
    url: "/waste-entries/frequent-items",
    summary: "List the items that a restaurant has recently wasted most often",
    permission: "inventory.waste",
    query: restaurantQuerySchema,
    handler: (context, { query }) => listFrequentlyWastedItems(context, query),
  },
];
