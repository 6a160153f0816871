import { LIMITS } from "#core/common/limits.js";
import { mergeMessages, takeContiguousMessages } from "#core/messages/timeline.js";

const PAGE_SIZE = 50;

const isRefusal = (problem) => problem.status === 403 || problem.status === 404;

/**
 * Holds one channel's messages in order and once each, from socket frames and fetched pages.
 * Call `catchUp` after subscribing to frames, and again after each reconnection.
 * @param {object} options
 * @param {(request) => Promise<{ data?, problem? }>} options.sendRequest
 * @param {object[]} [options.cachedMessages] A contiguous run from an earlier visit.
 */
export const createMessageHistory = ({ channelId, sendRequest, cachedMessages }) => {
  const listeners = new Set();
  // Kept apart from the messages, because a deletion can overtake the page that holds its message.
  const deletedSeqs = new Set();
  let state = { messages: cachedMessages, problem: undefined, isLoadingOlder: false };
  let activeCatchUp = null;
  let needsCatchUp = false;

  const setState = (changes) => {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  };

  const addMessages = (messages) => setState({ messages: mergeMessages(state.messages ?? [], messages, deletedSeqs) });

  /** Resolves to the page, or to undefined after storing the problem. */
  const fetchPage = async (params) => {
    const { data: page, problem } = await sendRequest({ url: `/channels/${channelId}/messages`, params });
    page?.deletedSeqs.forEach((seq) => deletedSeqs.add(seq));
    setState(problem && isRefusal(problem) ? { problem, messages: undefined } : { problem });
    return page;
  };

  const loadLatestPage = async () => {
    const page = await fetchPage({ latest: true, limit: PAGE_SIZE });
    if (!page) return;
    const newerMessages = (state.messages ?? []).filter((message) => message.seq > (page.data.at(-1)?.seq ?? 0));
    setState({ messages: mergeMessages(newerMessages, page.data, deletedSeqs) });
  };

  const loadMissedMessages = async () => {
    const after = takeContiguousMessages(state.messages ?? []).at(-1)?.seq;
    if (after === undefined) return loadLatestPage();
    const page = await fetchPage({ after, limit: LIMITS.pageSize });
    // After a gap longer than one page, the history restarts at its end and the rest loads on scroll.
    if (page?.next) return loadLatestPage();
    if (page) addMessages(page.data);
  };

  const runCatchUps = async () => {
    while (needsCatchUp) {
      needsCatchUp = false;
      await loadMissedMessages();
    }
    activeCatchUp = null;
  };

  const catchUp = () => {
    needsCatchUp = true;
    activeCatchUp ??= runCatchUps();
    return activeCatchUp;
  };

  const handleFrame = (frame) => {
    if (frame.channelId !== channelId) return;
    if (frame.type === "messageDeleted") {
      deletedSeqs.add(frame.seq);
      if (state.messages) addMessages([]);
    } else if (frame.type === "message") {
      addMessages([frame]);
      if (takeContiguousMessages(state.messages).length < state.messages.length) catchUp();
    }
  };

  const loadOlderMessages = async () => {
    const before = state.messages?.[0]?.seq ?? 1;
    if (before === 1 || state.isLoadingOlder) return;
    setState({ isLoadingOlder: true });
    const page = await fetchPage({ before, latest: true, limit: PAGE_SIZE });
    // The page no longer adjoins the history if that restarted during the request.
    if (page && state.messages?.[0]?.seq === before) addMessages(page.data);
    setState({ isLoadingOlder: false });
  };

  return {
    catchUp,
    handleFrame,
    loadOlderMessages,
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
