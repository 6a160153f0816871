import { defineSaveRequest, defineVoidRequest } from "#src/store/recordRequests.js";
import { definePagedQuery, defineQuery, defineRequest } from "#src/store/requests.js";
import { usePermission, useRestaurant } from "#src/store/session.js";

const REPORT_TOPICS = ["stock", "item", "salesDay", "transfer", "recipe"];

const defineRecordQuery = (url, topics) => defineQuery({ request: (id) => ({ url: `${url}/${id}` }), topics });

const defineRestaurantQuery = (url, topics, { status, offline } = {}) =>
  defineQuery({ request: (nodeId) => ({ url, params: { nodeId, status } }), topics, allPages: true, offline });

const defineHistoryQuery = (url, topics) =>
  definePagedQuery({ request: (nodeId) => ({ url, params: { nodeId } }), topics });

const definePost = (url) => defineRequest((body) => ({ method: "POST", url, body }));

const defineAction = (url, action) =>
  defineRequest((id, body = {}) => ({ method: "POST", url: `${url}/${id}/${action}`, body }));

const defineDelete = (url) => defineRequest((id) => ({ method: "DELETE", url: `${url}/${id}` }));

export const useItems = defineRestaurantQuery("/items", ["item", "stock"], { offline: true });
export const useItem = defineRecordQuery("/items", ["item", "stock"]);
export const useItemPrices = defineQuery({ request: (id) => ({ url: `/items/${id}/prices` }), topics: ["order"] });
export const useItemMovements = definePagedQuery({
  request: (id) => ({ url: `/items/${id}/movements` }),
  topics: ["stock"],
});
export const useSaveItem = defineSaveRequest("/items");
export const useVoidItem = defineVoidRequest("/items");
export const useCorrectOpeningCost = defineAction("/items", "correct-opening-cost");
export const useSaveShelfOrder = definePost("/items/shelf-order");
export const useCopyItemSetup = definePost("/items/copy");

export const useSuppliers = defineRestaurantQuery("/suppliers", ["supplier"]);
export const useSaveSupplier = defineSaveRequest("/suppliers");
export const useVoidSupplier = defineVoidRequest("/suppliers");

export const useCount = defineRecordQuery("/counts", ["count"]);
export const useSharedCountDraft = defineQuery({
  request: (id) => ({ url: `/counts/${id}` }),
  topics: ["count"],
  offline: true,
});
export const useOpenCounts = defineRestaurantQuery("/counts", ["count"], { status: "draft" });
export const useCountHistory = defineHistoryQuery("/counts", ["count"]);
export const useVoidCount = defineAction("/counts", "void");
export const useDeleteCount = defineDelete("/counts");

export const useWasteEntry = defineRecordQuery("/waste-entries", ["wasteEntry"]);
export const useWasteHistory = defineHistoryQuery("/waste-entries", ["wasteEntry"]);
export const useFrequentWaste = defineRestaurantQuery("/waste-entries/frequent-items", ["wasteEntry"], {
  offline: true,
});
export const useVoidWaste = defineVoidRequest("/waste-entries");

export const useOrderSuggestions = defineQuery({
  request: (nodeId) => ({ url: "/order-suggestions", params: { nodeId } }),
  topics: [...REPORT_TOPICS, "order", "supplier"],
});
export const useOrder = defineRecordQuery("/orders", ["order", "supplier"]);
export const useExpectedOrders = defineRestaurantQuery("/orders", ["order"], { status: "submitted" });
export const useOrderHistory = defineHistoryQuery("/orders", ["order"]);
export const useSaveOrder = defineSaveRequest("/orders");
export const useSubmitOrder = defineAction("/orders", "submit");
export const useReceiveOrder = defineAction("/orders", "receive");
export const useMailOrder = defineAction("/orders", "mail");
export const useVoidOrder = defineVoidRequest("/orders");
export const useDeleteOrder = defineDelete("/orders");
export const useReceiveDelivery = definePost("/deliveries");
export const useFetchOrderCsv = defineRequest((id, params) => ({ url: `/orders/${id}/sheet.csv`, params }));

export const useTransfer = defineRecordQuery("/transfers", ["transfer"]);
export const usePendingTransfers = defineRestaurantQuery("/transfers", ["transfer"], { status: "pending" });
export const useTransferHistory = defineHistoryQuery("/transfers", ["transfer"]);
export const useTransferDestinations = defineQuery({
  request: () => ({ url: "/transfer-destinations" }),
  topics: ["node"],
  allPages: true,
});
export const useSendTransfer = definePost("/transfers");
export const useValidateTransfer = defineAction("/transfers", "validate");
export const useRejectTransfer = defineAction("/transfers", "reject");
export const useVoidTransfer = defineVoidRequest("/transfers");

export const useStockReport = defineQuery({
  request: ({ name, ...params }) => ({ url: `/reports/${name}`, params }),
  topics: REPORT_TOPICS,
});
export const useFetchReportCsv = defineRequest(({ name, ...params }) => ({ url: `/reports/${name}.csv`, params }));

export const useInventoryOfflineData = () => {
  const { id } = useRestaurant();
  useItems(id, { skip: !usePermission(["inventory.count", "inventory.waste"]) });
  useFrequentWaste(id, { skip: !usePermission("inventory.waste") });
};
