export const FORM_LIMITS = {
  fieldCount: 200,
  assigneeCount: 100,
  timesPerDay: 12,
  maxRating: 5,
  catchUpDays: 31,
  worklistSize: 300,
  logSize: 3000,
};
