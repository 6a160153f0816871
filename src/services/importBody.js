import { fileSystem } from "./device/fileSystem";

/** Builds the multipart body of an import from picked `files` or pasted `text`. */
export const buildImportBody = async ({ kind, nodeId, mapping, files = [], text }) => {
  const formData = new FormData();
  formData.append("kind", kind);
  formData.append("nodeId", nodeId);
  formData.append("mapping", JSON.stringify(mapping));
  if (text) formData.append("text", text);
  for (const file of files) await fileSystem.appendFilePart(formData, file);
  return formData;
};
