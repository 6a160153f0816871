import { del, get, set } from "idb-keyval";

const DOWNLOAD_URL_LIFETIME_MS = 60000;
const objectUrlsById = new Map();

const readBlob = async (uri) => (await fetch(uri)).blob();

export const fileSystem = {
  // A picked File is a reference to the disk, so its bytes are copied.
  storeQueuedFile: async (id, { uri, mimeType }) =>
    set(`upload:${id}`, new Blob([await (await readBlob(uri)).arrayBuffer()], { type: mimeType })),
  getQueuedFileUri: async (id) => {
    const blob = await get(`upload:${id}`);
    if (blob && !objectUrlsById.has(id)) objectUrlsById.set(id, URL.createObjectURL(blob));
    return objectUrlsById.get(id) ?? null;
  },
  removeQueuedFile: (id) => {
    URL.revokeObjectURL(objectUrlsById.get(id));
    objectUrlsById.delete(id);
    return del(`upload:${id}`);
  },
  appendFilePart: async (formData, { uri, name }) => formData.append("file", await readBlob(uri), name),
  shareTextFile: async ({ name, text, mimeType }) => {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
  },
  // expo-print ignores `html` in browsers and prints the page itself.
  printHtml: async (html) => {
    const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, hidden: true });
    frame.setAttribute("sandbox", "allow-same-origin allow-modals");
    frame.addEventListener("load", () => {
      frame.contentWindow.addEventListener("afterprint", () => frame.remove());
      frame.contentWindow.print();
    });
    document.body.append(frame);
  },
};
