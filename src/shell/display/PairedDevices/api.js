import { defineVoidRequest } from "#src/store/recordRequests.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";

export const useDevices = defineQuery({
  request: (params) => ({ url: "/display-devices", params }),
  topics: ["device"],
  allPages: true,
});

export const useCreateDevice = defineRequest((body) => ({ method: "POST", url: "/display-devices", body }));

export const useRenameDevice = defineRequest((id, body) => ({ method: "PATCH", url: `/display-devices/${id}`, body }));

export const useRevokeDevice = defineVoidRequest("/display-devices");
