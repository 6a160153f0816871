import { resolveNotices, sendNotice } from "#server/modules/inbox/service.js";
import { listTicketFollowers } from "./queries.js";

const MAX_LABEL_LENGTH = 60;

export const getTicketLabel = ({ assetName, description }) =>
  assetName ?? Array.from(description).slice(0, MAX_LABEL_LENGTH).join("");

/** `variant` selects the translation `notices.<kind>.text_<variant>`. Other `options` go to sendNotice. */
export const sendTicketNotice = (context, ticket, { variant, ...options }) =>
  sendNotice(context, {
    params: { label: getTicketLabel(ticket), name: context.caller.displayName, context: variant },
    link: `/equipment/tickets/${ticket.id}`,
    nodeId: ticket.nodeId,
    recordId: ticket.id,
    ...options,
  });

const getReporterLink = ({ formAssignmentId, assetId }) => {
  if (formAssignmentId) return `/forms/results/${formAssignmentId}`;
  return assetId ? `/tag?id=${assetId}` : null;
};

/** Tells the ticket's followers of the timeline event `type`. */
export const notifyFollowers = async (context, ticket, type) => {
  const notice = { kind: "ticketUpdated", variant: type };
  const followers = await listTicketFollowers(context.db, ticket, context.tree.nodesById.get(ticket.nodeId).path);
  const viewerIds = followers.filter((user) => user.permissions.includes("equipment.view")).map((user) => user.id);
  await sendTicketNotice(context, ticket, { ...notice, userIds: viewerIds });

  // A reporter who cannot open tickets hears of status changes only, with a link to where they reported it.
  const reporter = followers.find(({ id }) => id === ticket.reportedBy && !viewerIds.includes(id));
  const link = getReporterLink(ticket);
  if (reporter && link && type === ticket.status) {
    await sendTicketNotice(context, ticket, { ...notice, link, userIds: [reporter.id] });
  }
};

/** Raises or resolves the notices that ask for an action, according to the change from `before` to `after`. */
export const updateActionNotices = async (context, before, after) => {
  const recordId = after.id;
  if (before.status === "open" && (after.status !== "open" || after.voidedAt)) {
    await resolveNotices(context, { kind: "ticketReported", recordId });
  }
  if (before.needsApproval && !after.needsApproval) await resolveNotices(context, { kind: "ticketApproval", recordId });
  if (!before.needsApproval && after.needsApproval) await sendTicketNotice(context, after, { kind: "ticketApproval" });
};
