import moment from "moment-timezone";
import "moment/locale/es.js";

// Loading a locale makes it the global default, and parsing relies on English.
moment.locale("en");

const DATE_PATTERNS = {
  en: {
    short: "MMM D",
    medium: "MMM D, YYYY",
    weekday: "ddd, MMM D",
    long: "dddd, MMMM D",
    month: "MMMM YYYY",
    day: "ddd",
  },
  es: {
    short: "D MMM",
    medium: "D MMM YYYY",
    weekday: "ddd D MMM",
    long: "dddd D [de] MMMM",
    month: "MMMM [de] YYYY",
    day: "ddd",
  },
};

export const formatCalendarDate = (date, language) =>
  moment.utc(date).locale(language).format(DATE_PATTERNS[language].weekday);

/**
 * Builds the display formatters. `locale` is a BCP 47 tag for numbers, and `timezone` is the default zone of instants.
 * Decimal strings pass through Number here only, after all arithmetic and rounding.
 */
export const createFormatters = ({ language, locale, currency, timezone }) => {
  const createNumberFormatter = (options) => {
    const numberFormat = new Intl.NumberFormat(locale, options);
    return (value) => numberFormat.format(Number(value)).replace("-", "−");
  };
  const addSign = (format) => (value) => `${Number(value) > 0 ? "+" : ""}${format(value)}`;
  const money = { style: "currency", currency, currencyDisplay: "narrowSymbol" };
  const formatMoney = createNumberFormatter({ ...money, minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const formatQuantity = createNumberFormatter({ maximumFractionDigits: 4 });
  const formatHours = createNumberFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const formatInZone = (value, pattern, zone = timezone) => moment.tz(value, zone).locale(language).format(pattern);
  const patterns = DATE_PATTERNS[language];

  return {
    timezone,
    formatMoney,
    formatSignedMoney: addSign(formatMoney),
    formatWholeMoney: createNumberFormatter({ ...money, minimumFractionDigits: 0, maximumFractionDigits: 0 }),
    /** A unit cost: 2 to 6 decimals. */
    formatRate: createNumberFormatter({ ...money, minimumFractionDigits: 2, maximumFractionDigits: 6 }),
    formatQuantity,
    formatSignedQuantity: addSign(formatQuantity),
    formatHours,
    formatPercent: (value) => `${formatHours(value)}%`,
    /** `value` is a "YYYY-MM-DD" date or an instant. `style` is a key of DATE_PATTERNS. */
    formatDate: (value, style = "medium", zone) => formatInZone(value, patterns[style], zone),
    formatTime: (instant, zone) => formatInZone(instant, "LT", zone),
    formatDateTime: (instant, zone) => formatInZone(instant, `${patterns.short}, LT`, zone),
    /** `time` is "HH:mm". */
    formatTimeOfDay: (time) => formatInZone(`2000-01-01T${time}`, "LT", "UTC"),
    /** `weekday` 0 is Sunday. */
    formatWeekday: (weekday, pattern = "dddd") => moment.utc().locale(language).day(weekday).format(pattern),
    formatRelativeTime: (instant) => moment(instant).locale(language).fromNow(),
  };
};
