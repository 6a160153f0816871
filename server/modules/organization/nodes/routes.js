import { nodeQuerySchema } from "#core/common/fields.js";
import { nodeSchema } from "#core/organization/schemas.js";
import { createNode, listNodes, updateNode } from "./service.js";

export const routes = [
  {
    method: "GET",
    url: "/nodes",
    summary: "List the nodes in scope",
    access: "member",
    query: nodeQuerySchema,
    handler: (context, { query }) => listNodes(context, query),
  },
  {
    method: "POST",
    url: "/nodes",
    summary: "Create an area or a restaurant",
    permission: "hierarchy.edit",
    body: nodeSchema,
    status: 201,
    handler: (context, { body }) => createNode(context, body),
  },
  {
    method: "PATCH",
    url: "/nodes/:id",
    summary: "Move a node",
    permission: "hierarchy.edit",
    body: nodeSchema.pick(["parentId"]),
    handler: (context, { params, body }) => updateNode(context, params.id, body),
  },
];
