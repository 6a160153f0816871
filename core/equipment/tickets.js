import Big from "big.js";

const NEXT_STATUS = { open: "assigned", assigned: "inProgress", inProgress: "resolved" };

export const TICKET_STATUSES = ["open", "assigned", "inProgress", "resolved", "cancelled"];

export const isClosedStatus = (status) => !(status in NEXT_STATUS);

export const isTransitionAllowed = (from, to) =>
  !isClosedStatus(from) && (to === NEXT_STATUS[from] || to === "cancelled");

/** Whether `amount` is above `approvalLimit`. Either may be null, and is then never exceeded. */
export const isAboveLimit = (amount, approvalLimit) =>
  amount !== null && approvalLimit !== null && new Big(amount).gt(approvalLimit);

export const isApprovalNeeded = ({ status, estimate, approvedAt }, approvalLimit) =>
  !isClosedStatus(status) && !approvedAt && isAboveLimit(estimate, approvalLimit);

/** An approval covers the estimate that was approved. Raising or removing that estimate withdraws it. */
export const isApprovalKept = ({ approvedAt, estimate }, nextEstimate = estimate) =>
  Boolean(approvedAt) && (estimate === null || (nextEstimate !== null && !isAboveLimit(nextEstimate, estimate)));
