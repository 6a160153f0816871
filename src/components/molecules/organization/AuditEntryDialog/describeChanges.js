import i18n from "#src/locales/i18n.js";
import { describePermission } from "#src/utils/roles.js";

const MONEY_KEY_PATTERN =
  /^(sales|cost|total|price|estimate|value|lossValue|approvalLimit|salesPerLaborHour|gross|laborCost|unitCost|payRate|rate)$/;
const QUANTITY_KEY_PATTERN = /^(qty|onHand|parLevel|packSize|dailyUse|yieldQty)$/;
const ENUM_KEY_PATTERN = /^(status|type|reason|frequency)$/;
const ID_KEY_PATTERN = /(Id|Ids|By)$/;
const WEEKDAY_KEY_PATTERN = /^(workweekStartDay|weekdays|deliveryWeekdays)$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;
const MAX_LISTED_COUNT = 30;

/** Describes an element of `lines`, `fields`, `payRates` or `availability` by the members that it has. */
const describeLine = (line, options) =>
  [
    "name",
    "label",
    "counted",
    "sentQty",
    "qty",
    "receivedQty",
    "unit",
    "rate",
    "effectiveDate",
    "weekday",
    "start",
    "end",
  ]
    .filter((key) => line[key] !== undefined && line[key] !== null)
    .map((key) => {
      if (key === "weekday") return options.formatWeekday(line.weekday);
      if (key === "receivedQty") return `→ ${options.formatQuantity(line[key])}`;
      return /^(counted|sentQty)$/.test(key)
        ? options.formatQuantity(line[key])
        : describeValue(key, line[key], options);
    })
    .join(" ");

const describeList = (key, values, options) => {
  const texts = values.slice(0, MAX_LISTED_COUNT).map((value) => describeValue(key, value, options));
  const hiddenCount = values.length - texts.length;
  return [...texts, hiddenCount > 0 && i18n.t("auditTrail.more", { count: hiddenCount })].filter(Boolean).join("\n");
};

/** Returns "" for an absent value. */
const describeValue = (key, value, options) => {
  if (value === undefined || value === null) return "";
  if (Array.isArray(value)) return describeList(key, value, options);
  if (typeof value === "object") return describeLine(value, options);
  if (typeof value === "boolean") return value ? i18n.t("yes") : i18n.t("no");
  if (key === "permissions") return describePermission(value);
  if (ID_KEY_PATTERN.test(key)) return options.names[value] ?? i18n.t("auditTrail.hiddenName");
  if (MONEY_KEY_PATTERN.test(key)) return options.formatRate(value);
  if (QUANTITY_KEY_PATTERN.test(key)) return options.formatQuantity(value);
  if (WEEKDAY_KEY_PATTERN.test(key)) return options.formatWeekday(value);
  if (ENUM_KEY_PATTERN.test(key) && i18n.exists(`auditTrail.values.${value}`))
    return i18n.t(`auditTrail.values.${value}`);
  if (DATE_PATTERN.test(value)) return options.formatDate(value);
  if (INSTANT_PATTERN.test(value)) return options.formatDateTime(value);
  return String(value);
};

/** Drops the elements that both arrays have, so that an edited list shows only what was removed and added. */
const removeSharedElements = (value, other) => {
  if (!Array.isArray(value) || !Array.isArray(other)) return value;
  const otherElements = new Set(other.map((element) => JSON.stringify(element)));
  return value.filter((element) => !otherElements.has(JSON.stringify(element)));
};

/** Lists `{ key, label, before, after }` as text for each changed field that has a label. Internal fields have none. */
export const describeChanges = ({ before, after, names }, formatters) => {
  const options = { ...formatters, names };
  return Object.keys({ ...before, ...after })
    .filter((key) => i18n.exists(`auditTrail.fields.${key}`))
    .map((key) => ({
      key,
      label: i18n.t(`auditTrail.fields.${key}`),
      before: describeValue(key, removeSharedElements(before?.[key], after?.[key]), options),
      after: describeValue(key, removeSharedElements(after?.[key], before?.[key]), options),
    }))
    .filter((change) => change.before !== change.after);
};
