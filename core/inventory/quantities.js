import Big from "big.js";

export const exceedsOnHand = (qty, item) => new Big(qty).gt(item.onHand);
