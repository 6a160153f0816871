import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { LIMITS } from "#core/common/limits.js";
import { buildMediaUrl } from "#core/media/schemas.js";
import { removeQueuedFile, storeQueuedFile } from "#src/services/files.js";
import { STORAGE_PROBLEM } from "#src/services/interfaces.js";
import { createId } from "#src/utils/ids.js";

const throwStorageProblem = () => Promise.reject(STORAGE_PROBLEM);

const useOutbox = () => useDispatch()((_dispatch, _getState, { runtime }) => runtime.outbox);

/** Returns `enqueueEntry(entry)`, for an OutboxEntry without id and status. It rejects when storage fails. */
export const useEnqueueEntry = () => {
  const outbox = useOutbox();
  return (entry) => outbox.enqueueEntry({ id: createId(), ...entry }).catch(throwStorageProblem);
};

/** Returns `enqueueUpload(file)`, which resolves to the file's media URL once it is stored on the device. */
export const useEnqueueUpload = () => {
  const enqueueEntry = useEnqueueEntry();
  return async (file) => {
    if (file.size > LIMITS.uploadBytes) return Promise.reject({ status: 413, code: "payload_too_large" });
    const id = createId();
    const { name, mimeType } = file;
    await storeQueuedFile(id, file).catch(throwStorageProblem);
    const summary = { key: "sync.upload", params: { name } };
    await enqueueEntry({ id, lane: "uploads", kind: "upload", request: { name, mimeType }, summary });
    return buildMediaUrl(id);
  };
};

export const useOutboxActions = () => {
  const outbox = useOutbox();
  return {
    retryEntry: (id) => outbox.retryEntry(id),
    sendWaitingEntries: () => outbox.sendWaitingEntries(),
    discardEntry: (id) => outbox.discardEntry(id).then(() => removeQueuedFile(id)),
  };
};

/** Returns the entries that pass `predicate`, in order. The array keeps its identity until one of them changes. */
export const useOutboxEntries = (predicate) =>
  useSelector((state) => state.device.outboxEntries.filter(predicate), shallowEqual);

/**
 * Returns the `kinds` entries that `query.data` may not include yet, for a screen to lay over it: those with status
 * "waiting", and those sent after the data was requested. Skip an entry whose record id is already in the data.
 */
export const useQueuedEntries = (kinds, query) =>
  useOutboxEntries(
    ({ kind, status, sentAt }) =>
      kinds.includes(kind) && (status === "waiting" || (status === "sent" && sentAt > (query.requestedAt ?? 0))),
  );

/** Returns the media URLs of this user's uploads that have not reached the server. */
export const usePendingUploadUrls = () =>
  useOutboxEntries(({ kind, status }) => kind === "upload" && status !== "sent").map(({ id }) => buildMediaUrl(id));

/** Returns the progress (0 to 1) of the upload at media URL `url`. */
export const useUploadProgress = (url) =>
  useSelector(({ device: { activeUpload } }) => (activeUpload?.url === url ? activeUpload.progress : 0));
