import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useDispatch } from "react-redux";
import { getSnapshotKey, MAX_RESULT_AGE_SECONDS } from "./serverApi.js";

export const isRefusal = (problem) => problem?.status === 403 || problem?.status === 404;

/**
 * Subscribes only while the screen is focused, because screens stay mounted behind others and would otherwise refetch
 * on every change. It subscribes in an effect, so that a change of focus does not render the screen again.
 */
export const useEndpoint = (endpoint, target, options = {}) => {
  const { skip = false, pollingInterval = 0, refetchOnMountOrArgChange = MAX_RESULT_AGE_SECONDS } = options;
  const dispatch = useDispatch();
  const targetJson = JSON.stringify(target);
  const startQuery = useCallback(
    (queryOptions) => dispatch(endpoint.initiate(JSON.parse(targetJson), queryOptions)),
    [dispatch, endpoint, targetJson],
  );
  useFocusEffect(
    useCallback(() => {
      if (skip) return undefined;
      const query = startQuery({ forceRefetch: refetchOnMountOrArgChange, subscriptionOptions: { pollingInterval } });
      return query.unsubscribe;
    }, [startQuery, skip, pollingInterval, refetchOnMountOrArgChange]),
  );
  const refetch = useCallback(() => startQuery({ subscribe: false, forceRefetch: true }), [startQuery]);
  const fetchNextPage = () => startQuery({ subscribe: false, direction: "forward" });

  const state = (endpoint.useQueryState ?? endpoint.useInfiniteQueryState)(target, { skip });
  const key = skip || isRefusal(state.error) ? null : getSnapshotKey(target);
  // RTK Query drops an invalidated entry that has no subscriber, so the last result is retained here.
  const retainedRef = useRef({});
  if (state.currentData || retainedRef.current.key !== key) retainedRef.current = { key, result: state.currentData };
  const result = key ? retainedRef.current.result : undefined;
  return { ...state, problem: state.error, result, refetch, fetchNextPage };
};
