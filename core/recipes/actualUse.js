import Big from "big.js";
import { roundQuantity } from "../common/decimal.js";

/** Adds `actualUse` to a row of the unexplained-loss report: what left the shelf other than as waste or transfers. */
export const addActualUse = (row) => ({ ...row, actualUse: roundQuantity(new Big(row.variance).neg()) });
