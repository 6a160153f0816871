// Device files. A file is `{ uri, name, mimeType, size? }`.
import * as DocumentPicker from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { fileSystem } from "./device/fileSystem";

const MAX_PHOTO_SIZE = 1600;

export const { storeQueuedFile, getQueuedFileUri, removeQueuedFile, printHtml } = fileSystem;

/** Opens the system file picker and returns the chosen files. */
export const pickFiles = async ({ type = "*/*", multiple = false } = {}) => {
  const { assets } = await DocumentPicker.getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({ uri, name, mimeType, size }));
};

/** Opens the system photo picker, which needs no permission, and returns the photo or undefined. */
export const pickPhoto = async () => (await ImagePicker.launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];

/** Re-encodes a photo as a JPEG of at most 1600 pixels a side, which also drops its metadata. */
export const shrinkPhoto = async ({ uri }) => {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_PHOTO_SIZE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIZE } : { height: MAX_PHOTO_SIZE });
  }
  const saved = await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return { uri: saved.uri, name: "photo.jpg", mimeType: "image/jpeg" };
};

/** Builds a multipart body with the string `fields` followed by a part named "file". */
export const buildMultipartBody = async (file, fields = {}) => {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  await fileSystem.appendFilePart(formData, file);
  return formData;
};

/** Writes `csv` to a file and opens the share sheet, or downloads it in a browser. */
export const shareCsv = (name, csv) =>
  fileSystem.shareTextFile({
    name: name.replace(/[\\/:*?"<>|%#]/g, "-"),
    // Decoding an HTTP body drops the BOM that Excel needs.
    text: csv.replace(/^\uFEFF?/, "\uFEFF"),
    mimeType: "text/csv",
  });
