import { createDayCollector } from "./dayCollector.js";
import { SALES_FIELDS } from "./fields.js";
import { AMOUNT_FIELDS, createNetAmountReader, listUnusedFields } from "./netAmount.js";
import { IMPORT_LIMITS } from "../limits.js";

const MAX_AMOUNT = 999999999;
const MAX_QUANTITY = 9999999;
const VOID_STATUS_PATTERN = /^(void|voided|cancell?ed|deleted|failed|declined|anulad[oa]|cancelad[oa]|rechazad[oa])$/;
const REFUND_STATUS_PATTERN = /^(refunded|reembolsad[oa])$/;
const BUSINESS_DATE_PATTERN = /business|negocio|comercial/;

const createRowParser = (row, report) => {
  const readNetCents = createNetAmountReader(row, report);
  const dateColumn = row.findColumn("date");
  const isBusinessDate = BUSINESS_DATE_PATTERN.test(dateColumn.label);
  // Spreadsheets append 00:00 to plain dates.
  const datesHaveTimes = dateColumn.values.some((timestamp) => timestamp?.minutes > 0);
  const hasStatus = (pattern) => row.readValues("status").some((status) => pattern.test(status));

  return () => {
    if (row.readValues("excluded").includes(true) || hasStatus(VOID_STATUS_PATTERN)) return { outcome: "excluded" };
    const timestamp = row.requireValue("date");
    const cents = readNetCents();
    // A refund that has its own negative row, or its own column, is already in `cents`.
    if (cents > 0 && !row.findColumn("refund") && hasStatus(REFUND_STATUS_PATTERN)) return { outcome: "excluded" };

    const qty = Number(row.readValue("qty") ?? (cents < 0 ? -1 : 1));
    if (Math.abs(cents) > MAX_AMOUNT * 100) {
      row.rejectCell(AMOUNT_FIELDS.find(row.findColumn), { code: "too_large", max: MAX_AMOUNT });
    }
    if (Math.abs(qty) > MAX_QUANTITY) row.rejectCell("qty", { code: "too_large", max: MAX_QUANTITY });
    const hasOwnTime = datesHaveTimes && timestamp?.minutes !== undefined;
    const record = {
      date: timestamp?.date,
      isBusinessDate,
      minutes: hasOwnTime ? timestamp.minutes : row.readValue("time"),
      offsetMinutes: hasOwnTime ? timestamp.offsetMinutes : undefined,
      item: row.readValue("item"),
      cents,
      qty,
    };
    return { record };
  };
};

export const salesDefinition = {
  fields: SALES_FIELDS,
  requiredFields: [["date"], AMOUNT_FIELDS],
  maxRowCount: IMPORT_LIMITS.salesRowCount,
  listUnusedFields,
  createRowParser,
  createCollector: createDayCollector,
};
