// A folder is a path such as "Training/Grill". The top level is "".
import { groupBy } from "../common/collections.js";

export const MAX_FOLDER_LENGTH = 200;

export const splitFolder = (folder) =>
  folder
    .split("/")
    .map((segment) => segment.trim())
    .filter(Boolean);

/** Joins paths and drops their empty segments, so one folder has one spelling. */
export const joinFolders = (...folders) => folders.flatMap(splitFolder).join("/");

export const getFolderName = (folder) => splitFolder(folder).at(-1) ?? "";

export const getParentFolder = (folder) => splitFolder(folder).slice(0, -1).join("/");

/** Lists "a", "a/b" and "a/b/c" for "a/b/c". */
export const listFolderLineage = (folder) =>
  splitFolder(folder).map((_, index, segments) => segments.slice(0, index + 1).join("/"));

export const isWithinFolder = (folder, ancestor) => folder === ancestor || folder.startsWith(`${ancestor}/`);

/**
 * Expands `{ folder, itemCount, isInherited }` rows to every folder on their paths, sorted by path.
 * In the result, `itemCount` and `isInherited` include the subfolders.
 */
export const summarizeFolders = (rows) => {
  const lineageRows = rows.flatMap((row) => listFolderLineage(row.folder).map((folder) => ({ ...row, folder })));
  return [...groupBy(lineageRows, (row) => row.folder)]
    .map(([folder, group]) => ({
      folder,
      name: getFolderName(folder),
      parent: getParentFolder(folder),
      itemCount: group.reduce((total, row) => total + row.itemCount, 0),
      isInherited: group.some((row) => row.isInherited),
    }))
    .sort((left, right) => left.folder.localeCompare(right.folder));
};
