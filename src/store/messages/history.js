import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useDispatch } from "react-redux";
import { takeContiguousMessages } from "#core/messages/timeline.js";
import { useIsSocketOpen, useSocketFrames } from "../device.js";
import { createMessageHistory } from "./createMessageHistory.js";

const CACHED_MESSAGE_COUNT = 50;

const openHistory =
  (channelId) =>
  (_dispatch, getState, { runtime }) => {
    const snapshotKey = `messages ${channelId}`;
    let cachedMessages = getState().device.snapshots[snapshotKey]?.body;
    const history = createMessageHistory({ channelId, cachedMessages, sendRequest: runtime.sendRequest });
    history.subscribe(() => {
      const { messages } = history.getState();
      if (messages === cachedMessages) return;
      cachedMessages = messages;
      const body = messages && takeContiguousMessages(messages).slice(-CACHED_MESSAGE_COUNT);
      // The oldest snapshots are evicted first, so requestedAt 0 never displaces the data that offline work needs.
      runtime.saveSnapshot(snapshotKey, { body, requestedAt: 0 });
    });
    return history;
  };

/** Returns a channel's live `messages`, which start from the copy on the device, and are undefined until loaded. */
export const useMessageHistory = (channelId) => {
  const dispatch = useDispatch();
  const isSocketOpen = useIsSocketOpen();
  const history = useMemo(() => dispatch(openHistory(channelId)), [dispatch, channelId]);
  useSocketFrames(history.handleFrame);
  useEffect(() => {
    history.catchUp();
  }, [history, isSocketOpen]);

  const state = useSyncExternalStore(history.subscribe, history.getState);
  return { ...state, catchUp: history.catchUp, loadOlderMessages: history.loadOlderMessages };
};
