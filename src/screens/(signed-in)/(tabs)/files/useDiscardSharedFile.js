import { getMediaId } from "#core/media/schemas.js";
import { useOutboxActions, useOutboxEntries } from "#src/store/outbox/hooks.js";
import { useEnqueueItemRemoval } from "./api.js";

/** A shared file is two outbox entries, its upload and its item. Neither is of use without the other. */
export const useDiscardSharedFile = () => {
  const { discardEntry } = useOutboxActions();
  const enqueueItemRemoval = useEnqueueItemRemoval();
  const itemEntries = useOutboxEntries(({ kind }) => kind === "sharedItem");

  /** Returns the item that the outbox entry `entryId` creates or uploads, or undefined. */
  const findSharedFile = (entryId) =>
    itemEntries.find(({ id, request }) => [id, getMediaId(request.body.url)].includes(entryId))?.request.body;

  const discardSharedFile = async (item) => {
    const unsentEntry = itemEntries.find(({ request, status }) => request.body.id === item.id && status !== "sent");
    await (unsentEntry ? discardEntry(unsentEntry.id) : enqueueItemRemoval(item));
    await discardEntry(getMediaId(item.url));
  };

  return { findSharedFile, discardSharedFile };
};
