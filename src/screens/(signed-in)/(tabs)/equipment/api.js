import { useCorrectedClock } from "#src/store/device.js";
import { useEnqueueEntry } from "#src/store/outbox/hooks.js";
import { defineActionRequest, defineSaveRequest, defineVoidRequest } from "#src/store/recordRequests.js";
import { definePagedQuery, defineQuery, defineRequest } from "#src/store/requests.js";
import { createId } from "#src/utils/ids.js";

// An asset carries its ticket counts and spend, and a ticket its asset's name and the approval limit.
const ASSET_TOPICS = ["asset", "repairTicket"];
const TICKET_TOPICS = [...ASSET_TOPICS, "equipmentSettings"];

export const useAssets = defineQuery({
  request: (params) => ({ url: "/assets", params }),
  topics: ASSET_TOPICS,
  allPages: true,
});

export const useAssetNames = defineQuery({
  request: (nodeId) => ({ url: "/asset-names", params: { nodeId } }),
  topics: ASSET_TOPICS,
  allPages: true,
  offline: true,
});

export const useAsset = defineQuery({ request: (id) => ({ url: `/assets/${id}` }), topics: ASSET_TOPICS });

export const useServiceRecords = definePagedQuery({
  request: (params) => ({ url: "/service-records", params }),
  topics: ["asset"],
});

export const useTickets = definePagedQuery({
  request: (params) => ({ url: "/repair-tickets", params }),
  topics: TICKET_TOPICS,
});

export const useTicket = defineQuery({ request: (id) => ({ url: `/repair-tickets/${id}` }), topics: TICKET_TOPICS });

export const useTicketAssignees = defineQuery({
  request: (nodeId) => ({ url: "/repair-assignees", params: { nodeId } }),
  topics: ["user"],
});

export const useEquipmentSettings = defineQuery({
  request: () => ({ url: "/equipment-settings" }),
  topics: ["equipmentSettings"],
});

export const useSaveAsset = defineSaveRequest("/assets");

export const useAssetAction = defineActionRequest("/assets");

export const useLogService = defineRequest((body) => ({ method: "POST", url: "/service-records", body }));

export const useVoidService = defineVoidRequest("/service-records");

export const useUpdateTicket = defineRequest((id, body) => ({ method: "PATCH", url: `/repair-tickets/${id}`, body }));

export const useTicketAction = defineActionRequest("/repair-tickets");

export const useSaveEquipmentSettings = defineRequest((body) => ({
  method: "PATCH",
  url: "/equipment-settings",
  body,
}));

/** Every report goes through the outbox. One from a form waits behind that form's submission. */
export const useEnqueueTicket = () => {
  const enqueueEntry = useEnqueueEntry();
  const getCorrectedTime = useCorrectedClock();
  return (values, assetName) =>
    enqueueEntry({
      kind: "repairTicket",
      group: values.formAssignmentId,
      meta: { assetName },
      summary: { key: "equipment.queuedTicket", params: { description: values.description } },
      request: { method: "POST", url: "/repair-tickets", body: { ...values, id: createId(), at: getCorrectedTime() } },
    });
};
