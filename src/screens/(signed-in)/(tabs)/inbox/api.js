import { definePagedQuery, defineRequest } from "#src/store/requests.js";

export const useNotices = definePagedQuery({ request: () => ({ url: "/notices" }), topics: ["notice"] });

/** Marks the notice `id` as read, or all notices when `id` is undefined. */
export const useMarkNoticesRead = defineRequest((id) => ({ method: "POST", url: "/notices/read", body: { id } }));
