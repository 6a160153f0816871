import * as yup from "yup";
import { idField, pageQuerySchema } from "#core/common/fields.js";
import { listNotices, markNoticesRead } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/notices",
    summary: "List the caller's notices, newest first",
    access: "member",
    query: pageQuerySchema.omit(["nodeId"]),
    handler: (context, { query }) => listNotices(context, query),
  },
  {
    method: "POST",
    url: "/notices/read",
    summary: "Mark one of the caller's notices as read, or all of them",
    access: "member",
    body: yup.object({ id: idField }),
    handler: (context, { body }) => markNoticesRead(context, body),
  },
];
