const findLatest = (rates, date) => rates.filter((rate) => rate.effectiveDate <= date).at(-1);

/**
 * Returns the hourly rate (a decimal string) for work on `date` at `nodeId`, or null when there is none.
 * `rates` are `{ effectiveDate, nodeId, rate }` in date order. A restaurant's own rate overrides the general one,
 * and the first rate also covers earlier work.
 */
export const findPayRate = (rates = [], { date, nodeId }) => {
  const restaurantRates = rates.filter((rate) => rate.nodeId === nodeId);
  const generalRates = rates.filter((rate) => !rate.nodeId);
  const match =
    findLatest(restaurantRates, date) ?? findLatest(generalRates, date) ?? generalRates[0] ?? restaurantRates[0];
  return match?.rate ?? null;
};
