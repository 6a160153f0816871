import { defineVoidRequest } from "#src/store/recordRequests.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";
import { HOURS_TOPICS } from "../time-clock/api.js";

const PAYROLL_TIMEOUT_MS = 120000;

export const usePayroll = defineQuery({
  request: (params) => ({ url: "/payroll", params }),
  topics: [...HOURS_TOPICS, "payrollPeriod"],
});

export const usePayrollWorking = defineQuery({
  request: (params) => ({ url: "/payroll/working", params }),
  topics: HOURS_TOPICS,
});

/** `name` is "payroll" or "payroll-detail". */
export const useFetchPayrollCsv = defineRequest((name, params) => ({
  url: `/${name}.csv`,
  params,
  timeoutMs: PAYROLL_TIMEOUT_MS,
}));

export const useClosePeriod = defineRequest((body) => ({ method: "POST", url: "/payroll-periods", body }));

export const useReopenPeriod = defineVoidRequest("/payroll-periods");
