export const SCHEDULE_LIMITS = {
  /** The longest shift that a manager may enter. The shifts table checks the same bound. */
  manualShiftHours: 16,
  autoShiftHours: 10,
  preferredShiftHours: 3,
  restHours: 10,
  weeklyHours: 40,
  /** Auto-schedule leaves shifts open instead of taking anyone past this. */
  autoWeeklyHours: 48,
  /** The daily overtime threshold at restaurants with `dailyOvertime`. */
  dailyHours: 8,
  forecastDays: 92,
  timeOffDays: 366,
  minimumCrewPositions: 40,
  minimumCrewCount: 50,
  solverEmployees: 500,
  /** The highest hourly forecast, in people, that auto-schedule accepts. */
  solverHourlyDemand: 300,
};
