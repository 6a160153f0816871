import { indexBy } from "#core/common/collections.js";
import { addDays, getBusinessDate, getRecentPeriod } from "#core/common/time.js";
import {
  calculateHourlyCosts,
  findOverstaffing,
  findUpcomingOvertime,
  projectOvertime,
} from "#core/reports/insights/labor.js";
import { INSIGHT_DAY_COUNT } from "#core/reports/insights/settings.js";
import { getPayRules } from "#server/modules/payroll/hours/service.js";
import { listLaborDays } from "#server/modules/payroll/labor/service.js";
import { attachSpans } from "#server/modules/time-clock/spans/service.js";
import { listSalesDays } from "../trends/queries.js";
import { listOvertimeCandidates } from "./queries.js";

// Overtime names a person's hours, which reports.view alone does not show anywhere else.
const NAME_PERMISSIONS = ["schedule.edit", "time.edit", "payroll.export"];

const getDayKey = ({ nodeId, date }) => nodeId + date;

/** Lists `{ nodeId, name, hours }`: the overtime that the rest of this workweek's published shifts would add. */
const listOvertimeProjections = async (context, nodeIds) => {
  const rules = getPayRules(context);
  const now = context.now.getTime();
  const restaurants = context.tree.nodes.filter((node) => node.type === "restaurant");
  const workweeks = restaurants.map(({ id, timezone }) => {
    const { start, end } = rules.calendar.findWorkweek(now, timezone);
    return { nodeId: id, start: new Date(start), end: new Date(end) };
  });
  const dailyOvertimeNodeIds = restaurants.filter((node) => node.dailyOvertime).map((node) => node.id);
  const candidates = await listOvertimeCandidates(context.db, {
    nodeIds,
    workweeks,
    dailyOvertimeNodeIds,
    paidBreakMinutes: rules.paidBreakMinutes,
    now: context.now,
  });
  const employees = await attachSpans(context, candidates, {
    start: Math.min(...workweeks.map((week) => week.start)),
    end: now,
  });

  const showsNames = context.hasPermission(NAME_PERMISSIONS);
  return employees.flatMap((employee) =>
    projectOvertime(employee, employee.shifts, { rules, now })
      .filter(({ nodeId }) => nodeIds.includes(nodeId))
      .map((projection) => ({ ...projection, name: showsNames ? employee.name : null })),
  );
};

export const checkLabor = async (context, { nodeId, nodeIds, today, available }) => {
  const { nodesById } = context.tree;
  // Settled days only: yesterday can still have a running shift, and another zone can be a day behind.
  const [earliestToday] = [today, ...nodeIds.map((id) => getBusinessDate(context.now, nodesById.get(id)))].sort();
  const period = getRecentPeriod(addDays(earliestToday, -2), INSIGHT_DAY_COUNT);
  const [laborDays, salesDays] = await Promise.all([
    listLaborDays(context, { nodeId, ...period }),
    listSalesDays(context.db, { nodeIds, ...period }),
  ]);
  const salesDaysByKey = indexBy(salesDays, getDayKey);
  const daysWithSales = laborDays
    .map((day) => ({ ...day, sales: salesDaysByKey.get(getDayKey(day))?.sales }))
    .filter((day) => Number(day.sales) > 0);

  const hourlyCosts = calculateHourlyCosts(laborDays);
  const overtime = findUpcomingOvertime(await listOvertimeProjections(context, nodeIds), hourlyCosts);
  return {
    overstaffing: { ...findOverstaffing(daysWithSales, { nodesById, hourlyCosts }), period },
    overtime: {
      hasData: available.hasShifts || overtime.length > 0,
      insights: overtime,
      period: { from: today, to: today },
    },
  };
};
