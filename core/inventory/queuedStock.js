import { groupBy } from "../common/collections.js";
import { calculateLineValue } from "./lines.js";
import { subtractQuantity } from "./quantities.js";

const applyChange = (item, { at, counted, wastedQty, isPending }) => {
  // As in the ledger, a change dated before the last count does not move the quantity on hand.
  if (item.lastCountAt && at < item.lastCountAt) return item;
  const onHand = counted ?? subtractQuantity(item.onHand, wastedQty);
  return {
    ...item,
    onHand,
    value: calculateLineValue(onHand, item.unitCost),
    lastCountAt: counted ? at : item.lastCountAt,
    needsRecount: !counted && (item.needsRecount || Number(onHand) < 0),
    isPending: item.isPending || isPending,
  };
};

/**
 * Lays queued `changes` (`{ itemId, at, counted | wastedQty, isPending }`, in sending order) over the server's items.
 * A change whose time is the item's `lastMovedAt` has arrived although its reply has not, and so have those before it.
 */
export const applyQueuedStock = (items, changes) => {
  if (changes.length === 0) return items;
  const changesByItemId = groupBy(changes, (change) => change.itemId);
  return items.map((item) => {
    const itemChanges = changesByItemId.get(item.id) ?? [];
    const arrivedIndex = itemChanges.findIndex((change) => change.at === item.lastMovedAt);
    return itemChanges
      .slice(arrivedIndex + 1)
      .sort((left, right) => Date.parse(left.at) - Date.parse(right.at))
      .reduce(applyChange, item);
  });
};
