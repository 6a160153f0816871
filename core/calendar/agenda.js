// An agenda item has `type`, `title`, `allDay`, `start`, `end`, and the dates that it covers: `startDate` to `endDate`.
import { groupBy } from "../common/collections.js";
import { addDays, getBusinessDate, listDates } from "../common/time.js";

const OVERDUE_DAY_COUNT = 30;
const UPCOMING_DAY_COUNT = 60;
const TYPES_WITH_DEADLINE = ["task", "form", "maintenance"];

export const getAgendaPeriod = (today) => ({
  from: addDays(today, -OVERDUE_DAY_COUNT),
  to: addDays(today, UPCOMING_DAY_COUNT),
});

/** Returns the node whose time zone shows an entry: its own, unless it is inherited from above `viewedNode`. */
export const chooseDisplayNode = (viewedNode, entryNode) =>
  !entryNode || viewedNode.path.includes(entryNode.id) ? viewedNode : entryNode;

/** An all-day item keeps its dates in every time zone. One that ends at midnight does not cover the next date. */
export const getDisplayDates = ({ allDay, start, end, startDate, endDate }, timezone) => {
  if (allDay) return { startDate, endDate };
  const lastInstant = Math.max(new Date(start), new Date(end) - 1);
  return { startDate: getBusinessDate(start, { timezone }), endDate: getBusinessDate(lastInstant, { timezone }) };
};

/** Orders by date, with all-day items first, then by start and title. */
export const compareItems = (left, right) =>
  left.startDate.localeCompare(right.startDate) ||
  right.allDay - left.allDay ||
  (left.allDay ? 0 : new Date(left.start) - new Date(right.start)) ||
  left.title.localeCompare(right.title);

export const isOverdue = (item, { now, today }) =>
  TYPES_WITH_DEADLINE.includes(item.type) &&
  !item.done &&
  (item.allDay ? item.endDate < today : new Date(item.end) < now);

/** Returns a Map from each date of the inclusive range that has items to those items, in date order. */
export const groupItemsByDate = (items, { from, to }) => {
  const pairs = items.flatMap((item) =>
    listDates([item.startDate, from].sort()[1], [item.endDate, to].sort()[0]).map((date) => ({ date, item })),
  );
  const groups = [...groupBy(pairs, (pair) => pair.date)].sort(([left], [right]) => left.localeCompare(right));
  return new Map(groups.map(([date, group]) => [date, group.map((pair) => pair.item)]));
};

/** Returns the latest of `marks` (`{ entryId, date, nodeId, done }`, oldest first) for one occurrence at one restaurant. */
export const findMark = (marks, { entryId, date, nodeId }) =>
  marks.filter((mark) => mark.entryId === entryId && mark.date === date && mark.nodeId === nodeId).at(-1);
