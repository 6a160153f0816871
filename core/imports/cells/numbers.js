import Big from "big.js";

const MAX_TEXT_LENGTH = 60;
const CURRENCY_PATTERN = /(?:us|ca|mx|au|[car])?\p{Sc}|usd|eur|gbp|cad|mxn|aud|nzd|chf|cop|clp|ars|pen/giu;
const FRACTION_PATTERN = /^(?:(\d{1,6}) +)?(\d{1,3})[/\u2044]([1-9]\d{0,2})$/;

// The groups are the integer part, the decimals and the exponent.
const MAGNITUDE_PATTERNS = {
  point: /^([1-9]\d{0,2}(?:[, '’]\d{3})+|\d*)(?:\.(\d*))?(e[+-]?\d{1,2})?$/i,
  comma: /^([1-9]\d{0,2}(?:[. '’]\d{3})+|\d*)(?:,(\d*))?(e[+-]?\d{1,2})?$/i,
};

/**
 * Parses a number as registers and spreadsheets write it: "$1,200.50", "(33.60)", "1.250,00 €", "5.00-".
 * Returns a decimal string, or undefined when `text` is not a number under `decimalMark` ("point" or "comma").
 */
export const parseNumber = (text, decimalMark) => {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const signedText = text.normalize("NFKC").replace(CURRENCY_PATTERN, " ").trim();
  const negativeMatch = /^(?:\((.+)\)|[-−–](.+)|(.+)[-−–])$/.exec(signedText);
  const magnitudeText = negativeMatch ? negativeMatch.slice(1).join("") : signedText.replace(/^\+/, "");
  const [, integer, decimals, exponent = ""] = MAGNITUDE_PATTERNS[decimalMark].exec(magnitudeText.trim()) ?? [];
  if (!integer && !decimals) return undefined;
  const magnitude = new Big(`0${integer.replace(/\D/g, "")}.${decimals || "0"}${exponent}`);
  return (negativeMatch ? magnitude.neg() : magnitude).toFixed();
};

const parseFraction = (text) => {
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  return numerator && new Big(numerator).div(denominator).plus(whole).toFixed();
};

/** Parses a recipe quantity with an optional unit ("6", "6 oz", "1 1/2 cups", "½") into `{ qty, unit }`. */
export const parseMeasure = (text, decimalMark) => {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  // Without the space, normalization would turn "1½" into "11⁄2".
  const normalizedText = text.replace(/[¼-¾⅐-⅞]/, " $&").normalize("NFKC");
  const [, numberText, unit] = /^ *(.*?) *(\p{L}[\p{L} .]*)?$/su.exec(normalizedText);
  const qty = parseFraction(numberText) ?? parseNumber(numberText, decimalMark);
  return qty && { qty, unit };
};
