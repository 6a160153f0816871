import { useTranslation } from "react-i18next";
import { useEnqueueEntry, useEnqueueUpload } from "#src/store/outbox/hooks.js";
import { defineSaveRequest, defineVoidRequest } from "#src/store/recordRequests.js";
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

export const useSaveSharedItem = defineSaveRequest("/shared-items");

export const useVoidSharedItem = defineVoidRequest("/shared-items");

export const useCreateFolder = defineRequest((body) => ({ method: "POST", url: "/shared-folders", body }));

export const useMoveFolder = defineRequest((body) => ({ method: "POST", url: "/shared-folders/move", body }));

export const useRemoveFolder = defineRequest((body) => ({ method: "POST", url: "/shared-folders/remove", body }));

/** Voids an item whose upload was discarded. It is queued, because discarding works offline. */
export const useEnqueueItemRemoval = () => {
  const { t } = useTranslation();
  const enqueueEntry = useEnqueueEntry();
  return ({ id, name }) =>
    enqueueEntry({
      kind: "sharedItemRemoval",
      meta: { itemId: id },
      summary: { key: "files.removalSummary", params: { name } },
      request: { method: "POST", url: `/shared-items/${id}/void`, body: { reason: t("files.uploadDiscarded") } },
    });
};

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
