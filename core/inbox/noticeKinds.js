/** Every notice kind, with the permission of the users who can receive it. */
export const NOTICE_KINDS = {
  transferPending: "inventory.transfer",
  transferSettled: "inventory.transfer",
  punchHeld: "time.edit",
  punchEdited: "time.punch",
  schedulePublished: "schedule.view",
  scheduleRequest: "schedule.edit",
  scheduleDecision: "schedule.view",
  formAssigned: "forms.fill",
  formFailed: "forms.assign",
  reviewShared: "forms.fill",
  ticketReported: "equipment.edit",
  ticketApproval: "equipment.approve",
  ticketUpdated: ["equipment.view", "forms.fill"],
  pointsAwarded: "time.punch",
};
