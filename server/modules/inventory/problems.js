import { defineProblems } from "#server/platform/problems.js";

export const createInventoryProblem = defineProblems({
  item_voided: [422, ({ itemName }) => `Item "${itemName}" is voided`],
  item_in_use: [409, "The item is on an open order or a pending transfer"],
  insufficient_stock: [
    422,
    ({ itemName, nodeName, missingQty, unit }) =>
      `sentQty of "${itemName}" exceeds the quantity on hand at ${nodeName} by ${missingQty} ${unit}`,
  ],
  count_empty: [422, "The count has no counted line"],
  stock_draft_not_own: [403, "Only the user who created a draft can delete it"],
  order_not_submitted: [409, "The order is a draft and must be submitted first"],
  supplier_email_missing: [422, "The order has no supplier with an email address"],
  not_receiving_restaurant: [403, "nodeId must be the toNodeId of the transfer"],
});
