import { definePagedQuery, defineRequest } from "#src/store/requests.js";

export const useSalesDays = definePagedQuery({
  request: (params) => ({ url: "/sales-days", params }),
  topics: ["salesDay"],
});

export const useSaveSalesDay = defineRequest((body) => ({ method: "POST", url: "/sales-days", body }));
