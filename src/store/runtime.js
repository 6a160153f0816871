import AsyncStorage from "@react-native-async-storage/async-storage";
import { buildMediaUrl } from "#core/media/schemas.js";
import { getQueuedFileUri, removeQueuedFile } from "#src/services/files.js";
import { NETWORK_PROBLEM } from "#src/services/interfaces.js";
import { deviceStateChanged } from "./deviceSlice.js";
import { createKeyedStorage } from "./keyedStorage.js";
import { buildRecordRequest } from "./outbox/buildRequest.js";
import { createOutbox } from "./outbox/createOutbox.js";
import { serverApi, TOPIC_TAG } from "./serverApi.js";
import { createSnapshotStore } from "./snapshots.js";
import { createTopicBatcher } from "./topicBatcher.js";

const CLOSE_UNAUTHORIZED = 4401;

/**
 * Everything that is bound to one token: requests and, after `openUser`, that user's outbox, drafts and socket.
 * A sign-in replaces the whole runtime, so a late reply or a queued entry can never cross to another user.
 */
export const createRuntime = ({ store, services, token, onUnauthorized, onAccessChange }) => {
  const { dispatch } = store;
  const frameListeners = new Set();
  let socket;
  let snapshotStore;
  let isClosed = false;

  const setDeviceState = (state) => !isClosed && dispatch(deviceStateChanged(state));

  const topicBatcher = createTopicBatcher((topics) => {
    if (topics.includes("session")) onAccessChange();
    dispatch(serverApi.util.invalidateTags(topics.map((id) => ({ type: TOPIC_TAG, id }))));
  });

  const handleResult = (result) => {
    if (isClosed || !token) return result;
    if (result.problem?.status === 401) onUnauthorized();
    topicBatcher.addTopics(result.problem?.status === 403 ? ["session"] : (result.topics ?? []));
    return result;
  };

  const uploadQueuedFile = async ({ id, request }) => {
    const uri = await getQueuedFileUri(id);
    if (!uri) return { problem: { status: 410, code: "queued_file_missing" } };
    const onProgress = (progress) => setDeviceState({ activeUpload: { url: buildMediaUrl(id), progress } });
    return services.mediaStorage.uploadFile({ token, id, file: { ...request, uri }, onProgress });
  };

  const laneSenders = {
    records: (entry) => services.dataAccess.sendRequest(buildRecordRequest(entry, token)),
    chat: async ({ id, request }) => socket?.sendFrame({ ...request, clientId: id }) ?? { problem: NETWORK_PROBLEM },
    uploads: uploadQueuedFile,
  };

  const removedFileIds = new Set();
  const handleOutboxChange = (outboxEntries) => {
    setDeviceState({ outboxEntries });
    for (const { id, lane, status } of outboxEntries) {
      if (lane !== "uploads" || status !== "sent" || removedFileIds.has(id)) continue;
      removedFileIds.add(id);
      removeQueuedFile(id);
    }
  };

  const connectSocket = () =>
    services.chat.connect({
      token,
      onOpen: () => {
        setDeviceState({ isSocketOpen: true });
        // Events that were sent while the socket was closed are not replayed.
        dispatch(serverApi.util.invalidateTags([TOPIC_TAG]));
        onAccessChange();
        runtime.outbox.sendWaitingEntries();
      },
      onClose: (code) => {
        const wasOpen = store.getState().device.isSocketOpen;
        setDeviceState({ isSocketOpen: false });
        // Reading the session tells a revoked token from an unreachable server.
        if (!isClosed && (wasOpen || code === CLOSE_UNAUTHORIZED)) onAccessChange();
      },
      onFrame: (frame) => {
        if (frame.type === "changed") topicBatcher.addTopics([frame.topic]);
        frameListeners.forEach((listener) => listener(frame));
      },
    });

  const runtime = {
    frameListeners,
    invalidateTopics: topicBatcher.addTopics,
    sendRequest: async (request) => handleResult(await services.dataAccess.sendRequest({ token, ...request })),
    saveSnapshot: (key, result) => !isClosed && snapshotStore?.saveSnapshot(key, result),
    openUser: async (userId) => {
      snapshotStore = createSnapshotStore(store, userId);
      runtime.draftStorage = createKeyedStorage(AsyncStorage, `draft:${userId}`);
      setDeviceState({ drafts: await runtime.draftStorage.readAll(), snapshots: await snapshotStore.readSnapshots() });
      runtime.outbox = await createOutbox({
        storage: AsyncStorage,
        ownerId: userId,
        sendEntry: async (entry) => handleResult(await laneSenders[entry.lane](entry)),
        onChange: handleOutboxChange,
      });
      socket = connectSocket();
    },
    /** Skips any backoff, after the network or the app has come back. */
    resume: () => {
      socket?.reconnect();
      runtime.outbox?.sendWaitingEntries();
    },
    close: () => {
      setDeviceState({ isSocketOpen: false });
      isClosed = true;
      topicBatcher.cancel();
      runtime.outbox?.close();
      socket?.close();
    },
  };
  return runtime;
};
