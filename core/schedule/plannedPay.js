import { getBusinessDate } from "../common/time.js";
import { calculatePayPieces } from "../payroll/pay.js";
import { sortByStart } from "./spans.js";

/** Returns the pay pieces that payroll would give if `employee` worked exactly `shifts`, with no unpaid break. */
export const calculatePlannedPay = ({ payRules }, employee, shifts) => {
  const spans = sortByStart(shifts).map(({ nodeId, start, end }) => {
    const node = payRules.nodesById.get(nodeId);
    return {
      nodeId,
      start,
      end,
      breaks: [],
      punches: [{ date: getBusinessDate(start, node), dayStart: node.dayStart }],
    };
  });
  return calculatePayPieces({ nodeId: employee.nodeId, rates: employee.payRates, spans }, payRules);
};
