import { definePagedQuery, defineQuery } from "#src/store/requests.js";

// Every write adds an entry, so the screen refetches when it gains focus instead of following all topics.
export const useAuditEntries = definePagedQuery({
  request: (params) => ({ url: "/audit-entries", params }),
  topics: ["auditEntry"],
});

export const useAuditEntry = defineQuery({ request: (id) => ({ url: `/audit-entries/${id}` }), topics: ["session"] });

export const useAuditActors = defineQuery({
  request: (params) => ({ url: "/audit-actors", params }),
  topics: ["user"],
  allPages: true,
});
