import { salesDayPatchSchema, salesDayQuerySchema, salesDaySchema } from "#core/sales/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { salesDayService } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/sales-days",
    noun: "sales day",
    service: salesDayService,
    readPermission: "sales.view",
    writePermission: "sales.edit",
    schemas: { query: salesDayQuerySchema, update: salesDayPatchSchema },
  }),
  {
    method: "POST",
    url: "/sales-days",
    summary: "Create or replace one restaurant's sales day",
    permission: "sales.edit",
    callers: ["user", "apiKey"],
    body: salesDaySchema,
    status: 201,
    handler: (context, { body }) => salesDayService.createRecord(context, body),
  },
];
