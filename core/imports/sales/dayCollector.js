// Sums are kept as integers (cents, and ten-thousandths of a unit), which is exact and much faster than big.js.
import { LIMITS } from "../../common/limits.js";
import { addDays, getZone, MINUTE_MS, parseTimeOfDay } from "../../common/time.js";
import { IMPORT_LIMITS } from "../limits.js";
import { FileError } from "../table/FileError.js";
import { mergeDayParts, QUANTITY_SCALE } from "./mergeDayParts.js";

const convertToWallClock = ({ date, minutes, offsetMinutes }, timezone) => {
  const timestamp = Date.parse(date) + (minutes - offsetMinutes) * MINUTE_MS;
  const wallClock = new Date(timestamp - getZone(timezone).utcOffset(timestamp) * MINUTE_MS).toISOString();
  return { date: wallClock.slice(0, 10), minutes: parseTimeOfDay(wallClock.slice(11)) };
};

/** Returns the business date and the local clock hour of `sale`. `hour` is null when the row has no time. */
const resolveBusinessTime = (sale, { timezone, dayStart }) => {
  if (sale.minutes === null) return { date: sale.date, hour: null };
  const { date, minutes } = sale.offsetMinutes === undefined ? sale : convertToWallClock(sale, timezone);
  const belongsToPreviousDay = !sale.isBusinessDate && minutes < parseTimeOfDay(dayStart);
  return { date: belongsToPreviousDay ? addDays(date, -1) : date, hour: Math.floor(minutes / 60) };
};

const getOrCreate = (map, key, createValue) => map.get(key) ?? map.set(key, createValue()).get(key);

const createMap = () => new Map();

const createItemTotals = () => ({ cents: 0, scaledQty: 0 });

/** Adds sales rows up into one part per restaurant, business date and file. */
export const createDayCollector = (report) => {
  const daysByNodeId = new Map();
  let partCount = 0;

  const createPart = (row) => {
    partCount += 1;
    if (partCount > IMPORT_LIMITS.salesDayCount) {
      throw new FileError("import_too_many_days", { max: IMPORT_LIMITS.salesDayCount });
    }
    const items = row.findColumn("item")?.values.some(Boolean) ? new Map() : null;
    return { file: row.table.fileName, cents: 0, hourlyCents: [], hasAllHours: true, items };
  };

  const addRecord = (sale, restaurant, row) => {
    const { date, hour } = resolveBusinessTime(sale, restaurant);
    if (date > restaurant.today) row.rejectCell("date", { code: "in_future" });
    if (sale.item?.length > LIMITS.nameLength) row.rejectCell("item", { code: "too_long", max: LIMITS.nameLength });
    if (row.problem) return "problem";

    const partsByTable = getOrCreate(getOrCreate(daysByNodeId, restaurant.id, createMap), date, createMap);
    const part = getOrCreate(partsByTable, row.table, () => createPart(row));
    part.cents += sale.cents;
    if (hour === null) part.hasAllHours = false;
    else part.hourlyCents[hour] = (part.hourlyCents[hour] ?? 0) + sale.cents;
    if (sale.item) {
      const totals = getOrCreate(part.items, sale.item, createItemTotals);
      totals.cents += sale.cents;
      totals.scaledQty += Math.round(sale.qty * QUANTITY_SCALE);
    }
    return "imported";
  };

  const listRecords = ({ overlap }) =>
    [...daysByNodeId.keys()].sort().flatMap((nodeId) => {
      const days = daysByNodeId.get(nodeId);
      return [...days.keys()].sort().map((date) => {
        const parts = [...days.get(date).values()];
        return { nodeId, date, ...mergeDayParts(parts, { date, overlap, report }) };
      });
    });

  return { addRecord, listRecords };
};
