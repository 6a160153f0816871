import { defineProblems } from "#server/platform/problems.js";

export const createEquipmentProblem = defineProblems({
  asset_retired: [409, "The asset is retired"],
  asset_not_retired: [409, "The asset is not retired"],
  asset_has_tickets: [409, "The asset has unvoided repair tickets; retire it instead"],
  ticket_closed: [409, "The ticket is resolved or cancelled and cannot change"],
  ticket_transition_invalid: [409, ({ from, to }) => `status cannot change from "${from}" to "${to}"`],
  ticket_approval_required: [409, ({ approvalLimit }) => `estimate exceeds approvalLimit ${approvalLimit}`],
  ticket_already_approved: [409, "The ticket is already approved"],
  ticket_timeline_full: [422, ({ max }) => `The ticket's timeline already holds ${max} entries`],
});
