const DAY_MINUTES = 24 * 60;
const CLOCK_PATTERN = /^(\d{1,2})(?:[:h.]([0-5]\d)(?::[0-5]\d(?:[.,]\d+)?)?|\.0)? ?(?:([ap])m?|h|hrs?)?(?![a-y\d:.])/;
const OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;
const RANGE_END_PATTERN = /^(?:[-–—]|to|a) ?(.+)$/;
// Abbreviations such as CST name several zones, so a time that has one is read as the restaurant's wall clock.
const ZONE_NAME_PATTERN = /^[a-z]{1,4}t$/;

const normalizeTime = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/([ap])\. ?m\.?/g, "$1m");

const splitClock = (text) => {
  const [clock, hour, minute = 0, meridiem] = CLOCK_PATTERN.exec(text) ?? [];
  return clock && { hour: Number(hour), minute: Number(minute), meridiem, suffix: text.slice(clock.length).trim() };
};

const convertToMinutes = ({ hour, minute, meridiem }) => {
  if (hour > (meridiem ? 12 : 23)) return undefined;
  return (meridiem ? (hour % 12) + (meridiem === "p" ? 12 : 0) : hour) * 60 + minute;
};

/** The start of "1-2 PM" takes the end's meridiem, and the start of "11-12 PM" takes the opposite one. */
const getRangeStart = (start, end) => {
  if (start.meridiem || !end.meridiem) return start;
  const oppositeMeridiem = end.meridiem === "a" ? "p" : "a";
  return { ...start, meridiem: start.hour % 12 > end.hour % 12 ? oppositeMeridiem : end.meridiem };
};

/** Parses the time part of a timestamp into `{ minutes, offsetMinutes? }`, or returns undefined. */
export const parseZonedTime = (text) => {
  const clock = splitClock(normalizeTime(text));
  const minutes = clock && convertToMinutes(clock);
  if (minutes === undefined) return undefined;
  if (["z", "utc", "gmt"].includes(clock.suffix)) return { minutes, offsetMinutes: 0 };
  if (clock.suffix === "" || ZONE_NAME_PATTERN.test(clock.suffix)) return { minutes };
  const [, sign, offsetHour, offsetMinute = 0] = OFFSET_PATTERN.exec(clock.suffix) ?? [];
  return sign && { minutes, offsetMinutes: (sign === "-" ? -1 : 1) * (offsetHour * 60 + Number(offsetMinute)) };
};

/** Parses "18", "6:24 PM", the start of "11am - 12pm" or a spreadsheet's day fraction into minutes after midnight. */
export const parseTime = (text) => {
  if (/^0[.,]\d+$/.test(text)) return Math.min(Math.round(text.replace(",", ".") * DAY_MINUTES), DAY_MINUTES - 1);
  const clock = splitClock(normalizeTime(text));
  if (!clock) return undefined;
  if (clock.suffix === "" || ZONE_NAME_PATTERN.test(clock.suffix)) return convertToMinutes(clock);
  const end = splitClock(RANGE_END_PATTERN.exec(clock.suffix)?.[1] ?? "");
  return end?.suffix === "" ? convertToMinutes(getRangeStart(clock, end)) : undefined;
};
