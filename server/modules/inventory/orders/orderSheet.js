import Big from "big.js";
import { formatCsv } from "#core/common/csv.js";

const WORDING = {
  en: {
    headers: ["Product code", "Item", "Quantity", "Unit", "Packs", "Pack"],
    subject: "Order from",
    delivery: "Delivery date",
    contact: "Ordered by",
  },
  es: {
    headers: ["Código", "Artículo", "Cantidad", "Unidad", "Paquetes", "Paquete"],
    subject: "Pedido de",
    delivery: "Fecha de entrega",
    contact: "Pedido por",
  },
};

const formatNumber = (value) => new Big(value).round(4).toFixed();

const listSheetRows = (order) =>
  order.lines
    .filter((line) => Number(line.qty) > 0)
    .map(({ productCode, name, qty, unit, packName, packSize }) => ({
      productCode: productCode ?? "",
      name,
      qty: formatNumber(qty),
      unit,
      packCount: packSize ? formatNumber(new Big(qty).div(packSize)) : "",
      pack: packSize ? [packName, `(${formatNumber(packSize)} ${unit})`].filter(Boolean).join(" ") : "",
    }));

const formatMailLine = ({ productCode, name, qty, unit, packCount, pack }) => {
  const quantity = pack ? `${packCount} × ${pack}` : `${qty} ${unit}`;
  return `- ${name}${productCode && ` [${productCode}]`}: ${quantity}`;
};

/** The file that a supplier receives. It holds no prices. */
export const formatOrderCsv = (order, language) =>
  formatCsv(WORDING[language].headers, listSheetRows(order).map(Object.values));

export const buildOrderMail = (order, { senderName, caller, language }) => {
  const wording = WORDING[language];
  const paragraphs = [
    order.deliveryDate && `${wording.delivery}: ${order.deliveryDate}`,
    listSheetRows(order).map(formatMailLine).join("\n"),
    order.note,
    `${wording.contact}: ${caller.displayName} <${caller.email}>`,
  ];
  return {
    to: order.supplierEmail,
    replyTo: caller.email,
    subject: `${wording.subject} ${senderName}`,
    text: paragraphs.filter(Boolean).join("\n\n"),
    attachments: [{ filename: "order.csv", content: formatOrderCsv(order, language) }],
  };
};
