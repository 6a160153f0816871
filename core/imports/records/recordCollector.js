import { addWarning } from "../report.js";

/**
 * Collects one record per row. With `getKey`, rows of one restaurant that share a key are repeats, and the later one
 * is kept unless `keepsEarlier(earlier, later)` is true.
 */
export const createRecordCollector = (report, { getKey, keepsEarlier = () => false } = {}) => {
  const recordsByKey = new Map();

  const addRecord = (values, restaurant, row) => {
    const { file, line } = row.describeCell();
    const record = { ...values, nodeId: restaurant.id, source: { file, line } };
    const key = getKey ? `${restaurant.id} ${getKey(record)}` : recordsByKey.size;
    const earlier = recordsByKey.get(key);
    if (!earlier || !keepsEarlier(earlier, record)) recordsByKey.set(key, record);
    if (!earlier) return "imported";
    addWarning(report, { file, line, code: "repeated", value: record.name, otherLine: earlier.source.line });
    return "repeated";
  };

  return { addRecord, listRecords: () => [...recordsByKey.values()] };
};
