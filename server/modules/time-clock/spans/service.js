import { addDays } from "#core/common/time.js";
import { createPayCalendar } from "#core/payroll/payCalendar.js";
import { MAX_SPAN_DAYS, MAX_SPAN_MS } from "#core/time-clock/punchOrder.js";
import { pairPunches } from "#core/time-clock/spans.js";
import { selectCountedPunches, selectWorkers } from "./queries.js";

// `context.organization` is replaced whenever a setting changes, which discards its calendar.
const calendarsByOrganization = new WeakMap();

export const getPayCalendar = ({ organization }) => {
  if (!calendarsByOrganization.has(organization)) {
    calendarsByOrganization.set(organization, createPayCalendar(organization));
  }
  return calendarsByOrganization.get(organization);
};

/** Lists by name the employees who may have worked at `nodeIds` on the business dates. It checks no scope. */
export const listWorkers = ({ db }, { nodeIds, from, to, employeeId }) =>
  selectWorkers(db, { nodeIds, from: addDays(from, -MAX_SPAN_DAYS), to, employeeId });

/**
 * Returns `listSpans(employeeId)`, over all restaurants. Every span that overlaps `start` to `end` (epoch ms) is
 * complete; a later one may lack its last punches.
 */
export const loadSpans = async ({ db }, employees, { start, end }) => {
  const listPunches = await selectCountedPunches(db, {
    employeeIds: employees.map((employee) => employee.id),
    start: new Date(start - MAX_SPAN_MS),
    end: new Date(end + MAX_SPAN_MS),
  });
  return (employeeId) => pairPunches(listPunches(employeeId)).spans;
};

/** Returns `employees`, each with its `spans`. For thousands of employees, loadSpans holds far less in memory. */
export const attachSpans = async (context, employees, window) => {
  const listSpans = await loadSpans(context, employees, window);
  return employees.map((employee) => ({ ...employee, spans: listSpans(employee.id) }));
};
