import { payrollPeriodSchema } from "#core/payroll/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { periodService } from "./service.js";

// Creating a period closes it, and voiding it reopens it.
export const routes = createCollectionRoutes({
  url: "/payroll-periods",
  noun: "closed pay period",
  service: periodService,
  readPermission: "payroll.export",
  writePermission: "payroll.export",
  schemas: { create: payrollPeriodSchema },
});
