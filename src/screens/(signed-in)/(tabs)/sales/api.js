import { defineVoidRequest } from "#src/store/recordRequests.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";

export const useSalesDays = defineQuery({
  request: (params) => ({ url: "/sales-days", params }),
  topics: ["salesDay"],
  allPages: true,
});

export const useSalesDay = defineQuery({ request: (id) => ({ url: `/sales-days/${id}` }), topics: ["salesDay"] });

export const useSaveSalesDay = defineRequest((body) => ({ method: "POST", url: "/sales-days", body }));

export const useSaveItemsSold = defineRequest((id, items) => ({
  method: "PATCH",
  url: `/sales-days/${id}`,
  body: { items },
}));

export const useVoidSalesDay = defineVoidRequest("/sales-days");

export const useApiKeys = defineQuery({
  request: () => ({ url: "/api-keys" }),
  // Posted sales change a key's last use.
  topics: ["apiKey", "salesDay"],
  allPages: true,
});

export const useCreateApiKey = defineRequest((body) => ({ method: "POST", url: "/api-keys", body }));

export const useRevokeApiKey = defineVoidRequest("/api-keys");
