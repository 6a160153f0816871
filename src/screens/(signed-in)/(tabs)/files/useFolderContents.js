import { useDeferredValue, useMemo } from "react";
import { filterBySearch } from "#core/common/collections.js";
import { summarizeFolders } from "#core/files/folders.js";
import { useQueuedEntries } from "#src/store/outbox/hooks.js";
import { useSharedFolders, useSharedItems } from "./api.js";

/** The subfolders and items of `folder`, or the matches of `searchText` in every folder, with queued files included. */
export const useFolderContents = ({ nodeId, folder, searchText }) => {
  const search = useDeferredValue(searchText.trim());
  const query = useSharedItems(search ? { nodeId, search } : { nodeId, folder });
  const folderQuery = useSharedFolders(nodeId);
  const folders = useMemo(() => summarizeFolders(folderQuery.data ?? []), [folderQuery.data]);
  const syncedItems = query.data ?? [];
  const queuedItems = useQueuedEntries(["sharedItem"], query)
    .filter(({ status }) => query.data || status === "waiting")
    .map(({ request }) => ({ ...request.body, isUploading: true, isQueued: true }))
    .filter((queued) => !syncedItems.some((synced) => synced.id === queued.id));
  const removedIds = useQueuedEntries(["sharedItemRemoval"], query).map(({ meta }) => meta.itemId);

  const filterShown = (records, getFolder) =>
    search
      ? filterBySearch(records, search, (record) => record.name)
      : records.filter((record) => getFolder(record) === folder);
  const subfolders = filterShown(folders, ({ parent }) => parent).map((summary) => ({
    ...summary,
    id: summary.folder,
    kind: "folder",
  }));
  const items = [...filterShown(queuedItems, (item) => item.folder), ...syncedItems];

  return {
    query: folderQuery.data ? query : folderQuery,
    folders,
    records: [...subfolders, ...items.filter(({ id }) => !removedIds.includes(id))],
    isSearching: Boolean(search),
  };
};
