import { pageQuerySchema } from "#core/common/fields.js";
import { folderMoveSchema, folderSchema } from "#core/files/schemas.js";
import { createFolder, listFolders, moveFolder, removeEmptyFolder } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/shared-folders",
    summary: "List the folders of shared files and links",
    permission: ["files.view", "files.edit"],
    query: pageQuerySchema,
    handler: (context, { query }) => listFolders(context, query),
  },
  {
    method: "POST",
    url: "/shared-folders",
    summary: "Create an empty folder",
    permission: "files.edit",
    body: folderSchema,
    status: 201,
    handler: (context, { body }) => createFolder(context, body),
  },
  {
    method: "POST",
    url: "/shared-folders/move",
    summary: "Rename or move a folder with its contents",
    permission: "files.edit",
    body: folderMoveSchema,
    handler: (context, { body }) => moveFolder(context, body),
  },
  {
    method: "POST",
    url: "/shared-folders/remove",
    summary: "Remove a folder that holds no file or link",
    permission: "files.edit",
    body: folderSchema,
    handler: (context, { body }) => removeEmptyFolder(context, body),
  },
];
