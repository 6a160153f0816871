import { definePagedQuery, defineQuery, defineRequest } from "#src/store/requests.js";

export const useReaderCounts = defineQuery({
  request: (messageId) => ({ url: `/messages/${messageId}/readers`, params: { limit: 1 } }),
  topics: [],
});

export const useReaders = definePagedQuery({
  request: ({ messageId, seen }) => ({ url: `/messages/${messageId}/readers`, params: { seen } }),
  topics: [],
});

export const useDeleteMessage = defineRequest((messageId) => ({ method: "DELETE", url: `/messages/${messageId}` }));
