import { defineQuery, defineRequest } from "#src/store/requests.js";

const TIMEOUT_MS = 10 * 60 * 1000;

export const useCreateImport = defineRequest((body, onProgress) => ({
  method: "POST",
  url: "/imports",
  body,
  onProgress,
  timeoutMs: TIMEOUT_MS,
}));

export const useReadProgress = defineQuery({ request: () => ({ url: "/imports/progress" }), topics: [] });

export const useCommitImport = defineRequest((id, body) => ({
  method: "POST",
  url: `/imports/${id}/commit`,
  body,
  timeoutMs: TIMEOUT_MS,
}));

export const useAddRestaurant = defineRequest((values) => ({
  method: "POST",
  url: "/nodes",
  body: { ...values, type: "restaurant" },
}));
