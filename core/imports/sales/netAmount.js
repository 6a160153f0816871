import Big from "big.js";
import { addQuestion, addWarning } from "../report.js";
import { convertToCents, GENERIC_AMOUNT_PATTERN } from "./fields.js";

const sumCents = (row, field) => row.readValues(field).reduce((total, cents) => total + (cents ?? 0), 0);

/** Registers write discounts and refunds with either sign. A discount on a negative amount also moves it toward zero. */
const subtractDeductions = (row, cents) =>
  cents - (cents < 0 ? -1 : 1) * Math.abs(sumCents(row, "discount")) - Math.abs(sumCents(row, "refund"));

const calculateFromTotal = (row, includesTips) => {
  const total = row.requireValue("total") - (includesTips ? sumCents(row, "tip") : 0);
  const net = total - sumCents(row, "tax") - sumCents(row, "partialTax") - sumCents(row, "serviceCharge");
  const refund = Math.abs(sumCents(row, "refund"));
  if (refund === 0 || total < 0) return net;
  // A refund returns its share of the tax too, so a fully refunded order nets to zero.
  return net - (total === 0 ? refund : new Big(refund).times(net).div(total).round(0, Big.roundHalfUp).toNumber());
};

const calculateFromPrice = (row) => {
  const amount = new Big(row.requireValue("unitPrice") ?? 0).times(
    row.findColumn("qty") ? (row.requireValue("qty") ?? 0) : 1,
  );
  return subtractDeductions(row, convertToCents(amount));
};

/** The ways to reach net sales, keyed by the field that they start from, with the other fields that each reads. */
const FORMULAS = {
  amount: { operands: [], calculateCents: (row) => row.requireValue("amount") },
  gross: {
    operands: ["discount", "refund"],
    calculateCents: (row) => subtractDeductions(row, row.requireValue("gross")),
  },
  total: { operands: ["tax", "partialTax", "tip", "serviceCharge", "refund"], calculateCents: calculateFromTotal },
  unitPrice: { operands: ["discount", "refund", "qty"], calculateCents: calculateFromPrice },
};

export const AMOUNT_FIELDS = Object.keys(FORMULAS);

const selectAmountField = (fields) => {
  // A subtotal may be before or after discounts, while a total less its tax has one meaning.
  const hasExactTotal = fields.includes("total") && fields.includes("tax") && !fields.includes("tip");
  return hasExactTotal && !fields.includes("amount") ? "total" : AMOUNT_FIELDS.find((field) => fields.includes(field));
};

/** Lists the fields that a file with the mapped `fields` does not need. */
export const listUnusedFields = (fields) => {
  const amountField = selectAmountField(fields);
  const usedFields = [amountField, ...(FORMULAS[amountField]?.operands ?? []), fields.includes("item") && "qty"];
  const allFields = Object.entries(FORMULAS).flatMap(([field, { operands }]) => [field, ...operands]);
  return allFields.filter((field) => !usedFields.includes(field) || (field === "partialTax" && fields.includes("tax")));
};

/** An order total is the bill before tips, and a collected total includes them. Any other total needs a question. */
const checkTipsIncluded = (row, report) => {
  const { label } = row.findColumn("total");
  const hasTips = row.table.columns.some(
    ({ field, texts }) => field === "tip" && texts.some((text) => /[1-9]/.test(text)),
  );
  if (!hasTips || label === "order total") return false;
  if (/collected|cobrado/.test(label)) return true;
  const answer = row.table.mapping.tips;
  addQuestion(report, { setting: "tips", file: row.table.fileName, value: row.findColumn("total").header, answer });
  return answer === "included";
};

/** A plain "Amount" beside a tax or refund column, with no total to compare, may not be net of them. */
const warnOfUnclearAmount = (row, report) => {
  const { header, label } = row.findColumn("amount");
  const hasField = (field) => row.table.columns.some((column) => column.field === field);
  if (GENERIC_AMOUNT_PATTERN.test(label) && !hasField("total") && ["tax", "refund"].some(hasField)) {
    addWarning(report, { file: row.table.fileName, code: "amount_taken_as_net", value: header });
  }
};

/** Returns a function that gives the net sales of the current `row` in cents. */
export const createNetAmountReader = (row, report) => {
  const amountField = AMOUNT_FIELDS.find(row.findColumn);
  if (amountField === "amount") warnOfUnclearAmount(row, report);
  const includesTips = amountField === "total" && checkTipsIncluded(row, report);
  return () => FORMULAS[amountField].calculateCents(row, includesTips);
};
