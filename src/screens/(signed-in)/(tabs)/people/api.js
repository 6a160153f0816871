import { defineSaveRequest } from "#src/store/recordRequests.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";

const buildEmployeeUrl = (id, path = "") => `/employees/${encodeURIComponent(id)}${path}`;

export const useEmployees = defineQuery({
  request: (params) => ({ url: "/employees", params }),
  topics: ["employee"],
  allPages: true,
});

/** `id` may be "me". */
export const useEmployee = defineQuery({
  request: (id) => ({ url: buildEmployeeUrl(id) }),
  topics: ["employee", "user"],
});

/** Creates the employee when `id` is undefined. */
export const useSaveEmployee = defineSaveRequest("/employees");

/** `action` is "pay-rates", "invite", "terminate", "rehire" or "void". */
export const useEmployeeAction = defineRequest((id, action, body) => ({
  method: "POST",
  url: buildEmployeeUrl(id, `/${action}`),
  body,
}));

export const useRemovePayRate = defineRequest((id, rateId) => ({
  method: "DELETE",
  url: buildEmployeeUrl(id, `/pay-rates/${rateId}`),
}));

/** `id` may be "me". */
export const useSetPin = defineRequest((id, body) => ({ method: "PUT", url: buildEmployeeUrl(id, "/pin"), body }));
