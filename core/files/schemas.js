import * as yup from "yup";
import { createPatchSchema, idField, nameField, pageQuerySchema, trimmedField } from "../common/fields.js";
import { mediaUrlField } from "../media/schemas.js";
import { isWithinFolder, joinFolders, MAX_FOLDER_LENGTH } from "./folders.js";
import { addDefaultScheme, isWebUrl } from "./links.js";

const MAX_URL_LENGTH = 2000;

const transformText = (transform) => (value) => (typeof value === "string" ? transform(value) : value);

const folderField = yup.string().transform(transformText(joinFolders)).max(MAX_FOLDER_LENGTH);

const webUrlField = trimmedField
  .transform(transformText(addDefaultScheme))
  .max(MAX_URL_LENGTH)
  .test({ name: "webUrl", message: "invalid_web_url", skipAbsent: true, test: isWebUrl });

export const sharedItemSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  folder: folderField.default(""),
  kind: yup.string().oneOf(["file", "link"]).required(),
  name: nameField.required(),
  url: yup
    .string()
    .required()
    .when("kind", ([kind]) => (kind === "file" ? mediaUrlField : webUrlField).required()),
});

/** `url` applies to links only. */
export const sharedItemPatchSchema = createPatchSchema(
  yup.object({ nodeId: idField, folder: folderField, name: nameField.required(), url: webUrlField.required() }),
);

export const sharedItemQuerySchema = pageQuerySchema.shape({ folder: folderField, search: nameField });

export const folderSchema = yup.object({ nodeId: idField.required(), folder: folderField.required() });

export const folderMoveSchema = folderSchema.shape({
  destination: folderField.required().test({
    name: "outside",
    message: "folder_inside_itself",
    skipAbsent: true,
    test: (destination, { parent }) =>
      typeof parent.folder !== "string" || destination === parent.folder || !isWithinFolder(destination, parent.folder),
  }),
});

/** The app's folder dialog, whose two fields join into one path. */
export const folderFormSchema = yup.object({
  parent: folderField.default(""),
  name: folderField.required().when("parent", ([parent], field) => field.max(MAX_FOLDER_LENGTH - parent.length - 1)),
});
