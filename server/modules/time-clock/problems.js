import { defineProblems } from "#server/platform/problems.js";

export const createTimeClockProblem = defineProblems({
  punch_out_of_order: [409, ({ punchType, date }) => `The "${punchType}" punch on ${date} would be out of order`],
  worked_time_overlaps: [409, ({ date }) => `The span on ${date} overlaps other punches of the employee`],
  period_closed: [409, ({ from, to }) => `The pay period ${from} to ${to} is closed; reopen it first`],
  punch_not_flagged: [409, "The punch is neither held nor flagged for clock drift"],
  too_many_punch_versions: [422, ({ max }) => `A punch can be edited at most ${max} times`],
  wrong_pin: [422, "The PIN does not match the employee's"],
  pin_locked: [429, "The employee's PIN is locked after too many wrong attempts"],
});
