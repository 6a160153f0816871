import { dateField, idField, nodeQuerySchema, periodQuerySchema } from "../common/fields.js";
import { countDaysBetween } from "../common/time.js";

export const MAX_PAYROLL_DAYS = 366;
export const MAX_DETAIL_DAYS = 93;

const createPeriodSchema = (max) =>
  periodQuerySchema.shape({
    to: periodQuerySchema.fields.to.test("maximum", (to, { parent, createError }) => {
      const isTooLong = typeof parent.from === "string" && countDaysBetween(parent.from, to) >= max;
      return !isTooLong || createError({ message: { code: "range_too_long", max } });
    }),
  });

export const payrollQuerySchema = createPeriodSchema(MAX_PAYROLL_DAYS);

export const detailQuerySchema = createPeriodSchema(MAX_DETAIL_DAYS);

export const payrollPeriodSchema = payrollQuerySchema.shape({ id: idField, nodeId: idField.required() });

export const laborQuerySchema = nodeQuerySchema.shape({ date: dateField });

export const workingQuerySchema = payrollQuerySchema.shape({ employeeId: idField.required() });
