import Big from "big.js";
import { normalizeLabel } from "../cells/text.js";

export const convertToCents = (amount) => new Big(amount).times(100).round(0, Big.roundHalfUp).toNumber();

const createMoneyField = (options) => ({ type: "number", convertValue: convertToCents, ...options });

/** Headers that do not say whether the amount is net. */
export const GENERIC_AMOUNT_PATTERN =
  /^(sales|sales amount|daily sales|revenue|takings|amount|ventas?|ingresos|importe|monto)$/;

const NET_AMOUNT_PATTERN =
  /^(net|neto|net total)$|\b(net sales|ventas netas)\b|\b(ex|excl|excluding|before|pre|sin) (tax|vat|iva|impuestos)$/;

// A bare number, such as a sales figure, also parses as a spreadsheet's date serial.
const looksLikeDays = ({ label, samples }) =>
  !/\b(week|month|period|semana|mes)\b/.test(label) &&
  (/date|fecha|yy/.test(label) || !/^\d{5}([.,]\d+)?$/.test(samples[0]));

const looksLikeSales = ({ label, hasName, samples }) =>
  !hasName ||
  /\b(sales|revenue|takings|ventas?|ingresos)\b/.test(label) ||
  (!/\b(costs?|labor|wages?|fees?|cash|card|paid|costos?|costes?)\b/.test(label) &&
    samples.every((sample) => /\p{Sc}|[.,]\d\d$/u.test(sample)));

/** @type {Record<string, import("../table/guessColumns.js").Field>} */
export const SALES_FIELDS = {
  date: {
    type: "date",
    headers: `business date, business day, fecha de negocio, día comercial, date, order date, sale date, sales date,
      transaction date, line item date, opened, opened date, date time, datetime, timestamp, created at, created,
      sent date, paid date, closed, day, fecha, fecha de venta, fecha del pedido, fecha y hora, día, time, hour, hora`,
    matchesValues: looksLikeDays,
  },
  time: {
    type: "time",
    headers: `time, hour, hour of day, time of day, order time, sale time, transaction time, opened time, start time,
      hour start, time slot, hora, hora de venta, franja horaria, opened, order date`,
  },
  location: {
    type: "text",
    headers: `restaurant, restaurant name, location, location name, store, store name, site, branch, outlet, venue, shop,
      store number, store id, location id, restaurante, sucursal, local, tienda, establecimiento, ubicación,
      punto de venta`,
  },
  item: {
    type: "text",
    headers: `menu item, item, item name, product, product name, dish, artículo, nombre del artículo, producto, plato,
      platillo`,
    // On a row without a quantity, a description lists a whole order.
    companion: { field: "qty", headers: "item description, description, descripción, concepto" },
  },
  qty: {
    type: "number",
    headers: `qty, quantity, qty sold, quantity sold, item qty, units sold, items sold, units, per unit quantity, sold,
      cantidad, cant, unidades, uds`,
  },
  amount: createMoneyField({
    headers: `net sales, total net sales, net price, net amount, net revenue, ventas netas, venta neta, importe neto,
      base imponible, item total`,
    // These rank equally: beside "Sales", a column "Net" may be sales less tax or sales less expenses.
    pattern: new RegExp(`${GENERIC_AMOUNT_PATTERN.source}|${NET_AMOUNT_PATTERN.source}`),
    mustBeUnique: true,
    matchesValues: looksLikeSales,
  }),
  gross: createMoneyField({
    headers:
      "gross sales, gross price, gross amount, gross, subtotal, ventas brutas, venta bruta, importe bruto, bruto",
  }),
  total: createMoneyField({
    headers: `order total, total, total sales, sales total, total amount, grand total, check total, line total,
      total price, total revenue, total collected, importe total, venta total, ventas totales, total de ventas,
      total cobrado`,
    pattern: /\b(inc|incl|including|with|con) (tax|vat|iva|impuestos)\b/,
  }),
  unitPrice: createMoneyField({
    headers: "unit price, price each, item price, price, precio unitario, precio por unidad, precio, pvp",
    // A unit price is a rate: only its product with the quantity is rounded.
    convertValue: undefined,
  }),
  discount: createMoneyField({
    headers: "discount amount, discounts, discount, total discount, total discounts, descuentos, descuento",
  }),
  tax: createMoneyField({
    headers: "total tax, tax total, tax amount, tax, taxes, sales tax, tax collected, vat, impuestos, impuesto, iva",
  }),
  partialTax: createMoneyField({
    headers: "gst, hst, pst, qst",
    pattern: /^(state|city|county|local|liquor|food|meals) (sales )?tax$|^tax \d$/,
    isRepeatable: true,
  }),
  tip: createMoneyField({ headers: "tip, tips, tip amount, gratuity, propina, propinas", isRepeatable: true }),
  serviceCharge: createMoneyField({ headers: "service charge, service charges, cargo por servicio" }),
  refund: createMoneyField({
    headers: `refunds, refund, refund amount, refunded amount, refunds total, manual refunds total, partial refunds,
      returns, reembolsos, reembolso, devoluciones`,
    isRepeatable: true,
  }),
  excluded: {
    type: "flag",
    // Toast marks gift cards as deferred revenue, and Clover marks service charge lines with a flag.
    headers: `void, voided, is void, cancelled, canceled, deleted, refunded, deferred, service charge, anulado, anulada,
      cancelado, cancelada`,
    isRepeatable: true,
  },
  status: {
    type: "text",
    headers: "status, order status, transaction status, payment status, order payment state, event type, estado",
    isRepeatable: true,
    convertValue: normalizeLabel,
  },
};
