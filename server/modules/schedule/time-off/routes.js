import { timeOffQuerySchema, timeOffSchema } from "#core/schedule/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { EDIT_PERMISSION, VIEW_PERMISSIONS } from "../permissions.js";
import { createRequest, decideRequest, listRequests, readRequest, voidRequest } from "./service.js";

const defineDecision = (name, summary, status) => ({
  method: "POST",
  url: `/time-off-requests/:id/${name}`,
  summary,
  permission: EDIT_PERMISSION,
  handler: (context, { params }) => decideRequest(context, params.id, status),
});

export const routes = [
  ...createCollectionRoutes({
    url: "/time-off-requests",
    noun: "time-off request",
    service: {
      listRecords: listRequests,
      readRecord: readRequest,
      createRecord: createRequest,
      voidRecord: voidRequest,
    },
    readPermission: VIEW_PERMISSIONS,
    writePermission: VIEW_PERMISSIONS,
    schemas: { query: timeOffQuerySchema, create: timeOffSchema },
  }),
  defineDecision("approve", "Approve one time-off request", "approved"),
  defineDecision("decline", "Decline one time-off request", "declined"),
];
