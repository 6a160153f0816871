import { nodeListQuerySchema, nodePatchSchema, nodeSchema } from "#core/organization/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { archiveNode, createNode, listNodes, previewMove, readUserCounts, restoreNode, updateNode } from "./service.js";

const collectionRoutes = createCollectionRoutes({
  url: "/nodes",
  noun: "node",
  service: {
    listRecords: listNodes,
    readRecord: ({ scope }, nodeId) => scope.requireNode(nodeId),
    createRecord: createNode,
    updateRecord: updateNode,
    voidRecord: archiveNode,
  },
  writePermission: "hierarchy.edit",
  schemas: { query: nodeListQuerySchema, create: nodeSchema, update: nodePatchSchema },
});

export const routes = [
  // Every member may read the nodes in their scope.
  ...collectionRoutes.map((route) => (route.method === "GET" ? { ...route, access: "member" } : route)),
  {
    method: "GET",
    url: "/nodes/user-counts",
    summary: "Count the users assigned to each node in scope",
    permission: ["hierarchy.edit", "roles.edit", "users.edit"],
    handler: readUserCounts,
  },
  {
    method: "GET",
    url: "/nodes/:id/move-preview",
    summary: "List the users who would gain and lose access if the node moved",
    permission: "hierarchy.edit",
    query: nodeSchema.pick(["parentId"]),
    handler: (context, { params, query }) => previewMove(context, params.id, query),
  },
  {
    method: "POST",
    url: "/nodes/:id/restore",
    summary: "Restore an archived node",
    permission: "hierarchy.edit",
    handler: (context, { params }) => restoreNode(context, params.id),
  },
];
