import * as yup from "yup";
import { periodQuerySchema } from "../common/fields.js";
import { METRIC_NAMES } from "./metrics.js";

export const trendQuerySchema = periodQuerySchema.shape({ metric: yup.string().oneOf(METRIC_NAMES).required() });
