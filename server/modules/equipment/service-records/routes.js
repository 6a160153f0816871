import { serviceRecordQuerySchema, serviceRecordSchema } from "#core/equipment/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { serviceRecordService } from "./service.js";

export const routes = createCollectionRoutes({
  url: "/service-records",
  noun: "maintenance service",
  service: serviceRecordService,
  readPermission: "equipment.view",
  writePermission: "equipment.edit",
  schemas: { query: serviceRecordQuerySchema, create: serviceRecordSchema },
});
