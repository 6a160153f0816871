import { convertPostDates } from "#core/display/posts.js";
import { defineVoidRequest } from "#src/store/recordRequests.js";
import { definePagedQuery, defineQuery, defineRequest } from "#src/store/requests.js";

const POST_PAGE_SIZE = 12;

export const usePreviewFeed = defineQuery({
  request: (nodeId) => ({ url: "/display/preview", params: { nodeId } }),
  topics: ["displayPost", "points", "shift", "employee"],
});

export const useLeaderboard = defineQuery({
  request: (params) => ({ url: "/points", params }),
  topics: ["points", "employee"],
  allPages: true,
});

export const usePointEntries = defineQuery({
  request: (params) => ({ url: "/point-entries", params }),
  topics: ["points"],
  allPages: true,
});

export const usePosts = definePagedQuery({
  request: (params) => ({ url: "/display-posts", params: { ...params, limit: POST_PAGE_SIZE } }),
  topics: ["displayPost"],
});

export const useAwardPoints = defineRequest((body) => ({ method: "POST", url: "/point-entries", body }));

export const useVoidPointEntry = defineVoidRequest("/point-entries");

export const useVoidPost = defineVoidRequest("/display-posts");

/** Saves postFormSchema `values` over `post`, which has no id when it is new. `initialValues` are the form's defaults. */
export const useSavePost = defineRequest(({ post, values, initialValues, restaurant }) => {
  const { nodeId, employeeId, text, imageUrls } = values;
  const body = {
    employeeId,
    text,
    imageUrl: imageUrls[0] ?? null,
    ...convertPostDates(values, initialValues, restaurant),
  };
  return post.id
    ? { method: "PATCH", url: `/display-posts/${post.id}`, body }
    : { method: "POST", url: "/display-posts/batch", body: { ...body, kind: post.kind, nodeIds: [nodeId] } };
});
