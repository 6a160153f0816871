export const INSIGHT_DAY_COUNT = 28;

export const WASTE_DAY_COUNT = 14;

export const REPAIR_DAY_COUNT = 180;

/** A smaller amount at stake is not worth a manager's attention. */
export const MIN_AMOUNT = 10;

export const MAX_INSIGHTS_PER_KIND = 10;
