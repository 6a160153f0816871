export const TICKET_STATUS_STYLES = {
  open: { tone: "warning", icon: "alert-circle-outline" },
  assigned: { tone: "action", icon: "person-outline" },
  inProgress: { tone: "action", icon: "construct-outline" },
  resolved: { tone: "good", icon: "checkmark-circle-outline" },
  cancelled: { tone: "neutral", icon: "close-circle-outline" },
};

/** Returns the Tag props of the ticket's status. */
export const buildTicketStatusTag = (t, { status }) => ({
  ...TICKET_STATUS_STYLES[status],
  label: t(`equipment.statuses.${status}`),
});
