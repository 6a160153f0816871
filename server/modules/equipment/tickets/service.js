import { getBusinessDate } from "#core/common/time.js";
import {
  isAboveLimit,
  isApprovalKept,
  isApprovalNeeded,
  isClosedStatus,
  isTransitionAllowed,
} from "#core/equipment/tickets.js";
import { requireLinkableAssignment } from "#server/modules/forms/links/service.js";
import { listAssignees, requireAssignees } from "#server/modules/forms/participants/service.js";
import { attachMedia } from "#server/modules/media/service.js";
import { createFieldProblem, createProblem, requireFound } from "#server/platform/problems.js";
import { insertRow, updateRow } from "#server/platform/rows.js";
import { requireAsset } from "../assets/service.js";
import { createEquipmentProblem } from "../problems.js";
import { getTicketLabel, notifyFollowers, sendTicketNotice, updateActionNotices } from "./notices.js";
import { findTicket, listTicketEvents, queryTicketPage, sumRepairsByAsset } from "./queries.js";

const MAX_EVENT_COUNT = 500;

const presentTicket = (row) => ({ ...row, needsApproval: !row.voidedAt && isApprovalNeeded(row, row.approvalLimit) });

export const requireTicket = async ({ db, scope }, id, options) => {
  const row = requireFound(await findTicket(db, id, options));
  scope.requireNode(row.nodeId);
  return presentTicket(row);
};

const lockTicket = async (context, id, { allowClosed = false } = {}) => {
  const current = await requireTicket(context, id, { lock: true });
  if (current.voidedAt) throw createProblem("already_voided", { current });
  if (current.closedAt && !allowClosed) throw createEquipmentProblem("ticket_closed", { current });
  return current;
};

const recordTicketChange = (context, action, { before, after, reason }) => {
  const subject = { kind: "repairTicket", nodeId: after.nodeId, recordId: after.id, label: getTicketLabel(after) };
  context.recordChange({ ...subject, action, reason, before, after });
};

/** Writes `values` to the locked ticket `before`, audits `action`, and returns the new record. */
const changeTicket = async (context, action, before, values) => {
  await updateRow(context.db, "repair_tickets", before.id, values);
  const after = await requireTicket(context, before.id);
  await updateActionNotices(context, before, after);
  recordTicketChange(context, action, { before, after, reason: values.voidReason });
  return after;
};

const addTimelineEvent = async (context, ticket, type, text) => {
  const event = { ticketId: ticket.id, type, text, userId: context.caller.userId, at: context.now };
  await insertRow(context.db, "ticket_events", event);
  await notifyFollowers(context, ticket, type);
};

const listTickets = async (context, query) => {
  if (query.assetId) await requireAsset(context, query.assetId);
  const page = await queryTicketPage(context.db, { ...query, nodeIds: context.scope.listNodeIds(query.nodeId) });
  return { ...page, data: page.data.map(presentTicket) };
};

const readTicket = async (context, id) => ({
  ...(await requireTicket(context, id)),
  events: await listTicketEvents(context.db, id),
});

/** Returns the restaurant and asset id of a new ticket, after checking that all of its references agree. */
const resolveTicketTarget = async (context, values) => {
  const asset = values.assetId ? await requireAsset(context, values.assetId) : null;
  const restaurant = context.scope.requireRestaurant(values.nodeId ?? asset.nodeId);
  if (asset && asset.nodeId !== restaurant.id) throw createFieldProblem("assetId", "invalid");
  if (values.formAssignmentId && (await requireLinkableAssignment(context, values)).nodeId !== restaurant.id) {
    throw createFieldProblem("formAssignmentId", "invalid");
  }
  // A report that was queued offline is kept even if its asset has been voided since.
  return { restaurant, assetId: asset && !asset.voidedAt ? asset.id : null };
};

/** Without an equipment permission, the caller may report only on an asset or from a form. */
export const createTicket = async (context, { at, ...values }) => {
  const { db, caller, now } = context;
  if (!values.assetId && !values.formAssignmentId) context.requirePermission(["equipment.view", "equipment.edit"]);
  const { restaurant, assetId } = await resolveTicketTarget(context, values);
  const reportedAt = at && new Date(at) < now ? new Date(at) : now;
  const report = { reportedBy: caller.userId, reportedAt, date: getBusinessDate(reportedAt, restaurant) };
  const { id } = await insertRow(db, "repair_tickets", { ...values, ...report, assetId, nodeId: restaurant.id });
  await attachMedia(context, values.photoUrls, { kind: "repairTicket", recordId: id });

  const ticket = await requireTicket(context, id);
  await sendTicketNotice(context, ticket, { kind: "ticketReported" });
  if (ticket.needsApproval) await sendTicketNotice(context, ticket, { kind: "ticketApproval" });
  recordTicketChange(context, "create", { after: ticket });
  return context.hasPermission("equipment.view")
    ? ticket
    : { ...ticket, approvalLimit: undefined, needsApproval: undefined };
};

/** Throws unless the ticket `current` may become `next`. */
const checkTicketChange = (current, next) => {
  const { approvalLimit } = current;
  const isTransition = next.status !== current.status;
  if (isTransition && !isTransitionAllowed(current.status, next.status)) {
    throw createEquipmentProblem("ticket_transition_invalid", { from: current.status, to: next.status, current });
  }
  if (["assigned", "inProgress"].includes(next.status) && !next.assigneeId && !next.vendorName) {
    throw createFieldProblem("assigneeId", "assignee_or_vendor_required");
  }
  if (isTransition && next.status === "assigned" && approvalLimit !== null && !next.approvedAt) {
    if (next.estimate === null) throw createFieldProblem("estimate", "estimate_required");
    if (isApprovalNeeded(next, approvalLimit)) {
      throw createEquipmentProblem("ticket_approval_required", { approvalLimit, current });
    }
  }
  if (next.status === "resolved" && next.cost === null) throw createFieldProblem("cost", "required");
  if (next.status !== "resolved" && next.cost !== null) throw createFieldProblem("cost", "cost_before_resolution");
};

const updateTicket = async (context, id, { note, ...values }) => {
  const before = await lockTicket(context, id);
  const changes = { ...values };
  if (before.status === "open" && (values.assigneeId || values.vendorName)) changes.status ??= "assigned";
  if (changes.status && isClosedStatus(changes.status)) changes.closedAt = context.now;
  if (!isApprovalKept(before, values.estimate)) Object.assign(changes, { approvedBy: null, approvedAt: null });
  if (values.assigneeId && values.assigneeId !== before.assigneeId) {
    const restaurant = context.scope.requireNode(before.nodeId);
    await requireAssignees(context, restaurant, { userIds: [values.assigneeId], permission: "equipment.edit" });
  }
  checkTicketChange(before, { ...before, ...changes });

  const isTransition = Boolean(changes.status) && changes.status !== before.status;
  const after = await changeTicket(context, isTransition ? changes.status : "update", before, changes);
  await attachMedia(context, values.photoUrls ?? [], { kind: "repairTicket", recordId: id });
  const isReassigned = after.assigneeId !== before.assigneeId || after.vendorName !== before.vendorName;
  if (isTransition) await addTimelineEvent(context, after, after.status, note);
  else if (isReassigned && after.status !== "open") await addTimelineEvent(context, after, "assigned", note);
  else if (note) await addTimelineEvent(context, after, "comment", note);
  if (!after.approvedAt && isAboveLimit(after.cost, after.approvalLimit)) {
    await sendTicketNotice(context, after, { kind: "ticketApproval", variant: "overspent" });
  }
  return after;
};

export const approveTicket = async (context, id) => {
  const before = await lockTicket(context, id);
  if (before.approvedAt) throw createEquipmentProblem("ticket_already_approved", { current: before });
  const approval = { approvedBy: context.caller.userId, approvedAt: context.now };
  const after = await changeTicket(context, "approve", before, approval);
  await addTimelineEvent(context, after, "approved");
  return after;
};

export const addTicketComment = async (context, id, { text }) => {
  const ticket = await lockTicket(context, id, { allowClosed: true });
  const events = await listTicketEvents(context.db, id);
  if (events.length >= MAX_EVENT_COUNT) throw createEquipmentProblem("ticket_timeline_full", { max: MAX_EVENT_COUNT });
  await addTimelineEvent(context, ticket, "comment", text);
  context.publishChange("repairTicket", { nodeId: ticket.nodeId });
  return readTicket(context, id);
};

const voidTicket = async (context, id, { reason }) => {
  const before = await lockTicket(context, id, { allowClosed: true });
  return changeTicket(context, "void", before, { voidedAt: context.now, voidReason: reason });
};

export const listTicketAssignees = async (context, { nodeId }) => ({
  data: await listAssignees(context, context.scope.requireNode(nodeId), "equipment.edit"),
});

/**
 * Lists `{ assetId, nodeId, name, retiredOn, ticketCount, openCount, cost, lastDate }` per asset, most tickets first,
 * over the uncancelled tickets reported on `from` through `to`. The app shows an asset at /equipment/assets/<id>.
 * Callers check the permission.
 */
export const listAssetRepairs = ({ db, scope }, { nodeId, from, to }) =>
  sumRepairsByAsset(db, { nodeIds: scope.listNodeIds(nodeId), from, to });

export const ticketService = {
  listRecords: listTickets,
  readRecord: readTicket,
  updateRecord: updateTicket,
  voidRecord: voidTicket,
};
