import { HOUR_MS } from "#core/common/time.js";
import { SCHEDULE_LIMITS } from "#core/schedule/limits.js";
import { defineQuery } from "#src/store/requests.js";

const useCandidatesQuery = defineQuery({
  request: (params) => ({ url: "/shifts/candidates", params }),
  topics: ["shift", "timeOff", "employee"],
});

/** Returns a Map from employee id to the warnings of the proposed shift. It is empty while `times` is invalid. */
export const useCandidates = (times, { nodeId, shiftId, position }) => {
  const durationMs = times ? Date.parse(times.end) - Date.parse(times.start) : 0;
  const skip = durationMs <= 0 || durationMs > SCHEDULE_LIMITS.manualShiftHours * HOUR_MS;
  const { data } = useCandidatesQuery({ ...times, nodeId, shiftId, position }, { skip });
  return new Map(data?.data.map(({ employeeId, warnings }) => [employeeId, warnings]));
};
