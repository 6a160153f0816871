import { compareItems, getDisplayDates } from "#core/calendar/agenda.js";
import { addDays } from "#core/common/time.js";
import { listDueMaintenance } from "#server/modules/equipment/assets/service.js";
import { listDueForms } from "#server/modules/forms/assignments/service.js";
import { listPublishedShifts } from "#server/modules/schedule/shifts/service.js";
import { listEntryItems } from "./occurrences.js";

/** Converts another module's record to an agenda item. Without `start` it lasts all of `date`. */
const buildItem = (context, type, { id, nodeId, title, link, date, start = null, end = start }) => {
  const { name: nodeName, timezone } = context.tree.nodesById.get(nodeId);
  const allDay = start === null;
  // A shift that passes midnight is listed once, on the date of its start.
  const dates = getDisplayDates({ allDay, start, end: start, startDate: date, endDate: date }, timezone);
  return {
    key: `${type}:${id}`,
    id,
    type,
    title,
    nodeId,
    nodeName,
    timezone,
    link,
    allDay,
    start,
    end,
    ...dates,
    done: false,
  };
};

const listOwnShifts = (context, { from, to }) => {
  if (!context.hasPermission(["schedule.view", "schedule.edit"])) return [];
  // This UTC range covers `from` through `to` in every time zone.
  const range = { from: new Date(addDays(from, -1)), to: new Date(addDays(to, 2)) };
  return listPublishedShifts(context, { ...range, userId: context.caller.userId });
};

/** Lists what falls on the calendar dates `from` through `to`. The caller's shifts are those at any restaurant. */
export const listAgenda = async (context, query) => {
  const { nodeId, from, to } = query;
  const { items: entryItems, isTruncated } = await listEntryItems(context, context.scope.requireNode(nodeId), query);
  const shifts = await listOwnShifts(context, query);
  // A form that is due after midnight can belong to the previous business date.
  const forms = await listDueForms(context, { ...query, from: addDays(from, -1) });
  const assets = await listDueMaintenance(context, query);

  const items = [
    ...entryItems,
    ...shifts.map((shift) =>
      buildItem(context, "shift", {
        ...shift,
        title: shift.position || context.tree.nodesById.get(shift.nodeId).name,
        link: `/schedule/week?date=${shift.date}`,
      }),
    ),
    ...forms.map((form) => buildItem(context, "form", { ...form, start: form.due })),
    ...assets.map((asset) => buildItem(context, "maintenance", { ...asset, title: asset.name })),
  ];
  return { data: items.filter((item) => item.startDate <= to && item.endDate >= from).sort(compareItems), isTruncated };
};
