import { autoScheduleSchema, copyWeekSchema, minimumCrewSchema, weekSchema } from "#core/schedule/schemas.js";
import { EDIT_PERMISSION, VIEW_PERMISSIONS } from "../permissions.js";
import { saveSolvedWeek, solveWeek } from "./autoSchedule.js";
import { copyWeek, undoBatch } from "./batches.js";
import { publishWeek, readWeek, saveMinimumCrew } from "./service.js";

const defineAction = (name, summary, body, action) => ({
  method: "POST",
  url: `/schedules/${name}`,
  summary,
  permission: EDIT_PERMISSION,
  body,
  handler: (context, input) => action(context, input.body, input.prepared),
});

export const routes = [
  {
    method: "GET",
    url: "/schedules",
    summary: "Read a restaurant's week: shifts, and for a scheduler their warnings, coverage and cost",
    permission: VIEW_PERMISSIONS,
    query: weekSchema,
    handler: (context, { query }) => readWeek(context, query),
  },
  {
    ...defineAction(
      "auto",
      "Fill a week with unpublished shifts that follow the forecast",
      autoScheduleSchema,
      saveSolvedWeek,
    ),
    prepare: solveWeek,
  },
  defineAction("copy", "Copy another week's shifts as unpublished ones", copyWeekSchema, copyWeek),
  defineAction("undo", "Undo a week's latest auto-schedule or copy", weekSchema, undoBatch),
  defineAction("publish", "Publish a week's shifts and tell the people affected", weekSchema, publishWeek),
  defineAction(
    "minimum-crew",
    "Set the fewest people per position that auto-schedule keeps on duty",
    minimumCrewSchema,
    saveMinimumCrew,
  ),
];
