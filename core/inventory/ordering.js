import Big from "big.js";
import { roundQuantity, ZERO } from "../common/decimal.js";
import { addDays, getWeekday, listDates } from "../common/time.js";
import { calculateLineValue } from "./lines.js";
import { countPacks, isQuantity, joinPacks, trimDecimal } from "./quantities.js";

const clampToZero = (decimal) => (decimal.lt(ZERO) ? ZERO : decimal);

/** Returns the first delivery date that an order placed on `today` can make. With no supplier that is tomorrow. */
export const findNextDeliveryDate = (today, { leadDays = 1, deliveryWeekdays = [] } = {}) => {
  const earliest = addDays(today, leadDays);
  const candidates = listDates(earliest, addDays(earliest, 6));
  return candidates.find((date) => deliveryWeekdays.includes(getWeekday(date))) ?? earliest;
};

/** Rounds the Big `neededQty` up to a whole unit (`qty`) and, given a `packSize`, to whole packs (`packCount`, `orderQty`). */
const roundUpOrder = (neededQty, packSize) => {
  const units = clampToZero(neededQty).round(0, Big.roundUp);
  const qty = roundQuantity(units);
  if (!packSize) return { qty, packCount: null, orderQty: qty };
  const packCount = units.div(packSize).round(0, Big.roundUp);
  return { qty, packCount: packCount.toNumber(), orderQty: roundQuantity(packCount.times(packSize)) };
};

/** max(0, par level + forecast usage - on hand), rounded up. Negative stock counts as zero. */
export const calculateOrderQty = ({ parLevel, forecastUsage, onHand, packSize }) =>
  roundUpOrder(new Big(parLevel).plus(forecastUsage).minus(clampToZero(new Big(onHand))), packSize);

/** Returns the order quantities of `suggestion` less what is already on order. */
export const subtractOnOrder = ({ qty, onOrder, packSize }) => roundUpOrder(new Big(qty).minus(onOrder), packSize);

/**
 * Builds an editable order line that starts from `initialQty`. Its `amount` is in packs where that quantity allows.
 * `typedAmount` replaces it unless undefined. `qty` is in stock units, or null when the amount is not a quantity.
 */
export const buildEditableLine = (suggestion, initialQty, typedAmount) => {
  const { itemId, packSize, unitCost } = suggestion;
  const isInPacks = Boolean(packSize) && countPacks(initialQty, packSize) !== null;
  const convertToAmount = (qty) => (isInPacks ? countPacks(qty, packSize) : trimDecimal(qty));
  const amount = typedAmount === undefined ? convertToAmount(initialQty) : typedAmount;
  const typedQty = (isInPacks ? joinPacks({ packs: amount }, packSize) : amount) ?? "0";
  const qty = isQuantity(typedQty) ? typedQty : null;
  const amountLessOnOrder = convertToAmount(subtractOnOrder(suggestion).orderQty);
  return {
    itemId,
    suggestion,
    isInPacks,
    amount,
    amountLessOnOrder,
    qty,
    value: calculateLineValue(qty ?? 0, unitCost),
  };
};
