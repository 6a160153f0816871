import { useEnqueueEntry, useEnqueueUpload } from "#src/store/outbox/hooks.js";
import { definePagedQuery, defineQuery, defineRequest } from "#src/store/requests.js";
import { createId } from "#src/utils/ids.js";

const TOPICS = ["sharedItem", "sharedFolder"];

export const useSharedItems = definePagedQuery({
  request: (params) => ({ url: "/shared-items", params }),
  topics: TOPICS,
});

export const useSharedFolders = defineQuery({
  request: (nodeId) => ({ url: "/shared-folders", params: { nodeId } }),
  topics: TOPICS,
  allPages: true,
});

export const useSaveSharedItem = defineRequest((id, body) =>
  id ? { method: "PATCH", url: `/shared-items/${id}`, body } : { method: "POST", url: "/shared-items", body },
);

export const useVoidSharedItem = defineRequest((id, reason) => ({
  method: "POST",
  url: `/shared-items/${id}/void`,
  body: { reason },
}));

export const useCreateFolder = defineRequest((body) => ({ method: "POST", url: "/shared-folders", body }));

export const useMoveFolder = defineRequest((body) => ({ method: "POST", url: "/shared-folders/move", body }));

export const useRemoveFolder = defineRequest((body) => ({ method: "POST", url: "/shared-folders/remove", body }));

/** The bytes and the record both go through the outbox, so an upload survives a lost connection and a restart. */
export const useEnqueueSharedFile = () => {
  const enqueueUpload = useEnqueueUpload();
  const enqueueEntry = useEnqueueEntry();
  return async (file, values) => {
    const body = { ...values, id: createId(), kind: "file", url: await enqueueUpload(file) };
    await enqueueEntry({
      kind: "sharedItem",
      summary: { key: "files.shareSummary", params: { name: body.name } },
      request: { method: "POST", url: "/shared-items", body },
    });
  };
};
