import { roundRate } from "#core/common/decimal.js";

/** Returns the ledger command that posts a non-zero opening quantity, or none. */
export const buildOpeningCommands = (itemId, onHand, at) =>
  Number(onHand) > 0 ? [{ action: "post", kind: "opening", itemId, sourceId: itemId, level: onHand, at }] : [];

/** Returns the ledger command that gives `item` a typed `unitCost`, or none when it is absent or unchanged. */
export const buildCostCommands = (item, unitCost, at) => {
  if (roundRate(unitCost ?? item.unitCost) === item.unitCost) return [];
  const command = { itemId: item.id, unitCost: roundRate(unitCost) };
  // An item that has never moved has nothing to revalue.
  if (!item.lastMovedAt) return [{ ...command, action: "correctOpeningCost" }];
  return [{ ...command, action: "post", kind: "revaluation", sourceId: item.id, at }];
};
