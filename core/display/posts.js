import * as yup from "yup";
import {
  createListField,
  createPatchSchema,
  dateField,
  idField,
  instantField,
  pageQuerySchema,
  trimmedField,
} from "../common/fields.js";
import { addDays, DAY_MS, getBusinessDate, getBusinessDayStart } from "../common/time.js";
import { mediaUrlField } from "../media/schemas.js";

export const POST_KINDS = ["recognition", "announcement"];
export const DEFAULT_POST_DURATION_MS = 7 * DAY_MS;

const MAX_POST_LENGTH = 500;
const MAX_NODE_COUNT = 1000;

const kindField = yup.string().oneOf(POST_KINDS);

const contentSchema = yup.object({
  employeeId: idField.nullable(),
  text: trimmedField.max(MAX_POST_LENGTH).required(),
  imageUrl: mediaUrlField.nullable(),
  from: instantField,
  to: instantField,
});

export const postSchema = contentSchema.shape({ id: idField, nodeId: idField.required(), kind: kindField.required() });

export const postBatchSchema = contentSchema.shape({
  nodeIds: createListField(idField, MAX_NODE_COUNT).min(1).required(),
  kind: kindField.required(),
});

export const postPatchSchema = createPatchSchema(contentSchema);

export const postQuerySchema = pageQuerySchema.shape({ kind: kindField });

/** The app's form, which takes inclusive business dates in place of instants. */
export const postFormSchema = postSchema.pick(["nodeId", "employeeId", "text"]).shape({
  imageUrls: createListField(mediaUrlField, 1),
  firstDate: dateField.required(),
  lastDate: dateField
    .required()
    .test("range", "range_reversed", (lastDate, { parent }) => !(lastDate < parent.firstDate)),
});

/** Returns "scheduled", "live" or "ended" at `now`, a Date or a timestamp. */
export const getPostStatus = ({ from, to }, now) => {
  if (now < new Date(from)) return "scheduled";
  return now < new Date(to) ? "live" : "ended";
};

/** Returns the first and last business dates on which `post` is shown at `restaurant`. */
export const getPostDates = ({ from, to }, restaurant) => ({
  firstDate: getBusinessDate(from, restaurant),
  lastDate: getBusinessDate(new Date(to).getTime() - 1, restaurant),
});

/** Converts the dates that differ from `initialDates` to `{ from, to }`. An unchanged date keeps its exact instant. */
export const convertPostDates = ({ firstDate, lastDate }, initialDates, restaurant) => ({
  from: firstDate === initialDates.firstDate ? undefined : getBusinessDayStart(firstDate, restaurant).toISOString(),
  to:
    firstDate === initialDates.firstDate && lastDate === initialDates.lastDate
      ? undefined
      : getBusinessDayStart(addDays(lastDate, 1), restaurant).toISOString(),
});
