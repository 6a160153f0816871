import { normalizeSearchText } from "../../common/collections.js";

const UNCLEAN_PATTERN = /[^ -~]|^ | $| {2}/;
const FILLER_WORDS = new Set(["of", "the", "de", "del", "la", "el", "usd", "eur", "gbp", "cad", "mxn"]);

/** Composes accents, drops zero-width characters, and reduces whitespace and control characters to single spaces. */
export const cleanText = (text) => {
  if (!UNCLEAN_PATTERN.test(text)) return text;
  return text
    .toWellFormed()
    .normalize("NFC")
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
};

/** Reduces a header or a keyword to lower-case words: "Fecha de_Venta ($)" and "fechaVenta" give "fecha venta". */
export const normalizeLabel = (text) =>
  normalizeSearchText(text.normalize("NFKC").replace(/([a-z])([A-Z][a-z])/g, "$1 $2"))
    .replaceAll("#", " number ")
    .replaceAll("%", " percent ")
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word && !FILLER_WORDS.has(word))
    .join(" ");

/** Splits a comma-separated vocabulary into normalized labels. */
export const listLabels = (vocabulary) => vocabulary.split(",").map(normalizeLabel);
