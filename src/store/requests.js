// The functions with which a module's api.js declares its reads and writes.
import { useCallback, useMemo, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { createId } from "#src/utils/ids.js";
import { getSnapshotKey, serverApi } from "./serverApi.js";
import { isRefusal, useEndpoint } from "./useEndpoint.js";

/**
 * Returns a hook `(argument, { skip, pollingInterval }) => { data, problem, isFetching, requestedAt, refetch }`.
 * @param {object} options
 * @param {(argument) => { url: string, params?: object }} options.request
 * @param {string[] | (argument) => string[]} options.topics The server change topics that cause a refetch.
 * @param {boolean} [options.allPages] Follow `next` and return one array of records.
 * @param {boolean} [options.offline] Keep the last result on the device, for a cold start with no network.
 */
export const defineQuery = ({ request, topics, allPages = false, offline = false }) =>
  function useQuery(argument, options) {
    const target = {
      ...request(argument),
      topics: Array.isArray(topics) ? topics : topics(argument),
      allPages,
      offline,
    };
    const { result, problem, isFetching, refetch } = useEndpoint(serverApi.endpoints.read, target, options);
    const needsSnapshot = offline && !options?.skip && !isRefusal(problem);
    const snapshot = useSelector((state) => {
      const stored = needsSnapshot ? state.device.snapshots[getSnapshotKey(target)] : undefined;
      return !result || stored?.requestedAt > result.requestedAt ? stored : undefined;
    });
    const { body: data, requestedAt } = snapshot ?? result ?? {};
    return { data, requestedAt, problem, isFetching, refetch };
  };

/** Like defineQuery, for a history that loads on scroll. `data` is the records so far; `fetchNextPage` adds more. */
export const definePagedQuery = ({ request, topics }) =>
  function usePagedQuery(argument, options) {
    const query = useEndpoint(serverApi.endpoints.readPages, { ...request(argument), topics }, options);
    const pages = query.result?.pages;
    const data = useMemo(() => pages?.flatMap((page) => page.data), [pages]);
    const { problem, isFetching, refetch, hasNextPage } = query;
    const fetchNextPage = () => hasNextPage && !isFetching && query.fetchNextPage();
    const firstPage = pages?.[0];
    return {
      data,
      firstPage,
      requestedAt: firstPage?.requestedAt,
      problem,
      isFetching,
      refetch,
      hasNextPage,
      fetchNextPage,
    };
  };

/**
 * Returns a hook that gives `(...args) => Promise<response body>`, which rejects with a Problem.
 * Queries whose topics the request changed refetch by themselves.
 * @param {(...args) => { method?, url, params?, body?, timeoutMs?, onProgress? }} buildRequest
 */
export const defineRequest = (buildRequest) =>
  function useRequest() {
    const dispatch = useDispatch();
    // Repeating a request that has no reply yet reuses its key, so a double tap or a lost reply cannot double it.
    const unansweredRef = useRef(null);
    return useCallback(
      async (...args) => {
        const request = buildRequest(...args);
        const fingerprint = request.body instanceof FormData ? createId() : JSON.stringify(request);
        if (unansweredRef.current?.fingerprint !== fingerprint)
          unansweredRef.current = { fingerprint, key: createId() };
        const idempotencyKey = unansweredRef.current.key;
        const { data, problem } = await dispatch((_dispatch, _getState, { runtime }) =>
          runtime.sendRequest({ ...request, idempotencyKey }),
        );
        if (!problem || (problem.status >= 400 && problem.status < 500)) unansweredRef.current = null;
        return problem ? Promise.reject(problem) : data;
      },
      [dispatch],
    );
  };
