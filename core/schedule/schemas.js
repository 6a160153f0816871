import * as yup from "yup";
import {
  amountField,
  createListField,
  createPatchSchema,
  dateField,
  idField,
  instantField,
  nameField,
  pageQuerySchema,
  timeField,
} from "../common/fields.js";
import { countDaysBetween } from "../common/time.js";
import { SCHEDULE_LIMITS } from "./limits.js";
import { isSamePosition } from "./positions.js";

const createLastDateField = (maxDayCount) =>
  dateField.required().test("range", (to, { parent, createError }) => {
    if (typeof parent.from !== "string") return true;
    const dayCount = countDaysBetween(parent.from, to) + 1;
    if (dayCount < 1) return createError({ message: "range_reversed" });
    if (dayCount > maxDayCount) return createError({ message: { code: "range_too_long", max: maxDayCount } });
    return true;
  });

export const shiftSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  employeeId: idField.nullable(),
  start: instantField.required(),
  end: instantField.required(),
  position: nameField,
  note: nameField,
  published: yup.boolean(),
});

export const shiftPatchSchema = createPatchSchema(shiftSchema.omit(["id", "nodeId"]));

/** A shift as a person types it, in restaurant time. resolveShiftTimes gives its instants. */
export const shiftFormSchema = shiftSchema.pick(["employeeId", "position", "note"]).shape({
  date: dateField.required(),
  startTime: timeField.required(),
  endTime: timeField.required(),
});

export const shiftQuerySchema = pageQuerySchema.shape({ from: dateField, to: dateField, employeeId: idField });

export const candidateQuerySchema = shiftSchema
  .pick(["nodeId", "start", "end", "position"])
  .shape({ shiftId: idField });

export const claimDecisionSchema = yup.object({ claimedBy: idField.required() });

export const restaurantQuerySchema = yup.object({ nodeId: idField.required() });

export const weekSchema = restaurantQuerySchema.shape({ weekStart: dateField.required() });

export const autoScheduleSchema = weekSchema.shape({
  allowOvertime: yup.boolean().default(true),
  skipPast: yup.boolean().default(false),
});

export const copyWeekSchema = weekSchema.shape({ sourceWeekStart: dateField });

const hasDistinctPositions = (minimumCrew) => {
  const positions = minimumCrew.map((crew) => crew?.position).filter((position) => typeof position === "string");
  return positions.every(
    (position, index) => positions.findIndex((other) => isSamePosition(other, position)) === index,
  );
};

export const minimumCrewSchema = yup.object({
  nodeId: idField.required(),
  minimumCrew: createListField(
    yup.object({
      position: nameField.required(),
      count: yup.number().integer().min(0).max(SCHEDULE_LIMITS.minimumCrewCount).required(),
    }),
    SCHEDULE_LIMITS.minimumCrewPositions,
  )
    .required()
    .test({ name: "distinct", message: "duplicate_position", skipAbsent: true, test: hasDistinctPositions }),
});

export const forecastQuerySchema = yup.object({
  nodeId: idField,
  from: dateField.required(),
  to: createLastDateField(SCHEDULE_LIMITS.forecastDays),
});

/** A null `sales` removes the override. */
export const forecastOverrideSchema = yup.object({
  nodeId: idField.required(),
  date: dateField.required(),
  sales: amountField.nullable().defined(),
  note: nameField.default(""),
});

/** Without `employeeId` it is the caller's own request. */
export const timeOffSchema = yup.object({
  id: idField,
  employeeId: idField,
  from: dateField.required(),
  to: createLastDateField(SCHEDULE_LIMITS.timeOffDays),
  note: nameField,
});

export const timeOffQuerySchema = pageQuerySchema.shape({ from: dateField, own: yup.boolean() });
