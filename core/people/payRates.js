/**
 * Returns the hourly rate (a decimal string) for work on `date` at `nodeId`, or null when there is none.
 * `rates` are `{ effectiveDate, nodeId, rate }` in date order. A restaurant's own rate overrides the general one,
 * and the first rate also covers earlier work.
 */
export const findPayRate = (rates = [], { date, nodeId }) => {
  const match =
    rates.findLast((rate) => rate.nodeId === nodeId && rate.effectiveDate <= date) ??
    rates.findLast((rate) => !rate.nodeId && rate.effectiveDate <= date) ??
    rates.find((rate) => !rate.nodeId) ??
    rates.find((rate) => rate.nodeId === nodeId);
  return match?.rate ?? null;
};
