const MIN_REPEAT_COUNT = 3;

const keepPositive = (amount) => (Number(amount) > 0 ? amount : null);

/** `checks` count the failures of one field at one restaurant. `wasteCost` is the waste logged because of them. */
export const findRepeatedFailures = (checks) =>
  checks
    .filter((check) => check.failedCount >= MIN_REPEAT_COUNT)
    .map(({ nodeId, wasteCost, ...params }) => ({
      nodeId,
      subjectId: `${params.templateId}_${params.fieldKey}`,
      amount: keepPositive(wasteCost),
      params,
    }));

export const findRepeatedRepairs = (assets) =>
  assets
    .filter((asset) => asset.ticketCount >= MIN_REPEAT_COUNT && !asset.retiredOn)
    .map(({ nodeId, assetId, name, cost, ticketCount, openCount, lastDate }) => ({
      nodeId,
      subjectId: assetId,
      amount: keepPositive(cost),
      params: { assetId, name, ticketCount, openCount, lastDate },
    }));
