import { salesDayQuerySchema, salesDaySchema } from "#core/sales/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { salesDayService } from "./service.js";

export const routes = createCollectionRoutes({
  url: "/sales-days",
  noun: "sales day",
  service: salesDayService,
  readPermission: "sales.view",
  writePermission: "sales.edit",
  schemas: { query: salesDayQuerySchema, create: salesDaySchema },
});
