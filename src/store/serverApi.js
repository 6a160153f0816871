import { createApi } from "@reduxjs/toolkit/query/react";
import { LIMITS } from "#core/common/limits.js";

export const TOPIC_TAG = "topic";

/** A screen that gains the focus refetches any result older than this. */
export const MAX_RESULT_AGE_SECONDS = 60;

export const getSnapshotKey = ({ url, params }) => `${url} ${JSON.stringify(params ?? {})}`;

const sendBaseQuery = async (request, { extra }) => {
  const { data, problem } = await extra.runtime.sendRequest(request);
  return problem ? { error: problem } : { data };
};

const fetchAllPages = async (baseQuery, { url, params }) => {
  const records = [];
  let after;
  do {
    const { data: page, error } = await baseQuery({ url, params: { ...params, limit: LIMITS.pageSize, after } });
    if (error) return { error };
    records.push(...page.data);
    after = page.next;
  } while (after);
  return { data: records };
};

const provideTopicTags = (_result, _error, { topics }) => topics.map((id) => ({ type: TOPIC_TAG, id }));

/** Two generic endpoints serve every read. Modules describe theirs with the functions in requests.js. */
export const serverApi = createApi({
  reducerPath: "server",
  baseQuery: sendBaseQuery,
  tagTypes: [TOPIC_TAG],
  keepUnusedDataFor: 30 * 60,
  refetchOnMountOrArgChange: MAX_RESULT_AGE_SECONDS,
  endpoints: (build) => ({
    read: build.query({
      providesTags: provideTopicTags,
      queryFn: async ({ url, params, allPages, offline }, { extra }, _options, baseQuery) => {
        const { saveSnapshot } = extra.runtime;
        const requestedAt = Date.now();
        const { data, error } = await (allPages
          ? fetchAllPages(baseQuery, { url, params })
          : baseQuery({ url, params }));
        if (error) return { error };
        const result = { body: data, requestedAt };
        if (offline) saveSnapshot(getSnapshotKey({ url, params }), result);
        return { data: result };
      },
    }),
    readPages: build.infiniteQuery({
      providesTags: provideTopicTags,
      infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.next ?? undefined },
      queryFn: async ({ queryArg: { url, params }, pageParam }, _api, _options, baseQuery) => {
        const requestedAt = Date.now();
        const { data, error } = await baseQuery({
          url,
          params: { limit: 50, ...params, after: pageParam || undefined },
        });
        return error ? { error } : { data: { ...data, requestedAt } };
      },
    }),
  }),
});
