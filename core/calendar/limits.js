export const CALENDAR_LIMITS = {
  /** The length of one occurrence. */
  durationDays: 366,
  repeatInterval: 99,
  skippedDateCount: 1000,
  agendaDays: 93,
  agendaItemCount: 5000,
};
