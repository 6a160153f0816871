import moment from "moment";

export const VALUE_PATTERNS = { date: "YYYY-MM-DD", time: "HH:mm" };

const TIME_PATTERNS = ["h:mm A", "h:mmA", "hh:mm A", "h A", "hA", "H:mm", "HH:mm", "H"];
const TYPED_PATTERNS = {
  en: { date: ["M/D/YYYY", "MM/DD/YYYY", "M/D/YY", "MM/DD/YY", "YYYY-MM-DD"], time: TIME_PATTERNS },
  es: { date: ["D/M/YYYY", "DD/MM/YYYY", "D/M/YY", "DD/MM/YY", "YYYY-MM-DD"], time: ["H:mm", ...TIME_PATTERNS] },
};

/** Returns the field value, null for blank text, or the text itself for the schema to reject. */
export const parseTypedValue = (text, mode, language) => {
  const parsed = moment.utc(text.trim(), TYPED_PATTERNS[language][mode], "en", true);
  return parsed.isValid() ? parsed.format(VALUE_PATTERNS[mode]) : text.trim() || null;
};

export const formatTypedValue = (value, mode, language) => {
  const parsed = moment.utc(value, VALUE_PATTERNS[mode], "en", true);
  return parsed.isValid() ? parsed.format(TYPED_PATTERNS[language][mode][0]) : value;
};
