import { splitIntoBatches } from "#core/common/collections.js";
import { addDays, DAY_MS, getBusinessDate } from "#core/common/time.js";
import { getClockState, getSpanFlag, isSpanRunning } from "#core/time-clock/punchOrder.js";
import { listWorkers, loadSpans } from "../spans/service.js";
import { selectPunchesToReview } from "./queries.js";

const OPEN_SPAN_LOOKBACK_DAYS = 14;
const MAX_PUNCH_FLAG_COUNT = 1000;
// One batch is paired while PostgreSQL reads the next.
const EMPLOYEES_PER_BATCH = 300;

/** Describes a span of `employee` that needs a manager's attention. */
export const buildSpanFlag = (kind, employee, span) => ({
  kind,
  employeeId: employee.id,
  employee: employee.name,
  nodeId: span.nodeId,
  date: span.punches[0].date,
  at: new Date(span.start),
});

/** Lists "held" and "clockDrift" flags at `nodeIds`, in an optional date range. It checks no scope. */
export const listPunchFlags = async ({ db }, range) =>
  (await selectPunchesToReview(db, { ...range, limit: MAX_PUNCH_FLAG_COUNT })).map(
    ({ id, type, employeeName, ...punch }) => ({
      kind: punch.heldReason ? "held" : "clockDrift",
      employee: employeeName,
      punchId: id,
      punchType: type,
      ...punch,
    }),
  );

/** Returns who is on the clock at a node's restaurants, and the punches that need a manager. */
export const readBoard = async (context, query) => {
  const now = context.now.getTime();
  const nodeIds = context.scope.listNodeIds(query.nodeId);
  const today = getBusinessDate(now, context.scope.requireNode(query.nodeId));
  // A restaurant in another zone can be up to two dates ahead of the node.
  const range = { nodeIds, from: addDays(today, -OPEN_SPAN_LOOKBACK_DAYS), to: addDays(today, 2) };
  const window = { start: now - OPEN_SPAN_LOOKBACK_DAYS * DAY_MS, end: now };
  const employees = await listWorkers(context, range);
  const listOpenSpans = async (batch) => {
    const listSpans = await loadSpans(context, batch, window);
    return batch.flatMap((employee) =>
      listSpans(employee.id)
        .filter(({ end, nodeId }) => end === null && nodeIds.includes(nodeId))
        .map((span) => ({ employee, span })),
    );
  };
  const openSpans = await Promise.all(splitIntoBatches(employees, EMPLOYEES_PER_BATCH).map(listOpenSpans));

  const onClock = [];
  const flags = [];
  for (const { employee, span } of openSpans.flat()) {
    if (isSpanRunning(span, now)) onClock.push(buildSpanFlag(getClockState(span, now), employee, span));
    else flags.push(buildSpanFlag(getSpanFlag(span, now), employee, span));
  }
  return { onClock, flags: [...flags, ...(await listPunchFlags(context, { nodeIds }))] };
};
