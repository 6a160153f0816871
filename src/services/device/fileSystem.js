import { Directory, File, Paths } from "expo-file-system";
import * as Print from "expo-print";
import * as Sharing from "expo-sharing";

// The OS may purge the cache directory. The path is rebuilt on each use because iOS moves it on app updates.
const getQueuedFile = (id) => new File(Paths.document, "uploads", id);

// iOS rejects when the user closes the print sheet without printing.
const ignorePrintCancellation = (error) => {
  if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
};

export const fileSystem = {
  storeQueuedFile: async (id, { uri }) => {
    new Directory(Paths.document, "uploads").create({ idempotent: true });
    if (uri.startsWith("data:")) getQueuedFile(id).write(uri.split(",")[1], { encoding: "base64" });
    else new File(uri).copy(getQueuedFile(id));
  },
  getQueuedFileUri: async (id) => (getQueuedFile(id).exists ? getQueuedFile(id).uri : null),
  removeQueuedFile: async (id) => {
    if (getQueuedFile(id).exists) getQueuedFile(id).delete();
  },
  appendFilePart: async (formData, { uri, name, mimeType }) =>
    formData.append("file", { uri, name, type: mimeType ?? "application/octet-stream" }),
  shareTextFile: async ({ name, text, mimeType }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
  printHtml: (html) => Print.printAsync({ html }).catch(ignorePrintCancellation),
};
